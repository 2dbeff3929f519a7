import { upperFirst } from 'es-toolkit';
import { QUESTIONNAIRE_STEPS } from '../../../domain/matching/questionnaire';
import { seedBeans } from '../../seed/seedBeans';
import { seedMatching } from '../../seed/seedMatching';
import type { Scenario, ScenarioActions } from '../scenario';
import {
  buildQueuedFormScenarios,
  buildReadScenarios,
} from '../stateScenarios';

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
  const keys = ANSWER_KEYS.slice(0, lastStepIndex + 1);
  for (const [stepIndex, key] of keys.entries()) {
    await pressText(t(key));
    if (stepIndex < lastStepIndex) {
      await pressText(t('common:next'));
    }
  }
}

async function finishQuestionnaire(actions: ScenarioActions): Promise<void> {
  await answerSteps(actions, QUESTIONNAIRE_STEPS.length - 1);
  await actions.pressText(actions.t('matching:questionnaire.finish'));
}

const questionnaireScenarios: Scenario[] = [
  ...QUESTIONNAIRE_STEPS.map((step, stepIndex): Scenario => ({
    name: `matching-questionnaire-${step}`,
    path: 'questionnaire',
    steps: actions => answerSteps(actions, stepIndex),
  })),
  ...buildReadScenarios({
    name: 'matching-questionnaire',
    path: 'questionnaire',
    login,
  }),
  {
    name: 'matching-questionnaire-guest-offline',
    path: 'questionnaire',
    connection: 'offline',
  },
  {
    name: 'matching-questionnaire-guest',
    path: 'questionnaire',
    steps: finishQuestionnaire,
  },
  {
    name: 'matching-questionnaire-discard',
    path: 'questionnaire',
    async steps(actions) {
      await answerSteps(actions, 0);
      await actions.pressText(actions.t('common:back'));
    },
  },
  {
    name: 'matching-edit-notes',
    path: 'questionnaire?step=notes',
    login,
    async steps({ pressText, t }) {
      await pressText(t('matching:questionnaire.notes.favoriteNotes'));
      await pressText(upperFirst(t('flavors:families.berry')));
    },
  },
];

const summary: Scenario = {
  name: 'matching-summary',
  path: 'taste-summary',
  login,
};

const summaryScenarios: Scenario[] = [
  summary,
  ...buildReadScenarios(summary),
  {
    name: 'matching-summary-first-save',
    path: 'questionnaire',
    login: 'new-drinker',
    seedSteps: [seedBeans],
    steps: finishQuestionnaire,
  },
  { ...summary, name: 'matching-summary-no-beans', seedSteps: [seedMatching] },
  { ...summary, name: 'matching-summary-guest', login: 'guest' },
];

const profile: Scenario = {
  name: 'matching-profile',
  path: 'taste-profile',
  login,
};

// Writes happen offline or on a stalled connection, so they never change the seeded data.
const profileScenarios: Scenario[] = [
  { ...profile, height: 1688 },
  ...buildReadScenarios(profile),
  { ...profile, name: 'matching-profile-empty', login: 'new-drinker' },
  { ...profile, name: 'matching-profile-guest', login: 'guest' },
  ...buildQueuedFormScenarios({
    ...profile,
    name: 'matching-edit-roast',
    submitKey: 'common:save',
    leaveKey: 'common:back',
    async steps({ pressText, t }) {
      await pressText(upperFirst(t('matching:attributes.roast')));
      await pressText(t('matching:questionnaire.roast.examples.medium'));
    },
  }),
  { ...profile, name: 'matching-profile-unrated', seedSteps: [seedMatching] },
  {
    ...profile,
    name: 'matching-profile-rating-removed',
    async steps({ setConnection, pressText, scrollToText, t }) {
      await setConnection('stalled');
      await scrollToText(t('matching:profile.ratings'));
      await pressText(
        t('matching:rating.removeOf', { beanName: 'Embu Kathakwa' }),
      );
    },
  },
];

export const scenarios: Scenario[] = [
  ...questionnaireScenarios,
  ...summaryScenarios,
  ...profileScenarios,
];
