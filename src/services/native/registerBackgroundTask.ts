import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { CrashReporter } from '../crashReporter';

const TASK_NAME = 'peaberry-background-task';
/** Android's lower limit. Both systems choose the actual times. */
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must run while the entry file is evaluated: the system starts a closed app without any view. */
export function registerBackgroundTask(
  runTask: () => Promise<void>,
  { reportError }: CrashReporter,
): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
  registerTaskAsync(TASK_NAME, {
    minimumInterval: MINIMUM_INTERVAL_MINUTES,
  }).catch(reportError);
}
