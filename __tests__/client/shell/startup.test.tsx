import { screen } from '@testing-library/react-native';
import { noop, once } from 'es-toolkit';
import { createTemporaryBean } from '../../support/beanFactories';
import { rateOnSite } from '../../support/checkIn/checkInFactories';
import { createDeviceAt } from '../../support/createDeviceAt';
import { pressControl } from '../../support/interactions';
import { createBrewEntry } from '../../support/journal/brewEntries';
import { launchApp } from '../../support/launchApp';
import { launchWithSilentBackend } from '../../support/launchWithSilentBackend';
import { createMapVenue } from '../../support/mapFactories';
import { createUser } from '../../support/users';

/** Sorts before the beans of other tests. */
const BEAN_NAME = '00 Reserve';
/** About 3.3 km: in the city's viewport, but not in the neighborhood's. */
const DISTANT_VENUE_LAT_OFFSET = 0.03;
/** Each tab with a button that only server data can produce. */
const TAB_CONTENTS = [
  ['Map', /Harbour Café/],
  ['Passport', /Lyon/],
  ['Lab', new RegExp(BEAN_NAME)],
  ['Brew', /Kochere.* again/],
] as const;

// The test that runs first also pays for the first launch.
jest.setTimeout(120000);

async function openTab(tabName: string, buttonName: RegExp) {
  await pressControl('tab', tabName);
  return screen.findAllByRole('button', { name: buttonName });
}

const completeFirstLaunch = once(async () => {
  const user = await createUser();
  const venue = await createMapVenue({ name: 'Harbour Café', city: 'Lyon' });
  await Promise.all([
    createMapVenue({
      lat: venue.lat + DISTANT_VENUE_LAT_OFFSET,
      lon: venue.lon,
    }),
    rateOnSite(user, venue),
    createTemporaryBean({ name: BEAN_NAME }),
    createBrewEntry(user, { beanName: 'Kochere' }),
  ]);
  const device = createDeviceAt(venue);
  const { client, killApp } = await launchApp({ user, device });
  const appName = client.auth.app.name;
  for (const [tabName, buttonName] of TAB_CONTENTS) {
    await openTab(tabName, buttonName);
  }
  await killApp();
  return { device, appName };
});

function listEvaluatedModules(pattern: RegExp): string[] {
  return Object.keys(require.cache).filter(path => pattern.test(path));
}

describe('a launch that opens every tab', () => {
  it('evaluates only the active language', async () => {
    await completeFirstLaunch();

    expect(listEvaluatedModules(/locales\/\w+\/common\.json/)).toEqual([
      expect.stringContaining('/en/'),
    ]);
  });

  it.each([
    ['city list', /cities\.generated\.json/],
    ['article', /glossaryEntries\.json/],
    ['inactive date locale', /date-fns\/locale\/(?!en-|_lib)/],
  ])('evaluates no %s', async (_title, pattern) => {
    await completeFirstLaunch();

    expect(listEvaluatedModules(pattern)).toEqual([]);
  });
});

describe('a second launch, before any network reply or position fix', () => {
  it.each(TAB_CONTENTS)(
    'shows the %s tab from stored data',
    async (tabName, buttonName) => {
      const { device, appName } = await completeFirstLaunch();
      device.location.getPosition = () => new Promise(noop);
      await launchWithSilentBackend(device, appName);

      const [button] = await openTab(tabName, buttonName);

      expect(button).toBeOnTheScreen();
    },
  );
});
