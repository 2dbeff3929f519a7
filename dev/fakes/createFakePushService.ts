import { v4 as createUuid } from 'uuid';
import type { UserNotification } from '../../domain/notifications/types';
import type { PushService } from '../../src/services/pushService';
import { createEmitter } from '../../src/utils/createEmitter';

export interface FakePushService extends PushService {
  /** One token per call of `register`. */
  tokens: string[];
  isRegistered: boolean;
  emitMessage(message: UserNotification): void;
}

export function createFakePushService(): FakePushService {
  const tokenEvents = createEmitter<string>();
  const messageEvents = createEmitter<UserNotification>();

  const pushService: FakePushService = {
    tokens: [],
    isRegistered: false,
    async register() {
      const token = createUuid();
      pushService.isRegistered = true;
      pushService.tokens.push(token);
      tokenEvents.emit(token);
    },
    async unregister() {
      pushService.isRegistered = false;
    },
    onToken: tokenEvents.subscribe,
    onMessage: messageEvents.subscribe,
    emitMessage: messageEvents.emit,
  };
  return pushService;
}
