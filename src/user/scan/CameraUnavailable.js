import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import TabHeader from '../../components/TabHeader';
import { useAccount } from '../../hooks/useAccount';
import UnfinishedReportNotice from '../UnfinishedReportNotice';

/** The Report tab without a camera. `reason` is `undetermined`, `denied` or `failed`. */
export default function CameraUnavailable({ reason, actionLabel, onAction, onChooseArea }) {
  const { t } = useTranslation();
  const { hospitalName } = useAccount();

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Report')} subtitle={hospitalName} />
      <ScrollContent>
        <OfflineBanner message={t('user:scan.offline')} />
        <UnfinishedReportNotice />
        <EmptyState
          icon={reason === 'undetermined' ? 'qr-code-outline' : 'camera-outline'}
          title={t(`user:camera.${reason}Title`)}
          message={t(`user:camera.${reason}Message`)}
        >
          <Button
            icon={reason === 'failed' ? 'refresh' : undefined}
            label={actionLabel}
            onPress={onAction}
          />
          <Button variant="outlined" label={t('user:scan.chooseArea')} onPress={onChooseArea} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
