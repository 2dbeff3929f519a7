import { LOOPBACK_HOST, TEST_SUITE } from '../emulators/emulatorSuites';
import type { IndexUsage } from './findMissingIndexes';

/** Fetches the indexes of the multi-field queries that the test emulator has served for `projectId`. */
export async function fetchIndexUsage(projectId: string): Promise<IndexUsage> {
  const { port } = TEST_SUITE.emulators.firestore;
  const project = `projects/${projectId}`;
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${port}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) {
    throw new Error(
      `The indexUsage request failed with status ${response.status}`,
    );
  }
  return response.json();
}
