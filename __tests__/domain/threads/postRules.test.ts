import { computePostAggregates } from '../../../domain/threads/computePostAggregates';
import { mergePosts } from '../../../domain/threads/loadedThread';
import { summarizeOpenReports } from '../../../domain/threads/moderation';
import { postBodySchema } from '../../../domain/threads/schemas';
import type { ThreadPost } from '../../../domain/threads/types';
import { buildPost, buildReport } from '../../support/threadBuilders';

describe('postBodySchema', () => {
  it.each(['👩‍🍳', '浅煎りが好き', '<b>bold</b> {{name}}', 'a'.repeat(2000)])(
    'keeps text %# as typed',
    text => {
      expect(postBodySchema.validateSync(text)).toBe(text);
    },
  );

  it.each(['', ' \n\t', '\u3000', '\u200B\u200D', '\u3164', 'a'.repeat(2001)])(
    'refuses blank or oversized text %#',
    text => {
      expect(postBodySchema.isValidSync(text)).toBe(false);
    },
  );
});

describe('mergePosts', () => {
  const original = buildPost({ updatedAt: 1 });
  const edited = { ...original, body: 'Edited', updatedAt: 2 };

  it('replaces a post with its newer version', () => {
    expect(mergePosts([original], [edited])).toEqual([edited]);
  });

  it('ignores an older version that arrives late', () => {
    expect(mergePosts([edited], [original])).toEqual([edited]);
  });
});

describe('computePostAggregates', () => {
  it.each<[string, Partial<ThreadPost>, number, string]>([
    ['a post that only other users replied to', {}, 0, 'waiting'],
    ['a post with an owner reply', {}, 1, 'answered'],
    ['a dismissed post', { answerStatus: 'none' }, 0, 'none'],
    ['a deleted post', { isDeleted: true }, 0, 'none'],
    [
      "an owner's post that lost its owner reply",
      { isOwner: true, answerStatus: 'answered' },
      0,
      'none',
    ],
  ])(
    'sets the answer status of %s',
    (_title, overrides, ownerReplyCount, expectedStatus) => {
      expect(
        computePostAggregates(buildPost(overrides), {
          replyCount: 1,
          ownerReplyCount,
        }).answerStatus,
      ).toBe(expectedStatus);
    },
  );

  it.each([
    [0, { isListed: false, countedPostCount: 0 }],
    [2, { isListed: true, countedPostCount: 2 }],
  ])(
    'counts only the %i replies of a deleted post',
    (replyCount, expectedAggregates) => {
      expect(
        computePostAggregates(buildPost({ isDeleted: true }), {
          replyCount,
          ownerReplyCount: 0,
        }),
      ).toMatchObject(expectedAggregates);
    },
  );
});

describe('summarizeOpenReports', () => {
  const reports = [
    buildReport({
      contentId: 'post',
      reason: 'spam',
      subject: 'author',
      createdAt: 1,
    }),
    buildReport({ contentId: 'post', reason: 'hate', createdAt: 3 }),
  ];

  it('counts only the reports after the last decision', () => {
    expect(summarizeOpenReports(reports, 2)).toEqual({
      reasonCounts: { hate: 1 },
      isAuthorReported: false,
      reportedAt: 3,
    });
  });

  it('returns undefined when every report is settled', () => {
    expect(summarizeOpenReports(reports, 3)).toBeUndefined();
  });
});
