import { useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { startApp } from './actions/startApp';
import { ThemeProvider, useTheme } from './components/theme/theme';
import { ToastProvider } from './components/Toast';
import type { Services } from './device/services';
import { RootNavigator } from './navigation/RootNavigator';
import { FailureScreen } from './screens/startup/FailureScreen';
import { useAppSelector } from './state/hooks';
import { selectSettings } from './state/settingsSlice';
import type { AppStore } from './state/store';

interface AppProps {
  services: Services;
}

type Startup =
  | { status: 'opening' }
  | { status: 'ready'; store: AppStore }
  | { status: 'failed'; error: unknown };

const storeByServices = new WeakMap<Services, Promise<AppStore>>();

/**
 * Android remounts App in the same JavaScript runtime when it recreates the activity. A second
 * start would delete the files of an import that is still running.
 */
function startAppOnce(services: Services): Promise<AppStore> {
  const store = storeByServices.get(services) ?? startApp(services);
  storeByServices.set(services, store);
  store.catch(() => storeByServices.delete(services));
  return store;
}

export function App({ services }: AppProps) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider channelPalette="standard">
        <StartupGate services={services} />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

function StartupGate({ services }: AppProps) {
  const { isDark, colors } = useTheme();
  const [startup, setStartup] = useState<Startup>({ status: 'opening' });

  useEffect(() => {
    if (startup.status !== 'opening') return;
    startAppOnce(services).then(
      store => setStartup({ status: 'ready', store }),
      error => setStartup({ status: 'failed', error }),
    );
  }, [services, startup.status]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {startup.status === 'ready' && (
        <Provider store={startup.store}>
          <StartedApp />
        </Provider>
      )}
      {startup.status === 'failed' && (
        <FailureScreen
          title="Your library could not be opened"
          hint="Nothing has been changed or deleted. Keep the app installed, because removing it also removes your traces."
          error={startup.error}
          recoverLabel="Try again"
          onRecover={() => setStartup({ status: 'opening' })}
        />
      )}
    </GestureHandlerRootView>
  );
}

function StartedApp() {
  const channelPalette = useAppSelector(state => selectSettings(state).channelPalette);
  return (
    <ThemeProvider channelPalette={channelPalette}>
      <ErrorBoundary FallbackComponent={RenderFailure}>
        <ToastProvider>
          <RootNavigator />
        </ToastProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

function RenderFailure({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <FailureScreen
      title="This screen could not be shown"
      hint="Your traces and saved work are unchanged."
      error={error}
      recoverLabel="Back to Library"
      onRecover={resetErrorBoundary}
    />
  );
}
