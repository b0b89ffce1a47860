import { API_URL } from './addresses';

/** Calls the API as `account` (anonymously if null) and returns the JSON body. Throws unless 2xx. */
export async function callApi(account, method, path, body) {
  const isJson = body !== undefined && !(body instanceof FormData) && !(body instanceof Blob);
  const response = await fetch(`${API_URL}${path}`, {
    method,
    headers: {
      ...(account && { Authorization: `Bearer ${account.token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : undefined;
}
