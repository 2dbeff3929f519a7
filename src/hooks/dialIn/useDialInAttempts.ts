import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { numberAttempts } from '../../../domain/dialIn/numberAttempts';
import type { NumberedAttempt } from '../../../domain/dialIn/types';
import { useGetDialInAttemptsQuery } from '../../store/dialIn/dialInApi';
import type { Overlaid } from '../../store/writeQueue/overlay';
import { useUserId } from '../auth/useUserId';
import type { Resource } from '../data/resource';
import { useOverlaidList } from '../data/useOverlay';
import { useStoredRead } from '../data/useStoredRead';

/** Reads the user's attempts with one bean, oldest first. A guest has none. */
export function useDialInAttempts(
  beanId: string | null,
): Resource<Overlaid<NumberedAttempt>[]> {
  const userId = useUserId();
  const query = useGetDialInAttemptsQuery(
    userId ? { userId, beanId } : skipToken,
  );
  const storedRead = useStoredRead(query);
  const resource = useOverlaidList(storedRead, 'dialIns');
  // Queued writes add and remove attempts, so the overlaid list is numbered again.
  const firstShotNumber = storedRead.data?.[0]?.shotNumber ?? 1;
  const attempts = useMemo(() => {
    const beanAttempts = userId
      ? resource.data?.filter(attempt => attempt.beanId === beanId)
      : [];
    return beanAttempts && numberAttempts(beanAttempts, firstShotNumber);
  }, [resource.data, userId, beanId, firstShotNumber]);
  return { ...resource, data: attempts };
}
