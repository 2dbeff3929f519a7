import { skipToken } from '@reduxjs/toolkit/query';
import { keyBy, orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { EarnedStamp } from '../../../domain/passport/types';
import { STAMPS } from '../../store/passport/collections';
import { useGetCuratedStampsQuery } from '../../store/passport/passportApi';
import { refreshResources, type Resource } from '../data/resource';
import { useStoredRead } from '../data/useStoredRead';
import { useSyncedCollection } from '../data/useSyncedCollection';

/** Returns the user's stamps, newest first. Without their curated artwork they show the generated one. */
export function usePassportStamps(): Resource<EarnedStamp[]> {
  const stamps = useSyncedCollection(STAMPS);
  const citySlugs = stamps.data?.map(stamp => stamp.citySlug).sort();
  const curatedStamps = useStoredRead(
    useGetCuratedStampsQuery(citySlugs ?? skipToken),
  );

  const data = useMemo(() => {
    const curatedStampBySlug = keyBy(
      curatedStamps.data ?? [],
      curatedStamp => curatedStamp.id,
    );
    return (
      stamps.data &&
      orderBy(stamps.data, ['createdAt'], ['desc']).map(stamp => ({
        stamp,
        curatedStamp: curatedStampBySlug[stamp.citySlug] ?? null,
      }))
    );
  }, [stamps.data, curatedStamps.data]);

  return {
    data,
    errorReason: stamps.errorReason,
    refresh: () => refreshResources([stamps, curatedStamps]),
  };
}
