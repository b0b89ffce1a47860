import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import { useActionBlock } from '../../hooks/useActionBlock';
import { useErrorSnackbar } from '../../hooks/useErrorSnackbar';
import { useIssueTransition } from '../../hooks/useIssueTransition';
import { useSnackbar } from '../../hooks/useSnackbar';
import { formatIssueNumber } from '../../utils/labels';

/** The actions that the server allows. `onRequestReason` receives `reject` or `send_back`. */
export default function AdminActionBar({ issue, onAssign, onRequestReason, onSaved }) {
  const { t } = useTranslation();
  const actionBlock = useActionBlock(issue.id);
  const transition = useIssueTransition();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();

  if (issue.allowedActions.length === 0) {
    return null;
  }
  const isAllowed = (action) => issue.allowedActions.includes(action);
  const isNew = issue.status === 'new';
  const needsAssignee = isNew || issue.needsReassignment;
  const disabled = Boolean(actionBlock) || transition.isPending;
  const resolveHint = isAllowed('resolve') ? undefined : t('admin:detail.resolveHint');

  async function resolveIssue() {
    try {
      onSaved(await transition.mutateAsync({ issue, action: 'resolve' }));
      showSnackbar(
        t('admin:detail.resolveSuccess', { issueNumber: formatIssueNumber(issue.issueNumber) }),
      );
    } catch (error) {
      showError(error);
    }
  }

  return (
    <ActionBar hint={actionBlock?.message ?? resolveHint}>
      {['reject', 'send_back'].filter(isAllowed).map((action) => (
        <Button
          key={action}
          variant="outlined"
          label={t(`issue:action.${action}`)}
          disabled={disabled}
          onPress={() => onRequestReason(action)}
        />
      ))}
      {isAllowed('assign') && !needsAssignee && (
        <Button
          variant="outlined"
          label={t('admin:reassign')}
          disabled={disabled}
          onPress={onAssign}
        />
      )}
      <Button
        icon={needsAssignee ? undefined : 'checkmark-circle'}
        label={t('issue:action.resolve')}
        accessibilityHint={resolveHint}
        loading={transition.isPending}
        disabled={disabled || !isAllowed('resolve')}
        onPress={resolveIssue}
        style={!needsAssignee && styles.mainAction}
      />
      {isAllowed('assign') && needsAssignee && (
        <Button
          label={isNew ? t('issue:action.assign') : t('admin:reassign')}
          disabled={disabled}
          onPress={onAssign}
          style={styles.mainAction}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  mainAction: { flexGrow: 2 },
});
