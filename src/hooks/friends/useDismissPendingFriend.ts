import { removeFriend } from '../../api/friends';
import { useServerCall } from '../data/useServerCall';
import { useAction, type Action } from '../useAction';

/** Deletes the scan that awaits its reverse, whichever of the two users made it. */
export function useDismissPendingFriend(): Action<[userId: string]> {
  return useAction(useServerCall(removeFriend));
}
