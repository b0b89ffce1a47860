import { useEffect, useEffectEvent } from 'react';

import { updateAccount } from '../api/account';
import { ApiError } from '../api/ApiError';
import { subscribeToServerEvents } from '../api/events';
import { useAccount } from './useAccount';
import { useIsOffline } from './useIsOffline';
import { useNotificationPrompt } from './useNotificationPrompt';
import { usePushPermission } from './usePushPermission';
import { useServices } from './useServices';

const CHECK_EVENT_TYPES = ['ready', 'notification'];

/** Registers this device for the signed-in account and keeps its notifications arriving. */
export function usePushDelivery() {
  const { crashReporter, pushGateway } = useServices();
  const account = useAccount();
  const isOffline = useIsOffline();
  const requestPermission = useNotificationPrompt();
  const { status, registerDevice } = usePushPermission();
  const isEmployee = account?.role === 'staff' || account?.role === 'admin';
  // Reacting to the value itself would make two devices of one account overwrite it in turn.
  const hasPushId = Boolean(account?.pushId);

  // A failed request is repeated on the next event or reconnection.
  const reportUnexpectedError = useEffectEvent((error) => {
    if (!(error instanceof ApiError)) {
      crashReporter.recordError(error);
    }
  });

  const startDelivery = useEffectEvent(async () => {
    const pushId = await registerDevice();
    if (pushId && pushId !== account?.pushId) {
      await updateAccount({ pushId });
    }
    await pushGateway.checkMessages();
  });

  // Users are asked after their first report instead.
  useEffect(() => {
    if (isEmployee) {
      requestPermission();
    }
  }, [isEmployee, requestPermission]);

  useEffect(() => {
    if (status === 'granted' && !isOffline) {
      startDelivery().catch((error) => reportUnexpectedError(error));
    }
  }, [status, isOffline, hasPushId]);

  useEffect(
    () =>
      subscribeToServerEvents(({ type }) => {
        if (CHECK_EVENT_TYPES.includes(type)) {
          pushGateway.checkMessages().catch((error) => reportUnexpectedError(error));
        }
      }),
    [pushGateway],
  );
}
