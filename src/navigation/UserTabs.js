import AccountScreen from '../screens/AccountScreen';
import MyIssuesScreen from '../user/MyIssuesScreen';
import ScanScreen from '../user/ScanScreen';
import { renderTabBar, screenOptions, Tab } from './navigators';

export default function UserTabs() {
  return (
    <Tab.Navigator screenOptions={screenOptions} tabBar={renderTabBar}>
      <Tab.Screen name="Report" component={ScanScreen} />
      <Tab.Screen name="MyIssues" component={MyIssuesScreen} />
      <Tab.Screen name="Profile" component={AccountScreen} />
    </Tab.Navigator>
  );
}
