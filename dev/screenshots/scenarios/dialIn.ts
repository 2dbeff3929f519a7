import type { Scenario, ScenarioActions } from '../scenario';
import {
  buildQueuedFormScenarios,
  buildReadScenarios,
} from '../stateScenarios';

const path = 'dial-in';
const login = 'regular-drinker';

async function selectBean(
  { pressText, fillField, t }: ScenarioActions,
  beanName: string,
): Promise<void> {
  await pressText(t('journal:editor.chooseBean'));
  await fillField(t('beans:searchBeans'), 'espresso');
  await pressText(beanName);
}

const beanPicker: Scenario = {
  name: 'dial-in-bean-picker',
  path,
  login,
  steps: ({ pressText, t }) => pressText(t('journal:editor.chooseBean')),
};

// Writes happen offline or on a stalled connection, so they never change the seeded data.
export const scenarios: Scenario[] = [
  { name: 'dial-in-first-shot', path },
  ...buildReadScenarios({ name: 'dial-in', path, login }),
  {
    name: 'dial-in-invalid',
    path,
    async steps({ pressText, t }) {
      await pressText(t('dialIn:tastes.sour'));
      await pressText(t('dialIn:submit'));
    },
  },
  ...buildQueuedFormScenarios({
    name: 'dial-in-shot',
    path,
    login,
    submitKey: 'dialIn:submit',
    leaveKey: 'common:back',
    async steps({ pressText, fillField, t }) {
      await fillField(t('recipes:fields.yield'), '48');
      await fillField(t('recipes:fields.time'), '22');
      await pressText(t('dialIn:tastes.sour'));
    },
  }),
  beanPicker,
  { ...beanPicker, name: 'dial-in-bean-picker-empty', seedSteps: [] },
  { ...beanPicker, name: 'dial-in-bean-picker-loading', connection: 'stalled' },
  { ...beanPicker, name: 'dial-in-bean-picker-error', connection: 'failing' },
  {
    name: 'dial-in-uneven',
    path,
    login,
    steps: actions => selectBean(actions, 'Praga Espresso'),
  },
  {
    name: 'dial-in-balanced',
    path,
    login,
    height: 1500,
    steps: actions => selectBean(actions, 'Weir Espresso'),
  },
  {
    name: 'dial-in-saved-to-journal',
    path,
    login,
    async steps(actions) {
      await selectBean(actions, 'Weir Espresso');
      await actions.setConnection('stalled');
      await actions.pressText(actions.t('dialIn:saveToJournal'));
    },
  },
  {
    name: 'dial-in-deleted',
    path,
    login,
    async steps(actions) {
      await selectBean(actions, 'Weir Espresso');
      await actions.setConnection('stalled');
      await actions.pressText(actions.t('dialIn:deleteShot', { number: 1 }));
    },
  },
];
