import { sendRequest } from './client';
import { checkHealth200Response } from './generated/schemas';

const HEALTH_TIMEOUT_MS = 5000;

export function checkHealth() {
  return sendRequest({
    url: '/healthz',
    token: null,
    timeout: HEALTH_TIMEOUT_MS,
    schema: checkHealth200Response,
  });
}
