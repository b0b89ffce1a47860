import { useEffect, useEffectEvent, useState } from 'react';

import { usePushDelivery } from '../../hooks/usePushDelivery';
import { useServices } from '../../hooks/useServices';
import NotificationBanner from './NotificationBanner';

const BANNER_DURATION_MS = 6000;

/** Shows pushes as a banner, and calls `onOpen({issueId})` for a tapped banner or notification. */
export default function NotificationHost({ onOpen }) {
  const { haptics, pushGateway } = useServices();
  const [messages, setMessages] = useState([]);
  const latestMessage = messages.at(-1);
  const handleOpen = useEffectEvent(onOpen);

  useEffect(
    () => pushGateway.onMessage((message) => setMessages((earlier) => [...earlier, message])),
    [pushGateway],
  );
  useEffect(() => pushGateway.onOpen((target) => handleOpen(target)), [pushGateway]);
  usePushDelivery();

  useEffect(() => {
    if (!latestMessage) {
      return undefined;
    }
    haptics.notifySelection();
    const timer = setTimeout(() => setMessages([]), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [haptics, latestMessage]);

  function openLatestMessage() {
    setMessages([]);
    onOpen({ issueId: latestMessage.issueId });
  }

  if (!latestMessage) {
    return null;
  }
  return (
    <NotificationBanner
      message={latestMessage}
      earlierCount={messages.length - 1}
      onPress={openLatestMessage}
      onDismiss={() => setMessages([])}
    />
  );
}
