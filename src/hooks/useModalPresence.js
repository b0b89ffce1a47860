import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

const useModalStore = create(() => ({ openCount: 0 }));

function changeOpenCount(difference) {
  useModalStore.setState(({ openCount }) => ({ openCount: openCount + difference }));
}

/** Registers an open sheet or dialog, and dismisses the keyboard that would cover it. */
export function useModalPresence(isOpen) {
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    Keyboard.dismiss();
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, [isOpen]);
}

export function useHasOpenModal() {
  return useModalStore(({ openCount }) => openCount > 0);
}
