import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { FloatingTabBar } from './FloatingTabBar';
import { tabRoutes } from './routeLists';

const Tabs = createBottomTabNavigator();

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

/** Under a screen that a link opened, the tabs mount only when the user goes back to them. */
export function TabNavigator() {
  const isFocused = useIsFocused();
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  if (isFocused && !hasBeenFocused) {
    setHasBeenFocused(true);
  }
  if (!hasBeenFocused) {
    return null;
  }

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      {tabRoutes.map(({ name, getComponent }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}
