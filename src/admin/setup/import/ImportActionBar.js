import { useTranslation } from 'react-i18next';

import ActionBar from '../../../components/ActionBar';
import Button from '../../../components/Button';
import { useIsOffline } from '../../../hooks/useIsOffline';

/** `importFlow` is the result of `useImportFlow`. */
export default function ImportActionBar({ importFlow }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { fileName, preview, isChecking, isImporting, chooseFile, importFile } = importFlow;
  const writtenRowCount = preview ? preview.addedCount + preview.changedCount : 0;
  const canImport = writtenRowCount > 0 && preview.refusedCount === 0;
  const chooseLabel = fileName ? t('setup:import.chooseAgain') : t('setup:import.chooseFile');

  return (
    <ActionBar hint={isOffline && t('common:offlineAction')}>
      {canImport ? (
        <>
          <Button
            variant="outlined"
            label={t('setup:import.changeFile')}
            disabled={isOffline || isChecking || isImporting}
            onPress={chooseFile}
          />
          <Button
            label={t('setup:import.submit', { count: writtenRowCount })}
            loading={isImporting}
            disabled={isOffline || isChecking}
            onPress={importFile}
          />
        </>
      ) : (
        <Button
          icon="document-attach"
          label={isChecking ? t('setup:import.checking') : chooseLabel}
          loading={isChecking}
          disabled={isOffline}
          onPress={chooseFile}
        />
      )}
    </ActionBar>
  );
}
