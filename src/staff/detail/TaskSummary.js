import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ChipRow from '../../components/ChipRow';
import IssueSummary from '../../components/issue/IssueSummary';
import OverdueFlag from '../../components/issue/OverdueFlag';
import StatusChip from '../../components/issue/StatusChip';
import Text from '../../components/Text';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDayAndTime } from '../../utils/format';
import { joinDetails } from '../../utils/labels';

export default function TaskSummary({ issue }) {
  const { t } = useTranslation();
  const dayAndTime = formatDayAndTime(issue.createdAt, useServerTime());

  return (
    <IssueSummary
      issue={issue}
      header={
        <ChipRow style={styles.header}>
          <StatusChip status={issue.status} />
          <OverdueFlag issue={issue} />
        </ChipRow>
      }
    >
      <Text variant="meta">
        {joinDetails(
          t(`issue:category.${issue.category}`),
          t('staff:detail.reported', { dayAndTime }),
        )}
      </Text>
    </IssueSummary>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
});
