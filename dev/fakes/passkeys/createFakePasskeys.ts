import type { PasskeyService } from '../../../src/services/passkeys';
import {
  computeSha256,
  COSE_ALGORITHM_ES256,
  encodeAttestationObject,
  encodeAttestedCredential,
  encodeAuthenticatorData,
  encodeBase64Url,
  encodeDerSignature,
} from './webAuthnEncoding';

const ES256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const CREDENTIAL_ID_BYTES = 16;

interface StoredCredential {
  id: string;
  rpId: string;
  userHandle: string;
  privateKey: CryptoKey;
}

interface FakePasskeys extends PasskeyService {
  origin: string;
  shouldCancel: boolean;
  credentials: StoredCredential[];
}

function createCredentialJson<Response>(
  id: string,
  clientData: string,
  response: Response,
) {
  const clientDataJSON = encodeBase64Url(new TextEncoder().encode(clientData));
  return {
    id,
    rawId: id,
    type: 'public-key' as const,
    clientExtensionResults: {},
    response: { ...response, clientDataJSON },
  };
}

/** Returns a software authenticator whose ES256 responses pass real WebAuthn verification. */
export function createFakePasskeys(): FakePasskeys {
  function formatClientData(type: string, challenge: string) {
    return JSON.stringify({ type, challenge, origin: passkeys.origin });
  }

  const passkeys: FakePasskeys = {
    origin: 'https://peaberry.test',
    shouldCancel: false,
    credentials: [],
    isSupported: () => true,

    async createCredential({ rp, user, challenge }) {
      if (passkeys.shouldCancel) {
        return undefined;
      }
      const rpId = rp.id ?? new URL(passkeys.origin).hostname;
      const idBytes = crypto.getRandomValues(
        new Uint8Array(CREDENTIAL_ID_BYTES),
      );
      const id = encodeBase64Url(idBytes);
      const { publicKey, privateKey } = await crypto.subtle.generateKey(
        ES256,
        false,
        ['sign'],
      );
      passkeys.credentials.unshift({
        id,
        rpId,
        userHandle: user.id,
        privateKey,
      });

      const attestedCredential = await encodeAttestedCredential(
        idBytes,
        publicKey,
      );
      const authenticatorData = await encodeAuthenticatorData(
        rpId,
        attestedCredential,
      );
      return createCredentialJson(
        id,
        formatClientData('webauthn.create', challenge),
        {
          attestationObject: encodeBase64Url(
            encodeAttestationObject(authenticatorData),
          ),
          publicKeyAlgorithm: COSE_ALGORITHM_ES256,
        },
      );
    },

    async getCredential({ rpId, challenge }) {
      if (passkeys.shouldCancel) {
        return undefined;
      }
      const credential = passkeys.credentials.find(
        stored => stored.rpId === rpId,
      );
      if (!credential) {
        throw new Error(`No credential is stored for rpId ${rpId}`);
      }
      const clientData = formatClientData('webauthn.get', challenge);
      const authenticatorData = await encodeAuthenticatorData(credential.rpId);
      const signedBytes = Uint8Array.from([
        ...authenticatorData,
        ...(await computeSha256(clientData)),
      ]);
      const signature = await crypto.subtle.sign(
        ES256,
        credential.privateKey,
        signedBytes,
      );
      return createCredentialJson(credential.id, clientData, {
        authenticatorData: encodeBase64Url(authenticatorData),
        signature: encodeBase64Url(
          encodeDerSignature(new Uint8Array(signature)),
        ),
        userHandle: credential.userHandle,
      });
    },
  };
  return passkeys;
}
