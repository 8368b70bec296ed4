import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import {
  createThemedStyles,
  RADII,
  SPACING,
  TOUCH_TARGET,
  useTheme,
  type ColorName,
} from '@/theme';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'quiet' | 'danger' | 'dangerText';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'primaryText',
  text: 'primaryText',
  quiet: 'textSecondary',
  danger: 'danger',
  dangerText: 'danger',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isSmall?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall = false,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, isSmall && styles.small, styles[variant], style]}
    >
      {variant === 'primary' && <Gradient style={[StyleSheet.absoluteFill, styles.gradient]} />}
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} size={isSmall ? 18 : 20} color={color} />}
      <AppText variant={isSmall ? 'action' : 'row'} color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  small: { minHeight: TOUCH_TARGET },
  gradient: { borderRadius: RADII.control },
  label: { flexShrink: 1 },
  primary: { boxShadow: shadows.accent },
  secondary: { backgroundColor: colors.primaryTint },
  text: { paddingHorizontal: SPACING.sm },
  quiet: { paddingHorizontal: SPACING.sm },
  danger: { backgroundColor: colors.dangerTint },
  dangerText: { paddingHorizontal: SPACING.sm },
}));
