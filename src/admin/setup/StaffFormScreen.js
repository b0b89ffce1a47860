import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';

export default function StaffFormScreen() {
  return (
    <Screen>
      <TabHeader title="StaffForm" />
    </Screen>
  );
}
