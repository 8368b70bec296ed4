import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/base';
import { layout } from '@/theme';

export interface ChartHeadingProps {
  title: string;
  value: string;
  /** The unit, and a comparison. */
  detail: string;
}

/** The figure above a chart. The children stand at its end. */
export function ChartHeading({
  title,
  value,
  detail,
  children,
}: PropsWithChildren<ChartHeadingProps>): ReactElement {
  return (
    <View style={layout.tightRow}>
      <View accessible style={layout.grow}>
        <AppText variant="secondary" color="textSecondary">
          {title}
        </AppText>
        <View style={layout.baselineRow}>
          <AppText variant="title">{value}</AppText>
          <AppText variant="secondary" color="textSecondary">
            {detail}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}
