import {
  formatQrPayload,
  signVenueCode,
} from '../../../domain/checkIn/qrPayload';
import type { CryptoService } from '../../../src/services/crypto';

/** Seeded secrets start at version 2, so that version 1 is a replaced code. */
const SEED_SECRET_VERSION = 2;

export function getSeedSecret(venueId: string) {
  return {
    qrSecret: `development-secret-${venueId}`,
    version: SEED_SECRET_VERSION,
  };
}

export function getSeedQrPayload(
  venueId: string,
  computeHmacHex: CryptoService['computeHmacHex'],
  version = SEED_SECRET_VERSION,
): string {
  return formatQrPayload(
    signVenueCode(
      venueId,
      { ...getSeedSecret(venueId), version },
      computeHmacHex,
    ),
  );
}
