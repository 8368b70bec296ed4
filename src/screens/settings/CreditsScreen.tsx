import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, ListGroup, Screen, Section, Touchable } from '@/components/base';
import { showToast } from '@/store/toastStore';
import { layout, SPACING, TOUCH_TARGET } from '@/theme';
import { CREDIT_SECTIONS, type Credit } from './credits';

interface CreditLinkProps {
  label: string;
  creditName: string;
  url: string;
}

function CreditLink({ label, creditName, url }: CreditLinkProps): ReactElement {
  const { t } = useTranslation();
  const showFailure = (): void =>
    showToast({ message: t('settings.credits.linkFailed'), tone: 'error' });

  return (
    <Touchable
      role="link"
      aria-label={`${creditName}: ${label}`}
      onPress={() => void openURL(url).catch(showFailure)}
      style={[layout.tightRow, styles.link]}
    >
      <AppText variant="action" color="primaryText">
        {label}
      </AppText>
      <Icon name="open-outline" size={15} color="primaryText" />
    </Touchable>
  );
}

function CreditRow({ credit }: { credit: Credit }): ReactElement {
  const { t } = useTranslation();
  const { name, citation, usage, url, licence } = credit;
  return (
    <View style={styles.row}>
      <AppText variant="row">{name}</AppText>
      <AppText variant="secondary">{t(`settings.credits.usage.${usage}`)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {citation}
      </AppText>
      <View style={styles.links}>
        <CreditLink label={t('settings.credits.source')} creditName={name} url={url} />
        {licence && <CreditLink label={licence.name} creditName={name} url={licence.url} />}
      </View>
    </View>
  );
}

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.credits.title')}>
      <AppText color="textSecondary">{t('settings.credits.intro')}</AppText>
      {CREDIT_SECTIONS.map(({ name, credits }) => (
        <Section key={name} title={t(`settings.credits.sections.${name}`)}>
          <ListGroup>
            {credits.map((credit) => (
              <CreditRow key={credit.name} credit={credit} />
            ))}
          </ListGroup>
        </Section>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
  link: { minHeight: TOUCH_TARGET },
});
