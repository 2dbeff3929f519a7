import type { VenueReview } from '../../../domain/checkIn/types';
import { encodeDocument } from '../../../domain/shared/documentTimes';
import { getCaseId, getContentPath } from '../../../domain/threads/documentIds';
import { summarizeOpenReports } from '../../../domain/threads/moderation';
import type {
  ContentReference,
  ModerationCase,
  Report,
} from '../../../domain/threads/reportTypes';
import type { ThreadPost } from '../../../domain/threads/types';
import type { Venue } from '../../../domain/venues/types';
import { firestore } from '../shared/admin';
import { defineTrigger } from '../shared/defineTrigger';
import { findDocument, listDocuments } from '../shared/documents';

const MAX_COUNTED_REPORT_COUNT = 100;

function getEvidence(
  source: ModerationCase | ThreadPost | VenueReview,
): Pick<ModerationCase, 'body' | 'photoUrl'> {
  return {
    body: 'body' in source ? source.body : (source.comment ?? ''),
    photoUrl: 'photoUrl' in source ? source.photoUrl : null,
  };
}

async function updateModerationCase(
  reference: ContentReference,
): Promise<void> {
  const id = getCaseId(reference);
  const reportsQuery = firestore
    .collection('reports')
    .where('contentKind', '==', reference.contentKind)
    .where('contentId', '==', reference.contentId)
    .orderBy('createdAt', 'desc')
    .limit(MAX_COUNTED_REPORT_COUNT);

  await firestore.runTransaction(async transaction => {
    const currentCase = await findDocument<ModerationCase>(
      `moderationCases/${id}`,
      transaction,
    );
    const content = await findDocument<ThreadPost | VenueReview>(
      getContentPath(reference),
      transaction,
    );
    const venue =
      content && (await findDocument<Venue>(`venues/${content.venueId}`));
    const decidedAt = currentCase?.decidedAt ?? null;
    const summary = summarizeOpenReports(
      await listDocuments<Report>(reportsQuery, transaction),
      decidedAt,
    );
    if (content?.status !== 'visible' || !venue || !summary) {
      return;
    }
    const moderationCase: ModerationCase = {
      ...reference,
      ...summary,
      ...getEvidence(currentCase?.status === 'open' ? currentCase : content),
      id,
      status: 'open',
      venueId: venue.id,
      venueName: venue.name,
      authorId: content.authorId,
      authorName: content.authorName,
      isAuthorPaused: false,
      decidedAt,
    };
    transaction.set(
      firestore.doc(`moderationCases/${id}`),
      encodeDocument(moderationCase),
    );
  });
}

/** Gathers the reports of one post or review into one case for the curators. */
export const onReportWritten = defineTrigger<Report>(
  'reports',
  async ({ after }) => {
    if (after) {
      await updateModerationCase({
        contentKind: after.contentKind,
        contentId: after.contentId,
      });
    }
  },
);
