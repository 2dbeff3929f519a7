import type { Scenario } from '../scenario';

const path = 'people';
const login = 'regular-drinker';

export const scenarios: Scenario[] = [
  { name: 'friends-people', path, login, height: 1450 },
  { name: 'friends-empty', path, login: 'new-drinker', height: 1050 },
  { name: 'friends-guest', path },
  { name: 'friends-loading', path, login, connection: 'stalled' },
  { name: 'friends-error', path, login, connection: 'failing' },
  {
    name: 'friends-offline',
    path,
    login,
    steps: ({ setConnection }) => setConnection('offline'),
  },
  {
    name: 'friends-code',
    path,
    login,
    steps: ({ pressText, t }) => pressText(t('friends:code.create')),
  },
  {
    name: 'friends-code-unknown',
    path,
    login,
    async steps({ pressText, fillField, t }) {
      await pressText(t('friends:code.enter'));
      await fillField(t('friends:code.field'), '0000 0000');
      await pressText(t('friends:code.submit'));
    },
  },
  {
    name: 'friends-scanner',
    path: 'people/scan',
    login,
    steps: ({ emitCode }) => emitCode('https://example.com'),
  },
  {
    name: 'friends-scanner-denied',
    path: 'people/scan',
    login,
    permissions: { camera: 'denied' },
  },
  { name: 'friends-link', path: 'friend/sam/token', login },
];
