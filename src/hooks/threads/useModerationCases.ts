import { skipToken } from '@reduxjs/toolkit/query';
import type {
  ModerationCase,
  ReportQueueTab,
} from '../../../domain/threads/reportTypes';
import { useWatchModerationCasesQuery } from '../../store/threads/threadsApi';
import { useSession } from '../auth/useSession';
import type { Resource } from '../data/resource';
import { useLiveRead } from '../data/useLiveRead';

/** `data` is null for anyone but a curator. */
export function useModerationCases(
  status: ReportQueueTab,
): Resource<ModerationCase[] | null> {
  const { userId, user, userResource } = useSession();
  const isCurator = user?.role === 'curator';
  const cases = useLiveRead(
    useWatchModerationCasesQuery(isCurator ? status : skipToken),
  );
  const isRoleKnown = userId === null || user !== undefined;
  return isCurator
    ? cases
    : { ...userResource, data: isRoleKnown ? null : undefined };
}
