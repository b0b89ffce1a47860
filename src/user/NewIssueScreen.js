import Screen from '../components/Screen';
import TabHeader from '../components/TabHeader';

export default function NewIssueScreen() {
  return (
    <Screen>
      <TabHeader title="NewIssue" />
    </Screen>
  );
}
