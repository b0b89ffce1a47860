import { sendRequest } from './client';
import { listNotifications200Response } from './generated/schemas';

/** The background task runs without a session, so it passes `options` as `{baseUrl, token}`. */
export async function listNotifications(options) {
  const schema = listNotifications200Response;
  const { items } = await sendRequest({ url: '/notifications', schema, ...options });
  return items;
}

export function acknowledgeNotifications(ids, options) {
  const url = '/notifications/acknowledge';
  return sendRequest({ method: 'POST', url, data: { ids }, ...options });
}
