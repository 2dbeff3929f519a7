import { RefusedWritesScreen } from '../../screens/shell/RefusedWritesScreen';
import type { RouteTable } from '../types';

export type ShellParamList = {
  RefusedWrites: undefined;
};

export const shellRoutes: RouteTable<ShellParamList> = {
  RefusedWrites: { getComponent: () => RefusedWritesScreen, path: 'not-saved' },
};
