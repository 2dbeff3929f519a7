import { object } from 'yup';
import { defineCallable } from '../shared/defineCallable';
import { listPasskeySummaries } from './storedPasskeys';

export const listPasskeys = defineCallable({
  access: 'user',
  schema: object(),
  handleCall: (_input, { user }) => listPasskeySummaries(user.id),
});
