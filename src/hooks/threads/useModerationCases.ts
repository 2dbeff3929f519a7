import { skipToken } from '@reduxjs/toolkit/query';
import type {
  ModerationCase,
  ReportQueueTab,
} from '../../../domain/threads/reportTypes';
import { useWatchModerationCasesQuery } from '../../store/threads/threadsApi';
import { useIsCurator } from '../auth/useIsCurator';
import type { Resource } from '../data/resource';
import { useLiveRead } from '../data/useLiveRead';

/** Reads nothing for anyone but a curator. */
export function useModerationCases(
  status: ReportQueueTab,
): Resource<ModerationCase[]> {
  const isCurator = useIsCurator();
  return useLiveRead(
    useWatchModerationCasesQuery(isCurator ? status : skipToken),
  );
}
