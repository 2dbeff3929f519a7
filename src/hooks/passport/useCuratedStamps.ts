import type { CuratedCityStamp } from '../../../domain/passport/types';
import { useGetCuratedStampsQuery } from '../../store/passport/passportApi';
import type { Resource } from '../data/resource';
import { useStoredRead } from '../data/useStoredRead';

/** Reads the curated stamps of `citySlugs`. A city with the generated stamp has none. */
export function useCuratedStamps(
  citySlugs: string[],
): Resource<CuratedCityStamp[]> {
  return useStoredRead(useGetCuratedStampsQuery(citySlugs));
}
