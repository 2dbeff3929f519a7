import type { Block } from '../../../domain/threads/types';
import { firestore } from '../shared/admin';
import { defineTrigger } from '../shared/defineTrigger';
import { endFriendship, hasBlocked } from './friendships';

/** Ends the friendship between a user and the user they blocked. */
export const onBlockWritten = defineTrigger<Block>(
  'blocks',
  async ({ after: block }) => {
    if (!block) {
      return;
    }
    await firestore.runTransaction(async transaction => {
      // A late delivery must not end a friendship that was formed after the block was removed.
      if (await hasBlocked(transaction, block.userId, block.blockedUserId)) {
        await endFriendship(transaction, block.userId, block.blockedUserId);
      }
    });
  },
);
