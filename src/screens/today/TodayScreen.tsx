import { SLOTS, sumNutrition } from '@tanjir/food-core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton, SkeletonRows, TabScreen } from '@/components/base';
import { MACROS } from '@/components/food/macros';
import type { LocalDate } from '@/domain/localDate';
import type { LogEntry, Target } from '@/domain/records';
import { findTargetOn } from '@/domain/targets';
import { useDay, useTargets } from '@/hooks/useDiary';
import { useDayStore } from '@/store/dayStore';
import { layout, RADII } from '@/theme';
import { DayHeader } from './DayHeader';
import { EnergyCard } from './EnergyCard';
import { MacroCard } from './MacroCard';
import { MealSection } from './MealSection';
import { NextStepCard } from './NextStepCard';
import { WeekStrip } from './WeekStrip';

interface DayContentProps {
  date: LocalDate;
  entries: LogEntry[];
  previousEntries: LogEntry[];
  target: Target | null;
}

function DayContent({ date, entries, previousEntries, target }: DayContentProps): ReactElement {
  const totals = sumNutrition(entries);

  return (
    <>
      <EnergyCard consumedKcal={totals.kcal} targetKcal={target?.kcal} />
      <View style={layout.columns}>
        {MACROS.map((macro) => (
          <MacroCard
            key={macro.name}
            macro={macro}
            consumedGrams={totals[macro.field]}
            targetGrams={target?.[macro.field]}
          />
        ))}
      </View>
      <NextStepCard hasTarget={target !== null} hasEntries={entries.length > 0} />
      {SLOTS.map((slot) => (
        <MealSection
          key={slot}
          location={{ date, slot }}
          entries={entries.filter((entry) => entry.slot === slot)}
          previousEntries={previousEntries.filter((entry) => entry.slot === slot)}
        />
      ))}
    </>
  );
}

export function TodayScreen(): ReactElement {
  const selectedDate = useDayStore((state) => state.selectedDate);
  const day = useDay(selectedDate);
  const targets = useTargets();

  return (
    <TabScreen contentKey={selectedDate}>
      <DayHeader />
      <WeekStrip targets={targets ?? []} />
      {day && targets ? (
        <DayContent {...day} target={findTargetOn(targets, day.date)} />
      ) : (
        <>
          <Skeleton height={176} radius={RADII.summary} />
          <Skeleton height={122} radius={RADII.card} />
          <SkeletonRows rowCount={3} />
        </>
      )}
    </TabScreen>
  );
}
