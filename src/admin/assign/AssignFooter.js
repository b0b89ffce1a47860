import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { useActionBlock } from '../../hooks/useActionBlock';

export default function AssignFooter({ assignment, selection, onClose, onOpenSetup }) {
  const { t } = useTranslation();
  const actionBlock = useActionBlock(assignment.issue.id);
  const { changedIssue } = assignment;
  const { selectedCandidate } = selection;

  function restartAssignment() {
    assignment.acceptChange();
    selection.resetSelection();
  }

  if (changedIssue) {
    return (
      <>
        {changedIssue.allowedActions.includes('assign') && (
          <Button
            variant="outlined"
            label={t('admin:assign.chooseAgain')}
            onPress={restartAssignment}
          />
        )}
        <Button label={t('admin:assign.leaveUnchanged')} onPress={onClose} />
      </>
    );
  }
  if (selection.isLoaded && selection.candidates.length === 0) {
    return <Button icon="settings" label={t('admin:assign.openSetup')} onPress={onOpenSetup} />;
  }
  if (!selectedCandidate) {
    return <Button disabled label={t('admin:assign.chooseSomeone')} />;
  }
  return (
    <Button
      label={t('admin:assign.confirm', { name: selectedCandidate.firstName })}
      loading={assignment.isSaving}
      disabledReason={actionBlock?.message}
      onPress={() => assignment.assignTo(selectedCandidate)}
    />
  );
}
