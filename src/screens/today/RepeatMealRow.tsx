import { sumNutrition } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '@/components/base';
import type { DiaryLocation, LogEntry } from '@/domain/records';
import { useFormatter } from '@/hooks/useFormatter';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useDayStore } from '@/store/dayStore';
import { createThemedStyles, layout, RADII, SPACING } from '@/theme';
import { useCopyEntries } from './useCopyEntries';

interface RepeatMealRowProps {
  location: DiaryLocation;
  previousEntries: readonly LogEntry[];
}

/** Offers the previous day's meal in an empty slot. */
export function RepeatMealRow({ location, previousEntries }: RepeatMealRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatName, formatKcal } = useFormatter();
  const isToday = useDayStore((state) => state.today === location.date);
  const copyEntries = useCopyEntries();
  const copying = useSingleFlight(() => copyEntries(previousEntries, location));
  const kcal = formatKcal(sumNutrition(previousEntries).kcal);

  return (
    <Touchable onPress={() => copying.run()} style={[layout.row, styles.row]}>
      <Icon name="repeat" color="primary" />
      <View style={layout.grow}>
        <AppText variant="action" color="primaryText">
          {t(isToday ? 'today.repeatYesterday' : 'today.repeatPreviousDay', { kcal })}
        </AppText>
        <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
          {previousEntries.map(formatName).join(' · ')}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    marginHorizontal: SPACING.md,
    marginBottom: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
    backgroundColor: colors.background,
  },
}));
