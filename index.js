// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { startNotifications } from './src/notifications/startNotifications';
import { createNativeServices } from './src/services/native';
import { registerPlaybackService } from './src/services/native/audio';

// Android also runs this file without a screen, for background tasks, so
// nothing that delivers alerts may wait for the first render.
const services = createNativeServices();
registerPlaybackService();
void startNotifications(services);

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
