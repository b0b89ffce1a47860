import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import SheetBackground from './SheetBackground';
import SheetHandle from './SheetHandle';

export const CLOSE_DURATION_MS = 200;
const TALL_SNAP_POINTS = ['84%'];
const FULL_SNAP_POINTS = ['100%'];

/** The backdrop and the sliding panel, with every way to close them. */
export default function SheetFrame({ isOpen, isTall, label, swipeToClose, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const tallSnapPoints = useIsWindowShort() ? FULL_SNAP_POINTS : TALL_SNAP_POINTS;
  const sheetRef = useRef(null);
  // Runs from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.get() + 1 }));

  function requestClose() {
    if (isOpen) {
      onClose();
    }
  }

  const handleBackPress = useEffectEvent(() => {
    requestClose();
    return isOpen;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current.snapToIndex(0);
    } else {
      Keyboard.dismiss();
      sheetRef.current.close({ duration: CLOSE_DURATION_MS });
    }
  }, [isOpen]);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      aria-hidden={!isOpen}
      onAccessibilityEscape={requestClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('common:close')}
          onPress={requestClose}
          style={styles.backdrop}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        // By default the panel is one accessibility element, which hides its children on iOS.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        snapPoints={isTall ? tallSnapPoints : undefined}
        enableDynamicSizing={!isTall}
        enablePanDownToClose={swipeToClose}
        topInset={insets.top + spacing.lg}
        keyboardBlurBehavior="restore"
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={requestClose}
      >
        {children}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  closing: { pointerEvents: 'none' },
});
