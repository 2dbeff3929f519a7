import type { Scenario } from '../scenario';

const login = 'regular-drinker';

export const scenarios: Scenario[] = [
  { name: 'events-list', path: 'events', login },
  {
    name: 'events-guest',
    path: 'events',
    steps: ({ pressText, t }) => pressText(t('events:interested')),
  },
  { name: 'events-loading', path: 'events', connection: 'stalled' },
  { name: 'events-error', path: 'events', connection: 'failing' },
  { name: 'events-cupping', path: 'event/ethiopia-cupping', login },
  { name: 'events-workshop', path: 'event/pour-over-basics', login },
  { name: 'events-festival', path: 'event/berlin-bean-week' },
  {
    name: 'events-empty',
    path: 'events',
    login: 'new-drinker',
    steps: ({ pressText, t }) => pressText(t('events:interested')),
  },
  { name: 'events-missing', path: 'event/unknown' },
  {
    name: 'events-detail-loading',
    path: 'event/ethiopia-cupping',
    connection: 'stalled',
  },
];
