import { StackActions, useNavigation } from '@react-navigation/native';
import type { PlayerCommand } from '../../../domain/recipes/brewSession';
import { buildJournalPrefill } from '../../../domain/recipes/buildJournalPrefill';
import { useAppDispatch } from '../../store/hooks';
import { brewClosed, commandIssued } from '../../store/recipes/playerSlice';
import { useSession } from '../auth/useSession';
import { useBrewSession } from './useBrewSession';
import { useConfirmStopBrewing } from './useConfirmStopBrewing';

export function usePlayer() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const session = useBrewSession();
  const { user } = useSession();
  const confirmStopBrewing = useConfirmStopBrewing();

  function issueCommand(command: PlayerCommand): void {
    dispatch(commandIssued({ command, now: Date.now() }));
  }

  async function closeBrew(): Promise<void> {
    if (await confirmStopBrewing()) {
      navigation.goBack();
      dispatch(brewClosed());
    }
  }

  function logBrew(): void {
    if (session) {
      const prefill = buildJournalPrefill(session, user?.grinder ?? null);
      navigation.dispatch(StackActions.replace('BrewEntryEditor', { prefill }));
      dispatch(brewClosed());
    }
  }

  return { session, issueCommand, closeBrew, logBrew };
}
