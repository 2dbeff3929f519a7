import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { FloatingTabBar } from './FloatingTabBar';
import { tabRoutes } from './routeLists';

const Tabs = createBottomTabNavigator();

function renderTabBar(props: BottomTabBarProps) {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator() {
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
