import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';

export default function SetupScreen() {
  return (
    <Screen>
      <TabHeader title="Setup" />
    </Screen>
  );
}
