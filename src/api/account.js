import { sendRequest } from './client';
import { getAccount200Response, updateAccount200Response } from './generated/schemas';

export function getAccount(options) {
  return sendRequest({ url: '/me', schema: getAccount200Response, ...options });
}

export function updateAccount(patch) {
  return sendRequest({
    method: 'PATCH',
    url: '/me',
    data: patch,
    schema: updateAccount200Response,
  });
}

export function deleteAccount() {
  return sendRequest({ method: 'DELETE', url: '/me' });
}
