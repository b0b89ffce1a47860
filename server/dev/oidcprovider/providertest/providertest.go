// Package providertest runs the stand-in provider in tests and acts as the browser of a sign-in.
package providertest

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/oauth2"

	"wardwell/server/dev/oidcprovider"
	"wardwell/server/internal/auth"
)

// The values that the simulated app and browser use. No request is sent to PublicURL.
const (
	PublicURL      = "https://wardwell.example"
	AppRedirectURI = "hospitalissue://auth"
	AppState       = "state of the app & more"
	CodeVerifier   = "a-code-verifier-with-at-least-43-characters"
	PersonName     = "Elena Brooks"
)

// StartProvider serves a provider until the test ends and returns its client's registration. It
// sets the URLs and credentials of config.
func StartProvider(t *testing.T, config oidcprovider.Config) auth.OIDCConfig {
	t.Helper()
	server := httptest.NewUnstartedServer(nil)
	t.Cleanup(server.Close)
	config.IssuerURL, config.RedirectURL = "http://"+server.Listener.Addr().String(), PublicURL+"/auth/callback"
	config.ClientID, config.ClientSecret = "test-client", "test-secret"
	provider, err := oidcprovider.New(config)
	require.NoError(t, err)
	server.Config.Handler = provider
	server.Start()
	return auth.OIDCConfig{
		IssuerURL:    config.IssuerURL,
		ClientID:     config.ClientID,
		ClientSecret: config.ClientSecret,
		RedirectURL:  config.RedirectURL,
	}
}

// BuildAuthorizationQuery returns a valid query for GET /auth/authorize.
func BuildAuthorizationQuery() url.Values {
	return url.Values{
		"redirect_uri":          {AppRedirectURI},
		"state":                 {AppState},
		"code_challenge":        {oauth2.S256ChallengeFromVerifier(CodeVerifier)},
		"code_challenge_method": {"S256"},
	}
}

// SubmitSignInForm signs in as email on the provider's page, or cancels if email is empty, and
// returns the query for GET /auth/callback.
func SubmitSignInForm(t *testing.T, authorizationURL, email string) url.Values {
	t.Helper()
	form := url.Values{"email": {email}, "name": {PersonName}}
	location, _ := sendRequest(t, http.MethodPost, authorizationURL, "application/x-www-form-urlencoded", form.Encode())
	return location.Query()
}

// SignIn runs the whole flow against the server at serverURL and returns the session token.
func SignIn(t *testing.T, serverURL, email string) string {
	t.Helper()
	authorizationQuery := BuildAuthorizationQuery()
	providerURL, _ := sendRequest(t, http.MethodGet, serverURL+"/auth/authorize?"+authorizationQuery.Encode(), "", "")
	callbackQuery := SubmitSignInForm(t, providerURL.String(), email)
	appURL, _ := sendRequest(t, http.MethodGet, serverURL+"/auth/callback?"+callbackQuery.Encode(), "", "")
	require.Empty(t, appURL.Query().Get("error"))

	sessionRequest := fmt.Sprintf(`{"code":%q,"codeVerifier":%q}`, appURL.Query().Get("code"), CodeVerifier)
	_, body := sendRequest(t, http.MethodPost, serverURL+"/auth/session", "application/json", sessionRequest)
	var session map[string]string
	require.NoError(t, json.Unmarshal(body, &session))
	return session["token"]
}

// sendRequest does not follow redirects, and fails the test on an error status.
func sendRequest(t *testing.T, method, target, contentType, content string) (location *url.URL, body []byte) {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, target, strings.NewReader(content))
	require.NoError(t, err)
	request.Header.Set("Content-Type", contentType)
	response, err := (&http.Transport{DisableKeepAlives: true}).RoundTrip(request)
	require.NoError(t, err)
	defer response.Body.Close()

	body, err = io.ReadAll(response.Body)
	require.NoError(t, err)
	require.Less(t, response.StatusCode, http.StatusBadRequest, "%s %s: %s", method, target, body)
	location, err = url.Parse(response.Header.Get("Location"))
	require.NoError(t, err)
	return location, body
}
