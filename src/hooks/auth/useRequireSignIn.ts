import { useNavigation } from '@react-navigation/native';
import type { User } from '../../../domain/auth/types';
import { useSetInterruptedAction } from '../../context/InterruptedActionContext';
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
  const { userId, user } = useSession();
  const setInterruptedAction = useSetInterruptedAction();
  const runHandler = useLatestCallback(handler);

  return useLatestCallback((...args: Arguments) => {
    if (user) {
      runHandler(user, ...args);
      return;
    }
    setInterruptedAction(signedInUser => runHandler(signedInUser, ...args));
    if (!userId) {
      navigation.navigate('SignIn');
    }
  });
}
