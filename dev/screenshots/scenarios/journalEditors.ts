import type { Scenario, ScenarioActions } from '../scenario';
import { buildQueuedFormScenarios } from '../stateScenarios';

const login = 'regular-drinker';
const BAG_PATH = 'journal/bag?beanId=personal-finca-la-loma';

function rateCup({ pressText, t }: ScenarioActions): Promise<void> {
  return pressText(t('common:stars', { count: 4 }));
}

async function repeatLastBrew(actions: ScenarioActions): Promise<void> {
  const { pressText, t } = actions;
  await pressText(
    t('journal:tab.repeatBrew', {
      beanName: 'Guji',
      method: t('brewing:methods.v60'),
    }),
  );
  await rateCup(actions);
}

export const scenarios: Scenario[] = [
  {
    name: 'journal-editor',
    path: 'brew',
    login,
    height: 1250,
    steps: repeatLastBrew,
  },
  ...buildQueuedFormScenarios({
    name: 'journal-editor',
    path: 'brew',
    login,
    steps: repeatLastBrew,
    submitKey: 'common:save',
    leaveKey: 'common:close',
  }),
  {
    name: 'journal-editor-invalid',
    path: 'journal/editor',
    async steps({ fillField, pressText, t }) {
      await fillField(t('journal:fields.doseG'), '0');
      await pressText(t('common:save'));
    },
  },
  {
    name: 'journal-editor-guest',
    path: 'journal/editor',
    async steps(actions) {
      await rateCup(actions);
      await actions.pressText(actions.t('common:save'));
    },
  },
  {
    name: 'journal-editor-recipes',
    path: 'journal/editor',
    login,
    steps: ({ pressText, t }) => pressText(t('journal:fields.recipeTitle')),
  },
  { name: 'journal-personal-bean', path: BAG_PATH, login },
  {
    name: 'journal-personal-bean-loading',
    path: BAG_PATH,
    login,
    connection: 'stalled',
  },
  {
    name: 'journal-personal-bean-error',
    path: BAG_PATH,
    login,
    connection: 'failing',
  },
  {
    name: 'journal-personal-bean-missing',
    path: 'journal/bag?beanId=unknown',
    login,
  },
  {
    name: 'journal-personal-bean-invalid',
    path: 'journal/bag',
    steps: ({ pressText, t }) => pressText(t('common:save')),
  },
  ...buildQueuedFormScenarios({
    name: 'journal-personal-bean',
    path: 'bean/personal-finca-la-loma',
    login,
    async steps({ fillField, pressText, t }) {
      await pressText(t('common:edit'));
      await fillField(t('journal:personalBean.roaster'), 'Café San Alberto');
    },
    submitKey: 'common:save',
    leaveKey: 'common:close',
  }),
];
