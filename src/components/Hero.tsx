import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, layout, RADII } from '@/theme';
import { Gradient, Illustration, IllustrationTile, LightStatusBar } from './base';
import { ProgressRing } from './charts/ProgressRing';

const RING_PROGRESS = 0.75;
const MAX_RING_SIZE = 176;
/** Keeps the tiles near a small ring, and clear of a button in the corner. */
const ARTWORK_WIDTH_RATIO = 2.6;

const TILES = [
  { name: 'burek', position: { left: '8%', top: '14%' }, rotate: '-10deg' },
  { name: 'sarma', position: { right: '8%', top: '24%' }, rotate: '9deg' },
  { name: 'kajmak', position: { left: '12%', bottom: '14%' }, rotate: '7deg' },
  { name: 'red-pepper', position: { right: '12%', bottom: '10%' }, rotate: '-8deg' },
] as const;

/** The gradient artwork at the top of Welcome and the Paywall. `height` excludes the status bar. */
export function Hero({ height, children }: PropsWithChildren<{ height: number }>): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const ringSize = Math.round(Math.min(MAX_RING_SIZE, height * 0.68));
  const plateSize = Math.round(ringSize * 0.72);

  return (
    <Gradient style={[styles.hero, { paddingTop: top }]}>
      <LightStatusBar />
      <View
        style={[
          layout.center,
          styles.artwork,
          { height, maxWidth: ringSize * ARTWORK_WIDTH_RATIO },
        ]}
      >
        <ProgressRing
          progress={RING_PROGRESS}
          size={ringSize}
          strokeWidth={Math.round(ringSize / 14)}
          color="onAccent"
          trackColor="onAccentTrack"
        >
          <View style={[layout.center, styles.plate, { width: plateSize, height: plateSize }]}>
            <Illustration name="cevapi" size={plateSize * 0.72} />
          </View>
        </ProgressRing>
        {TILES.map(({ name, position, rotate }, index) => (
          <Animated.View
            key={name}
            entering={ZoomIn.delay(100 * index)}
            style={[styles.tile, position]}
          >
            <View style={{ transform: [{ rotate }] }}>
              <IllustrationTile name={name} size={ringSize / 3} color="onAccent" />
            </View>
          </Animated.View>
        ))}
      </View>
      <View style={[styles.overlay, { top }]}>{children}</View>
    </Gradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hero: { borderBottomLeftRadius: 36, borderBottomRightRadius: 36 },
  artwork: { width: '100%', alignSelf: 'center' },
  overlay: { position: 'absolute', right: 0 },
  plate: { borderRadius: RADII.pill, backgroundColor: colors.onAccent },
  tile: { position: 'absolute' },
}));
