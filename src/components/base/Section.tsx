import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme';
import { AppText } from './AppText';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View style={layout.tightStack}>
      <AppText role="heading" variant="label" color="textSecondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}
