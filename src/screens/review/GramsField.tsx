import { useState, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { AppText, MAX_FONT_SCALE } from '@/components/base';
import { parseNumberInput } from '@/domain/numberInput';
import { useFormatter } from '@/hooks/useFormatter';
import { createThemedStyles, RADII, SPACING, TEXT_VARIANTS, TOUCH_TARGET, useTheme } from '@/theme';

interface GramsFieldProps {
  /** Names the field for screen readers. */
  label: string;
  grams: number | null;
  isInvalid: boolean;
  onChange: (grams: number | null) => void;
}

/** The weight of a row, edited in place. */
export function GramsField({ label, grams, isInvalid, onChange }: GramsFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const { formatInput } = useFormatter();
  const [typedText, setTypedText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  // Text such as "2," stays as typed until the weight is changed from elsewhere.
  const isTyped = grams === null || parseNumberInput(typedText) === grams;
  const borderColor = colors[isInvalid ? 'danger' : isFocused ? 'primary' : 'outline'];

  return (
    <View style={[styles.box, { borderColor }]}>
      <TextInput
        aria-label={label}
        inputMode="decimal"
        selectTextOnFocus
        maxLength={7}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        value={isTyped ? typedText : formatInput(grams)}
        onChangeText={(text) => {
          setTypedText(text);
          onChange(parseNumberInput(text));
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      <AppText aria-hidden color="textSecondary" style={styles.unit}>
        g
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: { width: 88, justifyContent: 'center', borderWidth: 1, borderRadius: RADII.tile },
  input: {
    ...TEXT_VARIANTS.row,
    width: '100%',
    minHeight: TOUCH_TARGET,
    paddingVertical: 0,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.xl,
    textAlign: 'center',
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  unit: { position: 'absolute', right: SPACING.md, pointerEvents: 'none' },
}));
