import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';

export default function AreaFormScreen() {
  return (
    <Screen>
      <TabHeader title="AreaForm" />
    </Screen>
  );
}
