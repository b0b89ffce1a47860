/** For requests that a native module makes, which bypass the axios client. */
export function buildAuthorizationHeaders(token) {
  return { Authorization: `Bearer ${token}` };
}
