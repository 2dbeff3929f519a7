import type {
  NavigatorScreenParams,
  ParamListBase,
  RouteProp,
} from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { FeatureParamList } from './routeTable';

export type TabParamList = {
  Map: undefined;
  Passport: undefined;
  Lab: undefined;
  Brew: undefined;
};

export type RootStackParamList = Omit<FeatureParamList, keyof TabParamList> & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

/** The props of the screen of route `Name`. */
export type ScreenProps<Name extends keyof RootStackParamList> = Pick<
  NativeStackScreenProps<RootStackParamList, Name>,
  'route'
>;

export interface RouteDefinition<Props = object> {
  /** A function, so the screen's modules are evaluated when it is first opened. */
  getComponent: () => ComponentType<Props>;
  /** The deep-link path, such as `venue/:venueId`. */
  path?: string;
  options?: NativeStackNavigationOptions;
  /** An `onboarding` route exists only until onboarding ends, and a `guest` route only without an account. */
  availability?: 'onboarding' | 'guest';
}

export type RouteTable<ParamList extends ParamListBase> = {
  [Name in keyof ParamList]: RouteDefinition<{
    route: RouteProp<ParamList, Name>;
  }>;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
