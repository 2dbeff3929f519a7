import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { listenToAccount } from '../api/auth';
import type { Services } from '../services/Services';
import { collectionsChanged } from './actions';
import { accountChanged, addSessionListeners } from './auth/sessionListeners';
import { baseApi, createCollectionTags } from './baseApi';
import { createLocks } from './createLocks';
import { createMonotonicClock } from './createMonotonicClock';
import { observeDevice } from './device/observeDevice';
import { rootReducer } from './rootReducer';
import {
  addPersistenceListener,
  loadFeatureState,
} from './storage/featureState';
import type { AppDispatch, RootState, StoreDependencies } from './types';
import { loadQueuedWrites } from './writeQueue/writeStorage';

/** Restores the stored state and starts the session, the write queue and the device observers. */
export async function startStore(services: Services) {
  const [featureState, writeQueue] = await Promise.all([
    loadFeatureState(services.storage),
    loadQueuedWrites(services.storage),
  ]);
  const dependencies = {
    ...services,
    runExclusive: createLocks(),
    getMonotonicTime: createMonotonicClock(
      Math.max(0, ...writeQueue.map(write => write.settledAt ?? 0)),
    ),
  };
  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    StoreDependencies
  >({
    extra: dependencies,
    onError: services.crashReporter.reportError,
  });
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { ...featureState, writeQueue },
    middleware: getDefaultMiddleware =>
      // Both checks traverse the whole catalog and journal on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });

  addPersistenceListener(listeners.startListening);
  addSessionListeners(listeners.startListening);
  listeners.startListening({
    actionCreator: collectionsChanged,
    effect: ({ payload }, { dispatch }) => {
      dispatch(baseApi.util.invalidateTags(createCollectionTags(payload)));
    },
  });
  const stopObservingDevice = store.dispatch(observeDevice());
  const stopListeningToAccount = listenToAccount(services.firebase, account =>
    store.dispatch(accountChanged(account)),
  );

  function stopStore(): void {
    stopListeningToAccount();
    stopObservingDevice();
    listeners.clearListeners();
    store.dispatch(baseApi.util.resetApiState());
  }

  return { store, stopStore };
}

export type AppStore = Awaited<ReturnType<typeof startStore>>['store'];
