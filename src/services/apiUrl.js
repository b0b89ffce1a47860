/** Validates the value of EXPO_PUBLIC_API_URL and returns it without a trailing slash. */
export function parseApiUrl(value) {
  const apiUrl = value?.trim().replace(/\/+$/, '') ?? '';
  if (!/^https?:\/\/\S+$/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's http or https address, got ${JSON.stringify(value)}`,
    );
  }
  return apiUrl;
}
