import type { User } from '../../../domain/auth/types';
import type { MilesEvent } from '../../../domain/miles/types';
import type { EarnedStamp } from '../../../domain/passport/types';
import { VISITS } from '../../store/passport/collections';
import { useSession } from '../auth/useSession';
import { refreshResources, type Resource } from '../data/resource';
import { useSyncedCollection } from '../data/useSyncedCollection';
import { useMilesHistory } from './useMilesHistory';
import { usePassportStamps } from './usePassportStamps';

const RECENT_EVENT_COUNT = 3;

export interface Passport {
  user: User;
  earnedStamps: EarnedStamp[];
  recentEvents: MilesEvent[];
}

/** Also syncs the visits, so that every city page opens offline. */
export function usePassport(): Resource<Passport> {
  const { user, userResource } = useSession();
  const stamps = usePassportStamps();
  const history = useMilesHistory();
  const visits = useSyncedCollection(VISITS);
  const recentEvents = history.data?.slice(0, RECENT_EVENT_COUNT) ?? [];

  return {
    data: user &&
      stamps.data && { user, earnedStamps: stamps.data, recentEvents },
    errorReason: stamps.errorReason ?? userResource.errorReason,
    refresh: () => refreshResources([userResource, stamps, history, visits]),
  };
}
