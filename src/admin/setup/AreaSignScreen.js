import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';

export default function AreaSignScreen() {
  return (
    <Screen>
      <TabHeader title="AreaSign" />
    </Screen>
  );
}
