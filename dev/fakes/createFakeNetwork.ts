import type { NetworkService } from '../../src/services/network';
import { createEmitter } from '../../src/utils/createEmitter';

interface FakeNetwork extends NetworkService {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<boolean>();
  let isCurrentlyOnline = true;

  return {
    subscribe(listener) {
      listener(isCurrentlyOnline);
      return changes.subscribe(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      changes.emit(isOnline);
    },
  };
}
