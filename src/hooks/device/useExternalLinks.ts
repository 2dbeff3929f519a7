import { Linking, Platform } from 'react-native';
import type { Coordinates } from '../../../domain/shared/coordinates';
import { AppError } from '../../utils/errors';
import { useAction } from '../useAction';

function getDirectionsUrl({ lat, lon }: Coordinates): string {
  return Platform.OS === 'android'
    ? `geo:${lat},${lon}?q=${lat},${lon}`
    : `https://maps.apple.com/?daddr=${lat},${lon}`;
}

/** Opens the phone's maps app, browser, mail app or dialer. */
export function useExternalLinks() {
  const { run: openUrl } = useAction(async (url: string) => {
    try {
      await Linking.openURL(url);
    } catch (cause) {
      throw new AppError('linkUnsupported', { cause });
    }
  });

  return {
    openWebsite: openUrl,
    openMailApp: (address: string) => openUrl(`mailto:${address}`),
    openDirections: (destination: Coordinates) =>
      openUrl(getDirectionsUrl(destination)),
    // In `+49 (0) 30`, the zero is not dialled.
    openDialer: (phone: string) =>
      openUrl(`tel:${phone.replace(/\(0\)|[^\d+]/g, '')}`),
  };
}
