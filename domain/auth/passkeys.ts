import { object, string, type ObjectShape } from 'yup';
import { createEnumSchema, idSchema } from '../shared/fieldSchemas';

export const MAX_PASSKEY_COUNT = 10;
const MAX_ENCODED_LENGTH = 16384;

export interface PasskeySummary {
  id: string;
  createdAt: number;
  lastUsedAt: number | null;
}

/** The WebAuthn options of a ceremony, with the id of its single-use challenge. */
export interface PasskeyChallenge<Options> {
  challengeId: string;
  options: Options;
}

const encodedBytesSchema = string().max(MAX_ENCODED_LENGTH).required();

function createCeremonySchema<Shape extends ObjectShape>(responseShape: Shape) {
  return object({
    challengeId: idSchema,
    credential: object({
      id: encodedBytesSchema,
      rawId: encodedBytesSchema,
      type: createEnumSchema(['public-key']),
      response: object(responseShape),
    }),
  });
}

export const passkeyRegistrationSchema = createCeremonySchema({
  clientDataJSON: encodedBytesSchema,
  attestationObject: encodedBytesSchema,
});

export const passkeySignInSchema = createCeremonySchema({
  clientDataJSON: encodedBytesSchema,
  authenticatorData: encodedBytesSchema,
  signature: encodedBytesSchema,
});

export const passkeyRemovalSchema = object({ passkeyId: idSchema });
