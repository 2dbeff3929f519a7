import { MapScreen } from '../../screens/map/MapScreen';
import type { RouteTable } from '../types';

export type MapParamList = {
  Map: undefined;
};

export const mapRoutes: RouteTable<MapParamList> = {
  Map: { getComponent: () => MapScreen, path: 'map' },
};
