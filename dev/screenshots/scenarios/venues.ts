import { seedVenues } from '../../seed/seedVenues';
import type { Scenario } from '../scenario';
import { buildReadScenarios } from '../stateScenarios';

const login = 'regular-drinker';
const VENUE_PATH = 'venue/lantern-room';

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
  ...buildReadScenarios({ name: 'venues', path: VENUE_PATH }),
  {
    name: 'venues-new',
    path: 'venue/depot-seven',
    height: 1500,
    seedSteps: [seedVenues],
  },
  { name: 'venues-submitted', path: 'venue/copper-kettle', login },
  {
    name: 'venues-sections-error',
    path: 'map',
    height: 1900,
    async steps({ setConnection, pressText }) {
      await setConnection('failing');
      await pressText('Lantern Room');
    },
  },
];
