import type { Scenario, ScenarioActions } from '../scenario';

const login = 'regular-drinker';

async function openRepeatedBrew({
  pressText,
  t,
}: ScenarioActions): Promise<void> {
  await pressText(
    t('journal:tab.repeatBrew', {
      beanName: 'Guji',
      method: t('brewing:methods.v60'),
    }),
  );
}

export const scenarios: Scenario[] = [
  { name: 'journal-tab', path: 'brew', login },
  { name: 'journal-tab-whole', path: 'brew', login, height: 1300 },
  { name: 'journal-tab-guest', path: 'brew' },
  { name: 'journal-list', path: 'journal', login },
  { name: 'journal-list-empty', path: 'journal', login: 'new-drinker' },
  { name: 'journal-list-guest', path: 'journal' },
  {
    name: 'journal-list-loading',
    path: 'journal',
    login,
    connection: 'stalled',
  },
  { name: 'journal-list-error', path: 'journal', login, connection: 'failing' },
  {
    name: 'journal-list-offline',
    path: 'journal',
    login,
    steps: ({ setConnection }) => setConnection('offline'),
  },
  {
    name: 'journal-list-no-results',
    path: 'journal',
    login,
    steps: ({ fillField, t }) => fillField(t('journal:list.search'), 'robusta'),
  },
  { name: 'journal-calendar', path: 'journal/calendar', login, height: 1000 },
  {
    name: 'journal-detail',
    path: 'journal/entry/brew-guji-hambela-1',
    login,
    height: 1250,
  },
  {
    name: 'journal-insights',
    path: 'journal/what-worked',
    login,
    height: 1900,
  },
  {
    name: 'journal-insights-early-sign',
    path: 'journal/what-worked?beanId=weir-espresso',
    login,
    height: 1500,
  },
  {
    name: 'journal-insights-few-brews',
    path: 'journal/what-worked?beanId=personal-finca-la-loma',
    login,
  },
  {
    name: 'journal-editor',
    path: 'brew',
    login,
    height: 1250,
    steps: async actions => {
      await openRepeatedBrew(actions);
      await actions.pressText(actions.t('common:stars', { count: 4 }));
    },
  },
  {
    name: 'journal-editor-invalid',
    path: 'journal/editor',
    steps: async ({ fillField, pressText, t }) => {
      await fillField(t('journal:fields.doseG'), '0');
      await pressText(t('common:save'));
    },
  },
  {
    name: 'journal-personal-bean',
    path: 'journal/bag?beanId=personal-finca-la-loma',
    login,
  },
  { name: 'journal-tab-loading', path: 'brew', login, connection: 'stalled' },
  { name: 'journal-tab-error', path: 'brew', login, connection: 'offline' },
  {
    name: 'journal-editor-discard',
    path: 'journal/editor',
    async steps({ fillField, pressText, t }) {
      await fillField(t('journal:fields.doseG'), '17');
      await pressText(t('common:close'));
    },
  },
  { name: 'journal-detail-missing', path: 'journal/entry/unknown', login },
  {
    name: 'journal-insights-empty',
    path: 'journal/what-worked',
    login: 'new-drinker',
  },
  { name: 'journal-insights-guest', path: 'journal/what-worked' },
];
