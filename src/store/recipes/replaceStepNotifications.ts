import { range } from 'es-toolkit';
import { MAX_STEP_COUNT } from '../../../domain/recipes/types';
import type { LocalNotification } from '../../services/localNotifications';
import type { AppThunk } from '../types';

export interface StepNotification extends Omit<LocalNotification, 'id'> {
  showAt: number;
}

function getNotificationId(index: number): string {
  return `brew-step-${index}`;
}

/** Cancels all step notifications, including those of an earlier launch, and schedules `notifications`. */
export function replaceStepNotifications(
  notifications: StepNotification[],
): AppThunk {
  return (
    _dispatch,
    _getState,
    { localNotifications, runExclusive, crashReporter },
  ) =>
    runExclusive('stepNotifications', async () => {
      await localNotifications.cancel(
        range(MAX_STEP_COUNT).map(getNotificationId),
      );
      await Promise.all(
        notifications.map(({ showAt, ...notification }, index) =>
          localNotifications.schedule(
            { ...notification, id: getNotificationId(index) },
            showAt,
          ),
        ),
      );
    }).catch(crashReporter.reportError);
}
