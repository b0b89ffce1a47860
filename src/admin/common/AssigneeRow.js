import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Avatar from '../../components/Avatar';
import Text from '../../components/Text';
import { spacing } from '../../constants/theme';
import { useServerTime } from '../../hooks/useServerTime';
import { formatAge, formatDuration } from '../../utils/format';
import { joinDetails } from '../../utils/labels';

function describeProgress(t, issue, now) {
  if (issue.needsReassignment) {
    return t('admin:assignee.deactivated');
  }
  if (issue.status === 'work_done' || issue.status === 'resolved') {
    const durationMs = Date.parse(issue.workDoneAt) - Date.parse(issue.assignedAt);
    return t('admin:assignee.finishedIn', { duration: formatDuration(durationMs) });
  }
  return t('admin:assignee.assignedAge', { age: formatAge(issue.assignedAt, now) });
}

export default function AssigneeRow({ issue, numberOfLines, style }) {
  const { t } = useTranslation();
  const now = useServerTime();

  return (
    <View accessible style={[styles.row, style]}>
      <Avatar name={issue.assigneeName} />
      <View style={styles.labels}>
        <Text variant="cardTitle" numberOfLines={numberOfLines}>
          {issue.assigneeName || t('admin:assignee.deleted')}
        </Text>
        <Text variant="meta" numberOfLines={numberOfLines}>
          {joinDetails(issue.assigneeDepartment, describeProgress(t, issue, now))}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
});
