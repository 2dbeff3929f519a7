import { millisecondsInHour } from 'date-fns/constants';
import { getCaseId, getReportId } from '../../../domain/threads/documentIds';
import { summarizeOpenReports } from '../../../domain/threads/moderation';
import type {
  ContentReference,
  ModerationCase,
  Report,
} from '../../../domain/threads/reportTypes';
import type { ThreadPost } from '../../../domain/threads/types';
import { getSeedVenue } from '../venues/seedVenueList';

const REPORTS_BY_POST_ID: Record<
  string,
  Pick<Report, 'userId' | 'subject' | 'reason'>[]
> = {
  'crane-spam': [
    { userId: 'jana', subject: 'content', reason: 'spam' },
    { userId: 'tomas', subject: 'content', reason: 'spam' },
    { userId: 'lena', subject: 'author', reason: 'spam' },
  ],
  'owl-address': [{ userId: 'olena', subject: 'content', reason: 'privacy' }],
  'lantern-insult': [
    { userId: 'tomas', subject: 'content', reason: 'harassment' },
  ],
  'crane-advert': [{ userId: 'jana', subject: 'content', reason: 'spam' }],
};

function getContentReference(post: ThreadPost): ContentReference {
  return { contentKind: 'post', contentId: post.id };
}

export function buildSeedReports(post: ThreadPost): Report[] {
  return (REPORTS_BY_POST_ID[post.id] ?? []).map(report => ({
    ...report,
    ...getContentReference(post),
    id: getReportId(report.userId, getContentReference(post)),
    createdAt: post.createdAt + millisecondsInHour,
  }));
}

/** Returns the case of a reported `post`, already decided when the post is hidden. */
export function buildSeedCase(post: ThreadPost): ModerationCase | undefined {
  const summary = summarizeOpenReports(buildSeedReports(post), null);
  const isHidden = post.status === 'hidden';
  return (
    summary && {
      ...summary,
      contentKind: 'post',
      contentId: post.id,
      id: getCaseId(getContentReference(post)),
      status: isHidden ? 'hidden' : 'open',
      venueId: post.venueId,
      venueName: getSeedVenue(post.venueId).name,
      authorId: post.authorId,
      authorName: post.authorName,
      body: post.body,
      photoUrl: null,
      isAuthorPaused: false,
      decidedAt: isHidden ? summary.reportedAt + millisecondsInHour : null,
    }
  );
}
