import {
  buildThreadRows,
  takeLastConversations,
  type ThreadRow,
  type ThreadViewOptions,
} from '../../../domain/threads/buildThreadRows';
import type { LoadedThread } from '../../../domain/threads/loadedThread';
import type { ThreadPost } from '../../../domain/threads/types';
import { buildPost } from '../../support/threadBuilders';

function buildPostAt(
  time: number,
  id: string,
  overrides: Partial<ThreadPost> = {},
): ThreadPost {
  return buildPost({ id, createdAt: time, updatedAt: time, ...overrides });
}

function buildRows(
  posts: ThreadPost[],
  overrides: Partial<LoadedThread & ThreadViewOptions> = {},
): ThreadRow[] {
  return buildThreadRows(
    {
      posts,
      olderCursor: null,
      replyCursors: new Map(),
      hiddenPostIds: [],
      ...overrides,
    },
    {
      filter: 'all',
      viewerId: 'viewer',
      blockedUserIds: new Set(),
      ...overrides,
    },
  );
}

function listIds(rows: ThreadRow[]): string[] {
  return rows.map(row => row.post.id);
}

describe('order', () => {
  it('puts a late reply under its post', () => {
    const posts = [
      buildPostAt(3, 'reply', { parentId: 'first' }),
      buildPostAt(2, 'second'),
      buildPostAt(1, 'first'),
    ];

    expect(listIds(buildRows(posts))).toEqual(['first', 'reply', 'second']);
  });

  it("breaks a tie by the id's bytes, as Firestore does", () => {
    expect(
      listIds(buildRows([buildPostAt(1, 'a'), buildPostAt(1, 'B')])),
    ).toEqual(['B', 'a']);
  });

  it('omits a changed post that is older than the loaded pages', () => {
    const pagedPost = buildPostAt(5, 'paged');

    expect(
      listIds(
        buildRows([buildPostAt(1, 'old'), pagedPost], {
          olderCursor: pagedPost,
        }),
      ),
    ).toEqual(['paged']);
  });

  it('shows the conversation of an old linked reply above a gap', () => {
    const pagedPost = buildPostAt(5, 'paged');
    const posts = [
      buildPostAt(1, 'old'),
      buildPostAt(9, 'reply', { parentId: 'old' }),
      pagedPost,
    ];

    const rows = buildRows(posts, {
      olderCursor: pagedPost,
      linkedPostId: 'reply',
    });

    expect(rows.map(row => [row.post.id, row.isAfterGap])).toEqual([
      ['old', false],
      ['reply', false],
      ['paged', true],
    ]);
  });
});

describe('visibility', () => {
  it('keeps a deleted post with replies as a placeholder', () => {
    expect(
      listIds(
        buildRows([buildPostAt(1, 'post', { isDeleted: true, replyCount: 1 })]),
      ),
    ).toEqual(['post']);
  });

  it('drops a deleted post without replies', () => {
    expect(buildRows([buildPostAt(1, 'post', { isDeleted: true })])).toEqual(
      [],
    );
  });

  it('drops a post that was hidden after it was read, with its replies', () => {
    const posts = [
      buildPostAt(1, 'post'),
      buildPostAt(2, 'reply', { parentId: 'post' }),
    ];

    expect(buildRows(posts, { hiddenPostIds: ['post'] })).toEqual([]);
  });

  it('shows a hidden post to its author', () => {
    const post = buildPostAt(1, 'post', {
      authorId: 'viewer',
      status: 'hidden',
    });

    expect(listIds(buildRows([post], { hiddenPostIds: ['post'] }))).toEqual([
      'post',
    ]);
  });

  it("does not show a deleted user's hidden post to a guest", () => {
    expect(
      buildRows(
        [buildPostAt(1, 'post', { authorId: null, status: 'hidden' })],
        { viewerId: null },
      ),
    ).toEqual([]);
  });

  it("drops a blocked user's posts and replies", () => {
    const posts = [
      buildPostAt(1, 'post'),
      buildPostAt(2, 'blocked-reply', {
        parentId: 'post',
        authorId: 'blocked',
      }),
      buildPostAt(3, 'blocked-post', { authorId: 'blocked' }),
    ];

    expect(
      listIds(buildRows(posts, { blockedUserIds: new Set(['blocked']) })),
    ).toEqual(['post']);
  });

  it('filters to the posts that an owner answered', () => {
    const posts = [
      buildPostAt(1, 'answered', { answerStatus: 'answered' }),
      buildPostAt(2, 'waiting'),
    ];

    expect(listIds(buildRows(posts, { filter: 'answered' }))).toEqual([
      'answered',
    ]);
  });
});

describe('unloadedReplyCount of a post with 3 counted replies', () => {
  const post = buildPostAt(1, 'post', { replyCount: 3, updatedAt: 10 });

  it.each<[string, Partial<ThreadPost>, number]>([
    ['a counted reply', {}, 2],
    [
      'a reply that is newer than the count',
      { createdAt: 11, updatedAt: 11 },
      3,
    ],
    ['a reply deleted after the count', { isDeleted: true, updatedAt: 11 }, 2],
    ['a reply deleted before the count', { isDeleted: true, updatedAt: 9 }, 3],
  ])('with %s loaded', (_title, overrides, expectedCount) => {
    const [row] = buildRows([
      post,
      buildPostAt(5, 'reply', { parentId: 'post', ...overrides }),
    ]);

    expect(row?.unloadedReplyCount).toBe(expectedCount);
  });

  it('is 0 after the last page of replies', () => {
    const [row] = buildRows([post], {
      replyCursors: new Map([['post', null]]),
    });

    expect(row?.unloadedReplyCount).toBe(0);
  });
});

it('takeLastConversations keeps the replies of the last posts', () => {
  const rows = buildRows([
    buildPostAt(1, 'first'),
    buildPostAt(2, 'second'),
    buildPostAt(3, 'reply', { parentId: 'second' }),
  ]);

  expect(listIds(takeLastConversations(rows, 1))).toEqual(['second', 'reply']);
});
