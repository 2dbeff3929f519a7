import { listenToPushMessages } from '../../../src/api/notifications';
import { createPushService } from '../../../src/services/native/createPushService';

jest.mock('../../../src/api/notifications', () => ({
  listenToPushMessages: jest.fn(),
}));

async function registerPushService() {
  const unsubscribe = jest.fn();
  jest.mocked(listenToPushMessages).mockReturnValueOnce(unsubscribe);
  const push = createPushService({});
  const messageIds: string[] = [];
  push.onMessage(message => messageIds.push(message.id));
  await push.register();
  const [, observer] = jest.mocked(listenToPushMessages).mock.lastCall;
  return { push, observer, messageIds, unsubscribe };
}

it.each(['unreachable', 'forbidden'])(
  'emits only the missed messages, oldest first, after the interruption %s',
  async reason => {
    const { observer, messageIds } = await registerPushService();
    observer.onValue([{ id: 'first' }]);

    observer.onInterruption(reason);
    observer.onValue([{ id: 'third' }, { id: 'second' }, { id: 'first' }]);

    expect(messageIds).toEqual(['first', 'second', 'third']);
  },
);

it.each(['unregister', 'register'])(
  'stops the current listener on %s',
  async methodName => {
    const { push, unsubscribe } = await registerPushService();

    await push[methodName]();

    expect(unsubscribe).toHaveBeenCalledTimes(1);
  },
);
