import { shellRoutes, type ShellParamList } from './routes/shellRoutes';
import type { RouteTable } from './types';

export type FeatureParamList = ShellParamList;

export const routeTable: RouteTable<FeatureParamList> = {
  ...shellRoutes,
};
