import { BlockedUsersScreen } from '../../screens/threads/BlockedUsersScreen';
import { ReportQueueScreen } from '../../screens/threads/ReportQueueScreen';
import { ThreadScreen } from '../../screens/threads/ThreadScreen';
import { WaitingPostsScreen } from '../../screens/threads/WaitingPostsScreen';
import type { RouteTable } from '../types';

export type ThreadsParamList = {
  Thread: { venueId: string; postId?: string };
  WaitingPosts: undefined;
  ReportQueue: undefined;
  BlockedUsers: undefined;
};

export const threadsRoutes: RouteTable<ThreadsParamList> = {
  Thread: { getComponent: () => ThreadScreen, path: 'venue/:venueId/thread' },
  WaitingPosts: {
    getComponent: () => WaitingPostsScreen,
    path: 'business/waiting',
  },
  ReportQueue: {
    getComponent: () => ReportQueueScreen,
    path: 'curator/reports',
  },
  BlockedUsers: {
    getComponent: () => BlockedUsersScreen,
    path: 'settings/blocked',
  },
};
