import type { ChangePage } from '../../api/changes';

/** With the field limits, this many documents stay under AsyncStorage's budget of 1 MB per value. */
const MAX_PARTITION_SIZE = 100;
const DEFAULT_GROUP_NAME = 'all';

export interface SyncedDocument {
  id: string;
}

export interface SyncedCollection<Document extends SyncedDocument> {
  name: string;
  /** A private collection holds the documents whose `userId` is the signed-in user's. */
  isPrivate: boolean;
  /** Splits a large collection into groups that are stored together. The groups that sort last are loaded first. */
  getGroupName?(document: Document): string;
}

/** Documents by partition name, `<group name>/<index>`. Each partition is one stored value. */
export type Partitions<Document> = Record<string, readonly Document[]>;

/** Returns only the partitions that `page` changes, with their new content. */
export function computeChangedPartitions<Document extends SyncedDocument>(
  collection: SyncedCollection<Document>,
  partitions: Partitions<Document>,
  page: Pick<ChangePage<Document>, 'changedIds' | 'documents'>,
): Partitions<Document> {
  const changedIds = new Set(page.changedIds);
  const changedPartitions: Partitions<Document> = {};
  const getPartition = (name: string) =>
    changedPartitions[name] ?? partitions[name] ?? [];

  for (const [name, documents] of Object.entries(partitions)) {
    if (documents.some(document => changedIds.has(document.id))) {
      changedPartitions[name] = documents.filter(
        document => !changedIds.has(document.id),
      );
    }
  }
  for (const document of page.documents) {
    const groupName = collection.getGroupName?.(document) ?? DEFAULT_GROUP_NAME;
    let index = 0;
    while (getPartition(`${groupName}/${index}`).length >= MAX_PARTITION_SIZE) {
      index += 1;
    }
    const name = `${groupName}/${index}`;
    changedPartitions[name] = [...getPartition(name), document];
  }
  return changedPartitions;
}
