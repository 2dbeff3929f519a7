import { millisecondsInDay } from 'date-fns/constants';
import {
  FieldValue,
  type DocumentReference,
  type Query,
  type WriteBatch,
} from 'firebase-admin/firestore';
import type { AccountDeletionRequest } from '../../../domain/settings/accountDeletion';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { ignoreMissingAuthUser } from '../auth/ignoreMissingAuthUser';
import { deleteFriendData } from '../friends/deleteFriendData';
import { auth, firestore } from '../shared/admin';
import {
  DEPENDENT_COLLECTIONS,
  OWNED_COLLECTIONS,
} from './personalCollections';

const BATCH_SIZE = 400;
/** Outlasts the user's ID tokens and the retries of triggers that were running at the deletion. */
const RECORD_LIFETIME_MS = 7 * millisecondsInDay;

/** `accountDeletions/{userId}`. */
export interface AccountDeletion extends AccountDeletionRequest {
  id: string;
  /** Null until a purge has completed. */
  expiresAt: number | null;
}

function queryByField(
  collection: string,
  field: string,
  userId: string,
): Query {
  return firestore.collection(collection).where(field, '==', userId);
}

/** `addWrite` must make the document stop matching `query`; the loop ends when nothing matches. */
async function drainQuery(
  query: Query,
  addWrite: (batch: WriteBatch, reference: DocumentReference) => void,
): Promise<void> {
  const pageQuery = query.select().limit(BATCH_SIZE);
  for (
    let page = await pageQuery.get();
    !page.empty;
    page = await pageQuery.get()
  ) {
    const batch = firestore.batch();
    page.forEach(snapshot => addWrite(batch, snapshot.ref));
    await batch.commit();
  }
}

function updateMatches(
  query: Query,
  changes: Record<string, unknown>,
): Promise<void> {
  return drainQuery(query, (batch, reference) =>
    batch.update(reference, changes),
  );
}

async function anonymizePublicContent({
  id: userId,
  shouldEraseText,
}: AccountDeletion): Promise<void> {
  const noAuthor = {
    authorId: null,
    authorName: null,
    updatedAt: FieldValue.serverTimestamp(),
  };
  await updateMatches(queryByField('threadPosts', 'authorId', userId), {
    ...noAuthor,
    ...(shouldEraseText && { body: '', isDeleted: true }),
  });
  await updateMatches(queryByField('venueReviews', 'authorId', userId), {
    ...noAuthor,
    photoUrl: null,
    ...(shouldEraseText && { comment: null }),
  });
  await updateMatches(queryByField('moderationCases', 'authorId', userId), {
    ...noAuthor,
    photoUrl: null,
    ...(shouldEraseText && { body: '' }),
  });
  await updateMatches(queryByField('venues', 'userId', userId), {
    userId: null,
  });
  await updateMatches(
    firestore.collection('venues').where('ownerIds', 'array-contains', userId),
    { ownerIds: FieldValue.arrayRemove(userId) },
  );
}

/** Removes the user's personal data. Every step can be repeated, so a later run finishes an interrupted one. */
export async function purgeAccount(deletion: AccountDeletion): Promise<void> {
  const userId = deletion.id;
  await auth.deleteUser(userId).catch(ignoreMissingAuthUser);
  await deleteFriendData(userId);
  await anonymizePublicContent(deletion);
  for (const [collection, field] of [
    ...Object.entries(OWNED_COLLECTIONS),
    ...DEPENDENT_COLLECTIONS,
  ]) {
    await drainQuery(
      queryByField(collection, field, userId),
      (batch, reference) => batch.delete(reference),
    );
  }
  if (deletion.expiresAt === null) {
    await firestore
      .doc(`accountDeletions/${userId}`)
      .update(encodeDocument({ expiresAt: Date.now() + RECORD_LIFETIME_MS }));
  }
}
