import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';

export default function PrintSignsScreen() {
  return (
    <Screen>
      <TabHeader title="PrintSigns" />
    </Screen>
  );
}
