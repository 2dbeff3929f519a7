import { useAction } from '../useAction';

/** Returns the pull-to-refresh props of `Screen` for `resources`. */
export function usePullToRefresh(
  ...resources: { refresh(): Promise<void> }[]
): { isRefreshing: boolean; onRefresh: () => void } {
  const refreshAction = useAction(() =>
    Promise.all(resources.map(resource => resource.refresh())),
  );
  return {
    isRefreshing: refreshAction.isRunning,
    onRefresh: refreshAction.run,
  };
}
