/** The entry of debug builds: the phone's own features, the emulators, and fakes for the rest. */
import 'expo';
import '../src/services/native/installPolyfills';
import { getReactNativePersistence } from 'firebase/auth';
import { AppRegistry, NativeModules } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { createDeviceServices } from '../src/services/native/createDeviceServices';
import type { Services } from '../src/services/Services';
import { createEmulatorClient } from './emulators/createEmulatorClient';
import { DEVELOPMENT_SUITE } from './emulators/emulatorSuites';
import { createFakeServices } from './fakes/createFakeServices';
import { forwardServerNotifications } from './fakes/forwardServerNotifications';

const fakeServices = createFakeServices();
const deviceServices = createDeviceServices({ reportError: console.error });
const firebase = createEmulatorClient({
  suite: DEVELOPMENT_SUITE,
  // The emulators run on the computer that served this bundle.
  host: new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname,
  persistence: getReactNativePersistence(deviceServices.storage),
});
const services: Services = {
  ...fakeServices,
  ...deviceServices,
  firebase,
  push: forwardServerNotifications(fakeServices.push, firebase),
};

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
