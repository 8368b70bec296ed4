import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Illustration } from '@/components/base';
import { useStreak } from '@/hooks/useDiary';
import { layout, SPACING } from '@/theme';

export function StreakTiles(): ReactElement {
  const { t } = useTranslation();
  const streak = useStreak();
  const tiles = [
    { illustration: 'fire', label: t('progress.currentStreak'), count: streak?.currentDayCount },
    { illustration: 'trophy', label: t('progress.bestStreak'), count: streak?.bestDayCount },
  ];

  return (
    <View style={layout.columns}>
      {tiles.map(({ illustration, label, count }) => (
        <Card
          key={illustration}
          role="group"
          aria-label={label}
          style={[layout.row, layout.grow, styles.tile]}
        >
          <Illustration name={illustration} size={32} />
          <View accessible style={layout.grow}>
            <AppText variant="section">
              {count === undefined ? '–' : t('common.dayCount', { count })}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {label}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tile: { padding: SPACING.md } });
