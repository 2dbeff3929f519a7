import type { KeyValueStorage } from '../src/services/keyValueStorage';
import {
  settingsSlice,
  type Settings,
} from '../src/store/settings/settingsSlice';
import { readValue, writeValue } from '../src/store/storage/jsonStorage';
import { getSliceKey } from '../src/store/storage/storageKeys';

/** Changes the settings that the app restores at its next start. */
export async function storeSettings(
  storage: KeyValueStorage,
  changes: Partial<Settings>,
): Promise<void> {
  const key = getSliceKey(settingsSlice.name);
  const settings =
    (await readValue<Settings>(storage, key)) ??
    settingsSlice.getInitialState();
  await writeValue(storage, key, { ...settings, ...changes });
}
