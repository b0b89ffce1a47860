import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTapStore } from '../stores/tapStore';

const DOUBLE_TAP_TIMEOUT_MS = 500;
const TAP_RADIUS = 28;

/**
 * Briefly covers the spot of a tap that `preventDoubleTap` recorded. The second tap of a double tap
 * would otherwise press what the first one moved there: a dialog's confirm button or the next row.
 */
export default function DoubleTapGuard() {
  const position = useTapStore((state) => state.position);

  useEffect(() => {
    if (!position) {
      return undefined;
    }
    const clearPosition = () => useTapStore.setState({ position: null });
    const timeoutId = setTimeout(clearPosition, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [position]);

  if (!position) {
    return null;
  }
  const offset = { left: position.x - TAP_RADIUS, top: position.y - TAP_RADIUS };
  return (
    <View style={[StyleSheet.absoluteFill, styles.window]}>
      <View collapsable={false} style={[styles.cover, offset]} />
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'box-none' },
  cover: { position: 'absolute', width: 2 * TAP_RADIUS, height: 2 * TAP_RADIUS },
});
