import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import {
  getCaseStatusAfter,
  listAllowedActions,
} from '../../../domain/threads/moderation';
import type {
  ModerationAction,
  ModerationCase,
} from '../../../domain/threads/reportTypes';
import { moderateContentSchema } from '../../../domain/threads/schemas';
import { requireDocument } from '../curation/preconditions';
import { firestore } from '../shared/admin';
import { createRefusal } from '../shared/createRefusal';
import { defineCallable } from '../shared/defineCallable';
import { findOtherPauseStart, writeCuratorPause } from './curatorPauses';
import { setContentHidden } from './setContentHidden';

/** Returns the start of the author's pause after `action`, or undefined when the pause does not change. */
async function resolvePauseStart(
  transaction: Transaction,
  moderationCase: ModerationCase,
  action: ModerationAction,
): Promise<number | undefined> {
  if (action === 'hideAndPause') {
    return Date.now();
  }
  return action === 'restore' && moderationCase.isAuthorPaused
    ? findOtherPauseStart(transaction, moderationCase)
    : undefined;
}

/** Applies a curator's decision to a case. Repeating a decision changes nothing. */
export const moderateContent = defineCallable({
  access: 'curator',
  schema: moderateContentSchema,
  handleCall: ({ caseId, action }) =>
    firestore.runTransaction(async transaction => {
      const path = `moderationCases/${caseId}`;
      const moderationCase = await requireDocument<ModerationCase>(
        path,
        transaction,
      );
      const status = getCaseStatusAfter(action);
      const isAuthorPaused = action === 'hideAndPause';
      if (
        moderationCase.status === status &&
        moderationCase.isAuthorPaused === isAuthorPaused
      ) {
        return;
      }
      if (!listAllowedActions(moderationCase).includes(action)) {
        throw createRefusal(
          'failed-precondition',
          'alreadyDecided',
          `action ${action} does not apply to this ${moderationCase.status} case`,
        );
      }

      const pauseStart = await resolvePauseStart(
        transaction,
        moderationCase,
        action,
      );
      if (action !== 'dismiss') {
        await setContentHidden(
          transaction,
          moderationCase,
          status === 'hidden',
        );
      }
      if (moderationCase.authorId !== null && pauseStart !== undefined) {
        writeCuratorPause(transaction, moderationCase.authorId, pauseStart);
      }
      transaction.update(firestore.doc(path), {
        status,
        isAuthorPaused,
        decidedAt: FieldValue.serverTimestamp(),
      });
    }),
});
