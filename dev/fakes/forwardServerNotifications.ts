import type { FirebaseClient } from '../../src/api/firebaseClient';
import { createPushService } from '../../src/services/native/createPushService';
import type { FakePushService } from './createFakePushService';

/** Emits the signed-in user's server notifications through `fakePush` while the app is registered. */
export function forwardServerNotifications(
  fakePush: FakePushService,
  firebase: FirebaseClient,
): FakePushService {
  const serverPush = createPushService(firebase);
  const { register, unregister } = fakePush;
  serverPush.onMessage(fakePush.emitMessage);
  return Object.assign(fakePush, {
    register: () => register().then(serverPush.register),
    unregister: () => unregister().then(serverPush.unregister),
  });
}
