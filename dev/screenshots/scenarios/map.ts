import { getSeedVenue } from '../../seed/venues/seedVenueList';
import type { Scenario, ScenarioActions } from '../scenario';
import { chainSteps, changeConnection } from '../scenarioSteps';

const MAP = { path: 'map', login: 'regular-drinker' } as const;
const READ_STATES = [
  ['loading', 'stalled'],
  ['error', 'failing'],
] as const;
const LONG_NAME_VENUE = getSeedVenue('kaffeehaus-morgenroete');
const EMPTY_AREA_POSITION = { lat: 49.195, lon: 16.608 };
const NO_EVENTS_POSITION = { lat: 38.711, lon: -9.139 };
/** Near the festival with the longest location name. */
const FESTIVAL_POSITION = { lat: 50.105, lon: 14.4461 };

async function searchMap(
  { pressText, fillField, t }: ScenarioActions,
  searchText: string,
): Promise<void> {
  await pressText(t('common:search'));
  await fillField(t('map:search.placeholder'), searchText);
}

async function showList({ pressText, t }: ScenarioActions): Promise<void> {
  await pressText(new RegExp(`^${t('map:list')} · `));
}

function showNearestEvents({ pressText, t }: ScenarioActions): Promise<void> {
  return pressText(t('map:nearestEvents'));
}

export const scenarios: Scenario[] = [
  { name: 'map-home', ...MAP },
  { name: 'map-guest', path: 'map' },
  { name: 'map-list', ...MAP, steps: showList },
  {
    name: 'map-filters',
    ...MAP,
    async steps({ pressText, t }) {
      await pressText(t('map:filters.attributes.work'));
      await pressText(t('common:activeFilters', { filterCount: 1 }));
      await pressText(t('brewing:methods.v60'));
    },
  },
  {
    name: 'map-bean-filter',
    ...MAP,
    async steps({ pressText, t }) {
      await pressText(t('common:filters'));
      await pressText(t('map:filters.anyBean'));
    },
  },
  {
    name: 'map-no-matches',
    ...MAP,
    async steps({ pressText, t }) {
      await pressText(t('common:filters'));
      await pressText(t('brewing:methods.cezve'));
      await pressText(t('map:filters.show', { count: 0 }));
    },
  },
  { name: 'map-search', ...MAP, steps: actions => searchMap(actions, '') },
  {
    name: 'map-search-results',
    ...MAP,
    steps: actions => searchMap(actions, 'wi'),
  },
  {
    name: 'map-zoomed-out',
    ...MAP,
    async steps({ page, t }) {
      await page.getByTestId('map').hover({ position: { x: 20, y: 300 } });
      await page.mouse.wheel(0, 5600);
      await page
        .getByText(t('map:listWithCount', { venueCount: 31 }))
        .waitFor();
    },
  },
  { name: 'map-empty-area', ...MAP, position: EMPTY_AREA_POSITION },
  {
    name: 'map-list-empty',
    ...MAP,
    position: EMPTY_AREA_POSITION,
    steps: ({ pressText, t }) => pressText(t('map:list')),
  },
  {
    name: 'map-long-name',
    ...MAP,
    position: { lat: LONG_NAME_VENUE.lat, lon: LONG_NAME_VENUE.lon },
  },
  {
    name: 'map-event-card',
    ...MAP,
    position: FESTIVAL_POSITION,
    steps: ({ page }) =>
      page.getByTestId('mapCarousel').evaluate(carousel => {
        carousel.scrollLeft = carousel.scrollWidth;
      }),
  },
  {
    name: 'map-search-empty',
    ...MAP,
    steps: actions => searchMap(actions, 'qqq'),
  },
  ...READ_STATES.flatMap(([suffix, connection]): Scenario[] => [
    { name: `map-${suffix}`, path: 'map', connection },
    {
      name: `map-events-${suffix}`,
      path: 'map',
      connection,
      steps: showNearestEvents,
    },
    {
      name: `map-search-${suffix}`,
      path: 'map',
      connection,
      steps: actions => searchMap(actions, ''),
    },
  ]),
  { name: 'map-events-empty', ...MAP, seedSteps: [], steps: showNearestEvents },
  { name: 'map-offline-empty', path: 'map', connection: 'offline' },
  {
    name: 'map-location-undetermined',
    path: 'map',
    permissions: { location: 'undetermined' },
  },
  {
    name: 'map-nearest-events',
    ...MAP,
    position: NO_EVENTS_POSITION,
    steps: showNearestEvents,
  },
  {
    name: 'map-location-denied',
    path: 'map',
    permissions: { location: 'denied' },
  },
  {
    name: 'map-offline',
    ...MAP,
    steps: ({ setConnection }) => setConnection('offline'),
  },
  {
    name: 'map-search-offline',
    ...MAP,
    steps: chainSteps(changeConnection('offline'), actions =>
      searchMap(actions, 'la'),
    ),
  },
  {
    name: 'map-events-offline',
    ...MAP,
    position: NO_EVENTS_POSITION,
    steps: chainSteps(showNearestEvents, changeConnection('offline')),
  },
  {
    name: 'map-locate-denied',
    path: 'map',
    permissions: { location: 'denied' },
    steps: ({ pressText, t }) => pressText(t('map:locate')),
  },
];
