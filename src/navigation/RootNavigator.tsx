import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useUserId } from '../hooks/auth/useUserId';
import { useSettings } from '../hooks/settings/useSettings';
import { stackRoutes } from './routeLists';
import { TabNavigator } from './TabNavigator';
import type { RouteDefinition } from './types';

const Stack = createNativeStackNavigator();

function renderScreens(availability: RouteDefinition['availability']) {
  return stackRoutes
    .filter(route => route.availability === availability)
    .map(({ name, getComponent, options }) => (
      <Stack.Screen
        key={name}
        name={name}
        getComponent={getComponent}
        options={options}
      />
    ));
}

/** Screens leave the stack when their condition ends. A link opened during onboarding opens after it. */
export function RootNavigator() {
  const { hasCompletedOnboarding } = useSettings().settings;
  const isGuest = useUserId() === null;

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
    >
      {hasCompletedOnboarding ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {renderScreens(undefined)}
        </>
      ) : (
        renderScreens('onboarding')
      )}
      {isGuest && renderScreens('guest')}
    </Stack.Navigator>
  );
}
