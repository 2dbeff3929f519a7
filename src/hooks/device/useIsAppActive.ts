import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** iOS can terminate an app from the app switcher while it is `inactive`, so that counts as away. */
function isAppActive(): boolean {
  return (
    AppState.currentState !== 'background' &&
    AppState.currentState !== 'inactive'
  );
}

export function useIsAppActive(): boolean {
  return useSyncExternalStore(subscribeToAppState, isAppActive);
}
