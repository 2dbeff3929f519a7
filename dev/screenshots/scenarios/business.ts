import { buildClaim, type OwnerClaim } from '../../../domain/business/claims';
import { summarizeStatistics } from '../../../domain/business/statistics';
import { getLocalDate } from '../../../domain/shared/localDate';
import type { SeedStep } from '../../seed/seedContext';
import { seedVenues } from '../../seed/seedVenues';
import { TEST_LOGINS } from '../../seed/testLogins';
import type { Scenario } from '../scenario';
import type { ScenarioStep } from '../scenarioSteps';
import {
  buildDiscardScenario,
  buildStateScenarios,
  extendScenario,
} from '../stateScenarios';

const dashboard: Scenario = {
  name: 'business',
  login: 'venue-owner',
  path: 'business',
};
const claim: Scenario = {
  name: 'business-claim',
  login: 'regular-drinker',
  path: 'venue/little-owl/claim',
};
const filledClaim: Scenario = {
  ...claim,
  path: 'venue/little-owl',
  seedSteps: [seedVenues],
  async steps({ pressText, fillField, t }) {
    await pressText(t('business:claim.title'));
    await fillField(t('business:claim.message'), 'I am named on our website.');
  },
};

const switchVenue: ScenarioStep = async ({ pressText, t }) => {
  await pressText(t('business:switchVenue'));
  await pressText('North Slope Roasters');
};

const closeVenue: SeedStep = ({ writeDocuments }) =>
  writeDocuments('venues', [{ id: 'lantern-room', status: 'closed' }]);

function createClaimSeed(
  decision: Pick<OwnerClaim, 'status' | 'reason'>,
): SeedStep {
  const { displayName, email } = TEST_LOGINS['regular-drinker'];
  const details = {
    claimantName: displayName,
    contact: email,
    message: 'I own it.',
  };
  return ({ writeDocuments }) =>
    writeDocuments('ownerClaims', [
      { ...buildClaim('regular-drinker', 'little-owl', details), ...decision },
    ]);
}

export const scenarios: Scenario[] = [
  { ...dashboard, name: 'business-home' },
  ...buildStateScenarios(dashboard, [
    'loading',
    'error',
    'offline',
    'refresh-error',
    'guest',
  ]),
  { ...dashboard, name: 'business-empty', login: 'new-drinker' },
  {
    ...dashboard,
    name: 'business-closed',
    seedSteps: [seedVenues, closeVenue],
  },
  extendScenario(dashboard, 'switcher', ({ pressText, t }) =>
    pressText(t('business:switchVenue')),
  ),
  extendScenario(dashboard, 'day', async ({ page, pressText, t }) => {
    await pressText(t('business:statistics.metrics.wantAlertCount'));
    await page.mouse.click(200, 250, { delay: 200 });
  }),
  extendScenario(dashboard, 'statistics-empty', async actions => {
    const today = getLocalDate(Date.now(), 'Europe/Prague');
    await actions.stubCallable('getVenueStatistics', {
      result: summarizeStatistics([], today),
    });
    await switchVenue(actions);
  }),
  extendScenario(dashboard, 'statistics-error', async actions => {
    await actions.setConnection('failing');
    await switchVenue(actions);
  }),

  claim,
  ...buildStateScenarios(claim, ['loading', 'error', 'guest']),
  extendScenario(claim, 'invalid', ({ pressText, t }) =>
    pressText(t('business:claim.send')),
  ),
  buildDiscardScenario(filledClaim),
  extendScenario(filledClaim, 'saved', ({ pressText, t }) =>
    pressText(t('business:claim.send')),
  ),
  {
    ...claim,
    name: 'business-claim-pending',
    seedSteps: [
      seedVenues,
      createClaimSeed({ status: 'pending', reason: null }),
    ],
  },
  {
    ...claim,
    name: 'business-claim-rejected',
    seedSteps: [
      seedVenues,
      createClaimSeed({
        status: 'rejected',
        reason: 'We could not reach you at the café’s number.',
      }),
    ],
  },
  {
    name: 'business-claim-owned',
    login: 'venue-owner',
    path: 'venue/lantern-room/claim',
  },
  {
    name: 'business-claim-closed',
    login: 'curator',
    path: 'venue/lantern-room/claim',
    seedSteps: [seedVenues, closeVenue],
  },
];
