import type { Scenario } from '../scenario';
import {
  chainSteps,
  changeConnection,
  enterText,
  pressControls,
} from '../scenarioSteps';
import {
  buildQueuedFormScenarios,
  buildReadScenarios,
} from '../stateScenarios';

const login = 'regular-drinker';
const settings = { path: 'settings', login } as const;
const FULL_HEIGHT = 1340;

const changeName = chainSteps(
  pressControls('auth:name'),
  enterText('auth:name', 'Marta K.'),
);

export const scenarios: Scenario[] = [
  { name: 'settings-profile', path: 'profile', login },
  ...buildReadScenarios({ name: 'settings-profile', path: 'profile', login }),
  { name: 'settings-profile-guest', path: 'profile' },
  { name: 'settings-profile-new', path: 'profile', login: 'new-drinker' },
  { name: 'settings-profile-owner', path: 'profile', login: 'venue-owner' },
  { name: 'settings-profile-curator', path: 'profile', login: 'curator' },
  { ...settings, name: 'settings-overview', height: FULL_HEIGHT },
  ...buildReadScenarios({ ...settings, name: 'settings' }),
  { name: 'settings-guest', path: 'settings' },
  {
    ...settings,
    name: 'settings-notifications-denied',
    login: 'venue-owner',
    permissions: { notifications: 'denied' },
  },
  {
    ...settings,
    name: 'settings-language',
    steps: pressControls('settings:language'),
  },
  { ...settings, name: 'settings-name', steps: pressControls('auth:name') },
  ...buildQueuedFormScenarios({
    ...settings,
    name: 'settings-name',
    steps: changeName,
    submitKey: 'common:save',
    leaveKey: 'common:close',
  }),
  {
    ...settings,
    name: 'settings-export-saving',
    steps: chainSteps(
      changeConnection('stalled'),
      pressControls('settings:export.title'),
    ),
  },
  {
    ...settings,
    name: 'settings-sign-out',
    steps: pressControls('settings:signOut.action'),
  },
  {
    ...settings,
    name: 'settings-sign-out-unsent',
    steps: chainSteps(
      changeConnection('offline'),
      changeName,
      pressControls('common:save', 'settings:signOut.action'),
    ),
  },
  { name: 'settings-about', path: 'about', height: FULL_HEIGHT },
];
