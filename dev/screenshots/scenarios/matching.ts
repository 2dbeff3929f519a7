import type { Scenario, ScenarioActions } from '../scenario';
import { buildReadScenarios } from '../stateScenarios';

const path = 'lab';
const login = 'regular-drinker';

function selectView(view: 'nearby' | 'wanted' | 'rated') {
  return ({ pressText, t }: ScenarioActions) =>
    pressText(t(`matching:lab.views.${view}`));
}

export const scenarios: Scenario[] = [
  { name: 'matching-lab', path, login },
  ...(['nearby', 'wanted', 'rated'] as const).map((view): Scenario => ({
    name: `matching-lab-${view}`,
    path,
    login,
    steps: selectView(view),
  })),
  {
    name: 'matching-lab-search',
    path,
    login,
    async steps({ pressText, fillField, t }) {
      await pressText(t('common:search'));
      await fillField(t('beans:searchBeans'), 'espresso');
    },
  },
  {
    name: 'matching-lab-profile-off',
    path,
    login,
    async steps({ setConnection, pressText, t }) {
      // The write is never sent, so the seeded profile stays on.
      await setConnection('stalled');
      await pressText(t('matching:profile.switch'));
    },
  },
  { name: 'matching-lab-guest', path },
  { name: 'matching-lab-guest-rated', path, steps: selectView('rated') },
  {
    name: 'matching-lab-filter',
    path,
    async steps({ pressText, t }) {
      await pressText(t('beans:origin'));
      await pressText(t('countries:KE'));
    },
  },
  {
    name: 'matching-lab-no-results',
    path,
    steps: ({ fillField, t }) => fillField(t('beans:searchBeans'), 'liberica'),
  },
  {
    name: 'matching-lab-empty',
    path,
    login: 'new-drinker',
    steps: selectView('wanted'),
  },
  { name: 'matching-lab-empty-catalog', path, seedSteps: [] },
  {
    name: 'matching-lab-location-denied',
    path,
    login,
    position: null,
    permissions: { location: 'denied' },
    steps: selectView('nearby'),
  },
  ...buildReadScenarios({ name: 'matching-lab', path, login }),
];
