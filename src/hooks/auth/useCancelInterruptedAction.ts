import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useSetInterruptedAction } from '../../context/InterruptedActionContext';

/** Discards the interrupted action when the guest leaves the sign-in screen. Signing in emits no `beforeRemove`. */
export function useCancelInterruptedAction(): void {
  const navigation = useNavigation();
  const setInterruptedAction = useSetInterruptedAction();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => setInterruptedAction(null)),
    [navigation, setInterruptedAction],
  );
}
