import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Gradient } from '@/components/base';
import { ProgressRing } from '@/components/charts/ProgressRing';
import { useFormatter } from '@/hooks/useFormatter';
import { createThemedStyles, layout, RADII, SPACING } from '@/theme';

export function TargetPreview({ kcal }: { kcal: number | null }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatter();

  return (
    <Gradient style={[layout.center, styles.card]}>
      <ProgressRing
        progress={1}
        size={168}
        strokeWidth={12}
        color="onAccent"
        trackColor="onAccentTrack"
      >
        <AppText variant="display" color="onAccent" maxFontSizeMultiplier={1}>
          {kcal === null ? '–' : formatNumber(kcal)}
        </AppText>
        <AppText variant="secondary" color="onAccent">
          {t('onboarding.kcalPerDay')}
        </AppText>
      </ProgressRing>
    </Gradient>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  card: { padding: SPACING.lg, borderRadius: RADII.summary, boxShadow: shadows.accent },
}));
