import { createNotification } from '../../../functions/src/notifications/createNotification';
import { firestore } from '../../../functions/src/shared/admin';
import { buildUser } from '../../support/buildUser';
import { listMatchingDocuments } from '../../support/database';
import { WANT_ALERT_CONTENT } from '../../support/threadBuilders';
import { createUser } from '../../support/users';

function sendWantAlert(userId: string): Promise<boolean> {
  return firestore.runTransaction(transaction =>
    createNotification(transaction, {
      userId,
      eventKey: 'event',
      content: WANT_ALERT_CONTENT,
    }),
  );
}

it('creates one unread notification for a repeated event', async () => {
  const user = await createUser();
  await sendWantAlert(user.id);

  const isCreated = await sendWantAlert(user.id);

  expect(isCreated).toBe(false);
  expect(
    await listMatchingDocuments('notifications', { userId: user.id }),
  ).toMatchObject([{ ...WANT_ALERT_CONTENT, isRead: false }]);
});

it.each([
  ['wantAlerts', false],
  ['threadReplies', true],
])(
  'with the toggle %s off, returns %s for a want alert',
  async (setting, expectedResult) => {
    const user = await createUser({
      notificationSettings: {
        ...buildUser().notificationSettings,
        [setting]: false,
      },
    });

    expect(await sendWantAlert(user.id)).toBe(expectedResult);
  },
);

it('skips a deleted recipient', async () => {
  expect(await sendWantAlert(buildUser().id)).toBe(false);
});
