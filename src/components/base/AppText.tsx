import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TEXT_VARIANTS, useTheme, type ColorName, type TextVariant } from '@/theme';

/** Beyond this scale the layouts would lose content instead of becoming more readable. */
export const MAX_FONT_SCALE = 1.6;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for numbers that change or stand in a column. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isNumeric,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isNumeric && styles.numeric,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  numeric: { fontVariant: ['tabular-nums'] },
});
