import { object } from 'yup';
import { definePublicCallable } from '../shared/defineCallable';
import { getSmsGatewayDomain } from './authSettings';

export const getSignInOptions = definePublicCallable({
  schema: object(),
  handleCall: async () => ({
    isPhoneAvailable: getSmsGatewayDomain() !== undefined,
  }),
});
