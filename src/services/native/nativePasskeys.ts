import type { PublicKeyCredentialDescriptorJSON } from '@simplewebauthn/server';
import { invariant, pick } from 'es-toolkit';
import { Passkey, type PasskeyError } from 'react-native-passkey';
import { AppError } from '../../utils/errors';
import type { PasskeyService } from '../passkeys';

const REASON_BY_ERROR_CODE: Record<string, string> = {
  NoCredentials: 'passkeyMissing',
  CredentialAlreadyExists: 'passkeyExists',
  NoCreateOption: 'passkeyProviderMissing',
};

/** The library rejects with plain objects, also for a cancellation. */
function handleRejection({ error, message }: PasskeyError): undefined {
  if (error === 'UserCancelled') {
    return undefined;
  }
  const reason = REASON_BY_ERROR_CODE[error];
  throw reason
    ? new AppError(reason)
    : new Error(`The passkey request failed with ${error}: ${message}`);
}

function convertDescriptors(
  descriptors: PublicKeyCredentialDescriptorJSON[] = [],
) {
  return descriptors.map(({ id }) => ({ id, type: 'public-key' as const }));
}

function buildCredentialJson<Response>(id: string, response: Response) {
  return {
    id,
    rawId: id,
    type: 'public-key' as const,
    clientExtensionResults: {},
    response,
  };
}

export const nativePasskeys: PasskeyService = {
  isSupported: () => Passkey.isSupported(),

  async createCredential({ rp, excludeCredentials, ...options }) {
    invariant(rp.id, 'optionsJson.rp.id is required outside a browser');
    const result = await Passkey.create({
      ...pick(options, [
        'challenge',
        'user',
        'pubKeyCredParams',
        'timeout',
        'authenticatorSelection',
        'attestation',
      ]),
      rp: { id: rp.id, name: rp.name },
      excludeCredentials: convertDescriptors(excludeCredentials),
    }).catch(handleRejection);
    return (
      result &&
      buildCredentialJson(
        result.id,
        pick(result.response, ['clientDataJSON', 'attestationObject']),
      )
    );
  },

  async getCredential({ rpId, allowCredentials, ...options }) {
    invariant(rpId, 'optionsJson.rpId is required outside a browser');
    const result = await Passkey.get({
      ...pick(options, ['challenge', 'timeout', 'userVerification']),
      rpId,
      allowCredentials: convertDescriptors(allowCredentials),
    }).catch(handleRejection);
    return result && buildCredentialJson(result.id, result.response);
  },
};
