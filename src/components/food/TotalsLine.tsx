import type { Nutrition } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/base';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useFormatter';
import { layout } from '@/theme';

interface TotalsLineProps {
  totals: Nutrition;
  /** Replaces the macros. */
  warning?: string;
}

/** The sum of a sheet's items, for its footer. */
export function TotalsLine({ totals, warning }: TotalsLineProps): ReactElement {
  const { t } = useTranslation();
  const { formatMacros, formatKcal } = useFormatter();
  // On a narrow screen the macros move to the second line together.
  const macros = formatMacros(totals).replaceAll(' ', '\u00a0');
  useAnnouncement(warning);

  return (
    <View accessible role="summary" aria-live="polite" style={layout.row}>
      <AppText
        variant={warning ? 'label' : 'secondary'}
        color={warning ? 'warning' : 'textSecondary'}
        numberOfLines={2}
        style={layout.grow}
      >
        {warning ?? `${t('meals.total')}: ${macros}`}
      </AppText>
      <AppText variant="heading" isNumeric>
        {formatKcal(totals.kcal)}
      </AppText>
    </View>
  );
}
