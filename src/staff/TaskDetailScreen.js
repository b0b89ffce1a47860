import Screen from '../components/Screen';
import TabHeader from '../components/TabHeader';

export default function TaskDetailScreen() {
  return (
    <Screen>
      <TabHeader title="TaskDetail" />
    </Screen>
  );
}
