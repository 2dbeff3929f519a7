import type { Bean } from '../beans/types';
import type { BrewMethod } from '../brewing/brewMethods';
import { isVenueOpen } from '../venues/openingHours';
import type { Venue, VenueAttribute } from '../venues/types';

export interface VenueFilter {
  /** A venue needs one of these. */
  brewMethods: BrewMethod[];
  /** A venue needs all of these. */
  attributes: VenueAttribute[];
  roasterName: string | null;
  beanId: string | null;
  isOpenNow: boolean;
}

export const EMPTY_VENUE_FILTER: VenueFilter = {
  brewMethods: [],
  attributes: [],
  roasterName: null,
  beanId: null,
  isOpenNow: false,
};

export function countActiveFilters({
  brewMethods,
  attributes,
  roasterName,
  beanId,
  isOpenNow,
}: VenueFilter): number {
  return [...brewMethods, ...attributes, roasterName, beanId, isOpenNow].filter(
    Boolean,
  ).length;
}

function hasBrewMethod(venue: Venue, method: BrewMethod): boolean {
  return (
    venue.brewMethods.includes(method) ||
    venue.barSummary.some(item => item.method === method)
  );
}

export function hasBeanOnBar(venue: Venue, beanId: string): boolean {
  return venue.barSummary.some(item => item.beanId === beanId);
}

/** A roaster filter keeps the roaster's own venue and each venue with one of its beans on bar. */
export function filterVenues(
  venues: readonly Venue[],
  { brewMethods, attributes, roasterName, beanId, isOpenNow }: VenueFilter,
  {
    beans,
    now,
  }: {
    beans: readonly Pick<Bean, 'id' | 'roasterId' | 'roasterName'>[];
    now: Date;
  },
): Venue[] {
  const roasterBeans = beans.filter(bean => bean.roasterName === roasterName);
  return venues.filter(
    venue =>
      attributes.every(attribute => venue.attributes[attribute]) &&
      (brewMethods.length === 0 ||
        brewMethods.some(method => hasBrewMethod(venue, method))) &&
      (beanId === null || hasBeanOnBar(venue, beanId)) &&
      (roasterName === null ||
        roasterBeans.some(
          bean => bean.roasterId === venue.id || hasBeanOnBar(venue, bean.id),
        )) &&
      (!isOpenNow || isVenueOpen(venue.openingHours, venue.timeZone, now)),
  );
}
