import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { bootstrap } from './bootstrap';
import { ToastHost } from './components/common';
import { RootNavigator } from './navigation/RootNavigator';
import { queryClient } from './queries/queryClient';
import { CrashScreen } from './screens/crash/CrashScreen';
import { type Services, ServicesProvider } from './services';
import { ThemeProvider, useTheme } from './theme';

interface AppProps {
  services: Services;
  /** Opens the app on a screen other than Home. */
  initialNavigationState?: InitialState;
}

/** Renders once the stored state is restored, without waiting for the network. */
export function App({ services, initialNavigationState }: AppProps) {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void bootstrap(services).then(() => setIsReady(true));
  }, [services]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <ThemedStatusBar />
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <RootNavigator initialState={initialNavigationState} />
              </ErrorBoundary>
              <ToastHost />
            </ThemeProvider>
          </QueryClientProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedStatusBar() {
  const { isDark } = useTheme();
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}

const styles = StyleSheet.create({ root: { flex: 1 } });
