import type { Coordinates } from '../../domain/shared/coordinates';
import type {
  LocationService,
  PositionOptions,
} from '../../src/services/location';
import type { PermissionService } from '../../src/services/permissions';

/** Prague's Old Town. */
export const DEFAULT_POSITION: Coordinates = { lat: 50.0865, lon: 14.418 };
const DEFAULT_ACCURACY_METERS = 10;

export type FakePosition = Coordinates & { accuracyMeters?: number };

interface FakeLocation extends LocationService {
  requests: PositionOptions[];
  /** With `null`, `getPosition` rejects as it does on a timeout. */
  setPosition(position: FakePosition | null): void;
}

export function createFakeLocation(
  permissions: PermissionService,
): FakeLocation {
  const requests: PositionOptions[] = [];
  let currentPosition: FakePosition | null = DEFAULT_POSITION;

  return {
    requests,
    async getPosition(options) {
      requests.push(options);
      if ((await permissions.check('location')) !== 'granted') {
        throw new Error('The location permission is not granted');
      }
      if (!currentPosition) {
        throw new Error('No position is available');
      }
      const {
        lat,
        lon,
        accuracyMeters = DEFAULT_ACCURACY_METERS,
      } = currentPosition;
      return { lat, lon, accuracyMeters };
    },
    setPosition(position) {
      currentPosition = position;
    },
  };
}
