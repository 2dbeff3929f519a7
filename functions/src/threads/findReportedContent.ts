import type { Transaction } from 'firebase-admin/firestore';
import type { VenueReview } from '../../../domain/checkIn/types';
import type { Recipe } from '../../../domain/recipes/types';
import { getContentPath } from '../../../domain/threads/documentIds';
import { joinRecipeText } from '../../../domain/threads/moderation';
import type {
  CaseEvidence,
  ContentReference,
  ModerationCase,
} from '../../../domain/threads/reportTypes';
import type { ThreadPost } from '../../../domain/threads/types';
import type { Venue } from '../../../domain/venues/types';
import { findDocument } from '../shared/documents';

type ReportedContent = CaseEvidence &
  Pick<ModerationCase, 'authorId' | 'authorName'>;

async function findSharedRecipe(
  path: string,
  transaction: Transaction,
): Promise<ReportedContent | undefined> {
  const recipe = await findDocument<Recipe>(path, transaction);
  if (!recipe || recipe.visibility === 'private') {
    return undefined;
  }
  return {
    contentKind: 'recipe',
    title: recipe.title,
    isFriendsOnly: recipe.visibility === 'friends',
    authorId: recipe.authorId,
    authorName: recipe.authorName,
    body: joinRecipeText(recipe),
    photoUrl: null,
  };
}

async function findVisibleVenueContent(
  contentKind: 'post' | 'review',
  path: string,
  transaction: Transaction,
): Promise<ReportedContent | undefined> {
  const content = await findDocument<ThreadPost | VenueReview>(
    path,
    transaction,
  );
  const venue =
    content && (await findDocument<Venue>(`venues/${content.venueId}`));
  if (content?.status !== 'visible' || !venue) {
    return undefined;
  }
  return {
    contentKind,
    venueId: venue.id,
    venueName: venue.name,
    authorId: content.authorId,
    authorName: content.authorName,
    body: 'body' in content ? content.body : (content.comment ?? ''),
    photoUrl: 'photoUrl' in content ? content.photoUrl : null,
  };
}

/** Returns what a case shows of the content, or undefined when other users cannot read it. */
export function findReportedContent(
  reference: ContentReference,
  transaction: Transaction,
): Promise<ReportedContent | undefined> {
  const path = getContentPath(reference);
  return reference.contentKind === 'recipe'
    ? findSharedRecipe(path, transaction)
    : findVisibleVenueContent(reference.contentKind, path, transaction);
}
