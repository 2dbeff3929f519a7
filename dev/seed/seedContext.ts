import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface SeedContext {
  auth: Auth;
  firestore: Firestore;
  /** Epoch milliseconds at the start of the run; seeded times are relative to it. */
  now: number;
  /**
   * Merges domain objects into `collection` by id, so fields that triggers or other steps wrote
   * survive a repeated run. Sets `updatedAt` to the server time where a document has that field.
   */
  writeDocuments<Document extends { id: string }>(
    collection: string,
    documents: readonly Document[],
  ): Promise<void>;
}

export type SeedStep = (context: SeedContext) => Promise<void>;
