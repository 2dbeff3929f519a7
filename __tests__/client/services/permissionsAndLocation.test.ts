import '../../support/mockNativeLibraries';
import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { createFakePermissions } from '../../../dev/fakes/createFakePermissions';
import { createNativeLocation } from '../../../src/services/native/createNativeLocation';
import { createNativePermissions } from '../../../src/services/native/createNativePermissions';

beforeEach(() => jest.clearAllMocks());

describe('permissions', () => {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, CAMERA } =
    PERMISSIONS.ANDROID;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ])('reads the system status %s as %s', async (systemStatus, expected) => {
    jest.mocked(check).mockResolvedValueOnce(systemStatus);

    expect(await createNativePermissions().check('camera')).toBe(expected);
  });

  it('counts an approximate location on Android as granted', async () => {
    jest.mocked(requestMultiple).mockResolvedValueOnce({
      [ACCESS_COARSE_LOCATION]: 'granted',
      [ACCESS_FINE_LOCATION]: 'denied',
    });

    const status = await createNativePermissions().request('location');

    expect(status).toBe('granted');
    expect(requestMultiple).toHaveBeenCalledWith([
      ACCESS_COARSE_LOCATION,
      ACCESS_FINE_LOCATION,
    ]);
  });

  it('asks iOS for the location only while the app is in use', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createNativePermissions().request('location');

    expect(requestMultiple).toHaveBeenCalledWith([
      PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
    ]);
  });

  it.each([
    ['denied', 'denied'],
    ['granted', 'granted'],
  ])(
    'after a refusal, reads the Android status %s as %s',
    async (systemStatus, expected) => {
      const permissions = createNativePermissions();
      jest
        .mocked(requestMultiple)
        .mockResolvedValueOnce({ [CAMERA]: 'denied' });
      jest.mocked(check).mockResolvedValueOnce(systemStatus);

      await permissions.request('camera');

      expect(await permissions.check('camera')).toBe(expected);
    },
  );

  it('rejects when the prompt cannot be shown', async () => {
    jest
      .mocked(requestMultiple)
      .mockRejectedValueOnce(new Error('No activity'));

    await expect(createNativePermissions().request('camera')).rejects.toThrow(
      'No activity',
    );
  });

  it("opens the app's page in the system settings", async () => {
    await createNativePermissions().openSettings();

    expect(openSettings).toHaveBeenCalledWith('application');
  });

  it('checks notifications through their own call', async () => {
    jest
      .mocked(checkNotifications)
      .mockResolvedValueOnce({ status: 'blocked' });

    expect(await createNativePermissions().check('notifications')).toBe(
      'denied',
    );
  });

  it('reports a refused notification prompt as denied', async () => {
    jest
      .mocked(requestNotifications)
      .mockResolvedValueOnce({ status: 'denied' });

    expect(await createNativePermissions().request('notifications')).toBe(
      'denied',
    );
  });
});

describe('location', () => {
  const TIMEOUT_MS = 10_000;

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Delivers `updates` to the watcher, lets the timeout pass, and returns the outcome. */
  async function requestPosition(
    isPrecise: boolean,
    updates: { accuracy?: number; ageMs?: number; message?: string }[],
  ) {
    const outcomes = Promise.allSettled([
      createNativeLocation(createFakePermissions()).getPosition({ isPrecise }),
    ]);
    await jest.advanceTimersByTimeAsync(0);
    const [onPosition, onError] = jest.mocked(Geolocation.watchPosition).mock
      .lastCall;
    for (const { accuracy, ageMs = 0, message } of updates) {
      if (message) {
        onError({ message });
      } else {
        onPosition({
          coords: { latitude: 50, longitude: 14, accuracy },
          timestamp: Date.now() - ageMs,
        });
      }
    }
    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    return (await outcomes)[0];
  }

  it.each([
    [
      'takes a cached coarse fix unless precise',
      false,
      [{ accuracy: 400, ageMs: 60_000 }, { accuracy: 9 }],
      400,
    ],
    [
      'skips a cached fix when precise',
      true,
      [{ accuracy: 5, ageMs: 60_000 }, { accuracy: 20 }],
      20,
    ],
    [
      'waits for an accurate fix when precise',
      true,
      [{ accuracy: 600 }, { accuracy: 20 }],
      20,
    ],
    ['returns an inaccurate fix on timeout', true, [{ accuracy: 120 }], 120],
    [
      'returns the old fix of an approximate permission',
      true,
      [{ accuracy: 3000, ageMs: 600_000 }],
      3000,
    ],
    [
      'continues after a transient failure',
      true,
      [{ message: 'unavailable' }, { accuracy: 20 }],
      20,
    ],
  ])('%s', async (_title, isPrecise, updates, accuracyMeters) => {
    const outcome = await requestPosition(isPrecise, updates);

    expect(outcome.value).toEqual({ lat: 50, lon: 14, accuracyMeters });
  });

  it('rejects with the last failure and stops the watcher when no fix arrives', async () => {
    const outcome = await requestPosition(true, [
      { message: 'Location is off' },
    ]);

    expect(outcome.reason.message).toContain('Location is off');
    expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
  });

  it('rejects without the permission, before any native call', async () => {
    const permissions = createFakePermissions();
    permissions.statuses.location = 'denied';

    const result = createNativeLocation(permissions).getPosition({
      isPrecise: false,
    });

    await expect(result).rejects.toThrow('permission');
    expect(Geolocation.watchPosition).not.toHaveBeenCalled();
  });

  it('runs one watcher at a time', async () => {
    const location = createNativeLocation(createFakePermissions());

    Promise.allSettled(
      [false, true].map(isPrecise => location.getPosition({ isPrecise })),
    );
    await jest.advanceTimersByTimeAsync(0);

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });
});
