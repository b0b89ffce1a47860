import AccountScreen from '../screens/AccountScreen';
import TasksScreen from '../staff/TasksScreen';
import { renderTabBar, screenOptions, Tab } from './navigators';

export default function StaffTabs() {
  return (
    <Tab.Navigator screenOptions={screenOptions} tabBar={renderTabBar}>
      <Tab.Screen name="Tasks" component={TasksScreen} />
      <Tab.Screen name="Profile" component={AccountScreen} />
    </Tab.Navigator>
  );
}
