import type { VenueReview } from '../../../domain/checkIn/types';
import type { Report } from '../../../domain/threads/reportTypes';
import { findDocument } from '../../../functions/src/shared/documents';
import { moderateContent } from '../../../functions/src/threads/moderateContent';
import { setPostWaiting } from '../../../functions/src/threads/setPostWaiting';
import { buildUser } from '../../support/buildUser';
import { createId, storeDocument } from '../../support/database';
import { runCallable } from '../../support/functions';
import { decideCase, fileReport } from '../../support/moderationFactories';
import {
  createOwnedVenue,
  createPost,
  updatePost,
} from '../../support/threadFactories';
import { createUser } from '../../support/users';
import { createVenue } from '../../support/venueFactories';

async function createReportedPost(reportOverrides: Partial<Report> = {}) {
  const post = await createPost(await createVenue(), buildUser());
  return {
    post,
    caseId: await fileReport({ contentId: post.id, ...reportOverrides }),
  };
}

describe('onReportWritten', () => {
  it('gathers the reports of one post into one case', async () => {
    const { post, caseId } = await createReportedPost({ reason: 'spam' });

    await fileReport({ contentId: post.id, reason: 'hate' });

    expect(await findDocument(`moderationCases/${caseId}`)).toMatchObject({
      status: 'open',
      reasonCounts: { spam: 1, hate: 1 },
    });
  });

  it('keeps the reported text when the author edits the post', async () => {
    const { post, caseId } = await createReportedPost();
    await updatePost(post.id, { body: 'Harmless now', isEdited: true });

    await fileReport({ contentId: post.id });

    expect(await findDocument(`moderationCases/${caseId}`)).toMatchObject({
      body: post.body,
    });
  });

  it('reopens a dismissed case for a new report', async () => {
    const { post, caseId } = await createReportedPost();
    await decideCase(caseId, 'dismiss');

    await fileReport({ contentId: post.id, createdAt: Date.now() + 1000 });

    expect(await findDocument(`moderationCases/${caseId}`)).toMatchObject({
      status: 'open',
    });
  });

  it('opens no case for missing content', async () => {
    const caseId = await fileReport({ contentId: createId('missing') });

    expect(await findDocument(`moderationCases/${caseId}`)).toBeUndefined();
  });
});

describe('moderateContent', () => {
  it('hides a post and tells open threads', async () => {
    const { post, caseId } = await createReportedPost();

    await decideCase(caseId, 'hide');

    expect(await findDocument(`threadPosts/${post.id}`)).toMatchObject({
      status: 'hidden',
    });
    expect(
      await findDocument(`threadModeration/${post.venueId}`),
    ).toMatchObject({ hiddenPostIds: [post.id] });
  });

  it('restores a hidden post', async () => {
    const { post, caseId } = await createReportedPost();
    await decideCase(caseId, 'hide');

    await decideCase(caseId, 'restore');

    expect(await findDocument(`threadPosts/${post.id}`)).toMatchObject({
      status: 'visible',
    });
    expect(
      await findDocument(`threadModeration/${post.venueId}`),
    ).toMatchObject({ hiddenPostIds: [] });
  });

  it('hides a venue review', async () => {
    const review = await storeDocument<VenueReview>('venueReviews', {
      id: createId('review'),
      venueId: (await createVenue()).id,
      authorId: 'author',
      authorName: 'Jana',
      rating: 1,
      highlights: [],
      comment: 'Buy cheap beans',
      photoUrl: null,
      status: 'visible',
      createdAt: Date.now(),
    });
    const caseId = await fileReport({
      contentKind: 'review',
      contentId: review.id,
    });

    await decideCase(caseId, 'hide');

    expect(await findDocument(`venueReviews/${review.id}`)).toMatchObject({
      status: 'hidden',
    });
  });

  it('pauses the posting of a reported author', async () => {
    const { post, caseId } = await createReportedPost({ subject: 'author' });

    await decideCase(caseId, 'hideAndPause');

    expect(await findDocument(`postingPauses/${post.authorId}`)).toMatchObject({
      cause: 'curator',
    });
  });

  it('lifts that pause on restore', async () => {
    const { post, caseId } = await createReportedPost({ subject: 'author' });
    await decideCase(caseId, 'hideAndPause');

    await decideCase(caseId, 'restore');

    expect(
      await findDocument(`postingPauses/${post.authorId}`),
    ).toBeUndefined();
  });

  it('keeps the pause of another case on restore', async () => {
    const [venue, author] = [await createVenue(), buildUser()];
    const pauseForNewPost = async () => {
      const { id: contentId } = await createPost(venue, author);
      const caseId = await fileReport({ contentId, subject: 'author' });
      await decideCase(caseId, 'hideAndPause');
      return caseId;
    };
    await pauseForNewPost();
    const secondCaseId = await pauseForNewPost();

    await decideCase(secondCaseId, 'restore');

    expect(await findDocument(`postingPauses/${author.id}`)).toMatchObject({
      cause: 'curator',
    });
  });

  it('refuses a pause for a case that another curator has only hidden', async () => {
    const { caseId } = await createReportedPost({ subject: 'author' });
    await decideCase(caseId, 'hide');

    await expect(decideCase(caseId, 'hideAndPause')).rejects.toMatchObject({
      details: { reason: 'alreadyDecided' },
    });
  });

  it('refuses to dismiss a case that another curator has hidden', async () => {
    const { caseId } = await createReportedPost();
    await decideCase(caseId, 'hide');

    await expect(decideCase(caseId, 'dismiss')).rejects.toMatchObject({
      details: { reason: 'alreadyDecided' },
    });
  });

  it.each([
    [null, 'signInRequired'],
    ['user', 'forbidden'],
    ['owner', 'forbidden'],
  ] as const)('refuses a caller with the role %s', async (role, reason) => {
    const caller = role && (await createUser({ role }));

    const result = runCallable(moderateContent, caller, {
      caseId: 'post_id',
      action: 'hide',
    });

    await expect(result).rejects.toMatchObject({ details: { reason } });
  });
});

describe('setPostWaiting', () => {
  it('dismisses a post and leaves it in the thread', async () => {
    const { owner, venue } = await createOwnedVenue();
    const post = await createPost(venue, buildUser());

    await runCallable(setPostWaiting, owner, {
      postId: post.id,
      isWaiting: false,
    });

    expect(await findDocument(`threadPosts/${post.id}`)).toMatchObject({
      answerStatus: 'none',
      status: 'visible',
      body: post.body,
    });
  });

  it('leaves an answered post answered', async () => {
    const { owner, venue } = await createOwnedVenue();
    const post = await createPost(venue, buildUser());
    await createPost(venue, owner, { parentId: post.id });

    await runCallable(setPostWaiting, owner, {
      postId: post.id,
      isWaiting: true,
    });

    expect(await findDocument(`threadPosts/${post.id}`)).toMatchObject({
      answerStatus: 'answered',
    });
  });

  it('refuses an owner of another venue', async () => {
    const { owner } = await createOwnedVenue();
    const post = await createPost(await createVenue(), buildUser());

    const result = runCallable(setPostWaiting, owner, {
      postId: post.id,
      isWaiting: false,
    });

    await expect(result).rejects.toMatchObject({
      details: { reason: 'forbidden' },
    });
  });
});
