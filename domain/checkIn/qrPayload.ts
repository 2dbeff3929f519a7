import { LINK_PREFIX } from '../shared/links';

const QR_PAYLOAD_PREFIX = `${LINK_PREFIX}check-in/`;
/** 128 bits of the digest keep the printed code coarse enough to scan across a table. */
const SIGNATURE_HEX_LENGTH = 32;
const QR_PAYLOAD_PATTERN = new RegExp(
  `^${QR_PAYLOAD_PREFIX}([\\w-]{1,128})/([1-9]\\d{0,5})/([0-9a-f]{${SIGNATURE_HEX_LENGTH}})$`,
);

export interface VenueCode {
  venueId: string;
  version: number;
  signature: string;
}

/** Returns the lowercase hexadecimal HMAC-SHA256 of `message` under `key`. */
type ComputeHmacHex = (key: string, message: string) => string;

/** Derives the venue's current code from its secret. */
export function signVenueCode(
  venueId: string,
  { qrSecret, version }: { qrSecret: string; version: number },
  computeHmacHex: ComputeHmacHex,
): VenueCode {
  const digest = computeHmacHex(qrSecret, `${venueId}/${version}`);
  return { venueId, version, signature: digest.slice(0, SIGNATURE_HEX_LENGTH) };
}

/** Returns the deep link that a venue's QR code encodes. */
export function formatQrPayload({
  venueId,
  version,
  signature,
}: VenueCode): string {
  return `${QR_PAYLOAD_PREFIX}${venueId}/${version}/${signature}`;
}

/** Returns `undefined` when `payload` is not a check-in link. The signature is not verified. */
export function parseQrPayload(payload: string): VenueCode | undefined {
  const [, venueId, version, signature] =
    QR_PAYLOAD_PATTERN.exec(payload.trim()) ?? [];
  if (!venueId || !version || !signature) {
    return undefined;
  }
  return { venueId, version: Number(version), signature };
}
