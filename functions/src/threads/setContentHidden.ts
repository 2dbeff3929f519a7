import { without } from 'es-toolkit';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import type { Recipe } from '../../../domain/recipes/types';
import { getContentPath } from '../../../domain/threads/documentIds';
import type { ModerationCase } from '../../../domain/threads/reportTypes';
import type { ThreadModeration } from '../../../domain/threads/types';
import { firestore } from '../shared/admin';
import { findDocument } from '../shared/documents';

/** An id matters only to threads that loaded the post before it was hidden. */
const MAX_HIDDEN_POST_ID_COUNT = 200;

async function updateHiddenPostIds(
  transaction: Transaction,
  { venueId, contentId }: { venueId: string; contentId: string },
  isHidden: boolean,
): Promise<void> {
  const path = `threadModeration/${venueId}`;
  const moderation = await findDocument<ThreadModeration>(path, transaction);
  const otherPostIds = without(moderation?.hiddenPostIds ?? [], contentId);
  transaction.set(firestore.doc(path), {
    hiddenPostIds: isHidden
      ? [...otherPostIds, contentId].slice(-MAX_HIDDEN_POST_ID_COUNT)
      : otherPostIds,
  });
}

/** A hidden recipe is private, so every query and read rule leaves it out without a further filter. */
function buildRecipeChanges(recipe: Recipe, isHidden: boolean) {
  const authorVisibility = recipe.visibilityBeforeHiding ?? recipe.visibility;
  return isHidden
    ? { visibility: 'private', visibilityBeforeHiding: authorVisibility }
    : {
        visibility: authorVisibility,
        visibilityBeforeHiding: FieldValue.delete(),
      };
}

/** Hides or restores the content of a case, unless it is deleted. Reads and then writes. */
export async function setContentHidden(
  transaction: Transaction,
  moderationCase: ModerationCase,
  isHidden: boolean,
): Promise<void> {
  const path = getContentPath(moderationCase);
  const content = await findDocument(path, transaction);
  if (!content) {
    return;
  }
  if (moderationCase.contentKind === 'post') {
    await updateHiddenPostIds(transaction, moderationCase, isHidden);
  }
  transaction.update(firestore.doc(path), {
    ...(moderationCase.contentKind === 'recipe'
      ? buildRecipeChanges(content as Recipe, isHidden)
      : { status: isHidden ? 'hidden' : 'visible' }),
    updatedAt: FieldValue.serverTimestamp(),
  });
}
