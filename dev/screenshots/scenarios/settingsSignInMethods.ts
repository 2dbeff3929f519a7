import { millisecondsInDay } from 'date-fns/constants';
import type { PasskeySummary } from '../../../domain/auth/passkeys';
import type { Scenario } from '../scenario';
import {
  chainSteps,
  changeConnection,
  failRefresh,
  enterText,
  pressControls,
} from '../scenarioSteps';

const settings = { path: 'settings', login: 'regular-drinker' } as const;
const openMethods = pressControls('settings:methods.title');

const PASSKEYS: PasskeySummary[] = [
  {
    id: 'tablet',
    createdAt: Date.now() - 3 * millisecondsInDay,
    lastUsedAt: null,
  },
  {
    id: 'phone',
    createdAt: Date.now() - 90 * millisecondsInDay,
    lastUsedAt: Date.now() - millisecondsInDay,
  },
];

const withPasskeys = {
  ...settings,
  callableReplies: { listPasskeys: { result: PASSKEYS } },
};

/** Creates a new account in each run, because every test login is verified. */
const signUp = chainSteps(
  pressControls('auth:createAccount'),
  enterText('auth:name', 'Noah Berg'),
  enterText('auth:email', `n.${Date.now().toString(36)}@peaberry.test`),
  enterText('auth:password', 'a long password'),
  pressControls('auth:createAccount'),
);

export const scenarios: Scenario[] = [
  { ...settings, name: 'settings-methods', steps: openMethods },
  {
    ...settings,
    name: 'settings-methods-loading',
    steps: chainSteps(changeConnection('stalled'), openMethods),
  },
  {
    ...settings,
    name: 'settings-methods-error',
    steps: chainSteps(changeConnection('failing'), openMethods),
  },
  {
    ...settings,
    name: 'settings-methods-offline',
    steps: chainSteps(openMethods, changeConnection('offline')),
  },
  {
    ...settings,
    name: 'settings-methods-refresh-error',
    steps: chainSteps(openMethods, failRefresh),
  },
  {
    name: 'settings-methods-unverified',
    path: 'settings',
    steps: chainSteps(signUp, openMethods),
  },
  {
    ...settings,
    name: 'settings-methods-link-sent',
    steps: chainSteps(openMethods, pressControls('auth:password')),
  },
  { ...withPasskeys, name: 'settings-methods-passkeys', steps: openMethods },
  {
    ...withPasskeys,
    name: 'settings-methods-passkey-saving',
    steps: chainSteps(
      openMethods,
      changeConnection('stalled'),
      pressControls('settings:passkeys.add'),
    ),
  },
  {
    ...withPasskeys,
    name: 'settings-methods-passkey-remove',
    steps: chainSteps(openMethods, pressControls('settings:passkeys.remove')),
  },
];
