import type { Scenario } from '../scenario';

const login = 'regular-drinker';
const VENUE_PATH = 'venue/lantern-room';
const EDIT_PATH = 'venue/little-owl/suggest-edit';

export const scenarios: Scenario[] = [
  { name: 'venues-cafe', path: VENUE_PATH, login },
  {
    name: 'venues-cafe-whole',
    path: VENUE_PATH,
    login,
    height: 2700,
    steps: ({ page }) =>
      page
        .getByRole('button', { expanded: false })
        .filter({ hasText: /\d:\d\d/ })
        .first()
        .click(),
  },
  { name: 'venues-roaster', path: 'venue/north-slope', login, height: 1700 },
  { name: 'venues-long-name', path: 'venue/kaffeehaus-morgenroete' },
  {
    name: 'venues-bar-filter',
    path: VENUE_PATH,
    steps: ({ pressText, t }) => pressText(t('venues:bar.filter')),
  },
  { name: 'venues-unlisted', path: 'venue/copper-kettle' },
  { name: 'venues-loading', path: VENUE_PATH, connection: 'stalled' },
  { name: 'venues-error', path: VENUE_PATH, connection: 'offline' },
  {
    name: 'venues-offline',
    path: VENUE_PATH,
    steps: ({ setConnection }) => setConnection('offline'),
  },
  { name: 'venues-edit', path: EDIT_PATH },
  {
    name: 'venues-edit-hours',
    path: EDIT_PATH,
    steps: ({ pressText, t }) => pressText(t('venues:fields.openingHours')),
  },
  {
    name: 'venues-edit-closed',
    path: EDIT_PATH,
    steps: ({ pressText, t }) => pressText(t('venues:fields.isClosed')),
  },
  { name: 'venues-suggest-pin', path: 'suggest-venue' },
  {
    name: 'venues-suggest-form',
    path: 'suggest-venue',
    async steps({ pressText, fillField, t }) {
      await pressText(t('venues:suggest.confirmPin'));
      await fillField(t('venues:fields.name'), 'The Lantern Café');
    },
  },
  { name: 'venues-suggestions', path: 'suggestions', login },
  { name: 'venues-suggestions-guest', path: 'suggestions' },
  {
    name: 'venues-suggestions-empty',
    path: 'suggestions',
    login: 'new-drinker',
  },
];
