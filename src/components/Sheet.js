import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Portal } from 'react-native-paper';

import { useModalPresence } from '../hooks/useModalPresence';
import SheetContent from './bottomSheet/SheetContent';
import SheetFrame, { CLOSE_DURATION_MS } from './bottomSheet/SheetFrame';

/**
 * A bottom sheet that fits `children`. With `listProps` it is tall, and the list scrolls between
 * `children` and the pinned `footer`. Pass `swipeToClose={false}` if `onClose` may keep it open.
 */
export default function Sheet({ visible, onClose, swipeToClose = true, ...contentProps }) {
  // The portal is above the navigator, so it would also cover a screen opened by a notification.
  const isOpen = useIsFocused() && Boolean(visible);
  const [isMounted, setIsMounted] = useState(isOpen);
  useModalPresence(isOpen);

  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (isOpen || !isMounted) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIsMounted(false), CLOSE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpen, isMounted]);

  if (!isMounted) {
    return null;
  }
  return (
    <Portal>
      <SheetFrame
        isOpen={isOpen}
        isTall={Boolean(contentProps.listProps)}
        label={contentProps.title}
        swipeToClose={swipeToClose}
        onClose={onClose}
      >
        <SheetContent isOpen={isOpen} {...contentProps} />
      </SheetFrame>
    </Portal>
  );
}
