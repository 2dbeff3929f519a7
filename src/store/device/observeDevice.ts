import { AppState } from 'react-native';
import { setFirestoreConnection } from '../../api/connection';
import { appResumed } from '../actions';
import { baseApi } from '../baseApi';
import type { AppThunk } from '../types';
import { connectionChanged, selectIsOnline } from './deviceSlice';
import { checkPermission, refreshPosition } from './deviceThunks';

/** Keeps the connection, the permissions and the position current. Returns the stop function. */
export function observeDevice(): AppThunk<() => void> {
  return (dispatch, getState, { firebase, network, crashReporter }) => {
    function refreshDeviceState(): void {
      Promise.all([
        dispatch(refreshPosition()),
        dispatch(checkPermission('camera')),
        dispatch(checkPermission('notifications')),
      ]).catch(crashReporter.reportError);
    }

    const unsubscribeFromNetwork = network.subscribe(isOnline => {
      if (isOnline === selectIsOnline(getState())) {
        return;
      }
      setFirestoreConnection(firebase, isOnline).catch(
        crashReporter.reportError,
      );
      dispatch(connectionChanged(isOnline));
      dispatch(
        isOnline
          ? baseApi.internalActions.onOnline()
          : baseApi.internalActions.onOffline(),
      );
    });
    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => {
        if (appState === 'active') {
          refreshDeviceState();
          dispatch(appResumed());
          dispatch(baseApi.internalActions.onFocus());
        }
      },
    );
    refreshDeviceState();

    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  };
}
