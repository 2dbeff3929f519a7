import type { Scenario } from '../scenario';
import { buildReadScenarios } from '../stateScenarios';

const login = 'regular-drinker';
const ENTRY_PATH = 'journal/entry/brew-guji-hambela-1';

/** The screens that show the whole journal. */
const JOURNAL_SCREENS = [
  { name: 'journal-tab', path: 'brew' },
  { name: 'journal-list', path: 'journal' },
  { name: 'journal-calendar', path: 'journal/calendar' },
  { name: 'journal-insights', path: 'journal/what-worked' },
];

export const scenarios: Scenario[] = [
  ...JOURNAL_SCREENS.flatMap(({ name, path }): Scenario[] => [
    { name, path, login },
    { name: `${name}-empty`, path, login: 'new-drinker', seedSteps: [] },
    { name: `${name}-guest`, path },
    ...buildReadScenarios({ name, path, login }),
  ]),
  { name: 'journal-tab-whole', path: 'brew', login, height: 1350 },
  {
    name: 'journal-tab-never-synced',
    path: 'brew',
    login,
    connection: 'offline',
  },
  {
    name: 'journal-tab-brewing',
    path: 'recipe/sweet-five-pour-v60',
    login,
    async steps({ pressText, t }) {
      await pressText(t('recipes:detail.start'));
      await pressText(t('recipes:player.start'));
      await pressText(t('common:back'));
      await pressText(t('common:back'));
      await pressText(t('common:tabs.Brew'));
    },
  },
  {
    name: 'journal-list-no-results',
    path: 'journal',
    login,
    steps: ({ fillField, t }) => fillField(t('journal:list.search'), 'robusta'),
  },
  {
    name: 'journal-calendar-previous-month',
    path: 'journal/calendar',
    login,
    height: 1000,
    steps: ({ pressText, t }) => pressText(t('journal:calendar.previousMonth')),
  },
  {
    name: 'journal-insights-whole',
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
  { name: 'journal-detail', path: ENTRY_PATH, login, height: 1250 },
  ...buildReadScenarios({ name: 'journal-detail', path: ENTRY_PATH, login }),
  { name: 'journal-detail-guest', path: ENTRY_PATH },
  { name: 'journal-detail-missing', path: 'journal/entry/unknown', login },
  {
    name: 'journal-detail-deleted',
    path: 'journal',
    login,
    async steps({ pressText, setConnection, t }) {
      await setConnection('offline');
      await pressText(/^Praline/);
      await pressText(t('common:delete'));
    },
  },
];
