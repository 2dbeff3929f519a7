import { partition, sortBy } from 'es-toolkit';
import { routeTable } from './routeTable';
import type { RouteDefinition } from './types';

const TAB_NAMES = ['Map', 'Passport', 'Lab', 'Brew'];

export interface NamedRoute extends RouteDefinition {
  name: string;
}

const routes = Object.entries(routeTable).map(
  ([name, route]) => ({ ...route, name }) as NamedRoute,
);
const [unorderedTabRoutes, otherRoutes] = partition(routes, route =>
  TAB_NAMES.includes(route.name),
);

export const tabRoutes = sortBy(unorderedTabRoutes, [
  route => TAB_NAMES.indexOf(route.name),
]);
export const stackRoutes = otherRoutes;
