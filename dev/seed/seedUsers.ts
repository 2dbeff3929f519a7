import { millisecondsInDay } from 'date-fns/constants';
import { buildNewUser } from '../../domain/auth/buildNewUser';
import type { User } from '../../domain/auth/types';
import { COMMUNITY_MEMBERS } from './communityMembers';
import type { SeedContext } from './seedContext';
import { TEST_LOGINS } from './testLogins';

const ACCOUNT_AGE_DAYS = 300;

export async function seedUsers({
  now,
  writeDocuments,
}: SeedContext): Promise<void> {
  const createdAt = now - ACCOUNT_AGE_DAYS * millisecondsInDay;
  const overridesByUserId: Record<string, Partial<User>> = {
    'new-drinker': { createdAt: now, guidelinesAcceptedAt: null },
    'regular-drinker': {
      gear: ['v60', 'aeropress', 'frenchPress', 'espressoMachine'],
      grinder: 'Comandante C40',
    },
  };
  const buildUser = (id: string, displayName: string): User => ({
    ...buildNewUser({
      id,
      displayName,
      language: 'en',
      timeZone: 'Europe/Prague',
      createdAt,
    }),
    guidelinesAcceptedAt: createdAt,
    ...overridesByUserId[id],
  });

  await writeDocuments(
    'users',
    Object.entries(TEST_LOGINS).map(([id, { displayName, role }]) => ({
      ...buildUser(id, displayName),
      role,
    })),
  );
  await writeDocuments(
    'users',
    Object.entries(COMMUNITY_MEMBERS).map(([id, displayName]) =>
      buildUser(id, displayName),
    ),
  );
}
