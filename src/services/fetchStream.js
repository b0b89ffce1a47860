import { fetch } from 'expo/fetch';

/** Resolves to a Response whose body can be read while it arrives. */
export function fetchStream(url, options) {
  return fetch(url, options);
}
