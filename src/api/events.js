import { createParser } from 'eventsource-parser';

import { buildApiUrl, buildAuthHeaders, parseTextResponse } from './client';
import { runUntilStalled } from './stallTimeout';

const listeners = new Set();

/** Calls `listener({type, data})` for each event of the signed-in account's stream. */
export function subscribeToServerEvents(listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

function publishServerEvent(message) {
  const event = { type: message.event, data: JSON.parse(message.data) };
  listeners.forEach((listener) => listener(event));
}

/** Publishes events until the server ends the stream. Rejects if it breaks or falls silent. */
export function readEventStream({ fetchStream, token, signal }) {
  async function transferEvents(transfer) {
    const response = await fetchStream(buildApiUrl('/events'), {
      headers: { Accept: 'text/event-stream', ...buildAuthHeaders(token) },
      signal: transfer.signal,
    });
    if (response.status !== 200) {
      return parseTextResponse({ status: response.status, body: await response.text() }, { token });
    }

    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent: publishServerEvent });
    for (;;) {
      const { done, value } = await reader.read();
      if (done || transfer.signal.aborted) return undefined;
      transfer.reportActivity();
      parser.feed(decoder.decode(value, { stream: true }));
    }
  }

  return runUntilStalled(transferEvents, signal);
}
