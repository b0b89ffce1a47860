import { useRef } from 'react';

import { useServices } from './useServices';

/**
 * Brings a form's error into view. `focusError(name)` focuses the input whose `ref` is
 * `registerInput(name)`. Without such an input it scrolls `scrollRef` to the top.
 */
export function useErrorFocus() {
  const { haptics } = useServices();
  const scrollRef = useRef(null);
  const inputsRef = useRef({});

  function registerInput(name) {
    return (input) => {
      inputsRef.current[name] = input;
    };
  }

  function focusError(name) {
    haptics.notifyError();
    const input = inputsRef.current[name];
    if (input) {
      input.focus();
    } else {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }

  return { scrollRef, registerInput, focusError };
}
