import { useNavigation } from '@react-navigation/native';
import { revalidateLogic, useForm, useSelector } from '@tanstack/react-form';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useErrorFocus } from '../../../hooks/useErrorFocus';
import { useSnackbar } from '../../../hooks/useSnackbar';

const FIELD_NAMES_BY_ERROR_CODE = {
  duplicate_area: 'name',
  duplicate_email: 'email',
  last_admin: 'role',
};

function getChangedValues(values, initialValues) {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
    ),
  );
}

/**
 * The state of a `RecordFormScreen`. It creates a record unless `recordId` is set. An edit sends
 * only the changed fields, so it keeps another admin's concurrent changes to the rest.
 * `confirmSave(values)` cancels the save by resolving to false.
 */
export function useRecordForm({ recordId, defaultValues, schema, mutation, confirmSave, getName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { scrollRef, registerInput, focusError } = useErrorFocus();
  const [initialValues] = useState(defaultValues);
  const [saveError, setSaveError] = useState(null);
  const fieldNames = Object.keys(initialValues);

  const form = useForm({
    defaultValues: initialValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: { onChange: () => setSaveError(null) },
    onSubmit: submitForm,
    onSubmitInvalid: ({ formApi }) =>
      focusError(fieldNames.find((name) => formApi.getFieldMeta(name)?.isValid === false)),
  });
  const hasChanges = useSelector(form.store, (state) => !state.isDefaultValue);
  const allowLeaving = useDiscardGuard(hasChanges);

  function showSaveError(error) {
    const fieldName =
      FIELD_NAMES_BY_ERROR_CODE[error.code] ?? fieldNames.find((name) => error.fields?.[name]);
    setSaveError({ fieldName, message: getErrorMessage(t, error) });
    focusError(fieldName);
  }

  function closeForm(record) {
    showSnackbar(t(recordId ? 'setup:saved' : 'setup:added', { name: getName(record) }));
    allowLeaving();
    // A slow request can finish while another screen is open, which must not be closed.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function submitForm({ value }) {
    Keyboard.dismiss();
    if (confirmSave && !(await confirmSave(value))) {
      return;
    }
    setSaveError(null);
    const fields = recordId ? { id: recordId, ...getChangedValues(value, initialValues) } : value;
    await mutation.mutateAsync(fields).then(closeForm, showSaveError);
  }

  function getSaveError(name) {
    return saveError?.fieldName === name ? saveError.message : undefined;
  }

  function getTextFieldProps(name) {
    return { form, name, ref: registerInput(name), error: getSaveError(name) };
  }

  return {
    form,
    scrollRef,
    isSaving: mutation.isPending,
    formError: saveError?.fieldName ? undefined : saveError?.message,
    getSaveError,
    getTextFieldProps,
  };
}
