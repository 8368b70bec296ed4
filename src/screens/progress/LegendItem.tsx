import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/base';
import { layout, RADII, useTheme, type ColorName } from '@/theme';

interface LegendItemProps {
  label: string;
  color: ColorName;
  isHollow?: boolean;
}

export function LegendItem({ label, color, isHollow }: LegendItemProps): ReactElement {
  const fill = useTheme().colors[color];
  return (
    <View style={layout.tightRow}>
      <View style={[styles.dot, { borderColor: fill }, !isHollow && { backgroundColor: fill }]} />
      <AppText variant="caption" color="textSecondary" style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 9, height: 9, borderWidth: 1, borderRadius: RADII.pill },
});
