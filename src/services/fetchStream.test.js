import { fetch } from 'expo/fetch';

import { fetchStream } from './fetchStream';

jest.mock('expo/fetch', () => ({ fetch: jest.fn(async () => 'response') }));

test("passes the headers and the signal to Expo's streaming fetch", async () => {
  const options = {
    headers: { Accept: 'text/event-stream' },
    signal: new AbortController().signal,
  };

  expect(await fetchStream('http://localhost:8080/events', options)).toBe('response');
  expect(fetch).toHaveBeenCalledWith('http://localhost:8080/events', options);
});
