import { pick, sortBy } from 'es-toolkit';
import { object } from 'yup';
import type { PasskeySummary } from '../../../domain/auth/passkeys';
import { defineCallable } from '../shared/defineCallable';
import { listStoredPasskeys } from './storedPasskeys';

export const listPasskeys = defineCallable({
  access: 'user',
  schema: object(),
  async handleCall(_input, { user }): Promise<PasskeySummary[]> {
    const passkeys = sortBy(await listStoredPasskeys(user.id), ['createdAt']);
    return passkeys.map(passkey =>
      pick(passkey, ['id', 'createdAt', 'lastUsedAt']),
    );
  },
});
