import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme';
import { AppText, IllustrationTile } from '../base';

/** At the heading size, a longer name takes more than three lines on a narrow screen. */
const MAX_HEADING_LENGTH = 40;

interface FoodHeaderProps {
  illustration: string;
  name: string;
  description?: string;
}

/** The large heading of a sheet about one food. The children stand at its end. */
export function FoodHeader({
  illustration,
  name,
  description,
  children,
}: PropsWithChildren<FoodHeaderProps>): ReactElement {
  return (
    <View style={layout.row}>
      <IllustrationTile name={illustration} size={68} />
      <View style={layout.grow}>
        <AppText role="heading" variant={name.length > MAX_HEADING_LENGTH ? 'row' : 'heading'}>
          {name}
        </AppText>
        {description && (
          <AppText variant="secondary" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
