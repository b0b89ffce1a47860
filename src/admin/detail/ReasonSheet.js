import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../api/contract';
import { getErrorMessage } from '../../api/errorMessages';
import { createReasonSchema } from '../../api/formSchemas';
import Button from '../../components/Button';
import FormTextField from '../../components/form/FormTextField';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import { useActionBlock } from '../../hooks/useActionBlock';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { formatIssueNumber, formatIssueTitle } from '../../utils/labels';
import { appendPhrase } from '../../utils/text';
import IssueChangeNotice from '../common/IssueChangeNotice';
import { useSheetTransition } from '../common/useSheetTransition';
import ReasonPhrases from './ReasonPhrases';

/** Asks for the note that `action`, either `reject` or `send_back`, requires. */
export default function ReasonSheet({ issue, action, visible, onClose, onSaved }) {
  const { t } = useTranslation();
  const confirmDiscard = useDiscardConfirmation();
  const actionBlock = useActionBlock(issue.id);
  const { submitTransition, isSaving, error } = useSheetTransition({ visible, onClose, onSaved });
  const issueNumber = formatIssueNumber(issue.issueNumber);
  const hasConflict = !issue.allowedActions.includes(action) && !isSaving;

  const form = useForm({
    defaultValues: { note: '' },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: createReasonSchema(t) },
    onSubmit: ({ value: { note } }) =>
      submitTransition(
        { issue, action, note },
        t(`admin:reason.${action}.success`, { issueNumber }),
      ),
  });
  const hasText = useSelector(form.store, (state) => state.values.note.trim() !== '');
  useDiscardGuard(visible && hasText);

  // The sheet stays open during the request, because a failure must keep the text.
  async function requestClose() {
    if (!isSaving && (!hasText || (await confirmDiscard()))) {
      onClose();
    }
  }

  return (
    <Sheet
      visible={visible}
      onClose={requestClose}
      swipeToClose={!hasText}
      title={t(`admin:reason.${action}.title`, { issueNumber })}
      subtitle={formatIssueTitle(issue)}
      footer={
        <>
          <Button
            variant="outlined"
            label={t('common:cancel')}
            disabled={isSaving}
            onPress={requestClose}
          />
          <Button
            variant={action === 'reject' ? 'destructive' : 'primary'}
            label={t(`issue:action.${action}`)}
            loading={isSaving}
            disabled={hasConflict}
            disabledReason={actionBlock?.message}
            onPress={() => form.handleSubmit()}
          />
        </>
      }
    >
      <FormTextField
        multiline
        form={form}
        name="note"
        label={t(`admin:reason.${action}.label`)}
        hint={t(`admin:reason.${action}.hint`)}
        placeholder={t('admin:reason.placeholder')}
        editable={!isSaving}
        maxCount={LIMITS.noteMaxLength}
        accessory={
          <ReasonPhrases
            action={action}
            onSelect={(phrase) => form.setFieldValue('note', (note) => appendPhrase(note, phrase))}
          />
        }
      />
      {hasConflict && <IssueChangeNotice issue={issue} />}
      {error && !hasConflict && (
        <Notice announce variant="danger" message={getErrorMessage(t, error)} />
      )}
    </Sheet>
  );
}
