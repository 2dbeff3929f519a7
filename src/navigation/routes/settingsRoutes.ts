import { AboutScreen } from '../../screens/settings/AboutScreen';
import { DeleteAccountScreen } from '../../screens/settings/DeleteAccountScreen';
import { ProfileScreen } from '../../screens/settings/ProfileScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { SignInMethodsScreen } from '../../screens/settings/SignInMethodsScreen';
import type { RouteTable } from '../types';

export type SettingsParamList = {
  Profile: undefined;
  Settings: undefined;
  SignInMethods: undefined;
  About: undefined;
  DeleteAccount: undefined;
};

export const settingsRoutes: RouteTable<SettingsParamList> = {
  Profile: { getComponent: () => ProfileScreen, path: 'profile' },
  Settings: { getComponent: () => SettingsScreen, path: 'settings' },
  SignInMethods: { getComponent: () => SignInMethodsScreen },
  About: { getComponent: () => AboutScreen, path: 'about' },
  DeleteAccount: { getComponent: () => DeleteAccountScreen },
};
