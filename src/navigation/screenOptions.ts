import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import {
  TransitionPresets,
  type StackCardInterpolatedStyle,
  type StackCardInterpolationProps,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import { Easing } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '@/theme';

/** Only a drag that starts on a sheet's header dismisses it, so that its content can scroll. */
const SHEET_HEADER_HEIGHT = 64;
const SHEET_TRANSITION = {
  animation: 'timing',
  config: { duration: 260, easing: Easing.out(Easing.cubic) },
} as const;

function interpolateSheet({
  current,
  layouts,
}: StackCardInterpolationProps): StackCardInterpolatedStyle {
  const translateY = current.progress.interpolate({
    inputRange: [0, 1],
    outputRange: [layouts.screen.height, 0],
    extrapolate: 'clamp',
  });
  return {
    cardStyle: { transform: [{ translateY }] },
    overlayStyle: { opacity: current.progress, backgroundColor: '#0B1120' },
  };
}

interface ScreenOptions {
  screen: StackNavigationOptions;
  sheet: StackNavigationOptions;
}

export function useScreenOptions(): ScreenOptions {
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  return {
    screen: {
      ...TransitionPresets.SlideFromRightIOS,
      headerShown: false,
      cardStyle: { flex: 1 },
      animation: isMotionReduced ? 'none' : 'slide_from_right',
    },
    sheet: {
      presentation: 'transparentModal',
      animation: isMotionReduced ? 'none' : 'slide_from_bottom',
      cardOverlayEnabled: true,
      cardStyleInterpolator: interpolateSheet,
      transitionSpec: { open: SHEET_TRANSITION, close: SHEET_TRANSITION },
      gestureEnabled: true,
      gestureDirection: 'vertical',
      gestureResponseDistance: top + SHEET_HEADER_HEIGHT,
    },
  };
}

export function useNavigationTheme(): NavigationTheme {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}
