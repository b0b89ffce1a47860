import Screen from '../components/Screen';
import TabHeader from '../components/TabHeader';

export default function UserIssueScreen() {
  return (
    <Screen>
      <TabHeader title="UserIssue" />
    </Screen>
  );
}
