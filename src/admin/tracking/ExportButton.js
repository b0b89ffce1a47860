import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getIssueExportUrl } from '../../api/issues';
import IconButton from '../../components/IconButton';
import { useHospitalDate } from '../../hooks/useHospitalDate';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';

/** Shares a CSV file of every issue that matches `requestFilters`, loaded or not. */
export default function ExportButton({ requestFilters }) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const today = useHospitalDate();
  const isOffline = useIsOffline();
  const showSnackbar = useSnackbar();
  const [isExporting, setIsExporting] = useState(false);

  async function exportIssues() {
    if (isOffline) {
      showSnackbar(t('common:offlineAction'), { variant: 'info' });
      return;
    }
    setIsExporting(true);
    try {
      await documents.shareDownload({
        url: getIssueExportUrl(requestFilters),
        fileName: `wardwell-issues-${today}.csv`,
        mimeType: 'text/csv',
      });
    } catch {
      showSnackbar(t('admin:tracking.exportFailed'), { variant: 'error' });
    } finally {
      setIsExporting(false);
    }
  }

  return (
    <IconButton
      icon="share-outline"
      label={t('admin:tracking.export')}
      loading={isExporting}
      onPress={exportIssues}
    />
  );
}
