import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Polyline, Rect } from 'react-native-svg';
import { AppText, Card } from '@/components/base';
import { DayChart, type ChartScale } from '@/components/charts/DayChart';
import { calculateTicks } from '@/domain/chartScale';
import type { IntakeSummary, ProgressDay } from '@/domain/progress';
import { useFormatter } from '@/hooks/useFormatter';
import { layout, SPACING, useTheme } from '@/theme';
import { ChartHeading, type ChartHeadingProps } from './ChartHeading';
import { LegendItem } from './LegendItem';

const MIN_TICK_STEP_KCAL = 500;
const BAR_WIDTH_SHARE = 0.66;
/** A logged day of 0 kcal still shows a bar, unlike an unlogged day. */
const MIN_BAR_HEIGHT = 3;

function EnergyMarks({ days, scale }: { days: ProgressDay[]; scale: ChartScale }): ReactElement {
  const { colors } = useTheme();
  const { dayWidth, getX, getY, baselineY } = scale;
  const barWidth = dayWidth * BAR_WIDTH_SHARE;
  const targetPoints = days.flatMap(({ targetKcal }, index) =>
    targetKcal === null
      ? []
      : [index - 0.5, index + 0.5].map((edge) => `${getX(edge)},${getY(targetKcal)}`),
  );

  return (
    <>
      {days.map(({ date, kcal, targetKcal }, index) => {
        if (kcal === null) {
          const radius = Math.min(3, dayWidth / 2);
          return (
            <Circle
              key={date}
              cx={getX(index)}
              cy={baselineY - radius - 1}
              r={radius}
              fill="none"
              stroke={colors.textSecondary}
            />
          );
        }
        const height = Math.max(MIN_BAR_HEIGHT, baselineY - getY(kcal));
        const isOverTarget = targetKcal !== null && Math.round(kcal) > targetKcal;
        return (
          <Rect
            key={date}
            x={getX(index) - barWidth / 2}
            y={baselineY - height}
            width={barWidth}
            height={height}
            rx={Math.min(8, barWidth / 2)}
            fill={isOverTarget ? colors.primarySoft : colors.primary}
          />
        );
      })}
      <Polyline
        points={targetPoints.join(' ')}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.25}
        strokeDasharray="4 4"
      />
    </>
  );
}

export function EnergyChartCard({ summary }: { summary: IntakeSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatWeekday, formatDate } = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { days, average, averageTargetKcal, loggedDayCount } = summary;
  const selectedDay = selectedIndex === null ? undefined : days[selectedIndex];
  const maxKcal = Math.max(...days.flatMap((day) => [day.kcal ?? 0, day.targetKcal ?? 0]));

  function describeIntake(
    title: string,
    kcal: number | null,
    targetKcal: number | null,
  ): ChartHeadingProps {
    if (kcal === null) return { title, value: '–', detail: t('progress.notLogged') };
    if (targetKcal === null) return { title, value: formatNumber(kcal), detail: 'kcal' };
    const excessKcal = Math.round(kcal) - Math.round(targetKcal);
    const key = excessKcal > 0 ? 'progress.overTargetBy' : 'progress.underTargetBy';
    const detail = t(excessKcal === 0 ? 'progress.onTarget' : key, {
      kcal: formatNumber(Math.abs(excessKcal)),
    });
    return { title, value: formatNumber(kcal), detail };
  }

  const heading = selectedDay
    ? describeIntake(
        `${formatWeekday(selectedDay.date)}, ${formatDate(selectedDay.date)}`,
        selectedDay.kcal,
        selectedDay.targetKcal,
      )
    : describeIntake(t('progress.dailyAverage'), average.kcal, averageTargetKcal);

  return (
    <Card style={layout.stack}>
      <ChartHeading {...heading} />
      <DayChart
        dates={days.map((day) => day.date)}
        ticks={calculateTicks(0, maxKcal, MIN_TICK_STEP_KCAL)}
        label={t('progress.energyChart', { loggedDayCount, dayCount: days.length })}
        selectedIndex={selectedIndex}
        selectionLabel={`${heading.title}: ${heading.value} ${heading.detail}`}
        onSelect={setSelectedIndex}
        renderMarks={(scale) => <EnergyMarks days={days} scale={scale} />}
      />
      <View aria-hidden style={[layout.wrap, styles.legend]}>
        <View style={layout.tightRow}>
          <AppText variant="caption">- -</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('today.target')}
          </AppText>
        </View>
        <LegendItem color="primarySoft" label={t('progress.overTarget')} />
        {loggedDayCount < days.length && (
          <LegendItem color="textSecondary" isHollow label={t('progress.unloggedDay')} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ legend: { columnGap: SPACING.lg } });
