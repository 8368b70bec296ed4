import type { ReactElement } from 'react';
import { View } from 'react-native';
import { playHaptic } from '@/services/device/haptics';
import { createThemedStyles, layout, RADII, SPACING, TOUCH_TARGET } from '@/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The segments share one row, so their labels grow less than other text. */
const MAX_LABEL_SCALE = 1.3;

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  values: readonly Value[];
  selectedValue: Value | null;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        // A single word cannot wrap, so only a segment with several words gives up width.
        const canWrap = getLabel(value).includes(' ');
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('selection');
              onSelect(value);
            }}
            style={[
              layout.center,
              styles.segment,
              canWrap && layout.shrink,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant="action"
              color={isSelected ? 'text' : 'textSecondary'}
              isCentered
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADII.control,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.tile,
  },
  selected: { backgroundColor: colors.raised, boxShadow: '0 1px 4px rgba(15, 23, 42, 0.14)' },
}));
