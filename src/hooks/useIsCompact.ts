import { useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

const COMPACT_WINDOW_HEIGHT = 480;

/** True while little height is left: the keyboard is open, or the app is in a split screen. */
export function useIsCompact(): boolean {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { height } = useWindowDimensions();
  return isKeyboardVisible || height < COMPACT_WINDOW_HEIGHT;
}
