import type { Role } from '../../domain/auth/types';

export const TEST_PASSWORD = 'peaberry-dev';

export const TEST_LOGINS = {
  'new-drinker': {
    displayName: 'Noah Berg',
    email: 'new@peaberry.test',
    role: 'user',
    description: 'New drinker',
  },
  'regular-drinker': {
    displayName: 'Marta Kowalska',
    email: 'marta@peaberry.test',
    role: 'user',
    description: 'Drinker with history',
  },
  'venue-owner': {
    displayName: 'Ondřej Malý',
    email: 'owner@peaberry.test',
    role: 'owner',
    description: 'Venue owner',
  },
  curator: {
    displayName: 'Clara Weiss',
    email: 'curator@peaberry.test',
    role: 'curator',
    description: 'Curator',
  },
} satisfies Record<
  string,
  { displayName: string; email: string; role: Role; description: string }
>;

/** A login's key is its user id. */
export type TestLoginId = keyof typeof TEST_LOGINS;
