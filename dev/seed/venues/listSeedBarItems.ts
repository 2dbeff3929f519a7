import { millisecondsInDay } from 'date-fns/constants';
import { sortBy } from 'es-toolkit';
import type { Bean } from '../../../domain/beans/types';
import type { BrewMethod } from '../../../domain/brewing/brewMethods';
import { hashText, pickByHash } from '../../../domain/shared/hashText';
import { getBarItemId } from '../../../domain/venues/barItems';
import type { BarItem, Venue } from '../../../domain/venues/types';
import { SEED_BEANS } from '../beans/seedBeanCatalog';
import { getSeedVenue } from './seedVenueList';

type Offering = Pick<BarItem, 'beanId' | 'method' | 'active'>;

const LOCAL_BEAN_COUNT = 3;

const LANTERN_ROOM_OFFERINGS: Offering[] = [
  { beanId: 'guji-hambela', method: 'v60', active: true },
  { beanId: 'huila-pink-bourbon', method: 'espresso', active: true },
  { beanId: 'tarrazu-lot-7', method: 'aeropress', active: true },
  { beanId: 'night-tram-espresso', method: 'espresso', active: true },
  { beanId: 'nyeri-peaberry', method: 'batchBrew', active: false },
  { beanId: 'yirgacheffe-konga', method: 'v60', active: false },
];

function pickBeans(
  venue: Venue,
  isCandidate: (bean: Bean) => boolean,
  count: number,
): Bean[] {
  return sortBy(SEED_BEANS.filter(isCandidate), [
    bean => hashText(bean.id + venue.id),
  ]).slice(0, count);
}

function pickMethod(venue: Venue, bean: Bean): BrewMethod {
  const filterMethods = venue.brewMethods.filter(
    method => method !== 'espresso',
  );
  return bean.roast !== 'light' && venue.brewMethods.includes('espresso')
    ? 'espresso'
    : pickByHash(filterMethods, bean.id);
}

/** A roaster serves its own beans; a café serves local ones and one from another city. */
function listOfferings(venue: Venue): Offering[] {
  const isLocal = (bean: Bean) =>
    getSeedVenue(bean.ownerVenueId).citySlug === venue.citySlug;
  const beans =
    venue.kind === 'roaster'
      ? pickBeans(venue, bean => bean.roasterId === venue.id, LOCAL_BEAN_COUNT)
      : [
          ...pickBeans(venue, isLocal, LOCAL_BEAN_COUNT),
          ...pickBeans(venue, bean => !isLocal(bean), 1),
        ];
  return beans.map(bean => ({
    beanId: bean.id,
    method: pickMethod(venue, bean),
    active: true,
  }));
}

export function listSeedBarItems(venue: Venue, now: number): BarItem[] {
  if (venue.status !== 'vetted') {
    return [];
  }
  const offerings =
    venue.id === 'lantern-room' ? LANTERN_ROOM_OFFERINGS : listOfferings(venue);
  return offerings.map((offering, index) => {
    const fields = {
      ...offering,
      venueId: venue.id,
      sinceAt: now - (2 + index * 3) * millisecondsInDay,
    };
    return { ...fields, id: getBarItemId(fields) };
  });
}
