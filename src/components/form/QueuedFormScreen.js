import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errorMessages';
import { getDraftMessage } from '../../drafts/draftMessages';
import Button from '../Button';
import FormScreen from '../FormScreen';
import AttachmentField from '../media/AttachmentField';
import Notice from '../Notice';
import OfflineBanner from '../OfflineBanner';
import RestoredValuesNotice from './RestoredValuesNotice';

/**
 * A form that is sent through the draft queue: `children`, then attachments and a submit button.
 * `queuedForm` comes from `useQueuedForm`. `recoveryButton` replaces the submit button when
 * `error` has to be corrected on another screen.
 */
export default function QueuedFormScreen({
  queuedForm,
  title,
  subtitle,
  submitLabel,
  disabledReason,
  error = queuedForm.error,
  recoveryButton,
  allowsVideo = false,
  children,
}) {
  const { t } = useTranslation();
  const { form, draft, isSubmitting, uploadProgress, hasRestoredValues, scrollRef, clearValues } =
    queuedForm;
  const [isPreparing, setIsPreparing] = useState(false);
  const blockingMessage = isPreparing ? t('media:preparing') : disabledReason;
  const isBlocked = Boolean(blockingMessage) && !isSubmitting;

  function getSubmitLabel() {
    if (isSubmitting) {
      return draft?.status === 'sending' ? getDraftMessage(t, draft) : t('drafts:sending');
    }
    return draft?.status === 'failed' ? t('common:retry') : submitLabel;
  }

  return (
    <FormScreen
      title={title}
      subtitle={subtitle}
      scrollRef={scrollRef}
      actionHint={isBlocked ? blockingMessage : isSubmitting && draft && t('drafts:form.canLeave')}
      actions={
        recoveryButton || (
          <Button
            label={getSubmitLabel()}
            accessibilityHint={blockingMessage}
            loading={isSubmitting}
            disabled={isBlocked}
            onPress={() => form.handleSubmit()}
          />
        )
      }
    >
      {error && (
        <Notice
          announce
          variant="warning"
          title={draft && t('drafts:form.notSent')}
          message={getErrorMessage(t, error)}
        />
      )}
      {!disabledReason && <OfflineBanner message={t('drafts:form.offline')} />}
      {hasRestoredValues && <RestoredValuesNotice onClear={clearValues} />}
      {children}
      <form.Field name="attachments">
        {(field) => (
          <AttachmentField
            attachments={field.state.value}
            onChange={field.handleChange}
            onPreparingChange={setIsPreparing}
            allowsVideo={allowsVideo}
            disabled={isSubmitting}
            uploadProgress={uploadProgress}
          />
        )}
      </form.Field>
    </FormScreen>
  );
}
