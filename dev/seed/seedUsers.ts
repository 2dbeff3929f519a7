import { millisecondsInDay } from 'date-fns/constants';
import { buildNewUser } from '../../domain/auth/buildNewUser';
import type { User } from '../../domain/auth/types';
import { COMMUNITY_MEMBERS } from './communityMembers';
import type { SeedContext } from './seedContext';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

const ACCOUNT_AGE_DAYS = 300;

export async function seedUsers({
  auth,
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

  await auth.deleteUsers(Object.keys(TEST_LOGINS));
  for (const [uid, { displayName, email, role }] of Object.entries(
    TEST_LOGINS,
  )) {
    await auth.createUser({
      uid,
      displayName,
      email,
      emailVerified: true,
      password: TEST_PASSWORD,
    });
    await auth.setCustomUserClaims(uid, { role });
    await writeDocuments('users', [{ ...buildUser(uid, displayName), role }]);
  }
  await writeDocuments(
    'users',
    Object.entries(COMMUNITY_MEMBERS).map(([id, displayName]) =>
      buildUser(id, displayName),
    ),
  );
}
