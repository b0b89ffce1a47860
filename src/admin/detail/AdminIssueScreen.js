import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';

export default function AdminIssueScreen() {
  return (
    <Screen>
      <TabHeader title="AdminIssue" />
    </Screen>
  );
}
