import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';

export default function InsightsScreen() {
  return (
    <Screen>
      <TabHeader title="Insights" />
    </Screen>
  );
}
