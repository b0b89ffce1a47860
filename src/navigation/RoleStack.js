import AdminIssueScreen from '../admin/detail/AdminIssueScreen';
import InsightsScreen from '../admin/insights/InsightsScreen';
import AreaFormScreen from '../admin/setup/areas/AreaFormScreen';
import AreaSignScreen from '../admin/setup/signs/AreaSignScreen';
import CsvImportScreen from '../admin/setup/import/CsvImportScreen';
import PrintSignsScreen from '../admin/setup/signs/PrintSignsScreen';
import StaffFormScreen from '../admin/setup/staff/StaffFormScreen';
import FilteredIssuesScreen from '../admin/tracking/FilteredIssuesScreen';
import CaptureScreen from '../screens/CaptureScreen';
import MediaViewerScreen from '../screens/MediaViewerScreen';
import AddUpdateScreen from '../staff/AddUpdateScreen';
import TaskDetailScreen from '../staff/TaskDetailScreen';
import AreaPickerScreen from '../user/AreaPickerScreen';
import NewIssueScreen from '../user/NewIssueScreen';
import UserIssueScreen from '../user/UserIssueScreen';
import AdminTabs from './AdminTabs';
import { screenOptions, Stack } from './navigators';
import StaffTabs from './StaffTabs';
import UserTabs from './UserTabs';

const screensByRole = {
  user: {
    Tabs: UserTabs,
    IssueDetail: UserIssueScreen,
    AreaPicker: AreaPickerScreen,
    NewIssue: NewIssueScreen,
  },
  staff: {
    Tabs: StaffTabs,
    IssueDetail: TaskDetailScreen,
    AddUpdate: AddUpdateScreen,
  },
  admin: {
    Tabs: AdminTabs,
    IssueDetail: AdminIssueScreen,
    Insights: InsightsScreen,
    FilteredIssues: FilteredIssuesScreen,
    AreaForm: AreaFormScreen,
    AreaSign: AreaSignScreen,
    PrintSigns: PrintSignsScreen,
    StaffForm: StaffFormScreen,
    CsvImport: CsvImportScreen,
  },
};

export default function RoleStack({ role }) {
  return (
    <Stack.Navigator initialRouteName="Tabs" screenOptions={screenOptions}>
      {Object.entries(screensByRole[role]).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
      {/* Not a modal presentation, which on iOS would cover the app's dialogs. */}
      <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="MediaViewer" component={MediaViewerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
