import { getSeedVenue } from '../../seed/venues/seedVenueList';
import type { Scenario, ScenarioActions } from '../scenario';
import { buildReadScenarios } from '../stateScenarios';
import { STAMP_ANIMATION_MS, stubCheckIn } from '../stubCheckIn';

const login = 'regular-drinker';
const { lat, lon } = getSeedVenue('lantern-room');
const PICKER = {
  name: 'check-in-venue-picker',
  path: 'rate',
  login,
  position: { lat: lat + 0.0002, lon },
} as const;
const RATE_VISIT = {
  name: 'check-in-rate',
  path: 'venue/lantern-room/rate',
  login,
} as const;
const REVIEWS = {
  name: 'check-in-reviews',
  path: 'venue/lantern-room/reviews',
};

function chooseScore({ pressText, t }: ScenarioActions): Promise<void> {
  return pressText(t('common:stars', { count: 5 }));
}

async function choosePhoto({ pressText, t }: ScenarioActions): Promise<void> {
  await pressText(t('checkIn:photo.add'));
  await pressText(t('checkIn:photo.choose'));
}

function submitRating({ pressText, t }: ScenarioActions): Promise<void> {
  return pressText(t('checkIn:rate.submitOnSite'));
}

function buildSubmitScenario(
  suffix: string,
  prepareCall?: (actions: ScenarioActions) => Promise<unknown>,
): Scenario {
  return {
    ...RATE_VISIT,
    name: `check-in-rate-${suffix}`,
    async steps(actions) {
      await chooseScore(actions);
      await prepareCall?.(actions);
      await submitRating(actions);
      await actions.page.waitForTimeout(STAMP_ANIMATION_MS);
    },
  };
}

function stubRatedVisit(actions: ScenarioActions): Promise<void> {
  return stubCheckIn(
    actions,
    { hasCreatedStamp: false, rating: 5, ratedAt: Date.now() },
    { visitIdToRate: null },
  );
}

const pickerScenarios: Scenario[] = [
  PICKER,
  ...buildReadScenarios(PICKER),
  {
    ...PICKER,
    name: 'check-in-venue-picker-too-far',
    position: { lat: lat - 0.002, lon },
  },
  {
    ...PICKER,
    name: 'check-in-venue-picker-empty',
    position: { lat: 49.195, lon: 16.608 },
  },
  { ...PICKER, name: 'check-in-venue-picker-no-position', position: null },
  {
    ...PICKER,
    name: 'check-in-venue-picker-denied',
    permissions: { location: 'denied' },
  },
];

const formScenarios: Scenario[] = [
  RATE_VISIT,
  { ...RATE_VISIT, name: 'check-in-rate-loading', connection: 'stalled' },
  { ...RATE_VISIT, name: 'check-in-rate-error', connection: 'failing' },
  { ...RATE_VISIT, name: 'check-in-rate-missing', path: 'venue/unknown/rate' },
  { ...RATE_VISIT, name: 'check-in-rate-invalid', steps: submitRating },
  {
    ...RATE_VISIT,
    name: 'check-in-rate-filled',
    height: 1300,
    async steps(actions) {
      const { pressText, fillField, t } = actions;
      await chooseScore(actions);
      await pressText(t('checkIn:highlights.coffee'));
      await pressText('Guji Hambela');
      await fillField(
        t('checkIn:rate.comment'),
        'The Guji tastes like blueberry jam.',
      );
      await choosePhoto(actions);
    },
  },
  {
    ...RATE_VISIT,
    name: 'check-in-rate-discard',
    async steps(actions) {
      await chooseScore(actions);
      await actions.pressText(actions.t('common:close'));
    },
  },
  buildSubmitScenario('too-far'),
  { ...buildSubmitScenario('guest'), login: 'guest' },
  { ...buildSubmitScenario('denied'), permissions: { location: 'denied' } },
  buildSubmitScenario('offline', ({ setConnection }) =>
    setConnection('offline'),
  ),
  buildSubmitScenario('saving', ({ setConnection }) =>
    setConnection('stalled'),
  ),
  buildSubmitScenario('refused', actions =>
    actions.stubCallable('checkIn', { reason: 'postingPaused' }),
  ),
  buildSubmitScenario('saved', stubRatedVisit),
  buildSubmitScenario('photo-error', async actions => {
    await choosePhoto(actions);
    await stubRatedVisit(actions);
    await actions.stubCallable('attachVisitPhoto', { reason: 'postingPaused' });
  }),
];

export const scenarios: Scenario[] = [
  ...pickerScenarios,
  ...formScenarios,
  REVIEWS,
  ...buildReadScenarios(REVIEWS),
  { name: 'check-in-reviews-empty', path: 'venue/depot-seven/reviews' },
];
