import { seedEvents } from '../../seed/seedEvents';
import type { SeedContext } from '../../seed/seedContext';
import { waitUntilPageIdle } from '../createScenarioActions';
import type { Scenario, ScenarioActions } from '../scenario';
import { buildReadScenarios } from '../stateScenarios';

const login = 'regular-drinker';
const LIST = { path: 'events', login } as const;
const CUPPING = { path: 'event/ethiopia-cupping', login } as const;

/** Selects the first match, because a marked event has a tag with the same text. */
async function showInterests({ page, t }: ScenarioActions): Promise<void> {
  await page.getByText(t('events:interested'), { exact: true }).first().click();
  await waitUntilPageIdle(page);
}

function cancelCupping({ writeDocuments }: SeedContext): Promise<void> {
  return writeDocuments('events', [
    { id: 'ethiopia-cupping', status: 'cancelled' },
  ]);
}

export const scenarios: Scenario[] = [
  { ...LIST, name: 'events-list' },
  ...buildReadScenarios({ ...LIST, name: 'events' }),
  { ...LIST, name: 'events-empty', seedSteps: [] },
  { ...LIST, name: 'events-no-position', permissions: { location: 'denied' } },
  { ...LIST, name: 'events-interested', steps: showInterests },
  {
    ...LIST,
    name: 'events-interested-empty',
    login: 'new-drinker',
    steps: showInterests,
  },
  { ...LIST, name: 'events-guest', login: 'guest', steps: showInterests },
  {
    ...LIST,
    name: 'events-no-matches',
    async steps(actions) {
      await showInterests(actions);
      await actions.pressText(actions.t('events:kindFilters.cupping'));
    },
  },
  { ...CUPPING, name: 'events-cupping' },
  { name: 'events-workshop', path: 'event/pour-over-basics', login },
  { name: 'events-festival', path: 'event/berlin-bean-week' },
  {
    ...CUPPING,
    name: 'events-cancelled',
    seedSteps: [seedEvents, cancelCupping],
  },
  { name: 'events-missing', path: 'event/unknown' },
  ...buildReadScenarios({ ...CUPPING, name: 'events-detail' }),
  {
    ...CUPPING,
    name: 'events-detail-pending',
    async steps({ setConnection, pressText, t }) {
      await setConnection('offline');
      await pressText(t('events:markInterested'));
    },
  },
];
