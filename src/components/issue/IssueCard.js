import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { formatIssueTitle } from '../../utils/labels';
import Button from '../Button';
import Card from '../Card';
import Text from '../Text';
import Touchable from '../Touchable';
import CardHeading from './CardHeading';
import IssueCardChips from './IssueCardChips';
import StatusStripe from './StatusStripe';

/** `onPress` and `onAction` receive the issue, so one stable callback serves a whole list. */
function IssueCard({
  issue,
  onPress,
  hideStatus = false,
  actionLabel,
  onAction,
  actionLoading,
  actionDisabledReason,
}) {
  const title = formatIssueTitle(issue);
  const hasAction = Boolean(actionLabel);

  return (
    <Card testID="issue-card" style={styles.card}>
      <Touchable
        onPress={() => onPress(issue)}
        style={[styles.content, hasAction && styles.contentAboveAction]}
      >
        <CardHeading
          title={title}
          category={issue.category}
          issueNumber={issue.issueNumber}
          createdAt={issue.createdAt}
        />
        {Boolean(issue.description) && <Text numberOfLines={2}>{issue.description}</Text>}
        {!hasAction && <IssueCardChips issue={issue} hideStatus={hideStatus} />}
      </Touchable>
      {hasAction && (
        <View style={styles.actionRow}>
          <IssueCardChips issue={issue} hideStatus={hideStatus} style={styles.chips} />
          <Button
            compact
            variant="tonal"
            label={actionLabel}
            accessibilityHint={actionDisabledReason || title}
            loading={actionLoading}
            disabled={Boolean(actionDisabledReason)}
            onPress={() => onAction(issue)}
            style={styles.action}
          />
          {Boolean(actionDisabledReason) && (
            <Text variant="meta" align="right" style={styles.disabledReason}>
              {actionDisabledReason}
            </Text>
          )}
        </View>
      )}
      <StatusStripe issue={issue} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  content: {
    gap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.card,
    paddingVertical: 14,
  },
  contentAboveAction: { paddingBottom: spacing.xs },
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.card,
    paddingBottom: 10,
  },
  chips: { flexShrink: 1, paddingVertical: spacing.xs },
  action: { flexShrink: 1, marginLeft: 'auto' },
  disabledReason: { width: '100%' },
});

export default memo(IssueCard);
