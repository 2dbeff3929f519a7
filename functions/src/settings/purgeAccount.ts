import { millisecondsInDay } from 'date-fns/constants';
import {
  FieldValue,
  type DocumentReference,
  type Query,
} from 'firebase-admin/firestore';
import type { AccountDeletionRequest } from '../../../domain/settings/accountDeletion';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { ignoreMissingAuthUser } from '../auth/ignoreMissingAuthUser';
import { deleteFriendData } from '../friends/deleteFriendData';
import { auth, firestore } from '../shared/admin';
import { findDocument } from '../shared/documents';
import {
  DEPENDENT_COLLECTIONS,
  OWNED_COLLECTIONS,
  queryByField,
} from './personalCollections';

const PAGE_SIZE = 200;
/** Outlasts the user's ID tokens and the retries of triggers that were running at the deletion. */
const RECORD_LIFETIME_MS = 7 * millisecondsInDay;

/** `accountDeletions/{userId}`. */
export interface AccountDeletion extends AccountDeletionRequest {
  id: string;
  /** Null until a purge has completed. */
  expiresAt: number | null;
}

/**
 * `writeDocument` must make the document stop matching `query`; the loop ends when nothing matches.
 * The writes are not batched: deleted documents count towards a batch's 10 MiB, which 21 photos exceed.
 */
async function drainQuery(
  query: Query,
  writeDocument: (reference: DocumentReference) => Promise<unknown>,
): Promise<void> {
  const pageQuery = query.select().limit(PAGE_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    await Promise.all(page.docs.map(snapshot => writeDocument(snapshot.ref)));
    page = await pageQuery.get();
  }
}

function updateMatches(
  query: Query,
  changes: Record<string, unknown>,
): Promise<void> {
  return drainQuery(query, reference => reference.update(changes));
}

function deleteMatches(query: Query): Promise<void> {
  return drainQuery(query, reference => reference.delete());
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
  const cases = queryByField('moderationCases', 'authorId', userId);
  // Recipes leave with their author, so no copy of their text may stay.
  await deleteMatches(cases.where('contentKind', '==', 'recipe'));
  await updateMatches(cases, {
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

/** Reads the record again, because a repeated delivery still carries a null `expiresAt`. */
async function markPurgeComplete(userId: string): Promise<void> {
  const path = `accountDeletions/${userId}`;
  const deletion = await findDocument<AccountDeletion>(path);
  if (deletion?.expiresAt === null) {
    await firestore
      .doc(path)
      .update(encodeDocument({ expiresAt: Date.now() + RECORD_LIFETIME_MS }));
  }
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
    await deleteMatches(queryByField(collection, field, userId));
  }
  await markPurgeComplete(userId);
}
