import { DEFAULT_ILLUSTRATION } from '@tanjir/food-core';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout, useTheme, type ColorName } from '@/theme';
import { ILLUSTRATION_SOURCES } from '../../../assets/generated/illustrations';

interface IllustrationProps {
  /** A key of catalog/illustrations.psv. A key from a newer catalog shows the default. */
  name: string;
  size: number;
}

export function Illustration({ name, size }: IllustrationProps): ReactElement {
  const source = ILLUSTRATION_SOURCES[name] ?? ILLUSTRATION_SOURCES[DEFAULT_ILLUSTRATION];
  return <Image aria-hidden alt="" source={source} style={{ width: size, height: size }} />;
}

interface IllustrationTileProps {
  name: string;
  size?: number;
  color?: ColorName;
}

export function IllustrationTile({
  name,
  size = 44,
  color = 'track',
}: IllustrationTileProps): ReactElement {
  const { colors } = useTheme();
  const tile = { width: size, height: size, borderRadius: size * 0.32 };
  return (
    <View style={[layout.center, tile, { backgroundColor: colors[color] }]}>
      <Illustration name={name} size={Math.round(size * 0.7)} />
    </View>
  );
}
