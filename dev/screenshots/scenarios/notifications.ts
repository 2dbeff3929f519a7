import type { Scenario } from '../scenario';

const path = 'notifications';
const login = 'regular-drinker';

export const scenarios: Scenario[] = [
  {
    // Starts on the map, which stores the venues and beans that the rows show.
    name: 'notifications-list',
    path: 'map',
    login,
    height: 1400,
    async steps({ pressText, t }) {
      await pressText(
        new RegExp(
          `^(${t('settings:profile.title')}|${t('settings:profile.titleWithUnread')})$`,
        ),
      );
      await pressText(t('settings:profile.notifications'));
    },
  },
  {
    name: 'notifications-offline',
    path,
    login,
    steps: ({ setConnection }) => setConnection('offline'),
  },
  { name: 'notifications-loading', path, login, connection: 'stalled' },
  { name: 'notifications-error', path, login, connection: 'offline' },
  {
    name: 'notifications-denied',
    path,
    login: 'venue-owner',
    permissions: { notifications: 'denied' },
  },
  { name: 'notifications-empty', path, login: 'new-drinker' },
  { name: 'notifications-guest', path },
];
