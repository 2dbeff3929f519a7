import { seedThreads } from '../../seed/seedThreads';
import { seedVenues } from '../../seed/seedVenues';
import type { Scenario } from '../scenario';
import { changeConnection, failStorage } from '../scenarioSteps';

const path = 'notifications';
const login = 'regular-drinker';

/** Opening the list marks it read, which must not reach the shared database. */
const seedSteps = [seedVenues, seedThreads];

export const scenarios: Scenario[] = [
  {
    // Starts on the map, which stores the venues and beans that the rows show.
    name: 'notifications-list',
    path: 'map',
    login,
    height: 1400,
    async steps(actions) {
      const { pressText, t } = actions;
      // The map needs the shared database. Without storage, no "read" mark is queued for it.
      await failStorage(actions);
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
    seedSteps,
    steps: changeConnection('offline'),
  },
  { name: 'notifications-loading', path, login, connection: 'stalled' },
  { name: 'notifications-error', path, login, connection: 'failing' },
  {
    name: 'notifications-denied',
    path,
    login: 'venue-owner',
    seedSteps,
    permissions: { notifications: 'denied' },
  },
  { name: 'notifications-empty', path, login, seedSteps: [] },
  {
    name: 'notifications-empty-undetermined',
    path,
    login,
    seedSteps: [],
    permissions: { notifications: 'undetermined' },
  },
  { name: 'notifications-guest', path },
];
