import { useNavigation } from '@react-navigation/native';
import type { User } from '../../../domain/auth/types';
import { useSetInterruptedAction } from '../../context/InterruptedActionContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useErrorMessage } from '../i18n/useErrorMessage';
import { useLatestCallback } from '../useLatestCallback';
import { useSession } from './useSession';

/**
 * Wraps an event handler that needs an account. A guest is asked to sign in first; the handler
 * of the latest render then runs with the original arguments.
 */
export function useRequireSignIn<Arguments extends unknown[]>(
  handler: (user: User, ...args: Arguments) => unknown,
): (...args: Arguments) => void {
  const navigation = useNavigation();
  const { userId, user, userResource } = useSession();
  const { showSnackbar } = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const setInterruptedAction = useSetInterruptedAction();
  const runHandler = useLatestCallback(handler);

  return useLatestCallback((...args: Arguments) => {
    if (user) {
      runHandler(user, ...args);
      return;
    }
    // Signed in, but the `users` document is neither stored nor reachable.
    if (userId && userResource.errorReason) {
      showSnackbar({ message: getErrorMessage(userResource.errorReason) });
      return;
    }
    setInterruptedAction(signedInUser => runHandler(signedInUser, ...args));
    if (!userId) {
      navigation.navigate('SignIn');
    }
  });
}
