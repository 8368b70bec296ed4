import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { parseNumberInput } from '@/domain/numberInput';
import { useFormatter } from '@/hooks/useFormatter';
import { playHaptic } from '@/services/device/haptics';
import { createThemedStyles, layout, RADII, SPACING, TEXT_VARIANTS } from '@/theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface StepperProps {
  /** Names the field for screen readers. */
  label: string;
  /** The number as typed. */
  text: string;
  /** The unit, shown under the number. */
  caption: string;
  /** The buttons move to the next multiple of `step`. */
  step: number;
  /** The lowest value that the minus button reaches; defaults to `step`. */
  minimum?: number;
  onChangeText: (text: string) => void;
}

export function Stepper(props: StepperProps): ReactElement {
  const { label, text, caption, step, minimum = step, onChangeText } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatInput } = useFormatter();
  const value = parseNumberInput(text) ?? 0;

  function changeValue(nextValue: number): void {
    playHaptic('selection');
    onChangeText(formatInput(Math.max(minimum, nextValue)));
  }

  return (
    <View style={styles.stepper}>
      <Touchable
        aria-label={t('common.decrease')}
        disabled={value <= minimum}
        onPress={() => changeValue((Math.ceil(value / step) - 1) * step)}
        style={[layout.center, styles.button]}
      >
        <Icon name="remove" size={24} color="primary" />
      </Touchable>
      <View style={layout.grow}>
        <TextInput
          aria-label={label}
          inputMode="decimal"
          selectTextOnFocus
          maxLength={7}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <AppText variant="secondary" color="textSecondary" isCentered numberOfLines={2}>
          {caption}
        </AppText>
      </View>
      <Touchable
        aria-label={t('common.increase')}
        onPress={() => changeValue((Math.floor(value / step) + 1) * step)}
        style={[layout.center, styles.button]}
      >
        <Icon name="add" size={24} color="primary" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  button: {
    width: 48,
    height: 48,
    borderRadius: RADII.control,
    backgroundColor: colors.primaryTint,
  },
  input: {
    ...TEXT_VARIANTS.title,
    width: '100%',
    padding: 0,
    textAlign: 'center',
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
