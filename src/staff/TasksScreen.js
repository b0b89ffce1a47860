import Screen from '../components/Screen';
import TabHeader from '../components/TabHeader';

export default function TasksScreen() {
  return (
    <Screen>
      <TabHeader title="Tasks" />
    </Screen>
  );
}
