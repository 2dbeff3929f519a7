import { isEqual } from 'es-toolkit';
import { number, object, type InferType } from 'yup';
import { parseQrPayload, type VenueCode } from '../checkIn/qrPayload';
import { idSchema } from '../shared/fieldSchemas';

/** `version` is the version to replace, so a repeated call replaces it once. */
export const codeReplacementSchema = object({
  venueId: idSchema,
  version: number().integer().min(0).required(),
});

export type CodeReplacement = InferType<typeof codeReplacementSchema>;

export type CodeVerdict = 'valid' | 'replaced' | 'otherVenue' | 'invalid';

/** Compares a scanned `payload` with the venue's current code. */
export function verifyPrintedCode(
  payload: string,
  currentCode: VenueCode,
): CodeVerdict {
  const code = parseQrPayload(payload);
  if (!code) {
    return 'invalid';
  }
  if (code.venueId !== currentCode.venueId) {
    return 'otherVenue';
  }
  if (code.version < currentCode.version) {
    return 'replaced';
  }
  return isEqual(code, currentCode) ? 'valid' : 'invalid';
}
