import { createRoot } from 'react-dom/client';

import { ActivityLog } from './ActivityLog';
import { DeviceControls } from './DeviceControls';
import { ScenarioControl } from './ScenarioControl';

async function reinstallApp() {
  localStorage.clear();
  await Promise.all((await caches.keys()).map(name => caches.delete(name)));
  location.reload();
}

createRoot(document.getElementById('controls') as HTMLElement).render(
  <>
    <h1>Machikoe preview</h1>
    <h2>Device</h2>
    <DeviceControls />
    <h2>Weather and outage feeds</h2>
    <ScenarioControl />
    <h2>Sent to other apps</h2>
    <ActivityLog />
    <button onClick={reinstallApp}>Reinstall the app</button>
  </>,
);
