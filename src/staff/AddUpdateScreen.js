import { useTranslation } from 'react-i18next';

import { LIMITS } from '../api/contract';
import { createNoteSchema } from '../api/formSchemas';
import FormTextField from '../components/form/FormTextField';
import QueuedFormScreen from '../components/form/QueuedFormScreen';
import { useActionBlock } from '../hooks/useActionBlock';
import { useIssue } from '../hooks/useIssue';
import { useQueuedForm } from '../hooks/useQueuedForm';
import { formatIssueNumber, joinDetails } from '../utils/labels';
import { appendPhrase } from '../utils/text';
import UpdatePhrases from './UpdatePhrases';

/** The param `action` is `note` or `work_done`. With `draftId`, the form edits that draft. */
export default function AddUpdateScreen({ navigation, route }) {
  const { issueId, action, draftId } = route.params;
  const { t } = useTranslation();
  const { data, listRow, isNotAvailable } = useIssue(issueId);
  const issue = data ?? listRow;
  const actionBlock = useActionBlock(issueId);
  const queuedForm = useQueuedForm({
    kind: action,
    issueId,
    draftId,
    schema: createNoteSchema(t),
    sentMessage: t(`staff:update.${action}.sent`),
    onComplete: () => navigation.goBack(),
  });
  const { form, draft, isSubmitting, registerInput } = queuedForm;

  function findDisabledReason() {
    if (isNotAvailable) {
      return t('common:notAvailable.message');
    }
    // A failed draft keeps its position in the queue, and may itself have changed the status.
    if (draft?.status === 'failed') {
      return undefined;
    }
    if (issue && !issue.allowedActions.includes(action)) {
      return t('errors:code.illegal_transition');
    }
    return action === 'work_done' ? actionBlock?.message : undefined;
  }

  function addPhrase(phrase) {
    if (!isSubmitting) {
      form.setFieldValue('note', (note) => appendPhrase(note, phrase));
    }
  }

  return (
    <QueuedFormScreen
      allowsVideo
      queuedForm={queuedForm}
      title={t(`staff:update.${action}.title`)}
      subtitle={issue && joinDetails(issue.areaName, formatIssueNumber(issue.issueNumber))}
      submitLabel={t(`staff:update.${action}.submit`)}
      disabledReason={findDisabledReason()}
    >
      <FormTextField
        multiline
        ref={registerInput('note')}
        form={form}
        name="note"
        label={t('staff:update.noteLabel')}
        placeholder={t('staff:update.notePlaceholder')}
        hint={t('staff:update.noteHint')}
        maxCount={LIMITS.noteMaxLength}
        minHeight={126}
        editable={!isSubmitting}
        accessory={
          <UpdatePhrases action={action} category={issue?.category} onSelect={addPhrase} />
        }
      />
    </QueuedFormScreen>
  );
}
