import { useCallback, useState } from 'react';

/**
 * Controls a sheet whose props are fixed by `openSheet(props)`. `sheetProps` is null before the
 * first opening. `sheetKey` changes with each opening, so the sheet starts with fresh state.
 */
export function useSheetState(name) {
  const [state, setState] = useState({ openCount: 0, visible: false, props: null });
  const { openCount, visible, props } = state;

  const openSheet = useCallback((nextProps) => {
    setState((previous) => ({
      openCount: previous.openCount + 1,
      visible: true,
      props: nextProps,
    }));
  }, []);

  // A request that finishes late must not close a later opening.
  function closeSheet() {
    setState((current) =>
      current.openCount === openCount ? { ...current, visible: false } : current,
    );
  }

  return {
    openSheet,
    sheetKey: `${name}:${openCount}`,
    sheetProps: props && { ...props, visible, onClose: closeSheet },
  };
}
