import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/base';
import { FoodRow } from '@/components/food/FoodRow';
import type { LogEntry } from '@/domain/records';
import { useFormatter } from '@/hooks/useFormatter';
import { useUndoableDelete } from '@/hooks/useUndoableDelete';
import { useMainNavigation } from '@/navigation/routes';
import { createThemedStyles, SPACING } from '@/theme';

const DELETE_DISTANCE = 96;
/** A drag must be clearly horizontal before the row takes it from the scroll view. */
const DRAG_ACTIVATION_DISTANCE = 20;
/** A drag to the right has no action; by default it would stop the scrolling after 10 points. */
const UNREACHABLE_DISTANCE = 10_000;

/** Memoized, since every write refreshes the day and a row's gesture is costly to rebuild. */
export const EntryRow = memo(function EntryRow({ entry }: { entry: LogEntry }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useMainNavigation();
  const { formatName, formatItemAmount, formatNumber, formatKcal } = useFormatter();
  const deleteRecords = useUndoableDelete();
  const isDragging = useRef(false);
  const name = formatName(entry);
  const description = formatItemAmount(entry);

  function deleteEntry(): void {
    deleteRecords({ ids: [entry.id], name });
  }

  return (
    <ReanimatedSwipeable
      rightThreshold={DELETE_DISTANCE}
      dragOffsetFromRightEdge={DRAG_ACTIVATION_DISTANCE}
      dragOffsetFromLeftEdge={UNREACHABLE_DISTANCE}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isDragging.current = true)}
      onSwipeableClose={() => (isDragging.current = false)}
      onSwipeableWillOpen={deleteEntry}
      renderRightActions={() => (
        <View style={styles.deleteAction}>
          <Icon name="trash-outline" color="onAccent" />
        </View>
      )}
    >
      <FoodRow
        aria-label={`${name}, ${description}, ${formatKcal(entry.kcal)}`}
        accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
        onAccessibilityAction={deleteEntry}
        illustration={entry.illustration}
        name={name}
        description={description}
        value={formatNumber(entry.kcal)}
        onPress={() => !isDragging.current && navigation.navigate('EntryEdit', { entry })}
        style={styles.row}
      />
    </ReanimatedSwipeable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingHorizontal: SPACING.lg, backgroundColor: colors.card },
  deleteAction: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
    backgroundColor: colors.dangerFill,
  },
}));
