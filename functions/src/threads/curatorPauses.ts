import type { Transaction } from 'firebase-admin/firestore';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import {
  CURATOR_PAUSE_MS,
  isPausedByCurator,
} from '../../../domain/threads/postingLimits';
import type { ModerationCase } from '../../../domain/threads/reportTypes';
import type { PostingPause } from '../../../domain/threads/types';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { findDocument, listDocuments } from '../shared/documents';

/** Returns the time of the newest other decision that paused the author, or 0. */
export async function findOtherPauseStart(
  transaction: Transaction,
  { id: caseId, authorId }: ModerationCase,
): Promise<number> {
  const pausingCases = await listDocuments<ModerationCase>(
    firestore
      .collection('moderationCases')
      .where('authorId', '==', authorId)
      .where('isAuthorPaused', '==', true),
    transaction,
  );
  return Math.max(
    0,
    ...pausingCases
      .filter(({ id }) => id !== caseId)
      .map(({ decidedAt }) => decidedAt ?? 0),
  );
}

/** Replaces the user's pause by one from `startsAt`, or removes it when that one has ended. */
export function writeCuratorPause(
  transaction: Transaction,
  userId: string,
  startsAt: number,
): void {
  const reference = firestore.doc(`postingPauses/${userId}`);
  const pause: PostingPause = {
    userId,
    cause: 'curator',
    endsAt: startsAt + CURATOR_PAUSE_MS,
  };
  if (pause.endsAt > Date.now()) {
    transaction.set(reference, encodeDocument(pause));
  } else {
    transaction.delete(reference);
  }
}

/** Refuses with the reason `postingPaused` while a curator has paused the user. */
export async function requireNoCuratorPause(userId: string): Promise<void> {
  const pause = await findDocument<PostingPause>(`postingPauses/${userId}`);
  if (isPausedByCurator(pause, Date.now())) {
    throw createRefusal(
      'failed-precondition',
      'postingPaused',
      'a curator has paused the posting of the caller',
    );
  }
}
