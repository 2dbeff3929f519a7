import type { KeyValueStorage } from '../../services/keyValueStorage';
import { featureSlices } from '../featureSlices';
import type { RootState, StartListening } from '../types';
import { readValues, writeValue } from './jsonStorage';
import { getSliceKey } from './storageKeys';

const SLICE_NAMES = featureSlices.map(slice => slice.reducerPath);

export async function loadFeatureState(
  storage: KeyValueStorage,
): Promise<Partial<RootState>> {
  const values = await readValues(storage, SLICE_NAMES.map(getSliceKey));
  return Object.fromEntries(
    SLICE_NAMES.map(name => [name, values[getSliceKey(name)]]),
  );
}

/** Stores a feature slice whenever its state changes. */
export function addPersistenceListener(startListening: StartListening): void {
  for (const name of SLICE_NAMES) {
    startListening({
      predicate: (_action, state, previousState) =>
        state[name] !== previousState[name],
      effect: (_action, { extra, getState }) =>
        writeValue(extra.storage, getSliceKey(name), getState()[name]),
    });
  }
}
