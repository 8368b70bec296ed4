import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Circle, Defs, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';
import { AppText, Button, Card, IconButton } from '@/components/base';
import { DayChart, type ChartScale } from '@/components/charts/DayChart';
import { calculateTicks } from '@/domain/chartScale';
import type { LocalDate } from '@/domain/localDate';
import { MIN_CHART_DAY_COUNT } from '@/domain/progress';
import { calculateWeeklyRate, type TrendPoint } from '@/domain/weightTrend';
import { useFormatter } from '@/hooks/useFormatter';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import { useEntitlementGate } from '@/navigation/entitlementGate';
import { useMainNavigation } from '@/navigation/routes';
import { layout, useTheme } from '@/theme';
import { ChartHeading, type ChartHeadingProps } from './ChartHeading';
import { WeightPanel } from './WeightPanel';

const MIN_TICK_STEP = 0.5;

function WeightMarks({ points, scale }: { points: TrendPoint[]; scale: ChartScale }): ReactElement {
  const { colors } = useTheme();
  const { metricSize } = useWeightUnit();
  const { getX, getY, baselineY, dayWidth } = scale;
  const xValues = points.map((point) => getX(point.dayIndex));
  const line = points
    .map((point, index) => `${xValues[index]},${getY(point.trendKg / metricSize)}`)
    .join(' ');

  return (
    <>
      <Defs>
        <LinearGradient id="trendFill" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.22} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Polygon
        points={`${xValues[0]},${baselineY} ${line} ${xValues.at(-1)},${baselineY}`}
        fill="url(#trendFill)"
      />
      {points.map(({ date, dayIndex, kg }) => (
        <Circle
          key={date}
          cx={getX(dayIndex)}
          cy={getY(kg / metricSize)}
          r={dayWidth > 5 ? 3.5 : 2}
          fill={colors.primarySoft}
        />
      ))}
      <Polyline
        points={line}
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

interface WeightChartCardProps {
  dates: LocalDate[];
  /** The period's weights, in date order. */
  points: TrendPoint[];
  /** The latest weight, which may be older than the period. */
  latestKg: number | undefined;
}

export function WeightChartCard({ dates, points, latestKg }: WeightChartCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { formatNumber, formatDate } = useFormatter();
  const { symbol, metricSize } = useWeightUnit();
  const checkEntitlement = useEntitlementGate();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const formatWeight = (kg: number): string => formatNumber(kg / metricSize, 1);
  const values = points.flatMap(({ kg, trendKg }) => [kg / metricSize, trendKg / metricSize]);

  function describeRate(): string {
    const weeklyKg = calculateWeeklyRate(points);
    if (weeklyKg === null) return symbol;
    const size = formatWeight(Math.abs(weeklyKg));
    const sign = weeklyKg < 0 ? '−' : '+';
    return t('progress.weeklyRate', { symbol, rate: size === '0' ? size : sign + size });
  }

  function describeDay(dayIndex: number): ChartHeadingProps {
    const title = formatDate(dates[dayIndex] ?? '');
    const point = points.find((candidate) => candidate.dayIndex === dayIndex);
    if (!point) return { title, value: '–', detail: t('progress.notWeighed') };
    const detail = t('progress.trendValue', { symbol, trend: formatWeight(point.trendKg) });
    return { title, value: formatWeight(point.kg), detail };
  }

  const latestValue = latestKg === undefined ? '–' : formatWeight(latestKg);
  const heading =
    selectedIndex === null
      ? { title: t('progress.weight'), value: latestValue, detail: describeRate() }
      : describeDay(selectedIndex);

  return (
    <Card role="group" aria-label={t('progress.weight')} style={layout.stack}>
      <ChartHeading {...heading}>
        <IconButton
          icon="add"
          variant="tinted"
          label={t('progress.addWeight')}
          onPress={() => setIsAdding(checkEntitlement())}
        />
      </ChartHeading>
      {points.length >= MIN_CHART_DAY_COUNT ? (
        <DayChart
          dates={dates}
          ticks={calculateTicks(Math.min(...values), Math.max(...values), MIN_TICK_STEP)}
          label={t('progress.weightChart', { weightCount: points.length })}
          selectedIndex={selectedIndex}
          selectionLabel={`${heading.title}: ${heading.value} ${heading.detail}`}
          onSelect={setSelectedIndex}
          renderMarks={(scale) => <WeightMarks points={points} scale={scale} />}
        />
      ) : (
        <AppText variant="secondary" color="textSecondary">
          {t('progress.weightHint')}
        </AppText>
      )}
      {latestKg !== undefined && (
        <Button
          label={t('progress.allWeights')}
          variant="secondary"
          isSmall
          onPress={() => navigation.navigate('Weights')}
        />
      )}
      {isAdding && <WeightPanel onClose={() => setIsAdding(false)} />}
    </Card>
  );
}
