import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, ExternalLink, ListGroup, Screen, Section } from '@/components/base';
import { SPACING } from '@/theme';
import { CREDIT_SECTIONS, type Credit } from './credits';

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
        <ExternalLink label={t('settings.credits.source')} subject={name} url={url} />
        {licence && <ExternalLink label={licence.name} subject={name} url={licence.url} />}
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
});
