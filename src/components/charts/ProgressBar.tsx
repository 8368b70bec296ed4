import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADII, useTheme, type ColorName } from '@/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  color: ColorName;
}

export function ProgressBar({ progress, color }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.min(1, progress) * 100;
  const fill = useAnimatedStyle(() => ({ width: withTiming(`${percent}%` as const) }));
  return (
    <View style={[styles.bar, { backgroundColor: colors.track }]}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: RADII.pill } });
