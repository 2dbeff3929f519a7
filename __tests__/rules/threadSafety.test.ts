import { assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import type { Report } from '../../domain/threads/reportTypes';
import {
  buildWriteFields,
  createActor,
  PERMISSION_DENIED,
  seedDocument,
} from '../support/rules';
import {
  buildBlock,
  buildReport,
  buildTestNotification,
} from '../support/threadBuilders';

describe('blocks', () => {
  it('lets a user block another', async () => {
    const { user, firestore } = await createActor();
    const block = buildBlock(user.id, 'another-user');

    await assertSucceeds(
      firestore.doc(`blocks/${block.id}`).set(buildWriteFields(block)),
    );
  });

  it("refuses a block in another user's name", async () => {
    const { firestore } = await createActor();
    const block = buildBlock('another-user', 'third-user');

    await expect(
      firestore.doc(`blocks/${block.id}`).set(buildWriteFields(block)),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it.each(['get', 'delete'] as const)(
    'does not let the blocked user %s the block',
    async operation => {
      const { user, firestore } = await createActor();
      const block = await seedDocument(
        'blocks',
        buildBlock('another-user', user.id),
      );

      await expect(
        firestore.doc(`blocks/${block.id}`)[operation](),
      ).rejects.toMatchObject(PERMISSION_DENIED);
    },
  );

  it("does not reveal that another user's block is missing", async () => {
    const { user, firestore } = await createActor();

    await expect(
      firestore.doc(`blocks/another-user_${user.id}`).get(),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('allows deleting an own block that is missing', async () => {
    const { user, firestore } = await createActor();

    await assertSucceeds(
      firestore.doc(`blocks/${user.id}_another-user`).delete(),
    );
  });
});

describe('reports', () => {
  async function sendReport(
    overrides: Partial<Report>,
    rawFields: object = {},
  ) {
    const { user, firestore } = await createActor();
    const report = buildReport({
      userId: user.id,
      contentId: 'content',
      ...overrides,
    });
    return firestore.doc(`reports/${report.id}`).set({
      ...buildWriteFields(report),
      createdAt: serverTimestamp(),
      ...rawFields,
    });
  }

  it.each<[string, Partial<Report>]>([
    ['a post', {}],
    ['an author', { subject: 'author' }],
    ['a review', { contentKind: 'review' }],
  ])('accepts a report of %s', async (_title, overrides) => {
    await assertSucceeds(sendReport(overrides));
  });

  it.each<[string, Partial<Report>, object]>([
    ["another user's name", { userId: 'another-user' }, {}],
    ['a free choice of id', { id: 'second-report' }, {}],
    ['an unknown reason', {}, { reason: 'boring' }],
    ['a forged time', {}, { createdAt: new Date(Date.now() + 60000) }],
  ])('refuses %s', async (_title, overrides, rawFields) => {
    await expect(sendReport(overrides, rawFields)).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });
});

describe('moderation', () => {
  it.each(['reports', 'moderationCases'])(
    'lets a curator list %s',
    async collection => {
      const { firestore } = await createActor({ role: 'curator' });

      await assertSucceeds(firestore.collection(collection).limit(1).get());
    },
  );

  it.each(['reports', 'moderationCases'])(
    'does not let an owner list %s',
    async collection => {
      const { firestore } = await createActor({ role: 'owner' });

      await expect(
        firestore.collection(collection).limit(1).get(),
      ).rejects.toMatchObject(PERMISSION_DENIED);
    },
  );

  it.each(['moderationCases', 'threadModeration', 'postingPauses'])(
    'does not let a curator write %s directly',
    async collection => {
      const { firestore } = await createActor({ role: 'curator' });

      await expect(
        firestore.doc(`${collection}/id`).set(buildWriteFields({})),
      ).rejects.toMatchObject(PERMISSION_DENIED);
    },
  );
});

describe('notifications', () => {
  it('lets the recipient mark one read', async () => {
    const { user, firestore } = await createActor();
    const { id } = await seedDocument(
      'notifications',
      buildTestNotification(user.id),
    );

    await assertSucceeds(
      firestore
        .doc(`notifications/${id}`)
        .update(buildWriteFields({ isRead: true })),
    );
  });

  it('refuses any other change', async () => {
    const { user, firestore } = await createActor();
    const { id } = await seedDocument(
      'notifications',
      buildTestNotification(user.id),
    );

    const result = firestore
      .doc(`notifications/${id}`)
      .update(buildWriteFields({ isRead: true, userId: 'another-user' }));

    await expect(result).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it('refuses creation by a client', async () => {
    const { user, firestore } = await createActor();
    const notification = buildTestNotification(user.id);

    await expect(
      firestore
        .doc(`notifications/${notification.id}`)
        .set(buildWriteFields(notification)),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  it("refuses to serve another user's notification", async () => {
    const { firestore } = await createActor();
    const { id } = await seedDocument(
      'notifications',
      buildTestNotification('another-user'),
    );

    await expect(
      firestore.doc(`notifications/${id}`).get(),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });
});
