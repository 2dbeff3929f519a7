import { FRIEND_CODE_LIFETIME_MS } from '../../../domain/friends/friendCode';
import { consumeRateLimit } from '../shared/consumeRateLimit';

const MAX_COUNT_BY_ACTION = {
  createFriendCode: 20,
  redeemFriendCode: 10,
  scanFriendQr: 40,
};

/** Counts one attempt by `userId`. The window is as long as a code's lifetime. */
export function limitFriendAttempts(
  action: keyof typeof MAX_COUNT_BY_ACTION,
  userId: string,
): Promise<void> {
  return consumeRateLimit({
    key: `${action}:${userId}`,
    maxCount: MAX_COUNT_BY_ACTION[action],
    windowMs: FRIEND_CODE_LIFETIME_MS,
  });
}
