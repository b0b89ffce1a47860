import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';

export default function AllIssuesScreen() {
  return (
    <Screen>
      <TabHeader title="AllIssues" />
    </Screen>
  );
}
