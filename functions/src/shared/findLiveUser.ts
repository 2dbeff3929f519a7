import type { Transaction } from 'firebase-admin/firestore';
import type { User } from '../../../domain/auth/types';
import { findDocument } from './documents';

/** Returns undefined once the account's deletion has started; triggers then skip the user. */
export function findLiveUser(
  userId: string,
  transaction?: Transaction,
): Promise<User | undefined> {
  return findDocument<User>(`users/${userId}`, transaction);
}
