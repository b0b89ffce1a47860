import { useIsFocused, useNavigation } from '@react-navigation/native';
import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../api/errorMessages';
import { createEmptyValues, hasContent } from '../drafts/draftRecords';
import { useDiscardGuard } from './useDiscardGuard';
import { useDraftForm } from './useDraftForm';
import { useErrorFocus } from './useErrorFocus';
import { useSnackbar } from './useSnackbar';

// Submitted values stay in `draft` when the form closes, so only later edits can be lost.
function hasUnsubmittedChanges(values, draft) {
  return draft ? JSON.stringify(values) !== JSON.stringify(draft.values) : hasContent(values);
}

/**
 * The state of a `QueuedFormScreen`. `draftTarget` holds the options of `useDraftForm`.
 * `onComplete(issue)` must leave the screen; `issue` is undefined if the draft is only queued.
 */
export function useQueuedForm({ schema, sentMessage, onComplete, ...draftTarget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showSnackbar = useSnackbar();
  const { scrollRef, registerInput, focusError } = useErrorFocus();
  const draftForm = useDraftForm(draftTarget);
  const { draft, discardValues, uploadProgress } = draftForm;
  const [error, setError] = useState(draft?.error);
  const [completion, setCompletion] = useState(null);
  const isSubmitting = draftForm.isSubmitting || completion !== null;

  async function submitForm({ value }) {
    Keyboard.dismiss();
    setError(undefined);
    const result = await draftForm.submitValues(value);
    setError(result.error);

    if (!result.error) {
      showSnackbar(result.outcome === 'sent' ? sentMessage : t('drafts:form.queued'));
      setCompletion(result);
    } else if (navigation.isFocused()) {
      focusError();
    } else {
      const message = `${t('drafts:form.notSent')} ${getErrorMessage(t, result.error)}`;
      showSnackbar(message, { variant: 'error' });
    }
  }

  const form = useForm({
    defaultValues: draftForm.initialValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: { onChange: ({ formApi }) => draftForm.saveValues(formApi.state.values) },
    onSubmit: submitForm,
    onSubmitInvalid: ({ formApi }) =>
      focusError(Object.keys(schema.shape).find((name) => !formApi.getFieldMeta(name).isValid)),
  });

  function clearValues() {
    form.reset(createEmptyValues(draftTarget.kind), { keepDefaultValues: true });
    discardValues();
  }

  const hasChanges = useSelector(form.store, ({ values }) => hasUnsubmittedChanges(values, draft));
  // A form that is removed from beneath another screen keeps its stored values, so it need not ask.
  useDiscardGuard(hasChanges && !isSubmitting && isFocused, { onDiscard: discardValues });

  // A slow upload can finish while another screen is open, which must not be closed.
  const handleCompletion = useEffectEvent(onComplete);
  useEffect(() => {
    if (completion && isFocused) {
      handleCompletion(completion.issue);
    }
  }, [completion, isFocused]);

  return {
    form,
    draft,
    error,
    isSubmitting,
    uploadProgress,
    hasRestoredValues: draftForm.isRestored && !draft && !isSubmitting,
    scrollRef,
    registerInput,
    clearValues,
    clearError: () => setError(undefined),
  };
}
