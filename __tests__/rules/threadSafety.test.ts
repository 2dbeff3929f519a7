import { assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import type { Report } from '../../domain/threads/reportTypes';
import {
  buildWriteFields,
  createActor,
  PERMISSION_DENIED,
  seedDocument,
} from '../support/rules';
import { buildReport, buildTestNotification } from '../support/threadBuilders';

describe('blocks', () => {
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
    ['an unknown kind of content', { contentKind: 'bean' }, {}],
    ['an unknown reason', {}, { reason: 'boring' }],
    ['a forged time', {}, { createdAt: new Date(Date.now() + 60000) }],
  ])('refuses %s', async (_title, overrides, rawFields) => {
    await expect(sendReport(overrides, rawFields)).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });
});

describe('notifications', () => {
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
});
