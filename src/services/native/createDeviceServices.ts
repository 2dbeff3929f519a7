import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CrashReporter } from '../crashReporter';
import type { Services } from '../Services';
import { createNativeLocation } from './createNativeLocation';
import { createNativePermissions } from './createNativePermissions';
import { createNotifeeNotifications } from './createNotifeeNotifications';
import { nativeCrypto } from './nativeCrypto';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeHaptics } from './nativeHaptics';
import { nativeImagePicker } from './nativeImagePicker';
import { NativeMapView } from './NativeMapView';
import { nativeNetwork } from './nativeNetwork';
import { nativePrint } from './nativePrint';
import { NativeScannerView } from './NativeScannerView';
import { nativeShare } from './nativeShare';
import { nativeViewCapture } from './nativeViewCapture';

/** Returns the services that need only the phone, and no account or setting. */
export function createDeviceServices(crashReporter: CrashReporter) {
  const permissions = createNativePermissions();

  return {
    storage: AsyncStorage,
    network: nativeNetwork,
    permissions,
    location: createNativeLocation(permissions),
    crashReporter,
    haptics: nativeHaptics,
    share: nativeShare,
    print: nativePrint,
    viewCapture: nativeViewCapture,
    imagePicker: nativeImagePicker,
    crypto: nativeCrypto,
    localNotifications: createNotifeeNotifications(crashReporter),
    DateTimePicker: NativeDateTimePicker,
    ScannerView: NativeScannerView,
    MapView: NativeMapView,
  } satisfies Partial<Services>;
}
