import { without } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { getContentPath } from '../../../domain/threads/documentIds';
import {
  getCaseStatusAfter,
  listAllowedActions,
} from '../../../domain/threads/moderation';
import { CURATOR_PAUSE_MS } from '../../../domain/threads/postingLimits';
import type {
  ModerationAction,
  ModerationCase,
} from '../../../domain/threads/reportTypes';
import { moderateContentSchema } from '../../../domain/threads/schemas';
import type {
  PostingPause,
  ThreadModeration,
} from '../../../domain/threads/types';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { defineCallable } from '../shared/defineCallable';
import { findDocument } from '../shared/documents';

/** An id matters only to threads that loaded the post before it was hidden. */
const MAX_HIDDEN_POST_ID_COUNT = 200;

async function setContentHidden(
  transaction: Transaction,
  moderationCase: ModerationCase,
  isHidden: boolean,
): Promise<void> {
  const { contentKind, contentId, venueId } = moderationCase;
  if (contentKind === 'post') {
    const path = `threadModeration/${venueId}`;
    const moderation = await findDocument<ThreadModeration>(path, transaction);
    const otherPostIds = without(moderation?.hiddenPostIds ?? [], contentId);
    transaction.set(firestore.doc(path), {
      hiddenPostIds: isHidden
        ? [...otherPostIds, contentId].slice(-MAX_HIDDEN_POST_ID_COUNT)
        : otherPostIds,
    });
  }
  transaction.update(firestore.doc(getContentPath(moderationCase)), {
    status: isHidden ? 'hidden' : 'visible',
    updatedAt: FieldValue.serverTimestamp(),
  });
}

function updateAuthorPause(
  transaction: Transaction,
  { authorId, isAuthorPaused }: ModerationCase,
  action: ModerationAction,
): void {
  if (authorId === null) {
    return;
  }
  const reference = firestore.doc(`postingPauses/${authorId}`);
  if (action === 'hideAndPause') {
    const pause: PostingPause = {
      userId: authorId,
      cause: 'curator',
      endsAt: Date.now() + CURATOR_PAUSE_MS,
    };
    transaction.set(reference, encodeDocument(pause));
  } else if (action === 'restore' && isAuthorPaused) {
    transaction.delete(reference);
  }
}

/** Applies a curator's decision to a case. Repeating a decision changes nothing. */
export const moderateContent = defineCallable({
  access: 'curator',
  schema: moderateContentSchema,
  async handleCall({ caseId, action }) {
    await firestore.runTransaction(async transaction => {
      const moderationCase = await findDocument<ModerationCase>(
        `moderationCases/${caseId}`,
        transaction,
      );
      if (!moderationCase) {
        throw createRefusal(
          'not-found',
          'notFound',
          'caseId names no moderation case',
        );
      }
      const status = getCaseStatusAfter(action);
      if (moderationCase.status === status) {
        return;
      }
      if (!listAllowedActions(moderationCase).includes(action)) {
        throw createRefusal(
          'failed-precondition',
          'alreadyDecided',
          `action ${action} does not apply to this ${moderationCase.status} case`,
        );
      }
      if (
        action !== 'dismiss' &&
        (await findDocument(getContentPath(moderationCase), transaction))
      ) {
        await setContentHidden(
          transaction,
          moderationCase,
          status === 'hidden',
        );
      }
      updateAuthorPause(transaction, moderationCase, action);
      transaction.update(firestore.doc(`moderationCases/${caseId}`), {
        status,
        isAuthorPaused: action === 'hideAndPause',
        decidedAt: FieldValue.serverTimestamp(),
      });
    });
  },
});
