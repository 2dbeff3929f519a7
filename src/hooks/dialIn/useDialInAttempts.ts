import { skipToken } from '@reduxjs/toolkit/query';
import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { DialInAttempt } from '../../../domain/dialIn/types';
import { useGetDialInAttemptsQuery } from '../../store/dialIn/dialInApi';
import type { Overlaid } from '../../store/writeQueue/overlay';
import { useUserId } from '../auth/useUserId';
import type { Resource } from '../data/resource';
import { useOverlaidList } from '../data/useOverlay';
import { useStoredRead } from '../data/useStoredRead';

/** Reads the user's attempts with one bean, oldest first. A guest has none. */
export function useDialInAttempts(
  beanId: string | null,
): Resource<Overlaid<DialInAttempt>[]> {
  const userId = useUserId();
  const query = useGetDialInAttemptsQuery(
    userId ? { userId, beanId } : skipToken,
  );
  const resource = useOverlaidList(useStoredRead(query), 'dialIns');
  const attempts = useMemo(() => {
    const beanAttempts = userId
      ? resource.data?.filter(attempt => attempt.beanId === beanId)
      : [];
    return beanAttempts && sortBy(beanAttempts, ['createdAt']);
  }, [resource.data, userId, beanId]);
  return { ...resource, data: attempts };
}
