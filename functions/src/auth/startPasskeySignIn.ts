import { generateAuthenticationOptions } from '@simplewebauthn/server';
import { millisecondsInHour } from 'date-fns/constants';
import { object } from 'yup';
import { consumeRateLimit } from '../shared/consumeRateLimit';
import { definePublicCallable } from '../shared/defineCallable';
import { getPasskeySettings } from './authSettings';
import { getCallerAddress } from './getCallerAddress';
import { storeChallenge } from './passkeyChallenges';

const MAX_HOURLY_CHALLENGES_PER_CALLER = 100;

export const startPasskeySignIn = definePublicCallable({
  schema: object(),
  async handleCall(_input, request) {
    await consumeRateLimit({
      key: `passkeySignIn:${getCallerAddress(request)}`,
      maxCount: MAX_HOURLY_CHALLENGES_PER_CALLER,
      windowMs: millisecondsInHour,
    });
    const options = await generateAuthenticationOptions({
      rpID: getPasskeySettings().relyingPartyId,
      userVerification: 'required',
    });
    return storeChallenge(options, null);
  },
});
