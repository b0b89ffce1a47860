import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../components/Screen';
import { useCameraPermission } from '../hooks/useCameraPermission';
import CameraUnavailable from './scan/CameraUnavailable';
import CodeScanner from './scan/CodeScanner';

export default function ScanScreen({ navigation }) {
  const { t } = useTranslation();
  const { status, requestPermission, openSettings } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const openAreaPicker = () => navigation.navigate('AreaPicker');

  // Android reports an expired "Only this time" grant as denied, but still shows its prompt.
  async function recoverPermission() {
    if (!(await requestPermission())) {
      openSettings();
    }
  }

  if (status === 'loading') {
    return <Screen />;
  }
  if (status === 'granted' && !hasCameraFailed) {
    return (
      <CodeScanner onChooseArea={openAreaPicker} onCameraError={() => setHasCameraFailed(true)} />
    );
  }

  const reason = status === 'granted' ? 'failed' : status;
  const actionsByReason = {
    undetermined: { actionLabel: t('user:camera.turnOn'), onAction: requestPermission },
    denied: { actionLabel: t('common:openSettings'), onAction: recoverPermission },
    failed: { actionLabel: t('common:retry'), onAction: () => setHasCameraFailed(false) },
  };
  return (
    <CameraUnavailable reason={reason} onChooseArea={openAreaPicker} {...actionsByReason[reason]} />
  );
}
