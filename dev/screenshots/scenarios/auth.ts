import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  { name: 'auth-welcome', isOnboarded: false },
  {
    name: 'auth-location',
    isOnboarded: false,
    steps: ({ pressText, t }) => pressText(t('common:continue')),
  },
  {
    name: 'auth-account',
    isOnboarded: false,
    async steps({ pressText, t }) {
      await pressText(t('common:continue'));
      await pressText(t('common:notNow'));
    },
  },
  { name: 'auth-sign-in', path: 'sign-in' },
  {
    name: 'auth-sign-in-offline',
    path: 'sign-in',
    connection: 'offline',
    steps: ({ pressText, t }) => pressText(t('auth:methods.passkey')),
  },
  {
    name: 'auth-sign-up-invalid',
    path: 'sign-in',
    async steps({ pressText, fillField, t }) {
      await pressText(t('auth:createAccount'));
      await fillField(t('auth:name'), 'Marta');
      await fillField(t('auth:email'), 'marta@');
      await pressText(t('auth:createAccount'));
    },
  },
  {
    name: 'auth-password-reset',
    path: 'sign-in',
    steps: ({ pressText, t }) => pressText(t('auth:signIn.forgotPassword')),
  },
  {
    name: 'auth-password-reset-sent',
    path: 'sign-in',
    async steps({ pressText, fillField, t }) {
      await pressText(t('auth:signIn.forgotPassword'));
      await fillField(t('auth:email'), 'noah@peaberry.test');
      await pressText(t('auth:reset.action'));
    },
  },
  {
    name: 'auth-phone',
    path: 'sign-in',
    steps: ({ pressText, t }) => pressText(t('auth:methods.phone')),
  },
  {
    name: 'auth-code',
    path: 'sign-in',
    async steps({ pressText, fillField, t }) {
      await pressText(t('auth:methods.email'));
      // Each address gets only a few codes an hour.
      await fillField(
        t('auth:email'),
        `noah${new Date().getMinutes()}@peaberry.test`,
      );
      await pressText(t('auth:code.send'));
      await fillField(t('auth:code.label'), '4821');
    },
  },
  {
    name: 'auth-sign-in-saving',
    path: 'sign-in',
    connection: 'stalled',
    steps: ({ pressText, t }) => pressText(t('auth:methods.passkey')),
  },
];
