import { defineTrigger } from '../shared/defineTrigger';
import { purgeAccount, type AccountDeletion } from './purgeAccount';

export const onAccountDeletionRequested = defineTrigger<AccountDeletion>(
  'accountDeletions',
  async ({ before, after }) => {
    if (after && !before) {
      await purgeAccount(after);
    }
  },
);
