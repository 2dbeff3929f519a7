import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { Linking } from 'react-native';
import { LINK_PREFIX } from '../../domain/shared/links';
import { stackRoutes, tabRoutes, type NamedRoute } from './routeLists';
import { sanitizeLinkPath } from './sanitizeLinkPath';
import type { RootStackParamList } from './types';

function getPathsByName(routes: NamedRoute[]): Record<string, string> {
  return Object.fromEntries(
    routes.flatMap(({ name, path }) => (path ? [[name, path]] : [])),
  );
}

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [LINK_PREFIX],
  // The default gives up after 150 ms, which loses the link during a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  getStateFromPath(linkPath, config) {
    const path = sanitizeLinkPath(linkPath);
    return path === undefined ? undefined : getStateFromPath(path, config);
  },
  config: {
    initialRouteName: 'Tabs',
    screens: {
      ...getPathsByName(stackRoutes),
      Tabs: { screens: getPathsByName(tabRoutes) },
    },
  },
};
