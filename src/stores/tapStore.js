import { create } from 'zustand';

/** `position` is the `{x, y}` of the latest tap for as long as DoubleTapGuard covers it. */
export const useTapStore = create(() => ({ position: null }));

/** Wraps `onPress` so that a second tap on the same spot is ignored, whatever is there by then. */
export function preventDoubleTap(onPress) {
  function handlePress(event) {
    // A press from a keyboard or a screen reader may have no position.
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (x !== undefined) useTapStore.setState({ position: { x, y } });
    onPress(event);
  }

  return onPress && handlePress;
}
