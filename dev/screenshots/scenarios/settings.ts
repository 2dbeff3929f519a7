import type { Scenario } from '../scenario';

const settings = { path: 'settings', login: 'regular-drinker' } as const;

export const scenarios: Scenario[] = [
  { name: 'settings-profile', path: 'profile', login: 'regular-drinker' },
  { name: 'settings-profile-guest', path: 'profile' },
  { name: 'settings-profile-owner', path: 'profile', login: 'venue-owner' },
  { ...settings, name: 'settings-overview', height: 1180 },
  {
    ...settings,
    name: 'settings-language',
    steps: ({ pressText, t }) => pressText(t('settings:language')),
  },
  {
    ...settings,
    name: 'settings-sign-in-methods',
    steps: ({ pressText, t }) => pressText(t('settings:methods.title')),
  },
  {
    ...settings,
    name: 'settings-deletion',
    steps: ({ pressText, t }) => pressText(t('settings:deletion.title')),
  },
  { ...settings, name: 'settings-loading', connection: 'stalled' },
  { name: 'settings-guest', path: 'settings' },
  {
    ...settings,
    name: 'settings-name',
    steps: ({ pressText, t }) => pressText(t('auth:name')),
  },
  { name: 'settings-about', path: 'about', height: 1180 },
  {
    name: 'settings-deletion-confirm',
    ...settings,
    async steps({ pressText, t }) {
      await pressText(t('settings:deletion.title'));
      await pressText(t('settings:deletion.action'));
    },
  },
  {
    name: 'settings-sign-out',
    ...settings,
    steps: ({ pressText, t }) => pressText(t('settings:signOut.action')),
  },
  {
    name: 'settings-refused-writes-empty',
    path: 'not-saved',
    login: 'regular-drinker',
  },
  {
    name: 'settings-profile-loading',
    path: 'profile',
    login: 'regular-drinker',
    connection: 'stalled',
  },
];
