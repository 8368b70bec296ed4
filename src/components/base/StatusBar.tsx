import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTheme } from '@/theme';

export function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useTheme().isDark ? 'light' : 'dark'} />;
}

/** For a screen that is dark under the status bar in both themes. */
export function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
