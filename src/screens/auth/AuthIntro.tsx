import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, IllustrationTile } from '@/components/base';
import { layout } from '@/theme';

interface AuthIntroProps {
  illustration: string;
  message: string;
}

export function AuthIntro({ illustration, message }: AuthIntroProps): ReactElement {
  return (
    <View style={layout.row}>
      <IllustrationTile name={illustration} size={68} color="primaryTint" />
      <AppText color="textSecondary" style={layout.grow}>
        {message}
      </AppText>
    </View>
  );
}
