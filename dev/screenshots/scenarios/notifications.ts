import type { Scenario } from '../scenario';

const path = 'notifications';

export const scenarios: Scenario[] = [
  { name: 'notifications-list', path, login: 'regular-drinker', height: 1200 },
  {
    name: 'notifications-denied',
    path,
    login: 'venue-owner',
    permissions: { notifications: 'denied' },
  },
  { name: 'notifications-empty', path, login: 'new-drinker' },
  { name: 'notifications-guest', path },
];
