import Screen from '../components/Screen';
import TabHeader from '../components/TabHeader';

export default function AddUpdateScreen() {
  return (
    <Screen>
      <TabHeader title="AddUpdate" />
    </Screen>
  );
}
