import { generateRegistrationOptions } from '@simplewebauthn/server';
import { object } from 'yup';
import { createRefusal } from '../shared/createRefusal';
import { defineCallable } from '../shared/defineCallable';
import { getPasskeySettings } from './authSettings';
import { storeChallenge } from './passkeyChallenges';
import { listStoredPasskeys, requirePasskeyCapacity } from './storedPasskeys';

export const startPasskeyRegistration = defineCallable({
  access: 'user',
  schema: object(),
  async handleCall(_input, { user, token }) {
    const verifiedContact = token.email_verified
      ? token.email
      : token.phone_number;
    if (!verifiedContact) {
      throw createRefusal(
        'failed-precondition',
        'unverifiedContact',
        'the token has no verified e-mail address or phone number',
      );
    }
    const passkeys = await listStoredPasskeys(user.id);
    requirePasskeyCapacity(passkeys);
    const options = await generateRegistrationOptions({
      rpName: 'Peaberry',
      rpID: getPasskeySettings().relyingPartyId,
      userID: new TextEncoder().encode(user.id),
      userName: verifiedContact,
      userDisplayName: user.displayName,
      excludeCredentials: passkeys.map(passkey => ({
        id: passkey.credentialId,
      })),
      authenticatorSelection: {
        residentKey: 'required',
        userVerification: 'required',
      },
    });
    return storeChallenge(options, user.id);
  },
});
