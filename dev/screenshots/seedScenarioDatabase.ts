import { randomUUID } from 'node:crypto';
import { createSeedContext } from '../seed/createSeedContext';
import type { SeedStep } from '../seed/seedContext';
import { seedUsers } from '../seed/seedUsers';

/** Creates a database with the users and the output of `seedSteps`, and returns its id. */
export async function seedScenarioDatabase(
  seedSteps: SeedStep[],
): Promise<string> {
  const databaseId = `scenario-${randomUUID()}`;
  const context = createSeedContext(databaseId);
  for (const step of [seedUsers, ...seedSteps]) {
    await step(context);
  }
  await context.firestore.terminate();
  return databaseId;
}
