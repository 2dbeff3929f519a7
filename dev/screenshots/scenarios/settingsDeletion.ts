import type { Scenario } from '../scenario';
import {
  chainSteps,
  changeConnection,
  enterText,
  pressControls,
  type ScenarioStep,
  type TextKey,
} from '../scenarioSteps';

const openDeletion = pressControls('settings:deletion.title');
const deleteAccount = pressControls(
  'settings:deletion.action',
  'settings:deletion.confirmAction',
);

/** Waits for a text instead of an idle screen, which a skeleton prevents and a snackbar does not outlast. */
function confirmAndWaitFor(key: TextKey): ScenarioStep {
  return async ({ page, t }) => {
    await page.getByText(t('settings:deletion.confirmAction')).click();
    await page.getByText(t(key)).waitFor();
  };
}

/** The stubbed refusal also keeps the shared login from being deleted. */
const sharedSettings: Omit<Scenario, 'name'> = {
  path: 'settings',
  login: 'regular-drinker',
  callableReplies: {
    deleteAccount: { reason: 'recentSignInRequired' },
    requestSignInCode: { result: { requestId: 'request' } },
  },
};

const deletionScenarios: Scenario[] = [
  { name: 'settings-deletion', steps: openDeletion },
  {
    name: 'settings-deletion-confirm',
    steps: chainSteps(openDeletion, pressControls('settings:deletion.action')),
  },
  {
    name: 'settings-deletion-saving',
    steps: chainSteps(openDeletion, changeConnection('stalled'), deleteAccount),
  },
  {
    name: 'settings-deletion-offline',
    steps: chainSteps(openDeletion, changeConnection('offline'), deleteAccount),
  },
  {
    name: 'settings-deletion-reauthentication',
    steps: chainSteps(openDeletion, deleteAccount),
  },
  {
    name: 'settings-deletion-reauthentication-refused',
    steps: chainSteps(
      openDeletion,
      deleteAccount,
      enterText('auth:password', 'not the password'),
      pressControls('common:continue'),
    ),
  },
  {
    name: 'settings-deletion-reauthentication-code',
    steps: chainSteps(
      openDeletion,
      deleteAccount,
      pressControls('auth:reauthentication.sendCode'),
    ),
  },
  {
    name: 'settings-deletion-reauthentication-loading',
    callableReplies: {
      ...sharedSettings.callableReplies,
      listPasskeys: 'stalled',
    },
    steps: chainSteps(
      openDeletion,
      pressControls('settings:deletion.action'),
      confirmAndWaitFor('auth:reauthentication.title'),
    ),
  },
  {
    name: 'settings-deletion-reauthentication-error',
    callableReplies: {
      ...sharedSettings.callableReplies,
      listPasskeys: { reason: 'unreachable' },
    },
    steps: chainSteps(openDeletion, deleteAccount),
  },
  {
    name: 'settings-deletion-done',
    callableReplies: { deleteAccount: { result: null } },
    steps: chainSteps(
      openDeletion,
      pressControls('settings:deletion.action'),
      confirmAndWaitFor('settings:deletion.done'),
    ),
  },
];

export const scenarios: Scenario[] = deletionScenarios.map(scenario => ({
  ...sharedSettings,
  ...scenario,
}));
