import { sumNutrition } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, IconButton } from '@/components/base';
import type { DiaryLocation, LogEntry } from '@/domain/records';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenAddFood } from '@/navigation/entitlementGate';
import { useDayStore } from '@/store/dayStore';
import { layout, SPACING } from '@/theme';
import { EntryRow } from './EntryRow';
import { RepeatMealRow } from './RepeatMealRow';
import { SlotMenu } from './SlotMenu';

interface MealSectionProps {
  location: DiaryLocation;
  entries: readonly LogEntry[];
  /** The same slot's entries of the day before. */
  previousEntries: readonly LogEntry[];
}

export function MealSection({
  location,
  entries,
  previousEntries,
}: MealSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const openAddFood = useOpenAddFood();
  // While another day loads, the section still shows the previous one.
  const selectedDate = useDayStore((state) => state.selectedDate);
  const slotName = t(`common.slots.${location.slot}`);
  const hasEntries = entries.length > 0;

  return (
    <Card isFlush role="group" aria-label={slotName} style={styles.card}>
      <View style={styles.header}>
        <View style={[layout.baselineRow, layout.grow]}>
          <AppText role="heading" variant="section">
            {slotName}
          </AppText>
          {hasEntries && (
            <AppText variant="secondary" color="textSecondary">
              {formatKcal(sumNutrition(entries).kcal)}
            </AppText>
          )}
        </View>
        {hasEntries && <SlotMenu location={location} entries={entries} />}
        <IconButton
          icon="add"
          variant="tinted"
          label={t(`common.addToSlot.${location.slot}`)}
          onPress={() => openAddFood({ date: selectedDate, slot: location.slot })}
        />
      </View>
      {entries.map((entry) => (
        <EntryRow key={entry.id} entry={entry} />
      ))}
      {!hasEntries && previousEntries.length > 0 && (
        <RepeatMealRow key={location.date} location={location} previousEntries={previousEntries} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
  },
});
