import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import type { AppServices } from '@/services/appServices';
import { useSettingsStore } from '@/store/settingsStore';
import { layout } from './layout';
import { darkTheme, lightTheme } from './tokens';
import { ThemeContext } from './useTheme';

export function ThemeProvider({
  setColorScheme,
  children,
}: PropsWithChildren<Pick<AppServices, 'setColorScheme'>>): ReactElement {
  const systemScheme = useColorScheme();
  const preference = useSettingsStore((settings) => settings.theme);
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  useEffect(() => {
    setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference, setColorScheme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <View style={[layout.fill, { backgroundColor: theme.colors.background }]}>{children}</View>
    </ThemeContext>
  );
}
