import type { LinkingOptions } from '@react-navigation/native';
import { LINK_PREFIX } from '../../domain/shared/links';
import { stackRoutes, tabRoutes, type NamedRoute } from './routeLists';
import type { RootStackParamList } from './types';

function getPathsByName(routes: NamedRoute[]): Record<string, string> {
  return Object.fromEntries(
    routes.flatMap(({ name, path }) => (path ? [[name, path]] : [])),
  );
}

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      ...getPathsByName(stackRoutes),
      Tabs: { screens: getPathsByName(tabRoutes) },
    },
  },
};
