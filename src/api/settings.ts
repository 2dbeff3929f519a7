import type { AccountDeletionRequest } from '../../domain/settings/accountDeletion';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';

export function fetchAccountData(client: FirebaseClient): Promise<object> {
  return callFunction(client, 'exportAccountData');
}

export function requestAccountDeletion(
  client: FirebaseClient,
  request: AccountDeletionRequest,
): Promise<void> {
  return callFunction(client, 'deleteAccount', request);
}
