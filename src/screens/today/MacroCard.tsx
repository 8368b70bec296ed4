import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Card } from '@/components/base';
import { ProgressRing } from '@/components/charts/ProgressRing';
import type { Macro } from '@/components/food/macros';
import { useFormatter } from '@/hooks/useFormatter';
import { layout, SPACING } from '@/theme';

interface MacroCardProps {
  macro: Macro;
  consumedGrams: number;
  targetGrams: number | undefined;
}

export function MacroCard({ macro, consumedGrams, targetGrams }: MacroCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatGrams } = useFormatter();
  const name = t(`common.macros.${macro.name}`);
  const consumed = formatNumber(consumedGrams);
  const target = targetGrams === undefined ? '–' : formatNumber(targetGrams);
  const remainingGrams = (targetGrams ?? 0) - Math.round(consumedGrams);
  const balanceKey = remainingGrams < 0 ? 'today.gramsOver' : 'today.gramsRemaining';
  const balance =
    targetGrams === undefined
      ? ''
      : t(balanceKey, { grams: formatGrams(Math.abs(remainingGrams)) });

  return (
    <Card
      accessible
      role="summary"
      aria-label={t('today.macroSummary', { name, consumed, target, balance })}
      style={[layout.grow, styles.card]}
    >
      <ProgressRing
        progress={targetGrams ? consumedGrams / targetGrams : 0}
        size={62}
        strokeWidth={6}
        color={macro.name}
      >
        <AppText
          variant={consumedGrams < 1000 ? 'row' : 'label'}
          maxFontSizeMultiplier={1}
          style={styles.consumed}
        >
          {consumed}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1}
          style={styles.target}
        >
          {`/${target}`}
        </AppText>
      </ProgressRing>
      <AppText variant="label" isCentered style={styles.name}>
        {name}
      </AppText>
      <AppText variant="caption" color="textSecondary" isCentered>
        {balance}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 10, paddingHorizontal: SPACING.xs },
  consumed: { lineHeight: 18 },
  target: { fontSize: 11, lineHeight: 12 },
  name: { marginTop: SPACING.xs },
});
