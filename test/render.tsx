import {
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render, renderHook } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '../src/components/common';
import { RootNavigator } from '../src/navigation/RootNavigator';
import { queryClient } from '../src/queries/queryClient';
import { ServicesProvider } from '../src/services';
import { ThemeProvider } from '../src/theme';
import { bootstrapApp } from './bootstrapApp';
import type { FakeServices } from './fakes';

const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// react-query notifies components from a timer, outside React's act().
notifyManager.setNotifyFunction(callback => act(callback));

function createProviders(services: FakeServices) {
  return function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesProvider services={services}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
            <ThemeProvider>
              {children}
              <ToastHost />
            </ThemeProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </ServicesProvider>
    );
  };
}

/** Renders a component inside the app's providers and an empty navigation container. */
export async function renderWithProviders(
  element: ReactElement,
  fakes?: FakeServices,
) {
  const services = await bootstrapApp(fakes);
  render(<NavigationContainer>{element}</NavigationContainer>, {
    wrapper: createProviders(services),
  });
  return { services };
}

/** Renders the app's navigator with `route` stacked on Home. */
export async function renderRoute(
  route: InitialState['routes'][number],
  fakes?: FakeServices,
) {
  const services = await bootstrapApp(fakes);
  const routes = route.name === 'Home' ? [route] : [{ name: 'Home' }, route];
  render(<RootNavigator initialState={{ routes }} />, {
    wrapper: createProviders(services),
  });
  return { services };
}

export async function renderHookWithProviders<Result>(
  useHook: () => Result,
  fakes?: FakeServices,
) {
  const services = await bootstrapApp(fakes);
  return {
    services,
    ...renderHook(useHook, { wrapper: createProviders(services) }),
  };
}
