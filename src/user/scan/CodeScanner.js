import { useIsFocused, useNavigation } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import OfflineBanner from '../../components/OfflineBanner';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { colors, radii, sizes, spacing } from '../../constants/theme';
import { useIsInBackground } from '../../hooks/useIsInBackground';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { useUnfinishedReport } from '../../hooks/useUnfinishedReport';
import UnfinishedReportNotice from '../UnfinishedReportNotice';
import ScanResultCard from './ScanResultCard';
import { useCodeScanner } from './useCodeScanner';
import Viewfinder from './Viewfinder';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };
// Leaves room for one notice, so that the viewfinder stays still when it appears.
const HEADER_MIN_HEIGHT = 176;

export default function CodeScanner({ onChooseArea, onCameraError }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isWindowShort = useIsWindowShort();
  const isOffline = useIsOffline();
  const unfinishedReport = useUnfinishedReport();
  const isInBackground = useIsInBackground();
  const { result, isChecking, handleBarcode, resetScanner, dismissResult } = useCodeScanner();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isCameraActive = isFocused && !isInBackground;
  const hasNotice = isOffline || Boolean(unfinishedReport);
  const hasRoomForHint = !(isWindowShort && hasNotice);

  // The torch must not come back on by itself in a dark ward.
  if (isTorchOn && !isCameraActive) {
    setIsTorchOn(false);
  }

  function reopenNewIssue() {
    dismissResult();
    navigation.navigate('NewIssue', result.location);
  }

  return (
    <Screen dark edgeToEdge style={styles.screen}>
      {isCameraActive && (
        <CameraView
          barcodeScannerSettings={SCANNER_SETTINGS}
          enableTorch={isTorchOn}
          onBarcodeScanned={handleBarcode}
          onMountError={onCameraError}
          style={StyleSheet.absoluteFill}
        />
      )}
      <ScrollView bounces={false} overScrollMode="never" contentContainerStyle={styles.overlay}>
        <View
          style={[
            styles.panel,
            styles.header,
            { paddingTop: insets.top + spacing.md },
            !isWindowShort && { minHeight: insets.top + HEADER_MIN_HEIGHT },
          ]}
        >
          <Text variant="tabTitle" role="heading" color={colors.white} align="center">
            {t('user:scan.title')}
          </Text>
          {hasRoomForHint && (
            <Text variant="bodyLarge" color={colors.darkBody} align="center">
              {t('user:scan.hint')}
            </Text>
          )}
          <OfflineBanner message={t('user:scan.offline')} style={styles.notice} />
          <UnfinishedReportNotice style={styles.notice} />
        </View>
        {!(result && isWindowShort) && <Viewfinder isChecking={isChecking} />}
        <View style={[styles.panel, styles.controls, result && styles.resultControls]}>
          {result ? (
            <ScanResultCard
              result={result}
              onScanAgain={resetScanner}
              onReport={reopenNewIssue}
              onDismiss={dismissResult}
            />
          ) : (
            <IconButton
              icon="flashlight"
              size={sizes.button}
              variant={isTorchOn ? 'outlined' : 'translucent'}
              label={isTorchOn ? t('media:capture.torchOff') : t('media:capture.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
              style={styles.torch}
            />
          )}
        </View>
      </ScrollView>
      <View style={[styles.panel, styles.footer]}>
        <Button
          variant="translucent"
          icon={isWindowShort ? undefined : 'list'}
          label={t('user:scan.chooseArea')}
          onPress={onChooseArea}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The footer takes over this padding, so that the scrim reaches behind the tab bar.
  screen: { paddingBottom: 0 },
  overlay: { flexGrow: 1 },
  panel: { paddingHorizontal: spacing.gutter, backgroundColor: colors.translucentDark },
  header: { justifyContent: 'center', gap: spacing.xs, paddingBottom: spacing.md },
  notice: { marginTop: spacing.xs },
  controls: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.md },
  resultControls: { justifyContent: 'flex-end' },
  torch: { alignSelf: 'center' },
  footer: { paddingBottom: radii.sheet + spacing.card },
});
