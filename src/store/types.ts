import type {
  Action,
  UnsubscribeListener,
  ListenerEffectAPI,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../services/Services';
import type { RunExclusive } from './createLocks';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

/** The extra argument of thunks, listeners and endpoints. */
export interface StoreDependencies extends Services {
  runExclusive: RunExclusive;
  getMonotonicTime(): number;
}

export interface AppDispatch {
  (action: Action<'listenerMiddleware/add'>): UnsubscribeListener;
  <Result>(thunk: AppThunk<Result>): Result;
  <DispatchedAction extends UnknownAction>(
    action: DispatchedAction,
  ): DispatchedAction;
}

export type AppThunk<Result = Promise<void>> = (
  dispatch: AppDispatch,
  getState: () => RootState,
  dependencies: StoreDependencies,
) => Result;
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  StoreDependencies
>;
export type ListenerApi = ListenerEffectAPI<
  RootState,
  AppDispatch,
  StoreDependencies
>;
