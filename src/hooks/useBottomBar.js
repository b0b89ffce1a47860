import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { create } from 'zustand';

const useBottomBarStore = create(() => ({ bars: [] }));

function registerBar(bar) {
  useBottomBarStore.setState(({ bars }) => ({ bars: [...bars, bar] }));
  return function unregisterBar() {
    useBottomBarStore.setState(({ bars }) => ({ bars: bars.filter((other) => other !== bar) }));
  };
}

/** Returns the `onLayout` handler of a bar at the window's bottom edge that snackbars must clear. */
export function useBottomBarLayout() {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => (isFocused ? registerBar({ height }) : undefined), [isFocused, height]);

  return (event) => setHeight(event.nativeEvent.layout.height);
}

/** Returns the height of the focused screen's bottom bar, or 0 if it has none. */
export function useBottomBarHeight() {
  return useBottomBarStore(({ bars }) => Math.max(0, ...bars.map(({ height }) => height)));
}
