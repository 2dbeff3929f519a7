import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import {
  parseQrPayload,
  signVenueCode,
} from '../../../domain/checkIn/qrPayload';
import type { VenueSecret } from '../../../domain/checkIn/types';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { findDocument } from '../shared/documents';

const SECRET_BYTE_COUNT = 32;

export function computeHmacHex(key: string, message: string): string {
  return createHmac('sha256', key).update(message).digest('hex');
}

/** Writes a new random secret, which invalidates the codes of `previousSecret`. It does not read. */
export function writeVenueSecret(
  transaction: Transaction,
  venueId: string,
  previousSecret: VenueSecret | undefined,
): VenueSecret {
  const secret = {
    qrSecret: randomBytes(SECRET_BYTE_COUNT).toString('hex'),
    version: (previousSecret?.version ?? 0) + 1,
    createdAt: Date.now(),
  };
  transaction.set(
    firestore.doc(`venueSecrets/${venueId}`),
    encodeDocument(secret),
  );
  return secret;
}

/** Returns the venue id of `qrPayload`. Refuses with the reason `invalidCode` or `replacedCode`. */
export async function verifyQrPayload(
  transaction: Transaction,
  qrPayload: string,
): Promise<string> {
  const code = parseQrPayload(qrPayload);
  const secret =
    code &&
    (await findDocument<VenueSecret>(
      `venueSecrets/${code.venueId}`,
      transaction,
    ));
  if (!code || !secret) {
    throw createRefusal(
      'invalid-argument',
      'invalidCode',
      'qrPayload names no venue secret',
    );
  }
  if (code.version < secret.version) {
    throw createRefusal(
      'failed-precondition',
      'replacedCode',
      `qrPayload version ${code.version} has been replaced`,
    );
  }
  const expectedCode = signVenueCode(code.venueId, secret, computeHmacHex);
  // parseQrPayload guarantees the equal lengths that timingSafeEqual requires.
  const isSignatureValid = timingSafeEqual(
    Buffer.from(code.signature),
    Buffer.from(expectedCode.signature),
  );
  if (!isSignatureValid || code.version !== secret.version) {
    throw createRefusal(
      'invalid-argument',
      'invalidCode',
      'qrPayload has an invalid signature',
    );
  }
  return code.venueId;
}
