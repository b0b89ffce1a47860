import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import TabBar from './TabBar';

export const Stack = createNativeStackNavigator();
export const Tab = createBottomTabNavigator();

// Screens draw their own headers.
export const screenOptions = { headerShown: false };

export function renderTabBar(tabBarProps) {
  return <TabBar {...tabBarProps} />;
}
