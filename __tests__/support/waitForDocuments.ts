import { listMatchingDocuments } from './database';
import { waitUntil } from './waitUntil';

/** Waits until the documents of `collectionName` that match `filter` are `expectedDocuments`. */
export function waitForDocuments(
  collectionName: string,
  filter: object,
  expectedDocuments: object[],
): Promise<void> {
  return waitUntil(async () =>
    expect(await listMatchingDocuments(collectionName, filter)).toMatchObject(
      expectedDocuments,
    ),
  );
}
