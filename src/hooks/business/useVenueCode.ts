import {
  signVenueCode,
  type VenueCode,
} from '../../../domain/checkIn/qrPayload';
import { useServices } from '../../context/ServicesContext';
import { useWatchVenueSecretQuery } from '../../store/business/businessApi';
import type { Resource } from '../data/resource';
import { useLiveRead } from '../data/useLiveRead';

/** Derives the venue's current code on the phone. `data` is null when the venue has no secret. */
export function useVenueCode(venueId: string): Resource<VenueCode | null> {
  const { crypto } = useServices();
  const secret = useLiveRead(useWatchVenueSecretQuery(venueId));

  return {
    ...secret,
    data:
      secret.data && signVenueCode(venueId, secret.data, crypto.computeHmacHex),
  };
}
