import Screen from '../components/Screen';
import TabHeader from '../components/TabHeader';

export default function AreaPickerScreen() {
  return (
    <Screen>
      <TabHeader title="AreaPicker" />
    </Screen>
  );
}
