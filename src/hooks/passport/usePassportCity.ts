import { useMemo } from 'react';
import {
  summarizeCity,
  type CitySummary,
} from '../../../domain/passport/summarizeCity';
import type { EarnedStamp } from '../../../domain/passport/types';
import { VISITS } from '../../store/passport/collections';
import { combineResources, type Resource } from '../data/resource';
import { useSyncedCollection } from '../data/useSyncedCollection';
import { usePassportStamps } from './usePassportStamps';

export interface PassportCity extends CitySummary {
  earnedStamp: EarnedStamp;
}

/** `data` is null for a user without the city's stamp, and stays undefined for a guest. */
export function usePassportCity(
  citySlug: string,
): Resource<PassportCity | null> {
  const stamps = usePassportStamps();
  const visits = useSyncedCollection(VISITS);

  const city = useMemo(() => {
    if (!stamps.data || !visits.data) {
      return undefined;
    }
    const earnedStamp = stamps.data.find(
      ({ stamp }) => stamp.citySlug === citySlug,
    );
    return earnedStamp
      ? { earnedStamp, ...summarizeCity(visits.data, citySlug) }
      : null;
  }, [stamps.data, visits.data, citySlug]);

  return combineResources([stamps, visits], city);
}
