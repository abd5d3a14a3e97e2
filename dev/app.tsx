import type { InitialState } from '@react-navigation/native';
import { createRoot } from 'react-dom/client';

import { App } from '../src/App';
import { startNotifications } from '../src/notifications/startNotifications';
import { TextScaleContext } from '../src/theme';
import { installAirplaneMode } from './device/airplaneMode';
import { NotificationBanners } from './device/NotificationBanners';
import { useDeviceSettings } from './device/stores';
import { createBrowserServices } from './services';

/** Reads `?routes=[{"name":"Home"},{"name":"Weather"}]`, which opens a screen directly. */
function readInitialNavigationState(): InitialState | undefined {
  const routes = new URLSearchParams(location.search).get('routes');
  return routes
    ? { routes: JSON.parse(routes) as InitialState['routes'] }
    : undefined;
}

installAirplaneMode();
const services = createBrowserServices();
void startNotifications(services);
const initialNavigationState = readInitialNavigationState();

function SimulatedDevice() {
  const textScale = useDeviceSettings(settings => settings.textScale);
  return (
    <TextScaleContext value={textScale}>
      <App
        services={services}
        initialNavigationState={initialNavigationState}
      />
      <NotificationBanners />
    </TextScaleContext>
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(
  <SimulatedDevice />,
);
