import { encodeDocument } from '../../../domain/shared/documentTimes';
import { getCaseId } from '../../../domain/threads/documentIds';
import { summarizeOpenReports } from '../../../domain/threads/moderation';
import type {
  ContentReference,
  ModerationCase,
  Report,
} from '../../../domain/threads/reportTypes';
import { firestore } from '../shared/admin';
import { defineTrigger } from '../shared/defineTrigger';
import { findDocument, listDocuments } from '../shared/documents';
import { findReportedContent } from './findReportedContent';

const MAX_COUNTED_REPORT_COUNT = 100;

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
    const content = await findReportedContent(reference, transaction);
    const decidedAt = currentCase?.decidedAt ?? null;
    const summary = summarizeOpenReports(
      await listDocuments<Report>(reportsQuery, transaction),
      decidedAt,
    );
    if (!content || !summary) {
      return;
    }
    const moderationCase: ModerationCase = {
      // An open case keeps its evidence, so the author cannot edit it away.
      ...(currentCase?.status === 'open' ? currentCase : content),
      ...summary,
      id,
      contentId: reference.contentId,
      status: 'open',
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

/** Gathers the reports of one post, review or recipe into one case for the curators. */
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
