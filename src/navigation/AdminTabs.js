import InboxScreen from '../admin/inbox/InboxScreen';
import SetupScreen from '../admin/setup/SetupScreen';
import AllIssuesScreen from '../admin/tracking/AllIssuesScreen';
import { useIssueCounts } from '../hooks/useIssueCounts';
import AccountScreen from '../screens/AccountScreen';
import { renderTabBar, screenOptions, Tab } from './navigators';

export default function AdminTabs() {
  const { data: counts } = useIssueCounts();

  return (
    <Tab.Navigator screenOptions={screenOptions} tabBar={renderTabBar}>
      <Tab.Screen name="Inbox" component={InboxScreen} options={{ tabBarBadge: counts?.inbox }} />
      <Tab.Screen name="AllIssues" component={AllIssuesScreen} />
      <Tab.Screen name="Setup" component={SetupScreen} />
      <Tab.Screen name="Profile" component={AccountScreen} />
    </Tab.Navigator>
  );
}
