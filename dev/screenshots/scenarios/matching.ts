import { upperFirst } from 'es-toolkit';
import type { Scenario, ScenarioActions } from '../scenario';

const login = 'regular-drinker';

const ANSWER_KEYS = [
  'matching:questionnaire.acidity.examples.4',
  'matching:questionnaire.body.examples.2',
  'matching:questionnaire.sweetness.examples.4',
  'beans:roasts.light',
  'brewing:methods.v60',
] as const;

/** Answers the questionnaire up to and including the step at `lastStepIndex`. */
async function answerSteps(
  { pressText, t }: ScenarioActions,
  lastStepIndex: number,
): Promise<void> {
  for (const [stepIndex, key] of ANSWER_KEYS.slice(
    0,
    lastStepIndex + 1,
  ).entries()) {
    await pressText(t(key));
    if (stepIndex < lastStepIndex) {
      await pressText(t('common:next'));
    }
  }
}

const questionnaireScenarios: Scenario[] = [
  'acidity',
  'body',
  'sweetness',
  'roast',
  'methods',
  'notes',
].map((step, stepIndex) => ({
  name: `matching-questionnaire-${step}`,
  path: 'questionnaire',
  steps: actions => answerSteps(actions, stepIndex),
}));

const labViewScenarios: Scenario[] = (
  ['nearby', 'wanted', 'rated'] as const
).map(view => ({
  name: `matching-lab-${view}`,
  path: 'lab',
  login,
  steps: ({ pressText, t }) => pressText(t(`matching:lab.views.${view}`)),
}));

export const scenarios: Scenario[] = [
  { name: 'matching-lab', path: 'lab', login },
  ...labViewScenarios,
  {
    name: 'matching-lab-search',
    path: 'lab',
    login,
    async steps({ pressText, fillField, t }) {
      await pressText(t('common:search'));
      await fillField(t('beans:searchBeans'), 'espresso');
    },
  },
  { name: 'matching-lab-guest', path: 'lab' },
  {
    name: 'matching-lab-filter',
    path: 'lab',
    async steps({ pressText, t }) {
      await pressText(t('beans:origin'));
      await pressText(t('countries:KE'));
    },
  },
  {
    name: 'matching-lab-no-results',
    path: 'lab',
    steps: ({ fillField, t }) => fillField(t('beans:searchBeans'), 'liberica'),
  },
  {
    name: 'matching-lab-empty',
    path: 'lab',
    login: 'new-drinker',
    steps: ({ pressText, t }) => pressText(t('matching:lab.views.wanted')),
  },
  {
    name: 'matching-lab-location-denied',
    path: 'lab',
    position: null,
    permissions: { location: 'denied' },
    steps: ({ pressText, t }) => pressText(t('matching:lab.views.nearby')),
  },
  { name: 'matching-lab-loading', path: 'lab', connection: 'stalled' },
  { name: 'matching-lab-error', path: 'lab', connection: 'failing' },
  {
    name: 'matching-lab-offline',
    path: 'lab',
    login,
    steps: ({ setConnection }) => setConnection('offline'),
  },
  ...questionnaireScenarios,
  {
    name: 'matching-edit-notes',
    path: 'questionnaire?step=notes',
    login,
    async steps({ pressText, t }) {
      await pressText(t('matching:questionnaire.notes.favoriteNotes'));
      await pressText(upperFirst(t('flavors:families.berry')));
    },
  },
  { name: 'matching-summary', path: 'taste-summary', login },
  { name: 'matching-profile', path: 'taste-profile', login, height: 1688 },
  { name: 'matching-bean', path: 'bean/guji-hambela', login },
  {
    // Offline, so that the rating never changes the seeded data.
    name: 'matching-bean-rated-offline',
    path: 'bean/nyeri-peaberry',
    login,
    async steps({ setConnection, pressText, t }) {
      await setConnection('offline');
      await pressText(t('common:stars', { count: 5 }));
    },
  },
  { name: 'matching-bean-wanted', path: 'bean/volcan-natural-gesha', login },
  {
    name: 'matching-bean-radius',
    path: 'bean/boquete-gesha',
    login,
    steps: ({ pressText, t }) => pressText(t('matching:want.alertTitle')),
  },
  { name: 'matching-bean-poor', path: 'bean/mogiana-sunrise', login },
  { name: 'matching-bean-excluded', path: 'bean/night-tram-espresso', login },
  { name: 'matching-bean-guest', path: 'bean/huehuetenango-la-bolsa' },
  { name: 'matching-bean-missing', path: 'bean/unknown' },
  { name: 'matching-profile-empty', path: 'taste-profile' },
];
