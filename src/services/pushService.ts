import type { UserNotification } from '../../domain/notifications/types';

/** `onToken` and `onMessage` return their unsubscribe function. */
export interface PushService {
  /** Starts the delivery of the signed-in user's messages to this device. */
  register(): Promise<void>;
  unregister(): Promise<void>;
  onToken(listener: (token: string) => void): () => void;
  onMessage(listener: (message: UserNotification) => void): () => void;
}
