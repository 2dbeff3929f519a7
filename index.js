import 'expo';
import './src/services/native/installPolyfills';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createProductionServices } from './src/services/native/createProductionServices';
import { registerBackgroundTask } from './src/services/native/registerBackgroundTask';
import { showMissedNotifications } from './src/store/notifications/showNotifications';

const services = createProductionServices();

registerBackgroundTask(
  () => showMissedNotifications(services),
  services.crashReporter,
);
AppRegistry.registerComponent(appName, () => () => <App services={services} />);
