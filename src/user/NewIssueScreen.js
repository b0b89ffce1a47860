import { useTranslation } from 'react-i18next';

import { createReportSchema } from '../api/formSchemas';
import Button from '../components/Button';
import QueuedFormScreen from '../components/form/QueuedFormScreen';
import Notice from '../components/Notice';
import { useAreaByToken } from '../hooks/useAreaByToken';
import { useNotificationPrompt } from '../hooks/useNotificationPrompt';
import { useQueuedForm } from '../hooks/useQueuedForm';
import { formatFloor, joinDetails } from '../utils/labels';
import ReportFields from './report/ReportFields';

function isAreaError(error) {
  return ['area_not_found', 'hospital_mismatch'].includes(error?.code);
}

/** The params hold an `area`, a `qrToken` or both, and `draftId` when a draft is being edited. */
export default function NewIssueScreen({ navigation, route }) {
  const { qrToken, draftId } = route.params;
  const { t } = useTranslation();
  const requestNotificationPermission = useNotificationPrompt();
  const areaQuery = useAreaByToken(route.params.area ? undefined : qrToken);
  const area = route.params.area ?? areaQuery.data;

  // Going back from the issue then leads to the list, not to a camera that still sees the sign.
  function showSubmittedReport(issue) {
    navigation.popTo('Tabs', { screen: 'MyIssues' });
    if (issue) {
      navigation.navigate('IssueDetail', { issueId: issue.id });
    }
    requestNotificationPermission();
  }

  const queuedForm = useQueuedForm({
    kind: 'report',
    area,
    qrToken,
    draftId,
    schema: createReportSchema(t),
    sentMessage: t('user:report.sent'),
    onComplete: showSubmittedReport,
  });
  const areaError = [areaQuery.error, queuedForm.error].find(isAreaError);

  function chooseAnotherArea() {
    queuedForm.clearError();
    navigation.push('AreaPicker', { returnsToForm: true });
  }

  function formatAreaLabel() {
    if (area) {
      return joinDetails(area.name, formatFloor(area.floor));
    }
    return areaQuery.isFetching ? t('user:scan.checking') : t('issue:draft.scannedArea');
  }

  return (
    <QueuedFormScreen
      queuedForm={queuedForm}
      title={t('user:report.title')}
      subtitle={formatAreaLabel()}
      submitLabel={t('user:report.submit')}
      error={areaError ?? queuedForm.error}
      recoveryButton={
        areaError &&
        !queuedForm.isSubmitting && (
          <Button label={t('user:scan.chooseArea')} onPress={chooseAnotherArea} />
        )
      }
    >
      <Notice
        variant="danger"
        title={t('user:report.emergencyTitle')}
        message={t('user:report.emergencyMessage')}
      />
      <ReportFields queuedForm={queuedForm} />
    </QueuedFormScreen>
  );
}
