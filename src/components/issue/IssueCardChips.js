import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../../constants/theme';
import { useAccount } from '../../hooks/useAccount';
import Avatar from '../Avatar';
import ChipRow from '../ChipRow';
import Text from '../Text';
import OverdueFlag from './OverdueFlag';
import ReassignmentChip from './ReassignmentChip';
import StatusChip from './StatusChip';

export default function IssueCardChips({ issue, hideStatus, style }) {
  const { role } = useAccount();
  const { assigneeFirstName, needsReassignment } = issue;
  const showsAssignee = Boolean(assigneeFirstName) && role !== 'staff' && !needsReassignment;

  return (
    <ChipRow style={style}>
      {!hideStatus && <StatusChip status={issue.status} />}
      {needsReassignment && role === 'admin' && (
        <ReassignmentChip assigneeFirstName={assigneeFirstName} />
      )}
      <OverdueFlag issue={issue} overdueOnly={needsReassignment} />
      {showsAssignee && (
        <View style={styles.assignee}>
          <Avatar name={assigneeFirstName} size={24} />
          <Text
            variant="metaStrong"
            color={tones.neutral.text}
            numberOfLines={1}
            style={styles.assigneeName}
          >
            {assigneeFirstName}
          </Text>
        </View>
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  assignee: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    marginLeft: 'auto',
  },
  assigneeName: { flexShrink: 1 },
});
