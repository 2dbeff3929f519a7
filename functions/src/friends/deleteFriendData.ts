import { firestore } from '../shared/admin';
import { listFriends } from './friendLists';
import { endFriendship } from './friendships';
import { listFriendScans } from './listFriendScans';

/** Removes `userId` from every friend collection. An interrupted run can be repeated. */
export async function deleteFriendData(userId: string): Promise<void> {
  for (const friend of await listFriends(userId)) {
    await firestore.runTransaction(transaction =>
      endFriendship(transaction, userId, friend.userId),
    );
  }
  const scans = await listFriendScans(userId);
  const codes = await firestore
    .collection('friendCodes')
    .where('userId', '==', userId)
    .get();
  const paths = [
    `friendQrTokens/${userId}`,
    ...scans.map(scan => `friendScans/${scan.id}`),
    ...codes.docs.map(snapshot => snapshot.ref.path),
  ];
  await Promise.all(paths.map(path => firestore.doc(path).delete()));
}
