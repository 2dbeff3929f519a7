import { useAction, type Action } from './useAction';
import { useLatestCallback } from './useLatestCallback';

/** A `useAction` that runs once `confirmAction` resolves to true. `isRunning` is false until then. */
export function useConfirmedAction<Arguments extends unknown[]>(
  confirmAction: () => Promise<boolean>,
  performAction: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const action = useAction(performAction);
  const run = useLatestCallback(async (...args: Arguments) => {
    if (await confirmAction()) {
      await action.run(...args);
    }
  });

  return { ...action, run };
}
