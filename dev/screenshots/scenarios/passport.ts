import type { Scenario } from '../scenario';
import {
  chainSteps,
  changeConnection,
  failRefresh,
  pressControls,
} from '../scenarioSteps';
import { buildReadScenarios } from '../stateScenarios';

const PASSPORT = { path: 'passport', login: 'regular-drinker' } as const;
const CITY = { ...PASSPORT, name: 'passport-city', path: 'passport/prague-cz' };
const MILES = { path: 'miles', login: 'regular-drinker' } as const;

export const scenarios: Scenario[] = [
  { ...PASSPORT, name: 'passport-stamps' },
  {
    ...PASSPORT,
    name: 'passport-offline',
    height: 1300,
    steps: ({ setConnection }) => setConnection('offline'),
  },
  { ...PASSPORT, name: 'passport-refresh-error', steps: failRefresh },
  { ...PASSPORT, name: 'passport-empty', login: 'new-drinker' },
  { ...PASSPORT, name: 'passport-guest', login: 'guest' },
  { ...PASSPORT, name: 'passport-loading', connection: 'stalled' },
  { ...PASSPORT, name: 'passport-error', connection: 'failing' },
  {
    ...PASSPORT,
    name: 'passport-badge',
    steps: ({ pressText, t }) =>
      pressText(t('passport:badges.names.fiftyVisits')),
  },
  { ...CITY, height: 1500 },
  ...buildReadScenarios(CITY),
  {
    ...CITY,
    name: 'passport-city-photo-saving',
    steps: chainSteps(
      changeConnection('stalled'),
      pressControls('checkIn:photo.addPublic', 'checkIn:photo.choose'),
    ),
  },
  { ...CITY, name: 'passport-city-guest', login: 'guest' },
  { ...PASSPORT, name: 'passport-city-missing', path: 'passport/vienna-at' },
  { ...MILES, name: 'passport-miles' },
  ...buildReadScenarios({ ...MILES, name: 'passport-miles' }),
  { ...MILES, name: 'passport-miles-guest', login: 'guest' },
  { ...MILES, name: 'passport-miles-empty', login: 'new-drinker' },
  {
    ...MILES,
    name: 'passport-miles-rules',
    steps: ({ pressText, t }) => pressText(t('passport:history.howToEarn')),
  },
];
