import Geolocation from '@react-native-community/geolocation';
import { limitAsync } from 'es-toolkit';
import type { LocationService, Position, PositionOptions } from '../location';
import type { PermissionService } from '../permissions';

const TIMEOUT_MS = 10_000;
const UPDATE_INTERVAL_MS = 1000;
/** The system refreshes an approximate position only a few times an hour. */
const APPROXIMATE_ACCURACY_METERS = 1000;
const PRECISE_LIMITS = { maxAgeMs: 5000, targetAccuracyMeters: 75 };
const COARSE_LIMITS = { maxAgeMs: 300_000, targetAccuracyMeters: Infinity };

/**
 * Resolves with the first fix within the limits, or on timeout with the latest one that is recent.
 * `getCurrentPosition` would return the first fix, which on iOS is cached or coarse.
 */
function watchForPosition({ isPrecise }: PositionOptions): Promise<Position> {
  const { maxAgeMs, targetAccuracyMeters } = isPrecise
    ? PRECISE_LIMITS
    : COARSE_LIMITS;

  return new Promise((resolve, reject) => {
    let position: Position | undefined;
    let failureMessage = 'no recent fix';
    const timer = setTimeout(finishWatch, TIMEOUT_MS);
    const watchId = Geolocation.watchPosition(
      ({ coords: { latitude, longitude, accuracy }, timestamp }) => {
        if (
          Date.now() - timestamp <= maxAgeMs ||
          accuracy > APPROXIMATE_ACCURACY_METERS
        ) {
          position = {
            lat: latitude,
            lon: longitude,
            accuracyMeters: accuracy,
          };
        }
        if (position && position.accuracyMeters <= targetAccuracyMeters) {
          finishWatch();
        }
      },
      // Both systems report transient failures before a first fix, so the watch continues.
      ({ message }) => {
        failureMessage = message;
      },
      {
        enableHighAccuracy: true,
        maximumAge: maxAgeMs,
        interval: UPDATE_INTERVAL_MS,
        distanceFilter: 0,
      },
    );

    function finishWatch() {
      clearTimeout(timer);
      Geolocation.clearWatch(watchId);
      if (position) {
        resolve(position);
      } else {
        reject(
          new Error(`No position within ${TIMEOUT_MS} ms: ${failureMessage}`),
        );
      }
    }
  });
}

export function createNativeLocation(
  permissions: PermissionService,
): LocationService {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    locationProvider: 'playServices',
  });
  // The library has one native watcher, which keeps the options of its first caller.
  const watchSerially = limitAsync(watchForPosition, 1);

  return {
    async getPosition(options) {
      if ((await permissions.check('location')) !== 'granted') {
        throw new Error('The location permission is not granted');
      }
      return watchSerially(options);
    },
  };
}
