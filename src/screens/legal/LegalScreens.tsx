import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IllustrationTile, Screen } from '@/components/base';
import { useRuntime } from '@/hooks/useRuntime';
import { layout, SPACING } from '@/theme';

interface LegalDocumentProps {
  name: 'terms' | 'privacy';
  illustration: string;
}

function LegalDocument({ name, illustration }: LegalDocumentProps): ReactElement {
  const { t } = useTranslation();
  const { operator } = useRuntime();
  const contactSection = {
    title: t('legal.contact.title'),
    text: operator ? t('legal.contact.operator', { ...operator }) : t('legal.contact.storeListing'),
  };
  const sections = [...t(`legal.${name}.sections`, { returnObjects: true }), contactSection];

  return (
    <Screen title={t(`legal.${name}.title`)}>
      <Card style={layout.row}>
        <IllustrationTile name={illustration} size={56} color="primaryTint" />
        <AppText style={layout.grow}>{t(`legal.${name}.summary`)}</AppText>
      </Card>
      {sections.map(({ title, text }) => (
        <View key={title} style={[layout.tightStack, styles.section]}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {text.split('\n\n').map((paragraph) => (
            <AppText key={paragraph} selectable color="textSecondary">
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </Screen>
  );
}

export function TermsScreen(): ReactElement {
  return <LegalDocument name="terms" illustration="memo" />;
}

export function PrivacyScreen(): ReactElement {
  return <LegalDocument name="privacy" illustration="lock" />;
}

const styles = StyleSheet.create({ section: { padding: SPACING.xs } });
