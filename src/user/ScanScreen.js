import Screen from '../components/Screen';
import TabHeader from '../components/TabHeader';

export default function ScanScreen() {
  return (
    <Screen>
      <TabHeader title="Scan" />
    </Screen>
  );
}
