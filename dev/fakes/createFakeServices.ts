import type { Services } from '../../src/services/Services';
import { createFakeCrypto } from './createFakeCrypto';
import { createFakeGoogleSignIn } from './createFakeGoogleSignIn';
import { createFakeImagePicker } from './createFakeImagePicker';
import { createFakeLocalNotifications } from './createFakeLocalNotifications';
import { createFakeLocation } from './createFakeLocation';
import { createFakeMediaStore } from './createFakeMediaStore';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakePermissions } from './createFakePermissions';
import { createFakePushService } from './createFakePushService';
import { createFakeScannerView } from './createFakeScannerView';
import { createFakeStorage } from './createFakeStorage';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMapView } from './map/FakeMapView';
import { createFakePasskeys } from './passkeys/createFakePasskeys';
import {
  createFakeCrashReporter,
  createFakeHaptics,
  createFakePrint,
  createFakeShare,
  createFakeViewCapture,
} from './recordingFakes';

/** Returns a scriptable fake for every service except `firebase`. */
export function createFakeServices() {
  const permissions = createFakePermissions();

  return {
    supportEmail: 'hello@peaberry.test',
    storage: createFakeStorage(),
    network: createFakeNetwork(),
    permissions,
    location: createFakeLocation(permissions),
    crashReporter: createFakeCrashReporter(),
    haptics: createFakeHaptics(),
    share: createFakeShare(),
    print: createFakePrint(),
    viewCapture: createFakeViewCapture(),
    imagePicker: createFakeImagePicker(),
    crypto: createFakeCrypto(),
    localNotifications: createFakeLocalNotifications(),
    push: createFakePushService(),
    media: createFakeMediaStore(),
    googleSignIn: createFakeGoogleSignIn(),
    passkeys: createFakePasskeys(),
    DateTimePicker: FakeDateTimePicker,
    ScannerView: createFakeScannerView(),
    MapView: FakeMapView,
  } satisfies Omit<Services, 'firebase'>;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
