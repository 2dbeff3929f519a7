import type { VenueEditField } from '../../../domain/venues/types';
import type { Scenario, ScenarioActions } from '../scenario';
import {
  buildQueuedFormScenarios,
  buildReadScenarios,
} from '../stateScenarios';

const login = 'regular-drinker';
const EDIT = { path: 'venue/little-owl/suggest-edit', login } as const;
const SUGGEST = { path: 'suggest-venue', login } as const;
const LIST = {
  name: 'venues-suggestions',
  path: 'suggestions',
  login,
} as const;
const DUPLICATE_NAME = 'The Lantern Café';

const FIELDS_BY_SUFFIX: Record<string, VenueEditField> = {
  hours: 'openingHours',
  attributes: 'attributes',
  methods: 'brewMethods',
  pin: 'position',
  closed: 'isClosed',
};

async function changeAddress({
  pressText,
  fillField,
  t,
}: ScenarioActions): Promise<void> {
  await pressText(t('venues:fields.address'));
  await fillField(t('venues:fields.address'), 'Skořepka 8, Old Town');
}

async function fillVenueForm(
  { pressText, fillField, t }: ScenarioActions,
  name = 'Third Wave Kiosk',
): Promise<void> {
  await pressText(t('venues:suggest.confirmPin'));
  await fillField(t('venues:fields.address'), 'Kaprova 3, Old Town');
  await fillField(t('venues:fields.name'), name);
}

function pressSend({ pressText, t }: ScenarioActions): Promise<void> {
  return pressText(t('venues:suggest.send'));
}

function buildSendScenario(
  name: string,
  prepareCall: (actions: ScenarioActions) => Promise<unknown>,
): Scenario {
  return {
    ...SUGGEST,
    name,
    async steps(actions) {
      await fillVenueForm(actions);
      await prepareCall(actions);
      await pressSend(actions);
    },
  };
}

const editScenarios: Scenario[] = [
  { ...EDIT, name: 'venues-edit' },
  ...buildReadScenarios({ ...EDIT, name: 'venues-edit' }),
  {
    ...EDIT,
    name: 'venues-edit-unlisted',
    path: 'venue/copper-kettle/suggest-edit',
  },
  ...Object.entries(FIELDS_BY_SUFFIX).map(([suffix, field]): Scenario => ({
    ...EDIT,
    name: `venues-change-${suffix}`,
    steps: ({ pressText, t }) => pressText(t(`venues:fields.${field}`)),
  })),
  { ...EDIT, name: 'venues-change-address', steps: changeAddress },
  {
    ...EDIT,
    name: 'venues-change-guest',
    login: 'guest',
    async steps(actions) {
      await changeAddress(actions);
      await pressSend(actions);
    },
  },
  ...buildQueuedFormScenarios({
    ...EDIT,
    name: 'venues-change',
    steps: changeAddress,
    submitKey: 'venues:suggest.send',
    leaveKey: 'common:back',
  }),
];

const newVenueScenarios: Scenario[] = [
  { ...SUGGEST, name: 'venues-suggest-pin' },
  {
    ...SUGGEST,
    name: 'venues-suggest-pin-denied',
    permissions: { location: 'denied' },
  },
  {
    ...SUGGEST,
    name: 'venues-suggest-form',
    steps: actions => fillVenueForm(actions, DUPLICATE_NAME),
  },
  {
    ...SUGGEST,
    name: 'venues-suggest-details',
    async steps(actions) {
      await fillVenueForm(actions);
      await actions.scrollToText(actions.t('venues:fields.brewMethods'));
    },
  },
  {
    ...SUGGEST,
    name: 'venues-suggest-city',
    async steps(actions) {
      await fillVenueForm(actions);
      await actions.pressText(
        new RegExp(`^${actions.t('venues:fields.city')}$`),
      );
    },
  },
  {
    ...SUGGEST,
    name: 'venues-suggest-invalid',
    async steps(actions) {
      await fillVenueForm(actions, '');
      await pressSend(actions);
    },
  },
  {
    ...SUGGEST,
    name: 'venues-suggest-duplicate',
    async steps(actions) {
      await fillVenueForm(actions, DUPLICATE_NAME);
      await pressSend(actions);
    },
  },
  {
    ...SUGGEST,
    name: 'venues-suggest-discard',
    async steps(actions) {
      await fillVenueForm(actions);
      await actions.pressText(actions.t('common:back'));
    },
  },
  buildSendScenario('venues-suggest-saving', ({ setConnection }) =>
    setConnection('stalled'),
  ),
  buildSendScenario('venues-suggest-offline', ({ setConnection }) =>
    setConnection('offline'),
  ),
  buildSendScenario('venues-suggest-saved', ({ stubCallable }) =>
    stubCallable('submitVenue', { result: null }),
  ),
];

export const scenarios: Scenario[] = [
  ...editScenarios,
  ...newVenueScenarios,
  LIST,
  ...buildReadScenarios(LIST),
  { ...LIST, name: 'venues-suggestions-guest', login: 'guest' },
  { ...LIST, name: 'venues-suggestions-empty', login: 'new-drinker' },
  {
    ...EDIT,
    name: 'venues-suggestions-pending',
    async steps(actions) {
      await changeAddress(actions);
      await actions.setConnection('offline');
      await pressSend(actions);
      await actions.pressText(actions.t('venues:suggestions.title'));
    },
  },
];
