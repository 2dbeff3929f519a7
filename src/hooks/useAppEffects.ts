import { useAccountSyncEffect } from './auth/useAccountSyncEffect';
import { useSessionEndEffect } from './auth/useSessionEndEffect';
import { useWantLocationEffect } from './business/useWantLocationEffect';
import { useRefusedWriteEffect } from './data/useRefusedWriteEffect';
import { useJournalSyncEffect } from './journal/useJournalSyncEffect';
import { useNotificationPressEffect } from './notifications/useNotificationPressEffect';
import { usePushMessagesEffect } from './notifications/usePushMessagesEffect';
import { useBrewClockEffect } from './recipes/useBrewClockEffect';
import { useResumeBrewEffect } from './recipes/useResumeBrewEffect';
import { useStepNotificationsEffect } from './recipes/useStepNotificationsEffect';

/** Runs the effects that last as long as the app, whichever screen is open. */
export function useAppEffects(): void {
  useAccountSyncEffect();
  useSessionEndEffect();
  useWantLocationEffect();
  useRefusedWriteEffect();
  useJournalSyncEffect();
  useNotificationPressEffect();
  usePushMessagesEffect();
  useBrewClockEffect();
  useResumeBrewEffect();
  useStepNotificationsEffect();
}
