import { TEST_LOGINS } from '../../seed/testLogins';
import type { Scenario } from '../scenario';
import {
  chainSteps,
  changeConnection,
  enterText,
  pressControls,
} from '../scenarioSteps';

const path = 'sign-in';
const { email } = TEST_LOGINS['new-drinker'];
const stallConnection = changeConnection('stalled');

/** Each recipient gets only a few real codes an hour. */
const requestSignInCode = { result: { requestId: 'request' } };

const fillSignUpForm = chainSteps(
  pressControls('auth:createAccount'),
  enterText('auth:name', 'Noah Berg'),
  enterText('auth:email', email),
  enterText('auth:password', 'a long password'),
);
const fillResetForm = chainSteps(
  pressControls('auth:signIn.forgotPassword'),
  enterText('auth:email', email),
);
const fillCodeRequest = chainSteps(
  pressControls('auth:methods.email'),
  enterText('auth:email', email),
);
const requestCode = chainSteps(
  fillCodeRequest,
  pressControls('auth:code.send'),
);
const enterCode = enterText('auth:code.label', '482193');

const onboardingScenarios: Scenario[] = [
  { name: 'auth-welcome' },
  { name: 'auth-location', steps: pressControls('common:continue') },
  {
    name: 'auth-account',
    steps: pressControls('common:continue', 'common:notNow'),
  },
].map(scenario => ({ ...scenario, isOnboarded: false }));

const passwordScenarios: Scenario[] = [
  { name: 'auth-sign-in' },
  { name: 'auth-sign-in-invalid', steps: pressControls('common:signIn') },
  {
    name: 'auth-sign-in-refused',
    steps: chainSteps(
      enterText('auth:email', email),
      enterText('auth:password', 'not the password'),
      pressControls('common:signIn'),
    ),
  },
  {
    name: 'auth-sign-in-offline',
    steps: chainSteps(
      changeConnection('offline'),
      pressControls('auth:methods.passkey'),
    ),
  },
  {
    name: 'auth-sign-in-saving',
    steps: chainSteps(stallConnection, pressControls('auth:methods.passkey')),
  },
  {
    name: 'auth-sign-up-invalid',
    steps: chainSteps(
      pressControls('auth:createAccount'),
      enterText('auth:email', 'noah@'),
      enterText('auth:password', 'short'),
      pressControls('auth:createAccount'),
    ),
  },
  {
    name: 'auth-sign-up-refused',
    steps: chainSteps(fillSignUpForm, pressControls('auth:createAccount')),
  },
  {
    name: 'auth-sign-up-saving',
    steps: chainSteps(
      fillSignUpForm,
      stallConnection,
      pressControls('auth:createAccount'),
    ),
  },
  {
    name: 'auth-sign-up-discard',
    steps: chainSteps(fillSignUpForm, pressControls('common:back')),
  },
  {
    name: 'auth-password-reset',
    steps: pressControls('auth:signIn.forgotPassword'),
  },
  {
    name: 'auth-password-reset-saving',
    steps: chainSteps(
      fillResetForm,
      stallConnection,
      pressControls('auth:reset.action'),
    ),
  },
  {
    name: 'auth-password-reset-error',
    steps: chainSteps(
      fillResetForm,
      changeConnection('failing'),
      pressControls('auth:reset.action'),
    ),
  },
  {
    name: 'auth-password-reset-sent',
    steps: chainSteps(fillResetForm, pressControls('auth:reset.action')),
  },
].map(scenario => ({ ...scenario, path }));

const codeScenarios: Scenario[] = [
  { name: 'auth-phone', path, steps: pressControls('auth:methods.phone') },
  {
    name: 'auth-code-sending',
    path,
    steps: chainSteps(
      fillCodeRequest,
      stallConnection,
      pressControls('auth:code.send'),
    ),
  },
  {
    name: 'auth-code-rate-limited',
    path,
    callableReplies: { requestSignInCode: { reason: 'rateLimited' } },
    steps: requestCode,
  },
  {
    name: 'auth-code',
    path,
    callableReplies: { requestSignInCode },
    steps: chainSteps(requestCode, enterText('auth:code.label', '4821')),
  },
  {
    name: 'auth-code-saving',
    path,
    callableReplies: { requestSignInCode },
    steps: chainSteps(requestCode, stallConnection, enterCode),
  },
  {
    name: 'auth-code-refused',
    path,
    callableReplies: {
      requestSignInCode,
      verifySignInCode: { reason: 'wrongSignInCode' },
    },
    steps: chainSteps(requestCode, enterCode),
  },
  {
    name: 'auth-password-revoked',
    path,
    callableReplies: {
      requestSignInCode,
      verifySignInCode: {
        result: {
          // The Auth emulator accepts unsigned JSON claims in place of a JWT.
          customToken: JSON.stringify({ uid: 'new-drinker' }),
          outcome: 'passwordRevoked',
        },
      },
    },
    steps: chainSteps(requestCode, enterCode),
  },
];

export const scenarios: Scenario[] = [
  ...onboardingScenarios,
  ...passwordScenarios,
  ...codeScenarios,
];
