import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Circle, type CircleProps } from 'react-native-svg';
import { layout, useTheme, type ColorName } from '@/theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const ANIMATION = { duration: 700, easing: Easing.out(Easing.cubic) };
const COMPLETED_LAP_OPACITY = 0.45;

interface LapProps extends CircleProps {
  r: number;
  lapIndex: number;
  progress: SharedValue<number>;
}

function Lap({ lapIndex, progress, ...circleProps }: LapProps): ReactElement {
  const circumference = 2 * Math.PI * circleProps.r;
  const animatedProps = useAnimatedProps(() => {
    const lapProgress = progress.get() - lapIndex;
    const isOvertaken = lapIndex === 0 && lapProgress > 1;
    return {
      strokeDashoffset: circumference * (1 - Math.min(1, Math.max(0, lapProgress))),
      // A round cap would draw a dot for an empty lap.
      strokeOpacity: lapProgress <= 0 ? 0 : isOvertaken ? COMPLETED_LAP_OPACITY : 1,
    };
  });
  return (
    <AnimatedCircle
      {...circleProps}
      strokeLinecap="round"
      strokeDasharray={[circumference, circumference]}
      animatedProps={animatedProps}
    />
  );
}

interface ProgressRingProps {
  /** 1 is the target; anything above it is drawn as a second lap. */
  progress: number;
  size: number;
  strokeWidth: number;
  color: ColorName;
  trackColor?: ColorName;
}

export function ProgressRing({
  progress,
  size,
  strokeWidth,
  color,
  trackColor = 'track',
  children,
}: PropsWithChildren<ProgressRingProps>): ReactElement {
  const { colors } = useTheme();
  const animatedProgress = useSharedValue(0);
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };

  useEffect(() => {
    animatedProgress.set(withTiming(Math.min(progress, 2), ANIMATION));
  }, [animatedProgress, progress]);

  return (
    <View style={[layout.center, { width: size, height: size }]}>
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          <Lap {...circle} stroke={colors[color]} lapIndex={0} progress={animatedProgress} />
          <Lap {...circle} stroke={colors[color]} lapIndex={1} progress={animatedProgress} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ startAtTop: { transform: [{ rotate: '-90deg' }] } });
