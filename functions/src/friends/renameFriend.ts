import type { User } from '../../../domain/auth/types';
import { firestore } from '../shared/admin';
import { listFriends, writeFriends } from './friendLists';
import { listFriendScans } from './listFriendScans';

/** Copies the user's display name to their friends' lists and their pending scans. */
export async function renameFriend({
  id: renamedId,
  displayName,
}: User): Promise<void> {
  for (const { userId } of await listFriends(renamedId)) {
    await firestore.runTransaction(async transaction => {
      const friends = await listFriends(userId, transaction);
      writeFriends(
        transaction,
        userId,
        friends.map(friend =>
          friend.userId === renamedId ? { ...friend, displayName } : friend,
        ),
      );
    });
  }
  for (const scan of await listFriendScans(renamedId)) {
    const nameField =
      scan.scannerId === renamedId ? 'scannerName' : 'scannedName';
    await firestore
      .doc(`friendScans/${scan.id}`)
      .update({ [nameField]: displayName });
  }
}
