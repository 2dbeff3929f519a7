import { readValue, removeValues, writeValue } from '../storage/jsonStorage';
import { getCachePrefix } from '../storage/storageKeys';
import type { StoreDependencies } from '../types';

const MAX_COPY_BYTES = 1_000_000;
const MAX_TOTAL_BYTES = 8_000_000;
const MAX_COPY_COUNT = 400;

export interface StoredCopy<Value> {
  value: Value;
  /** The phone's time when the read started; the value includes every write committed before it. */
  readAt: number;
}

interface CopyAddress {
  userId: string | null;
  endpointName: string;
  argument: unknown;
}

interface IndexEntry {
  key: string;
  byteCount: number;
}

function getCopyKey({ userId, endpointName, argument }: CopyAddress): string {
  return `${getCachePrefix(userId)}reads/${endpointName}/${JSON.stringify(argument ?? null)}`;
}

function countEntriesWithinBudget(entries: IndexEntry[]): number {
  let totalBytes = 0;
  const firstExcessIndex = entries.findIndex((entry, index) => {
    totalBytes += entry.byteCount;
    return totalBytes > MAX_TOTAL_BYTES || index >= MAX_COPY_COUNT;
  });
  return firstExcessIndex === -1 ? entries.length : firstExcessIndex;
}

/** An unreadable copy is reported and counts as missing, so the server's value can replace it. */
export function readStoredCopy<Value>(
  { storage, crashReporter }: StoreDependencies,
  address: CopyAddress,
): Promise<StoredCopy<Value> | undefined> {
  return readValue<StoredCopy<Value>>(storage, getCopyKey(address)).catch(
    error => {
      crashReporter.reportError(error);
      return undefined;
    },
  );
}

/** Stores `copy` in the background and evicts the account's oldest copies beyond the budget. */
export function storeCopy(
  { storage, crashReporter, runExclusive }: StoreDependencies,
  address: CopyAddress,
  copy: StoredCopy<unknown>,
): void {
  const key = getCopyKey(address);
  const cachePrefix = getCachePrefix(address.userId);
  const indexKey = `${cachePrefix}readIndex`;
  runExclusive(cachePrefix, async () => {
    const byteCount = new TextEncoder().encode(JSON.stringify(copy)).length;
    if (byteCount > MAX_COPY_BYTES) {
      return removeValues(storage, [key]);
    }
    const storedEntries =
      (await readValue<IndexEntry[]>(storage, indexKey)) ?? [];
    const entries = [
      { key, byteCount },
      ...storedEntries.filter(entry => entry.key !== key),
    ];
    const evictedEntries = entries.splice(countEntriesWithinBudget(entries));
    await removeValues(
      storage,
      evictedEntries.map(entry => entry.key),
    );
    await writeValue(storage, indexKey, entries);
    await writeValue(storage, key, copy);
  }).catch(crashReporter.reportError);
}
