import { sendRequest } from './client';
import { createSession200Response } from './generated/schemas';

export function createSession({ code, codeVerifier }) {
  return sendRequest({
    method: 'POST',
    url: '/auth/session',
    data: { code, codeVerifier },
    token: null,
    schema: createSession200Response,
  });
}

export function deleteSession(token) {
  return sendRequest({ method: 'DELETE', url: '/auth/session', token });
}
