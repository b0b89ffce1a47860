import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';

export default function ShutterButton({ mode, isRecording, disabled, onPress }) {
  const { t } = useTranslation();
  const videoLabel = t(
    isRecording ? 'media:capture.stopRecording' : 'media:capture.startRecording',
  );

  return (
    <Pressable
      role="button"
      aria-label={mode === 'video' ? videoLabel : t('media:capture.shutter')}
      disabled={disabled}
      onPress={onPress}
      style={[styles.ring, disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.center,
            mode === 'video' && styles.record,
            isRecording && styles.stop,
            pressed && styles.pressed,
          ]}
        />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 78,
    height: 78,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.white,
    borderRadius: radii.pill,
  },
  center: { width: 62, height: 62, borderRadius: radii.pill, backgroundColor: colors.white },
  record: { backgroundColor: colors.danger },
  stop: { width: 32, height: 32, borderRadius: radii.chip },
  pressed: { transform: [{ scale: 0.9 }] },
  disabled: { opacity: 0.45 },
});
