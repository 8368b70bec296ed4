import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, SegmentedControl, Skeleton, TabScreen } from '@/components/base';
import { MIN_CHART_DAY_COUNT } from '@/domain/progress';
import { useProgress } from '@/hooks/useDiary';
import { useOpenAddFood } from '@/navigation/entitlementGate';
import { useDayStore } from '@/store/dayStore';
import { RADII } from '@/theme';
import { EnergyChartCard } from './EnergyChartCard';
import { MacroSplitCard } from './MacroSplitCard';
import { StreakTiles } from './StreakTiles';
import { WeightChartCard } from './WeightChartCard';

const PERIOD_DAY_COUNTS = [7, 30, 90] as const;

function EmptyIntake({ loggedDayCount }: { loggedDayCount: number }): ReactElement {
  const { t } = useTranslation();
  const today = useDayStore((state) => state.today);
  const openAddFood = useOpenAddFood();

  return (
    <Card isFlush>
      <EmptyState
        illustration="chart"
        title={t(loggedDayCount === 0 ? 'progress.empty.noDays' : 'progress.empty.oneDay')}
        message={t('progress.empty.message')}
      >
        <Button label={t('progress.empty.action')} onPress={() => openAddFood({ date: today })} />
      </EmptyState>
    </Card>
  );
}

function ProgressCharts({ dayCount }: { dayCount: number }): ReactElement {
  const progress = useProgress(dayCount);
  if (!progress) {
    return (
      <>
        <Skeleton height={280} radius={RADII.card} />
        <Skeleton height={96} radius={RADII.card} />
      </>
    );
  }

  const { intake, weightPoints, latestKg } = progress;
  // A selected day belongs to one period, so the key resets it when the period changes.
  const periodKey = intake.days.length;
  return (
    <>
      {intake.loggedDayCount >= MIN_CHART_DAY_COUNT ? (
        <>
          <EnergyChartCard key={periodKey} summary={intake} />
          <MacroSplitCard summary={intake} />
        </>
      ) : (
        <EmptyIntake loggedDayCount={intake.loggedDayCount} />
      )}
      <WeightChartCard
        key={periodKey}
        dates={intake.days.map((day) => day.date)}
        points={weightPoints}
        latestKg={latestKg}
      />
    </>
  );
}

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const [dayCount, setDayCount] = useState<number>(PERIOD_DAY_COUNTS[0]);

  return (
    <TabScreen title={t('common.tabs.Progress')}>
      <SegmentedControl
        label={t('progress.period')}
        values={PERIOD_DAY_COUNTS}
        selectedValue={dayCount}
        getLabel={(count) => t('common.dayCount', { count })}
        onSelect={setDayCount}
      />
      <StreakTiles />
      <ProgressCharts dayCount={dayCount} />
    </TabScreen>
  );
}
