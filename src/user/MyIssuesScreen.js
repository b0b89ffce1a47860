import Screen from '../components/Screen';
import TabHeader from '../components/TabHeader';

export default function MyIssuesScreen() {
  return (
    <Screen>
      <TabHeader title="MyIssues" />
    </Screen>
  );
}
