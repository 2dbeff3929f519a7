import type { ContentKind, ContentReference } from './reportTypes';

const COLLECTION_BY_CONTENT_KIND: Record<ContentKind, string> = {
  post: 'threadPosts',
  review: 'venueReviews',
  recipe: 'recipes',
};

export function getBlockId(userId: string, blockedUserId: string): string {
  return `${userId}_${blockedUserId}`;
}

export function getCaseId({
  contentKind,
  contentId,
}: ContentReference): string {
  return `${contentKind}_${contentId}`;
}

/** One report per user and content, so reporting again cannot raise a case's count. */
export function getReportId(userId: string, content: ContentReference): string {
  return `${userId}_${getCaseId(content)}`;
}

export function getContentPath({
  contentKind,
  contentId,
}: ContentReference): string {
  return `${COLLECTION_BY_CONTENT_KIND[contentKind]}/${contentId}`;
}
