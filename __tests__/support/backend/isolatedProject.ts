/**
 * Import this first: it points the functions' Admin SDK at a project of this test file's own,
 * where the emulator fires no triggers and no other test writes.
 */
import { randomUUID } from 'node:crypto';
import { fetchIndexUsage } from '../../../dev/indexes/fetchIndexUsage';
import { findMissingIndexes } from '../../../dev/indexes/findMissingIndexes';
import { indexes } from '../../../firestore.indexes.json';

const projectId = `demo-isolated-${randomUUID().slice(0, 8)}`;
const documentsName = `projects/${projectId}/databases/(default)/documents`;
const emulatorUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}`;

process.env.GCLOUD_PROJECT = projectId;
process.env.FIREBASE_CONFIG = JSON.stringify({ projectId });

// The index check that follows Jest covers the default project only.
afterAll(async () => {
  const usage = await fetchIndexUsage(projectId);
  expect(findMissingIndexes(usage, indexes)).toEqual([]);
});

/** The fields of each document by its path, as the REST API encodes them. */
export type DatabaseDump = Record<string, Record<string, object>>;

async function sendRequest(path: string, init: RequestInit) {
  const response = await fetch(`${emulatorUrl}/${path}`, {
    ...init,
    headers: { Authorization: 'Bearer owner' },
  });
  if (!response.ok) {
    throw new Error(`${path} failed: ${await response.text()}`);
  }
  return response.json();
}

/** Uses a query without a collection id, so it also finds collections that no test knows. */
export async function dumpDatabase(): Promise<DatabaseDump> {
  const results = await sendRequest(`v1/${documentsName}:runQuery`, {
    method: 'POST',
    body: JSON.stringify({
      structuredQuery: { from: [{ allDescendants: true }] },
    }),
  });
  return Object.fromEntries(
    results
      .filter(result => result.document)
      .map(({ document }) => [
        document.name.slice(documentsName.length + 1),
        document.fields,
      ]),
  );
}

export async function clearDatabase(): Promise<void> {
  await sendRequest(`emulator/v1/${documentsName}`, { method: 'DELETE' });
}
