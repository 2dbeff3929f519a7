import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import { storeSettings } from '../../dev/storeSettings';
import { storeSession } from '../../dev/storeSession';
import {
  createGuestClient,
  createSignedInClient,
  type TestUser,
} from './users';

export interface DeviceOptions {
  /** The user who signed in during an earlier launch. Without one, the app starts as a guest. */
  user?: TestUser;
  device?: FakeServices;
  isOnboarded?: boolean;
}

export async function prepareServices({
  user,
  device = createFakeServices(),
  isOnboarded = true,
}: DeviceOptions) {
  // Bypasses the fake's failure switches and its record of keys.
  const storage = createFakeServices().storage;
  storage.values = device.storage.values;
  if (isOnboarded) {
    await storeSettings(storage, { hasCompletedOnboarding: true });
  }
  if (user) {
    const account = {
      userId: user.id,
      contact: user.email,
      displayName: user.displayName,
    };
    await storeSession(storage, account);
  }
  const firebase = user
    ? await createSignedInClient(user)
    : createGuestClient();
  return { device, services: { ...device, firebase } };
}
