import { skipToken } from '@reduxjs/toolkit/query';
import type { PostingPause } from '../../../domain/threads/types';
import { useWatchPostingPauseQuery } from '../../store/threads/threadsApi';
import { useUserId } from '../auth/useUserId';
import { useLiveRead } from '../data/useLiveRead';

/** Follows the user's latest posting pause, which may have ended. */
export function usePostingPause(): PostingPause | null | undefined {
  return useLiveRead(useWatchPostingPauseQuery(useUserId() ?? skipToken)).data;
}
