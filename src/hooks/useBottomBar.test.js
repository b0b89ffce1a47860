import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { useBottomBarHeight, useBottomBarLayout } from './useBottomBar';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

beforeEach(() => useIsFocused.mockReturnValue(true));

function renderBar(height) {
  const bar = renderHook(useBottomBarLayout);
  act(() => bar.result.current({ nativeEvent: { layout: { height } } }));
  return bar;
}

function getBarHeight() {
  return renderHook(useBottomBarHeight).result.current;
}

test("returns the height of the focused screen's bar", () => {
  renderBar(102);

  expect(getBarHeight()).toBe(102);
});

test('ignores the bar of a screen that has lost focus', () => {
  const bar = renderBar(102);

  useIsFocused.mockReturnValue(false);
  bar.rerender();

  expect(getBarHeight()).toBe(0);
});

test('keeps the remaining bar when another unmounts', () => {
  renderBar(98);

  renderBar(102).unmount();

  expect(getBarHeight()).toBe(98);
});
