import { createPushService } from '../../../src/services/native/createPushService';
import { storeDocument } from '../../support/database';
import { registerTeardown } from '../../support/teardown';
import { buildTestNotification } from '../../support/threadBuilders';
import {
  createSignedInClient,
  createUser,
  type TestUser,
} from '../../support/users';
import { waitUntil } from '../../support/waitUntil';

async function collectMessageIds(user: TestUser): Promise<string[]> {
  const push = createPushService(await createSignedInClient(user));
  const messageIds: string[] = [];
  push.onMessage(message => messageIds.push(message.id));
  await push.register();
  registerTeardown(push.unregister);
  return messageIds;
}

it('emits a waiting and then a new notification, each once', async () => {
  const user = await createUser();
  const waitingNotification = await storeDocument(
    'notifications',
    buildTestNotification(user.id),
  );
  const messageIds = await collectMessageIds(user);
  await waitUntil(() => expect(messageIds).toHaveLength(1));

  const newNotification = await storeDocument(
    'notifications',
    buildTestNotification(user.id),
  );

  await waitUntil(() =>
    expect(messageIds).toEqual([waitingNotification.id, newNotification.id]),
  );
});

it.each([
  ['read', { isRead: true }],
  ['old', { createdAt: 1 }],
])('skips a notification that is %s', async (_title, overrides) => {
  const user = await createUser();
  await storeDocument('notifications', {
    ...buildTestNotification(user.id),
    ...overrides,
  });
  const { id } = await storeDocument(
    'notifications',
    buildTestNotification(user.id),
  );

  const messageIds = await collectMessageIds(user);

  await waitUntil(() => expect(messageIds).toEqual([id]));
});
