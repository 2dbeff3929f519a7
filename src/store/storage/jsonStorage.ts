import type { KeyValueStorage } from '../../services/keyValueStorage';
import { AppError } from '../../utils/errors';

async function withErrorReason<Result>(
  reason: string,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (cause) {
    throw new AppError(reason, { cause });
  }
}

export function listKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return withErrorReason('storageRead', async () =>
    (await storage.getAllKeys()).filter(key => key.startsWith(prefix)),
  );
}

/** Returns the parsed values by key. A key without a value is absent. */
export function readValues<Value>(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Record<string, Value>> {
  return withErrorReason('storageRead', async () => {
    const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
    return Object.fromEntries(
      entries.flatMap(([key, json]) =>
        json === null ? [] : [[key, JSON.parse(json)]],
      ),
    );
  });
}

export async function readValue<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | undefined> {
  return (await readValues<Value>(storage, [key]))[key];
}

export function writeValue(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return withErrorReason('storageWrite', () =>
    storage.setItem(key, JSON.stringify(value)),
  );
}

export async function removeValues(
  storage: KeyValueStorage,
  keys: string[],
): Promise<void> {
  if (keys.length > 0) {
    await withErrorReason('storageWrite', () => storage.multiRemove(keys));
  }
}

export async function writeValues(
  storage: KeyValueStorage,
  valuesByKey: Record<string, unknown>,
): Promise<void> {
  const entries = Object.entries(valuesByKey).map(
    ([key, value]): [string, string] => [key, JSON.stringify(value)],
  );
  if (entries.length > 0) {
    await withErrorReason('storageWrite', () => storage.multiSet(entries));
  }
}
