import { createFirebaseClient } from '../../api/createFirebaseClient';
import { createMediaStore } from '../../api/media';
import type { Services } from '../Services';
import { createDeviceServices } from './createDeviceServices';
import { createNativeGoogleSignIn } from './createNativeGoogleSignIn';
import { createPushService } from './createPushService';
import { createSentryCrashReporter } from './createSentryCrashReporter';
import { nativePasskeys } from './nativePasskeys';
import { readProductionSettings } from './readProductionSettings';

export function createProductionServices(): Services {
  const { firebaseOptions, googleClientIds, supportEmail, sentryDsn } =
    readProductionSettings();
  const deviceServices = createDeviceServices(
    createSentryCrashReporter(sentryDsn),
  );
  const firebase = createFirebaseClient(
    firebaseOptions,
    deviceServices.storage,
  );
  const functionsUrl = `https://${firebase.functions.region}-${firebaseOptions.projectId}.cloudfunctions.net`;

  return {
    ...deviceServices,
    supportEmail,
    firebase,
    push: createPushService(firebase),
    media: createMediaStore(firebase, functionsUrl),
    googleSignIn: createNativeGoogleSignIn(googleClientIds),
    passkeys: nativePasskeys,
  };
}
