import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LIMITS } from '../../../api/contract';
import { useCsvImport } from '../../../hooks/useCsvImport';
import { useErrorSnackbar } from '../../../hooks/useErrorSnackbar';
import { useSnackbar } from '../../../hooks/useSnackbar';
import { useDocumentAction } from '../common/useDocumentAction';

/** Picks a file, previews it with a dry run, and imports the same bytes. */
export function useImportFlow(resource) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const showError = useErrorSnackbar();
  const previewMutation = useCsvImport();
  const importMutation = useCsvImport();
  const [file, setFile] = useState(null);

  function requestPreview({ bytes }) {
    previewMutation.mutate({ resource, bytes, dryRun: true });
  }

  const pickAction = useDocumentAction(async (documents) => {
    const pickedFile = await documents.pickCsvFile({ maxBytes: LIMITS.importMaxBytes });
    if (pickedFile) {
      setFile(pickedFile);
      requestPreview(pickedFile);
    }
  }, t('setup:import.pickFailed'));

  async function importFile() {
    try {
      const { addedCount, changedCount } = await importMutation.mutateAsync({
        resource,
        bytes: file.bytes,
        dryRun: false,
      });
      showSnackbar(t('setup:import.success', { addedCount, changedCount }));
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    } catch (error) {
      if (error.code === 'import_refused') {
        // The records changed after the preview, so a new preview names the refused rows.
        requestPreview(file);
      } else {
        showError(error);
      }
    }
  }

  return {
    fileName: file?.name,
    preview: previewMutation.data,
    previewError: previewMutation.error,
    isChecking: pickAction.isRunning || previewMutation.isPending,
    isImporting: importMutation.isPending,
    chooseFile: pickAction.runAction,
    retryPreview: () => requestPreview(file),
    importFile,
  };
}
