import type { SeedContext } from './seedContext';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins';

export async function seedLogins({ auth }: SeedContext): Promise<void> {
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
  }
}
