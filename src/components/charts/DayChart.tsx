import { useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type GestureResponderEvent,
} from 'react-native';
import Svg, { G, Line, Text as SvgText } from 'react-native-svg';
import { clampToRange } from '@tanjir/food-core';
import { DAYS_PER_WEEK, type LocalDate } from '@/domain/localDate';
import { useFormatter } from '@/hooks/useFormatter';
import { FONTS, useTheme } from '@/theme';

const HEIGHT = 156;
const MARGIN = { top: 8, right: 38, bottom: 22 };
const DATE_LABEL_COUNT = 4;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Converts data to points on the chart. */
export interface ChartScale {
  dayWidth: number;
  /** The centre of a day's column. */
  getX: (dayIndex: number) => number;
  getY: (value: number) => number;
  baselineY: number;
}

interface DayChartProps {
  dates: readonly LocalDate[];
  /** The values of the vertical axis, lowest first. */
  ticks: readonly number[];
  /** The text alternative of the whole chart. */
  label: string;
  selectedIndex: number | null;
  /** The text alternative of the selected day. */
  selectionLabel?: string;
  onSelect: (dayIndex: number | null) => void;
  renderMarks: (scale: ChartScale) => ReactNode;
}

function getLabelledIndexes(dayCount: number): number[] {
  const labelCount = dayCount <= DAYS_PER_WEEK ? dayCount : DATE_LABEL_COUNT;
  return Array.from({ length: labelCount }, (_, index) =>
    Math.floor(((index + 0.5) * dayCount) / labelCount),
  );
}

/** Axes with one column a day. A touch or a drag selects a day; a screen reader steps through them. */
export function DayChart(props: DayChartProps): ReactElement {
  const { dates, ticks, label, selectedIndex, selectionLabel, onSelect, renderMarks } = props;
  const { colors } = useTheme();
  const { formatNumber, formatWeekday, formatShortDate } = useFormatter();
  const [width, setWidth] = useState(0);
  const plotWidth = width - MARGIN.right;
  const dayWidth = plotWidth / dates.length;
  const baselineY = HEIGHT - MARGIN.bottom;
  const minValue = Math.min(...ticks);
  const valueRange = Math.max(...ticks) - minValue;
  const getX = (dayIndex: number): number => (dayIndex + 0.5) * dayWidth;
  const getY = (value: number): number =>
    baselineY - ((value - minValue) / valueRange) * (baselineY - MARGIN.top);
  const axisText = { fontFamily: FONTS.regular, fontSize: 11, fill: colors.textSecondary };
  const indexRange = { min: 0, max: dates.length - 1 };

  function getTouchedIndex({ nativeEvent }: GestureResponderEvent): number {
    return clampToRange(Math.floor(nativeEvent.locationX / dayWidth), indexRange);
  }

  function stepSelection({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onSelect(clampToRange((selectedIndex ?? dates.length) + step, indexRange));
  }

  function formatAxisDate(date: LocalDate = ''): string {
    return dates.length <= DAYS_PER_WEEK ? formatWeekday(date).slice(0, 3) : formatShortDate(date);
  }

  return (
    <View
      accessible
      // iOS derives no trait from role="slider", so VoiceOver could not step through the days.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={selectionLabel}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepSelection}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) =>
        onSelect(getTouchedIndex(event) === selectedIndex ? null : getTouchedIndex(event))
      }
      onResponderMove={(event) => onSelect(getTouchedIndex(event))}
      onResponderTerminate={() => onSelect(null)}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {ticks.map((tick) => (
            <G key={tick}>
              <Line x1={0} x2={plotWidth} y1={getY(tick)} y2={getY(tick)} stroke={colors.border} />
              <SvgText {...axisText} x={width} y={getY(tick) + 4} textAnchor="end">
                {formatNumber(tick, 1)}
              </SvgText>
            </G>
          ))}
          {getLabelledIndexes(dates.length).map((index) => (
            <SvgText {...axisText} key={index} x={getX(index)} y={HEIGHT - 4} textAnchor="middle">
              {formatAxisDate(dates[index])}
            </SvgText>
          ))}
          {selectedIndex !== null && (
            <Line
              x1={getX(selectedIndex)}
              x2={getX(selectedIndex)}
              y1={0}
              y2={baselineY}
              stroke={colors.textSecondary}
            />
          )}
          {renderMarks({ dayWidth, getX, getY, baselineY })}
        </Svg>
      )}
    </View>
  );
}

// Touches must land on the container, whose left edge is the origin of locationX.
const styles = StyleSheet.create({ chart: { height: HEIGHT, pointerEvents: 'box-only' } });
