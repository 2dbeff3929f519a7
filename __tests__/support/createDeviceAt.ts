import {
  createFakeServices,
  type FakeServices,
} from '../../dev/fakes/createFakeServices';
import type { Coordinates } from '../../domain/shared/coordinates';

export function createDeviceAt(coordinates: Coordinates): FakeServices {
  const device = createFakeServices();
  device.location.setPosition({
    lat: coordinates.lat,
    lon: coordinates.lon,
    accuracyMeters: 10,
  });
  return device;
}
