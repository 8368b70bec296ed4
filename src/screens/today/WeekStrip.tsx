import type { ReactElement } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText, Touchable } from '@/components/base';
import { ProgressRing } from '@/components/charts/ProgressRing';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekStart,
  listDates,
  type LocalDate,
} from '@/domain/localDate';
import type { Target } from '@/domain/records';
import { findTargetOn } from '@/domain/targets';
import { useDayTotals } from '@/hooks/useDiary';
import { useFormatter } from '@/hooks/useFormatter';
import { selectDate, useDayStore } from '@/store/dayStore';
import { createThemedStyles, RADII, SPACING } from '@/theme';

const SWIPE_ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;
const MAX_RING_TEXT_SCALE = 1.2;

function shiftWeek(weekCount: number): void {
  selectDate(addDays(useDayStore.getState().selectedDate, weekCount * DAYS_PER_WEEK));
}

/** The selected day's week, with each day's progress. A swipe moves to the adjacent week. */
export function WeekStrip({ targets }: { targets: readonly Target[] }): ReactElement {
  const styles = useStyles();
  const { formatWeekday, formatDate } = useFormatter();
  const { today, selectedDate } = useDayStore();
  const weekStart = getWeekStart(selectedDate);
  const dayTotals = useDayTotals(weekStart, addDays(weekStart, DAYS_PER_WEEK - 1));
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX / 2))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(shiftWeek, -Math.sign(translationX));
        offset.set(-translationX / 2);
      }
      offset.set(withTiming(0));
    });

  function getProgress(date: LocalDate): number {
    const kcal = dayTotals?.find((totals) => totals.date === date)?.kcal ?? 0;
    const target = findTargetOn(targets, date);
    return target ? Math.min(1, kcal / target.kcal) : 0;
  }

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View role="radiogroup" style={[styles.strip, offsetStyle]}>
        {listDates(weekStart, DAYS_PER_WEEK).map((date, index) => (
          <Touchable
            key={index}
            role="radio"
            aria-label={`${formatWeekday(date)}, ${formatDate(date)}`}
            aria-checked={date === selectedDate}
            onPress={() => selectDate(date)}
            style={[styles.day, date === selectedDate && styles.selectedDay]}
          >
            <AppText variant="tab" color={date === today ? 'primaryText' : 'textSecondary'}>
              {formatWeekday(date).charAt(0)}
            </AppText>
            <ProgressRing
              progress={getProgress(date)}
              size={34}
              strokeWidth={3}
              color="primary"
              trackColor={date === selectedDate ? 'card' : 'track'}
            >
              <AppText
                variant="label"
                color={date > today ? 'textSecondary' : 'text'}
                maxFontSizeMultiplier={MAX_RING_TEXT_SCALE}
              >
                {Number(date.slice(8))}
              </AppText>
            </ProgressRing>
          </Touchable>
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexDirection: 'row', marginTop: -SPACING.xs },
  day: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: 5, borderRadius: RADII.control },
  selectedDay: { backgroundColor: colors.primaryTint },
}));
