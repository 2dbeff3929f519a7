import type { FirebaseClient } from '../api/firebaseClient';
import type { CrashReporter } from './crashReporter';
import type { CryptoService } from './crypto';
import type { DateTimePickerComponent } from './dateTimePicker';
import type { GoogleSignInService } from './googleSignIn';
import type { HapticsService } from './haptics';
import type { ImagePickerService } from './imagePicker';
import type { KeyValueStorage } from './keyValueStorage';
import type { LocalNotificationService } from './localNotifications';
import type { LocationService } from './location';
import type { MapViewComponent } from './mapView';
import type { MediaStore } from './mediaStore';
import type { NetworkService } from './network';
import type { PasskeyService } from './passkeys';
import type { PermissionService } from './permissions';
import type { PrintService } from './print';
import type { PushService } from './pushService';
import type { ScannerViewComponent } from './scannerView';
import type { ShareService } from './share';
import type { ViewCaptureService } from './viewCapture';

/** Everything that needs a backend or a device. An entry point builds it and hands it to `App`. */
export interface Services {
  supportEmail: string;
  firebase: FirebaseClient;
  storage: KeyValueStorage;
  network: NetworkService;
  permissions: PermissionService;
  location: LocationService;
  crashReporter: CrashReporter;
  haptics: HapticsService;
  share: ShareService;
  print: PrintService;
  viewCapture: ViewCaptureService;
  imagePicker: ImagePickerService;
  crypto: CryptoService;
  localNotifications: LocalNotificationService;
  push: PushService;
  media: MediaStore;
  googleSignIn: GoogleSignInService;
  passkeys: PasskeyService;
  DateTimePicker: DateTimePickerComponent;
  ScannerView: ScannerViewComponent;
  MapView: MapViewComponent;
}
