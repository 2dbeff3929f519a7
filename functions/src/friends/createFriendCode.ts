import { randomInt } from 'node:crypto';
import { millisecondsInWeek } from 'date-fns/constants';
import { object } from 'yup';
import {
  FRIEND_CODE_ALPHABET,
  FRIEND_CODE_LENGTH,
  FRIEND_CODE_LIFETIME_MS,
} from '../../../domain/friends/friendCode';
import type {
  FriendCode,
  StoredFriendCode,
} from '../../../domain/friends/types';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';
import { limitFriendAttempts } from './limitFriendAttempts';

function generateCode(): string {
  return Array.from(
    { length: FRIEND_CODE_LENGTH },
    () => FRIEND_CODE_ALPHABET[randomInt(FRIEND_CODE_ALPHABET.length)],
  ).join('');
}

/** Issues a one-time code that makes its redeemer the caller's friend. */
export const createFriendCode = defineCallable({
  access: 'user',
  schema: object(),
  async handleCall(_input, { user }): Promise<FriendCode> {
    await limitFriendAttempts('createFriendCode', user.id);
    const code = generateCode();
    const expiresAt = Date.now() + FRIEND_CODE_LIFETIME_MS;
    const storedCode: StoredFriendCode = {
      userId: user.id,
      isUsed: false,
      expiresAt,
      purgeAt: expiresAt + millisecondsInWeek,
    };
    await firestore
      .doc(`friendCodes/${code}`)
      .create(encodeDocument(storedCode));
    return { code, validForMs: FRIEND_CODE_LIFETIME_MS };
  },
});
