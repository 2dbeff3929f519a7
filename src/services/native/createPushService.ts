import { noop } from 'es-toolkit';
import type { UserNotification } from '../../../domain/notifications/types';
import type { FirebaseClient } from '../../api/firebaseClient';
import { listenToPushMessages } from '../../api/notifications';
import { createEmitter } from '../../utils/createEmitter';
import type { PushService } from '../pushService';

/** Delivers messages to a running app through a Firestore listener, without a push vendor. */
export function createPushService(firebase: FirebaseClient): PushService {
  const messageEvents = createEmitter<UserNotification>();
  let unsubscribe: (() => void) | undefined;

  return {
    async register() {
      const emittedIds = new Set<string>();
      unsubscribe?.();
      unsubscribe = listenToPushMessages(firebase, {
        onValue(messages) {
          for (const message of messages
            .filter(({ id }) => !emittedIds.has(id))
            .reverse()) {
            emittedIds.add(message.id);
            messageEvents.emit(message);
          }
        },
        // The listener resubscribes by itself and then delivers what it missed.
        onInterruption: noop,
      });
    },
    async unregister() {
      unsubscribe?.();
    },
    // The session addresses the listener, so there is no device token to report.
    onToken: () => noop,
    onMessage: messageEvents.subscribe,
  };
}
