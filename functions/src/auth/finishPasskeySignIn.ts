import { verifyAuthenticationResponse } from '@simplewebauthn/server';
import { passkeySignInSchema } from '../../../domain/auth/passkeys';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { auth, firestore } from '../shared/admin';
import { definePublicCallable } from '../shared/defineCallable';
import { findDocument } from '../shared/documents';
import { findLiveUser } from '../shared/findLiveUser';
import { consumeChallenge, createPasskeyRefusal } from './passkeyChallenges';
import { getPasskeyPath, type StoredPasskey } from './storedPasskeys';

export const finishPasskeySignIn = definePublicCallable({
  schema: passkeySignInSchema,
  async handleCall({ challengeId, credential }) {
    const expectations = await consumeChallenge(challengeId, null);
    const path = getPasskeyPath(credential.id);
    const passkey = await findDocument<StoredPasskey>(path);
    if (!passkey || !(await findLiveUser(passkey.userId))) {
      throw createPasskeyRefusal('credential.id is not registered');
    }
    const { verified, authenticationInfo } = await verifyAuthenticationResponse(
      {
        ...expectations,
        response: { ...credential, clientExtensionResults: {} },
        credential: {
          id: passkey.credentialId,
          publicKey: Buffer.from(passkey.publicKey, 'base64url'),
          counter: passkey.signatureCount,
        },
      },
    ).catch((error: Error) => {
      throw createPasskeyRefusal(error.message);
    });
    if (!verified) {
      throw createPasskeyRefusal('the signature is invalid');
    }
    await firestore.doc(path).update(
      encodeDocument({
        signatureCount: authenticationInfo.newCounter,
        lastUsedAt: Date.now(),
      }),
    );
    return { customToken: await auth.createCustomToken(passkey.userId) };
  },
});
