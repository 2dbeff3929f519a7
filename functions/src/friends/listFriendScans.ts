import type { FriendScan } from '../../../domain/friends/types';
import { firestore } from '../shared/admin';
import { listDocuments } from '../shared/documents';

/** Lists the pending scans made by or of `userId`. */
export function listFriendScans(userId: string): Promise<FriendScan[]> {
  return listDocuments(
    firestore
      .collection('friendScans')
      .where('userIds', 'array-contains', userId),
  );
}
