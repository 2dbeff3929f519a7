import { act, waitFor } from '@testing-library/react-native';
import {
  createFakeServices,
  type FakeServices,
} from '../../../dev/fakes/createFakeServices';
import type { Venue } from '../../../domain/venues/types';
import { launchApp } from '../launchApp';
import { offsetPosition } from './offsetPosition';

/** Launches the app on a phone that is 50 m from `venue`. */
export function launchAtVenue(
  venue: Venue,
  {
    device = createFakeServices(),
    ...options
  }: Parameters<typeof launchApp>[0] = {},
) {
  device.location.setPosition(offsetPosition(venue, { northMeters: 50 }));
  return launchApp({ ...options, device });
}

/** Shows `code` to the scanner for `frameCount` camera frames. */
export async function emitQrCode(
  device: FakeServices,
  code: string,
  frameCount = 1,
): Promise<void> {
  await waitFor(() => expect(device.ScannerView.isScanning()).toBe(true));
  await act(async () => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      device.ScannerView.emitCode(code);
    }
  });
}
