import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../components/Card';
import Chip from '../../../components/Chip';
import Text from '../../../components/Text';
import { spacing } from '../../../constants/theme';
import { formatFloor, joinDetails } from '../../../utils/labels';
import { outcomeAppearance } from './outcomeAppearance';
import { describeChangedColumns, describeRowError } from './previewMessages';

// A refused cell can be of any length.
const MAX_LINE_COUNT = 4;

export default function ImportRowCard({ resource, row }) {
  const { t } = useTranslation();
  const { rowNumber, outcome, label, detail, changedColumns = [], errors = [] } = row;
  const appearance = outcomeAppearance[outcome];
  const messages =
    outcome === 'changed'
      ? [describeChangedColumns(t, changedColumns)]
      : errors.map((error) => describeRowError(t, error));

  return (
    <Card accessible testID="import-row" style={styles.card}>
      <View style={styles.heading}>
        <Text variant="cardTitle" numberOfLines={MAX_LINE_COUNT} style={styles.title}>
          {label || t('setup:import.noName')}
        </Text>
        <Chip
          label={t(`setup:import.outcome.${outcome}`)}
          icon={appearance.icon}
          tone={appearance}
        />
      </View>
      <Text variant="meta" numberOfLines={MAX_LINE_COUNT}>
        {joinDetails(
          t('setup:import.rowNumber', { rowNumber }),
          resource === 'areas' ? formatFloor(detail) : detail,
        )}
      </Text>
      {messages.map((message, index) => (
        <Text key={index} variant="metaStrong" color={appearance.text} style={styles.message}>
          {message}
        </Text>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexBasis: 110 },
  message: { marginTop: spacing.xs },
});
