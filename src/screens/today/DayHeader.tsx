import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Chip, Icon, Illustration, Touchable } from '@/components/base';
import { countDaysBetween } from '@/domain/localDate';
import { useStreak } from '@/hooks/useDiary';
import { useFormatter } from '@/hooks/useFormatter';
import { useRuntime } from '@/hooks/useRuntime';
import { useMainNavigation } from '@/navigation/routes';
import { selectDate, useDayStore } from '@/store/dayStore';
import { createThemedStyles, layout, RADII, SPACING, TOUCH_TARGET } from '@/theme';
import { SyncIndicator } from '../sync/SyncIndicator';

function StreakPill(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useMainNavigation();
  const streak = useStreak();
  if (!streak) return null;

  const days = t('common.dayCount', { count: streak.currentDayCount });
  return (
    <Touchable
      aria-label={t('today.streak', { days })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Progress' })}
      style={[layout.tightRow, styles.pill]}
    >
      <Illustration name="fire" size={20} />
      <AppText variant="action">{days}</AppText>
    </Touchable>
  );
}

export function DayHeader(): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useRuntime();
  const { formatWeekday, formatDate, formatRelativeDate } = useFormatter();
  const { today, selectedDate } = useDayStore();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasRelativeName = Math.abs(countDaysBetween(today, selectedDate)) <= 1;
  const weekday = formatWeekday(selectedDate);
  const date = formatDate(selectedDate, today);

  return (
    <View style={layout.tightRow}>
      <Touchable
        accessibilityHint={t('common.chooseDate')}
        onPress={() => setIsPickerOpen(true)}
        style={layout.grow}
      >
        <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
          {hasRelativeName ? `${weekday}, ${date}` : date}
        </AppText>
        <View style={layout.tightRow}>
          <AppText role="heading" variant="title" numberOfLines={1} style={layout.shrink}>
            {hasRelativeName ? formatRelativeDate(selectedDate, today) : weekday}
          </AppText>
          <Icon name="chevron-down" size={20} color="textSecondary" />
        </View>
      </Touchable>
      <SyncIndicator />
      {selectedDate === today ? (
        <StreakPill />
      ) : (
        <Chip icon="arrow-undo" label={t('today.backToToday')} onPress={() => selectDate(today)} />
      )}
      {isPickerOpen && (
        <DatePicker
          value={selectedDate}
          onSelect={selectDate}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
