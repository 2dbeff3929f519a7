import type { Transaction } from 'firebase-admin/firestore';
import { findLiveUser } from '../shared/findLiveUser';
import { awardMiles, type MilesAward } from './awardMiles';

/** Awards Miles unless the user is deleted. Reads and then writes, like `awardMiles`. */
export async function awardMilesToLiveUser(
  transaction: Transaction,
  userId: string,
  award: MilesAward,
): Promise<void> {
  const user = await findLiveUser(userId, transaction);
  if (user) {
    await awardMiles(transaction, user, [award]);
  }
}
