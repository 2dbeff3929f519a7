import { isPausedByCurator } from '../../../domain/threads/postingLimits';
import { useNow } from '../time/useNow';
import { usePostingPause } from './usePostingPause';

export function useIsPausedByCurator(): boolean {
  return isPausedByCurator(usePostingPause(), useNow());
}
