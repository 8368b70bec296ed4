import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, FONTS, RADII, SPACING, useTheme } from '@/theme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { DialogReadinessContext } from './Dialog';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only, where the placeholder or context says enough. */
  isLabelHidden?: boolean;
  /** Limits the label's growth with the text size, where a second line would misalign a row. */
  maxLabelScale?: number;
  icon?: IconName;
  /** A unit shown after the value. */
  suffix?: string;
  /** A button shown at the end of the field. */
  accessory?: ReactNode;
  error?: string;
  /** Marks a value that is accepted but should be checked. */
  warning?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput | null>;
}

export function TextField({
  label,
  isLabelHidden,
  maxLabelScale = MAX_FONT_SCALE,
  icon,
  suffix,
  accessory,
  error,
  warning,
  hint,
  style,
  autoFocus,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const problemColor = error ? 'danger' : warning ? 'warning' : null;
  const borderColor = colors[problemColor ?? (isFocused ? 'primary' : 'border')];
  const message = error ?? warning ?? hint;
  const inputRef = useRef<TextInput>(null);
  const isDialogReady = use(DialogReadinessContext);

  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);
  useAnnouncement(error && `${label}: ${error}`);
  // The native autoFocus shows no keyboard in an Android dialog, and selects no text on iOS.
  useEffect(() => {
    if (autoFocus && isDialogReady) inputRef.current?.focus();
  }, [autoFocus, isDialogReady]);

  return (
    <View style={[styles.container, style]}>
      {!isLabelHidden && (
        <AppText
          aria-hidden
          variant="label"
          color="textSecondary"
          maxFontSizeMultiplier={maxLabelScale}
        >
          {label}
        </AppText>
      )}
      <View style={[styles.box, { borderColor }, accessory ? styles.boxWithAccessory : null]}>
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoFocus={autoFocus && isDialogReady === null}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {suffix && <AppText color="textSecondary">{suffix}</AppText>}
        {accessory}
      </View>
      {message && (
        <AppText
          role={problemColor ? 'alert' : undefined}
          variant="secondary"
          color={problemColor ?? 'textSecondary'}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: RADII.control,
    backgroundColor: colors.card,
  },
  boxWithAccessory: { paddingRight: 2 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 49,
    paddingHorizontal: 0,
    fontFamily: FONTS.medium,
    fontSize: 16,
    color: colors.text,
    // The border of the box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 120, paddingVertical: SPACING.md, textAlignVertical: 'top' },
}));
