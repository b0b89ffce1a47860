import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';

export default function CsvImportScreen() {
  return (
    <Screen>
      <TabHeader title="CsvImport" />
    </Screen>
  );
}
