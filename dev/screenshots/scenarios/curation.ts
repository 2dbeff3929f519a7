import { joinDetails } from '../../../src/utils/joinDetails';
import type { SeedStep } from '../../seed/seedContext';
import { seedVenues } from '../../seed/seedVenues';
import type { Scenario } from '../scenario';
import type { ScenarioStep } from '../scenarioSteps';
import {
  buildCallScenarios,
  buildDiscardScenario,
  buildStateScenarios,
  extendScenario,
} from '../stateScenarios';

function openPage(name: string, page: string): Scenario {
  return {
    name: `curation-${name}`,
    login: 'curator',
    path: `curator/${page}`,
  };
}

const home: Scenario = { name: 'curation', login: 'curator', path: 'curator' };
const submissions = openPage('submissions', 'submissions');
const claims = openPage('claims', 'claims');
const edits = openPage('edits', 'edits');
const listed = openPage('listed', 'venues');
const stamps = openPage('stamps', 'stamps');
const festivals = openPage('festivals', 'festivals');
const venue = openPage('venue', 'venues/little-owl');
const vetting = openPage('vetting', 'venues/lantern-coffee/listing');
const stamp = openPage('stamp', 'stamps/prague-cz');
const lists = [home, submissions, claims, edits, listed, stamps, festivals];

const pressSave: ScenarioStep = ({ pressText, t }) =>
  pressText(t('common:save'));
const pressReject: ScenarioStep = ({ pressText, t }) =>
  pressText(t('curation:reject'));
const pressRevoke: ScenarioStep = ({ pressText, t }) =>
  pressText(t('curation:claims.revoke'));
const pressCloseVenue: ScenarioStep = ({ pressText, t }) =>
  pressText(t('curation:listed.close'));

const closeVenue: SeedStep = ({ writeDocuments }) =>
  writeDocuments('venues', [{ id: 'little-owl', status: 'closed' }]);

const rejection: Scenario = {
  ...claims,
  name: 'curation-reason',
  steps: pressReject,
};
const revocation: Scenario = {
  ...openPage('revoke', 'venues/lantern-room'),
  async steps(actions) {
    await pressRevoke(actions);
    await actions.fillField(
      actions.t('curation:reason'),
      'The café has been sold.',
    );
  },
};
const closure = extendScenario(venue, 'close', pressCloseVenue);
const changedVetting: Scenario = {
  ...vetting,
  path: submissions.path,
  async steps({ pressText, fillField, t }) {
    await pressText('Lantern Coffee');
    await fillField(t('venues:fields.address'), 'Maiselova 16, Old Town');
  },
};
const changedStamp: Scenario = {
  ...stamp,
  path: stamps.path,
  async steps({ pressText, t }) {
    await pressText(/^Berl/);
    await pressText(t('business:inks.teal'));
  },
};
const festival: Scenario = {
  ...festivals,
  name: 'curation-festival',
  steps: ({ pressText }) => pressText('Prague Filter Days'),
};
const changedFestival = extendScenario(festival, 'editor', ({ fillField, t }) =>
  fillField(t('curation:festivals.site'), 'Holešovice Market, Hall 11'),
);
const newFestival: Scenario = {
  ...festivals,
  name: 'curation-festival-new',
  steps: ({ pressText, t }) => pressText(t('curation:festivals.add')),
};

export const scenarios: Scenario[] = [
  { ...home, name: 'curation-home' },
  ...[...lists, venue, vetting, stamp].flatMap(screen =>
    buildStateScenarios(screen, ['loading', 'error']),
  ),
  ...[...lists, venue].flatMap(screen =>
    buildStateScenarios(screen, ['offline', 'refresh-error']),
  ),
  // Every curator screen gets these two states from CuratorGate; these are its two headers.
  ...[home, vetting].flatMap(screen =>
    buildStateScenarios(screen, ['guest', 'no-access']),
  ),
  ...lists.map(screen => ({
    ...screen,
    name: `${screen.name}-empty`,
    seedSteps: [],
  })),

  submissions,
  vetting,
  {
    ...vetting,
    name: 'curation-pin',
    steps: ({ pressText, t }) => pressText(t('curation:venues.movePin')),
  },
  buildDiscardScenario(changedVetting),
  ...buildCallScenarios(changedVetting, 'vetVenue', ({ pressText, t }) =>
    pressText(t('curation:venues.vet')),
  ),

  claims,
  extendScenario(claims, 'approved', ({ pressText, t }) =>
    pressText(t('curation:claims.tabs.approved')),
  ),
  ...buildCallScenarios(claims, 'decideClaim', ({ pressText, t }) =>
    pressText(t('curation:claims.approve')),
  ),
  rejection,
  extendScenario(rejection, 'invalid', pressReject),
  revocation,
  ...buildCallScenarios(revocation, 'revokeClaim', pressRevoke),

  { ...edits, height: 1750 },
  ...buildCallScenarios(edits, 'decideEdit', ({ pressText, t }) =>
    pressText(
      joinDetails(
        t('curation:edits.accept'),
        'Slow Tram',
        t('venues:fields.attributes'),
      ),
    ),
  ),
  extendScenario(edits, 'closure', ({ pressText, t }) =>
    pressText(
      joinDetails(
        t('curation:edits.accept'),
        'Depot Seven',
        t('venues:fields.isClosed'),
      ),
    ),
  ),

  listed,
  extendScenario(listed, 'no-results', ({ fillField, t }) =>
    fillField(t('curation:listed.search'), 'Zzyzx'),
  ),
  { ...venue, name: 'curation-venue-unclaimed' },
  { ...openPage('venue-owned', 'venues/lantern-room'), height: 1100 },
  openPage('venue-missing', 'venues/unknown'),
  {
    ...venue,
    name: 'curation-venue-closed',
    seedSteps: [seedVenues, closeVenue],
  },
  closure,
  ...buildCallScenarios(closure, 'closeVenue', pressCloseVenue),

  stamps,
  { ...stamp, name: 'curation-stamp-editor' },
  extendScenario(stamp, 'picture', ({ pressText, t }) =>
    pressText(t('curation:stamps.landmark')),
  ),
  extendScenario(stamp, 'artwork', ({ pressText, t }) =>
    pressText(t('curation:stamps.upload')),
  ),
  openPage('stamp-missing', 'stamps/unknown'),
  buildDiscardScenario(changedStamp),
  ...buildCallScenarios(changedStamp, 'saveCityStamp', pressSave),

  festivals,
  newFestival,
  changedFestival,
  buildDiscardScenario(changedFestival),
  ...buildCallScenarios(changedFestival, 'saveFestival', pressSave),
  extendScenario(festival, 'cancel', ({ pressText, t }) =>
    pressText(t('business:events.cancel')),
  ),

  {
    name: 'curation-champion',
    login: 'curator',
    path: 'recipe/lantern-house-espresso',
    steps: ({ scrollToText, t }) => scrollToText(t('curation:champion.hint')),
  },
];
