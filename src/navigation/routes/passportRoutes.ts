import { MilesHistoryScreen } from '../../screens/passport/MilesHistoryScreen';
import { PassportCityScreen } from '../../screens/passport/PassportCityScreen';
import { PassportScreen } from '../../screens/passport/PassportScreen';
import type { RouteTable } from '../types';

export type PassportParamList = {
  Passport: undefined;
  PassportCity: { citySlug: string };
  MilesHistory: undefined;
};

export const passportRoutes: RouteTable<PassportParamList> = {
  Passport: { getComponent: () => PassportScreen, path: 'passport' },
  PassportCity: {
    getComponent: () => PassportCityScreen,
    path: 'passport/:citySlug',
  },
  MilesHistory: { getComponent: () => MilesHistoryScreen, path: 'miles' },
};
