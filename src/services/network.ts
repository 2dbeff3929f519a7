export interface NetworkService {
  /** Emits the current state first, then each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
