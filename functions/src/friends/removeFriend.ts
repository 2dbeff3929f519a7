import { object } from 'yup';
import { idSchema } from '../../../domain/shared/fieldSchemas';
import { firestore } from '../shared/admin';
import { defineCallable } from '../shared/defineCallable';
import { endFriendship } from './friendships';

/** Ends the caller's friendship with `userId`, or discards a pending scan between the two. */
export const removeFriend = defineCallable({
  access: 'user',
  schema: object({ userId: idSchema }),
  handleCall: ({ userId }, { user }) =>
    firestore.runTransaction(transaction =>
      endFriendship(transaction, user.id, userId),
    ),
});
