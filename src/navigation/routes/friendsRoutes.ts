import type { FriendQr } from '../../../domain/friends/friendQr';
import { FriendLinkScreen } from '../../screens/friends/FriendLinkScreen';
import { FriendScannerScreen } from '../../screens/friends/FriendScannerScreen';
import { PeopleScreen } from '../../screens/friends/PeopleScreen';
import { MODAL_OPTIONS } from '../screenOptions';
import type { RouteTable } from '../types';

export type FriendsParamList = {
  People: undefined;
  FriendScanner: undefined;
  FriendLink: FriendQr;
};

export const friendsRoutes: RouteTable<FriendsParamList> = {
  People: { getComponent: () => PeopleScreen, path: 'people' },
  FriendScanner: {
    getComponent: () => FriendScannerScreen,
    path: 'people/scan',
    options: MODAL_OPTIONS,
  },
  FriendLink: {
    getComponent: () => FriendLinkScreen,
    path: 'friend/:userId/:token',
  },
};
