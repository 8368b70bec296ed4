import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, RADII, TOUCH_TARGET, useTheme, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  plain: { icon: 'textSecondary', background: null },
  neutral: { icon: 'text', background: 'track' },
  tinted: { icon: 'primary', background: 'primaryTint' },
  success: { icon: 'onAccent', background: 'successFill' },
  onAccent: { icon: 'onAccent', background: 'onAccentTrack' },
  onMedia: { icon: 'onAccent', background: 'scrim' },
} as const satisfies Record<string, { icon: ColorName; background: ColorName | null }>;

export interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  isDisabled,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { icon: iconColor, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[layout.center, styles.target]}
    >
      <View
        style={[
          layout.center,
          styles.circle,
          background && { backgroundColor: colors[background] },
        ]}
      >
        <Icon name={icon} color={color ?? iconColor} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  circle: { width: 36, height: 36, borderRadius: RADII.pill },
});
