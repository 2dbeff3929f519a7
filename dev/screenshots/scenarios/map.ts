import type { Scenario, ScenarioActions } from '../scenario';

const MAP = { path: 'map', login: 'regular-drinker' } as const;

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
  { name: 'map-empty-area', ...MAP, position: { lat: 49.195, lon: 16.608 } },
  {
    name: 'map-nearest-events',
    ...MAP,
    position: { lat: 38.711, lon: -9.139 },
    steps: ({ pressText, t }) => pressText(t('map:nearestEvents')),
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
  { name: 'map-loading', path: 'map', connection: 'stalled' },
  { name: 'map-error', path: 'map', connection: 'failing' },
  {
    name: 'map-locate-denied',
    path: 'map',
    permissions: { location: 'denied' },
    steps: ({ pressText, t }) => pressText(t('map:locate')),
  },
];
