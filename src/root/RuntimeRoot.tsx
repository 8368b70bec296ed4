import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';
import { RuntimeContext, useRuntime } from '@/hooks/useRuntime';
import { i18n } from '@/i18n';
import { getLanguageForDevice } from '@/i18n/languages';
import { AuthNavigator } from '@/navigation/AuthNavigator';
import type { AppServices } from '@/services/appServices';
import { startRuntime, type Runtime } from '@/services/runtime';
import { useSettingsStore } from '@/store/settingsStore';
import { AccountRoot } from './AccountRoot';
import { createQueryClient } from './queryClient';
import { useHideSplashScreen } from './useHideSplashScreen';

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

function useAppLanguage(): void {
  const [deviceLocale] = useLocales();
  const preference = useSettingsStore((settings) => settings.language);
  const language =
    preference === 'system' ? getLanguageForDevice(deviceLocale.languageCode) : preference;
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
}

function SignedOutRoot(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useHideSplashScreen(true);
  return (
    <QueryClientProvider client={queryClient}>
      <AuthNavigator />
    </QueryClientProvider>
  );
}

function SessionRoot(): ReactElement {
  const { sessionStore, crashReporter } = useRuntime();
  const userId = useStore(sessionStore, (state) => state.session?.user.id);
  useEffect(() => crashReporter?.setUserId(userId ?? null), [crashReporter, userId]);
  return userId ? <AccountRoot key={userId} /> : <SignedOutRoot />;
}

/** Loads what every screen needs, while the splash screen is still showing. */
export function RuntimeRoot({ services }: { services: AppServices }): ReactElement | null {
  const { showBoundary } = useErrorBoundary();
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  useAppLanguage();

  useEffect(() => {
    Promise.all([
      startRuntime(services),
      useSettingsStore.persist.rehydrate(),
      loadFonts({ ...FONT_FILES, ...Ionicons.font }),
    ]).then(([startedRuntime]) => setRuntime(startedRuntime), showBoundary);
  }, [services, showBoundary]);

  if (!runtime) return null;
  return (
    <RuntimeContext value={runtime}>
      <SessionRoot />
    </RuntimeContext>
  );
}
