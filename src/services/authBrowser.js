import { AuthRequest, makeRedirectUri } from 'expo-auth-session';

// iOS then keeps no provider cookies for the next person on a shared phone.
const PROMPT_OPTIONS = { preferEphemeralSession: true };

export function createAuthBrowser({ apiUrl }) {
  /** Runs the authorization code flow with PKCE in the system browser. */
  async function requestAuthorizationCode() {
    const request = new AuthRequest({
      clientId: 'wardwell',
      redirectUri: makeRedirectUri({ native: 'hospitalissue://auth', path: 'auth' }),
      usePKCE: true,
    });
    const discovery = { authorizationEndpoint: `${apiUrl}/auth/authorize` };
    const result = await request.promptAsync(discovery, PROMPT_OPTIONS);

    if (result.type === 'success') {
      return { type: 'success', code: result.params.code, codeVerifier: request.codeVerifier };
    }
    if (result.type === 'error') {
      return { type: 'error', errorCode: result.error.code };
    }
    return { type: 'cancelled' };
  }

  return { requestAuthorizationCode };
}
