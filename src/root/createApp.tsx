import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemedStatusBar, ToastHost } from '@/components/base';
import '@/i18n';
import type { AppServices } from '@/services/appServices';
import { layout } from '@/theme';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { RecoveryScreen } from './RecoveryScreen';
import { RuntimeRoot } from './RuntimeRoot';

/** Returns the root component of an app that runs on `services`. */
export function createApp(services: AppServices): ComponentType {
  void preventAutoHideAsync();

  return function App(): ReactElement {
    return (
      <GestureHandlerRootView style={layout.fill}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider setColorScheme={services.setColorScheme}>
              <ThemedStatusBar />
              <ErrorBoundary
                FallbackComponent={RecoveryScreen}
                onError={services.crashReporter?.reportError}
              >
                <RuntimeRoot services={services} />
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
