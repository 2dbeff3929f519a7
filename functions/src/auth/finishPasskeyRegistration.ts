import { verifyRegistrationResponse } from '@simplewebauthn/server';
import { passkeyRegistrationSchema } from '../../../domain/auth/passkeys';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';
import { findDocument } from '../shared/documents';
import { consumeChallenge, createPasskeyRefusal } from './passkeyChallenges';
import {
  getPasskeyPath,
  listStoredPasskeys,
  requirePasskeyCapacity,
  type StoredPasskey,
} from './storedPasskeys';

export const finishPasskeyRegistration = defineCallable({
  access: 'user',
  schema: passkeyRegistrationSchema,
  async handleCall({ challengeId, credential }, { user }) {
    const expectations = await consumeChallenge(challengeId, user.id);
    const { registrationInfo } = await verifyRegistrationResponse({
      ...expectations,
      response: { ...credential, clientExtensionResults: {} },
    }).catch((error: Error) => {
      throw createPasskeyRefusal(error.message);
    });
    if (!registrationInfo) {
      throw createPasskeyRefusal('the attestation is invalid');
    }
    const { id, publicKey, counter } = registrationInfo.credential;
    const passkey: Omit<StoredPasskey, 'id'> = {
      userId: user.id,
      credentialId: id,
      publicKey: Buffer.from(publicKey).toString('base64url'),
      signatureCount: counter,
      createdAt: Date.now(),
      lastUsedAt: null,
    };
    const path = getPasskeyPath(id);
    await firestore.runTransaction(async transaction => {
      // Several registrations can start below the limit and finish above it.
      requirePasskeyCapacity(await listStoredPasskeys(user.id, transaction));
      if (await findDocument(path, transaction)) {
        throw createPasskeyRefusal('credential.id is already registered');
      }
      transaction.create(firestore.doc(path), encodeDocument(passkey));
    });
  },
});
