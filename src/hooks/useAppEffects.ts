import { useAccountSyncEffect } from './auth/useAccountSyncEffect';
import { useRefusedWriteEffect } from './data/useRefusedWriteEffect';

/** Runs the effects that last as long as the app, whichever screen is open. */
export function useAppEffects(): void {
  useAccountSyncEffect();
  useRefusedWriteEffect();
}
