import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Gradient } from '@/components/base';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { useFormatter } from '@/hooks/useFormatter';
import { createThemedStyles, layout, RADII, SPACING } from '@/theme';

/** The ring has a fixed size, so the text in and beside it grows less than other text. */
const MAX_TEXT_SCALE = 1.15;

/** The length of "9.999"; a longer number touches the ring at the display size. */
const MAX_DISPLAY_LENGTH = 5;

function Figure({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <View style={[layout.grow, layout.center]}>
      <AppText variant="heading" color="onAccent" isNumeric maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {value}
      </AppText>
      <AppText variant="secondary" color="onAccent">
        {label}
      </AppText>
    </View>
  );
}

interface EnergyCardProps {
  consumedKcal: number;
  targetKcal: number | undefined;
}

export function EnergyCard({ consumedKcal, targetKcal }: EnergyCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const consumed = formatNumber(consumedKcal);
  const remainingKcal = targetKcal === undefined ? null : targetKcal - Math.round(consumedKcal);
  const target = targetKcal === undefined ? '–' : formatNumber(targetKcal);
  const balance = remainingKcal === null ? '–' : formatNumber(Math.abs(remainingKcal));
  const balanceLabel = t((remainingKcal ?? 0) < 0 ? 'today.kcalOver' : 'today.kcalRemaining');

  return (
    <View
      accessible
      role="summary"
      aria-label={t('today.energySummary', { consumed, target, balance, balanceLabel })}
      style={styles.shadow}
    >
      <Gradient style={styles.card}>
        <Figure value={consumed} label={t('today.consumed')} />
        <ProgressRing
          progress={targetKcal ? consumedKcal / targetKcal : 0}
          size={148}
          strokeWidth={12}
          color="onAccent"
          trackColor="onAccentTrack"
        >
          <AppText
            variant={balance.length > MAX_DISPLAY_LENGTH ? 'title' : 'display'}
            color="onAccent"
            maxFontSizeMultiplier={1}
          >
            {balance}
          </AppText>
          <AppText variant="caption" color="onAccent" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {balanceLabel}
          </AppText>
        </ProgressRing>
        <Figure value={target} label={t('today.target')} />
      </Gradient>
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  shadow: { borderRadius: RADII.summary, boxShadow: shadows.accent },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 14,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.summary,
  },
}));
