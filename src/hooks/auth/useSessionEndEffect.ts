import { CommonActions, useNavigation } from '@react-navigation/native';
import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { endSession } from '../../api/auth';
import { useServices } from '../../context/ServicesContext';
import { signedOut } from '../../store/actions';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOwnWrites } from '../../store/writeQueue/writeQueueSlice';
import { removeQueuedWrites } from '../../store/writeQueue/writeStorage';
import { useSession } from './useSession';

/** Signs out when another phone deletes the account or revokes this session, and closes the account's screens. */
export function useSessionEndEffect(): void {
  const { firebase, crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const ownWrites = useAppSelector(selectOwnWrites);
  const { isDeleted, userResource } = useSession();
  const isRevoked = isDeleted || userResource.errorReason === 'forbidden';

  useEffect(() => {
    if (isDeleted) {
      dispatch(removeQueuedWrites(ownWrites)).catch(crashReporter.reportError);
    }
  }, [isDeleted, ownWrites, dispatch, crashReporter]);

  useEffect(() => {
    if (isRevoked) {
      endSession(firebase).catch(crashReporter.reportError);
    }
  }, [isRevoked, firebase, crashReporter]);

  useEffect(
    () =>
      dispatch(
        addListener({
          actionCreator: signedOut,
          effect: () =>
            navigation.dispatch(
              CommonActions.reset({ routes: [{ name: 'Tabs' }] }),
            ),
        }),
      ),
    [dispatch, navigation],
  );
}
