import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type PropsWithChildren,
} from 'react';
import type { User } from '../../domain/auth/types';
import { useSession } from '../hooks/auth/useSession';

type InterruptedAction = (user: User) => void;
type SetInterruptedAction = (action: InterruptedAction | null) => void;

const InterruptedActionContext = createContext<SetInterruptedAction | null>(
  null,
);

/** Holds the action that a guest started, and runs it when they have signed in. */
export function InterruptedActionProvider({ children }: PropsWithChildren) {
  const { user } = useSession();
  const actionRef = useRef<InterruptedAction>(null);
  const setInterruptedAction = useCallback<SetInterruptedAction>(action => {
    actionRef.current = action;
  }, []);

  useEffect(() => {
    const action = actionRef.current;
    if (user && action) {
      actionRef.current = null;
      action(user);
    }
  }, [user]);

  return (
    <InterruptedActionContext value={setInterruptedAction}>
      {children}
    </InterruptedActionContext>
  );
}

export function useSetInterruptedAction(): SetInterruptedAction {
  const setInterruptedAction = useContext(InterruptedActionContext);
  if (!setInterruptedAction) {
    throw new Error(
      'useSetInterruptedAction requires an InterruptedActionProvider',
    );
  }
  return setInterruptedAction;
}
