import { createFakeCrypto } from '../../fakes/createFakeCrypto';
import { getSeedQrPayload } from '../../seed/checkIn/seedQrCodes';
import { seedBeans } from '../../seed/seedBeans';
import { seedVenues } from '../../seed/seedVenues';
import type { Scenario, ScenarioActions } from '../scenario';
import { chainSteps, type ScenarioStep } from '../scenarioSteps';
import {
  buildCallScenarios,
  buildQueuedFormScenarios,
  buildStateScenarios,
  extendScenario,
} from '../stateScenarios';

function openPage(page: string): Scenario {
  return {
    name: `business-${page}`,
    login: 'venue-owner',
    path: `business/lantern-room/${page}`,
  };
}

const bar = openPage('bar');
const events = openPage('events');
const recipes = openPage('recipes');
const details = openPage('details');
const code = openPage('code');
const mark = openPage('mark');

const pressSave: ScenarioStep = ({ pressText, t }) =>
  pressText(t('common:save'));

const openBeanEditor: ScenarioStep = async ({ pressText, t }) => {
  await pressText(t('business:bar.add'));
  await pressText(t('business:bean.add'));
};
const newBean: Scenario = {
  ...bar,
  name: 'business-bean',
  steps: openBeanEditor,
};
const fillBean: ScenarioStep = async ({ fillField, t }) => {
  await fillField(t('venues:fields.name'), 'Guji Hambela natural');
  await fillField(t('venues:kinds.roaster'), 'North Slope');
  await fillField(t('beans:notes'), 'Blueberries, jasmine & campfire songs');
};

const eventEditor: Scenario = {
  ...events,
  name: 'business-event',
  steps: ({ pressText }) => pressText('Pour-over basics'),
};
const cancelEvent: ScenarioStep = ({ pressText, t }) =>
  pressText(t('business:events.cancel'));
const openEventEditor: ScenarioStep = ({ pressText, t }) =>
  pressText(t('business:events.add'));
const newEvent: Scenario = {
  ...events,
  name: 'business-event-new',
  steps: openEventEditor,
};

const changedForms = [
  {
    ...bar,
    name: 'business-bean',
    steps: chainSteps(openBeanEditor, fillBean, async ({ pressText, t }) => {
      await pressText(t('business:bean.chooseOrigin'));
      await pressText(t('countries:BR'));
    }),
  },
  {
    ...events,
    name: 'business-event',
    steps: chainSteps(openEventEditor, ({ fillField, t }) =>
      fillField(t('business:events.eventTitle'), 'Kenya cupping'),
    ),
  },
  {
    ...details,
    path: 'business',
    async steps({ pressText, fillField, t }: ScenarioActions) {
      await pressText(t('business:details'));
      await fillField(t('venues:fields.address'), 'Maiselova 16, Old Town');
    },
  },
  {
    ...mark,
    path: code.path,
    async steps({ pressText, t }: ScenarioActions) {
      await pressText(t('business:mark.title'));
      await pressText(t('business:inks.plum'));
    },
  },
];

const replaceCode: ScenarioStep = ({ pressText, t }) =>
  pressText(t('business:code.replace'));
const codeReplacement = extendScenario(code, 'replace', replaceCode);
const openScanner: ScenarioStep = ({ pressText, t }) =>
  pressText(t('business:code.verify'));

function scanCodeOf(venueId: string): ScenarioStep {
  return async actions => {
    await openScanner(actions);
    await actions.emitCode(
      getSeedQrPayload(venueId, createFakeCrypto().computeHmacHex),
    );
  };
}

export const scenarios: Scenario[] = [
  { ...bar, name: 'business-bar-list' },
  { ...code, name: 'business-code-card' },
  events,
  recipes,
  details,
  mark,
  ...[bar, events, recipes, details, code, mark].flatMap(screen =>
    buildStateScenarios(screen, ['loading', 'error', 'guest', 'no-access']),
  ),
  ...[events, recipes, code].flatMap(screen =>
    buildStateScenarios(screen, ['offline', 'refresh-error']),
  ),
  ...buildStateScenarios(bar, ['refresh-error']),
  ...[bar, events, recipes, code].map(screen => ({
    ...screen,
    name: `${screen.name}-empty`,
    seedSteps: [seedVenues],
  })),
  { ...bar, name: 'business-bar-missing', path: 'business/unknown/bar' },
  ...changedForms.flatMap(form =>
    buildQueuedFormScenarios({
      ...form,
      submitKey: 'common:save',
      leaveKey: 'common:close',
    }),
  ),

  extendScenario(bar, 'offline', async ({ setConnection, pressText, t }) => {
    await setConnection('offline');
    await pressText(t('business:bar.takeOff', { name: 'Guji Hambela' }));
  }),
  extendScenario(bar, 'method', async ({ fillField, pressText, t }) => {
    await pressText(t('business:bar.add'));
    await fillField(t('beans:searchBeans'), 'Sidama Bensa');
    await pressText('Sidama Bensa');
  }),
  {
    ...bar,
    name: 'business-bar-roaster',
    path: 'business/north-slope/bar',
    seedSteps: [seedVenues, seedBeans],
  },
  { ...extendScenario(newBean, 'editor', fillBean), height: 1750 },
  extendScenario(newBean, 'invalid', pressSave),

  { ...eventEditor, name: 'business-event-editor' },
  newEvent,
  extendScenario(newEvent, 'invalid', pressSave),
  extendScenario(eventEditor, 'cancel', cancelEvent),
  extendScenario(eventEditor, 'cancelled-offline', async actions => {
    await actions.setConnection('offline');
    await cancelEvent(actions);
    await cancelEvent(actions);
  }),

  codeReplacement,
  ...buildCallScenarios(codeReplacement, 'replaceVenueCode', replaceCode),
  extendScenario(code, 'scanner', openScanner),
  extendScenario(code, 'check', scanCodeOf('lantern-room')),
  extendScenario(code, 'check-other', scanCodeOf('little-owl')),
  {
    ...extendScenario(code, 'denied', openScanner),
    permissions: { camera: 'denied' },
  },
];
