import type { Account } from '../src/api/auth';
import type { KeyValueStorage } from '../src/services/keyValueStorage';
import { sessionSlice, signedIn } from '../src/store/auth/sessionSlice';
import { writeValue } from '../src/store/storage/jsonStorage';
import { getSliceKey } from '../src/store/storage/storageKeys';

/** Makes the app start as if `account` had signed in during an earlier launch. */
export function storeSession(
  storage: KeyValueStorage,
  account: Account,
): Promise<void> {
  return writeValue(
    storage,
    getSliceKey(sessionSlice.name),
    sessionSlice.reducer(undefined, signedIn(account)),
  );
}
