import { DialInScreen } from '../../screens/dialIn/DialInScreen';
import type { RouteTable } from '../types';

export type DialInParamList = { DialIn: undefined };

export const dialInRoutes: RouteTable<DialInParamList> = {
  DialIn: { getComponent: () => DialInScreen, path: 'dial-in' },
};
