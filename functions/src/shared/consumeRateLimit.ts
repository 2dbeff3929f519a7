import { encodeDocument } from '../../../domain/shared/documentTimes';
import { firestore } from './admin';
import { computeSha256 } from './computeSha256';
import { createRefusal } from './createRefusal';
import { findDocument } from './documents';

interface RateLimit {
  /** Identifies the action and its subject, such as `redeemFriendCode:<uid>`. Only its hash is stored. */
  key: string;
  maxCount: number;
  windowMs: number;
  /** The refusal's reason; `rateLimited` by default. */
  reason?: string;
}

interface RateLimitWindow {
  count: number;
  expiresAt: number;
}

/** Counts one attempt. Throws a refusal when the window is full. */
export async function consumeRateLimit({
  key,
  maxCount,
  windowMs,
  reason = 'rateLimited',
}: RateLimit): Promise<void> {
  const path = `rateLimits/${computeSha256(key)}`;
  await firestore.runTransaction(async transaction => {
    const storedWindow = await findDocument<RateLimitWindow>(path, transaction);
    const { count, expiresAt } =
      storedWindow && storedWindow.expiresAt > Date.now()
        ? storedWindow
        : { count: 0, expiresAt: Date.now() + windowMs };
    if (count >= maxCount) {
      throw createRefusal(
        'resource-exhausted',
        reason,
        `more than ${maxCount} attempts in ${windowMs} ms`,
      );
    }
    transaction.set(
      firestore.doc(path),
      encodeDocument({ count: count + 1, expiresAt }),
    );
  });
}
