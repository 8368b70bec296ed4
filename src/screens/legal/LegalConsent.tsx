import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/base';
import { LegalLinks } from './LegalLinks';

export function LegalConsent(): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('legal.consent')}
      </AppText>
      <LegalLinks />
    </View>
  );
}
