package api_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/dev/oidcprovider"
	"wardwell/server/dev/oidcprovider/providertest"
	"wardwell/server/internal/api"
	"wardwell/server/internal/apitest"
	"wardwell/server/internal/auth"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

const newUserEmail = "elena@example.org"

// signInFlow runs the steps of a sign-in one at a time.
type signInFlow struct {
	*apitest.Server

	t       *testing.T
	browser *apitest.Client
}

func newSignInFlow(t *testing.T, providerConfig oidcprovider.Config) signInFlow {
	t.Helper()
	server := apitest.NewServer(t, func(dependencies *api.Dependencies) {
		dependencies.Auth.OIDCClient = auth.NewOIDCClient(providertest.StartProvider(t, providerConfig))
	})
	return signInFlow{Server: server, t: t, browser: server.NewClient("")}
}

func (flow signInFlow) requestCallbackQuery(email string) url.Values {
	response := flow.browser.Get("/auth/authorize?" + providertest.BuildAuthorizationQuery().Encode())
	return providertest.SubmitSignInForm(flow.t, response.Header.Get("Location"), email)
}

func (flow signInFlow) sendCallback(query url.Values) *apitest.Response {
	return flow.browser.Get("/auth/callback?" + query.Encode())
}

func (flow signInFlow) requestCode() string {
	return readAppRedirect(flow.t, flow.sendCallback(flow.requestCallbackQuery(newUserEmail))).Get("code")
}

func (flow signInFlow) exchangeCode(code, codeVerifier string) *apitest.Response {
	return flow.browser.Post("/auth/session", contract.SessionRequest{Code: code, CodeVerifier: codeVerifier})
}

// readAppRedirect requires a redirect to the app with its state, and returns the rest of the query.
func readAppRedirect(t *testing.T, response *apitest.Response) url.Values {
	t.Helper()
	require.Equal(t, http.StatusFound, response.Status)
	redirectURI, rawQuery, _ := strings.Cut(response.Header.Get("Location"), "?")
	require.Equal(t, providertest.AppRedirectURI, redirectURI)
	query, err := url.ParseQuery(rawQuery)
	require.NoError(t, err)
	require.Equal(t, providertest.AppState, query.Get("state"))
	query.Del("state")
	return query
}

func TestSignInGivesASessionOfThePersonsAccount(t *testing.T) {
	t.Parallel()
	flow := newSignInFlow(t, oidcprovider.Config{})

	client := flow.NewClient(providertest.SignIn(t, flow.URL, newUserEmail))

	assert.Equal(t, newUserEmail, readOwnAccount(t, client).Email)
}

func TestAuthorizeRefusesAnInvalidParameterWithoutARedirect(t *testing.T) {
	t.Parallel()
	flow := newSignInFlow(t, oidcprovider.Config{})
	invalidValues := url.Values{
		"redirect_uri": {
			"", "https://another.example", "hospitalissue://auth/", "hospitalissue://auth?next=1",
			"hospitalissue://authx", "HOSPITALISSUE://auth", " hospitalissue://auth",
		},
		"state":                 {"", "\x00", "\xff", strings.Repeat("s", 513)},
		"code_challenge":        {"", "short"},
		"code_challenge_method": {"", "plain"},
	}
	for name, values := range invalidValues {
		for _, value := range values {
			query := providertest.BuildAuthorizationQuery()
			query.Set(name, value)

			response := flow.browser.Get("/auth/authorize?" + query.Encode())

			refusal := apitest.RequireError(t, response, http.StatusUnprocessableEntity, domain.CodeValidationFailed)
			assert.Contains(t, *refusal.Fields, name)
		}
	}
	assert.Zero(t, flow.CountRows("sign_in_requests"))
}

func TestAuthorizeReturnsToTheAppIfDiscoveryFails(t *testing.T) {
	t.Parallel()
	serverWithoutProvider := apitest.NewServer(t)
	query := providertest.BuildAuthorizationQuery()

	response := serverWithoutProvider.NewClient("").Get("/auth/authorize?" + query.Encode())

	assert.Equal(t, url.Values{"error": {"server_error"}}, readAppRedirect(t, response))
}

func TestCallbackRefusesAWrongState(t *testing.T) {
	t.Parallel()
	flow := newSignInFlow(t, oidcprovider.Config{})
	query := flow.requestCallbackQuery(newUserEmail)

	for _, state := range []string{"", "\x00", providertest.AppState} {
		query.Set("state", state)
		apitest.RequireError(t, flow.sendCallback(query), http.StatusBadRequest, domain.CodeInvalidGrant)
	}
}

func TestCallbackRefusesAReusedState(t *testing.T) {
	t.Parallel()
	flow := newSignInFlow(t, oidcprovider.Config{})
	query := flow.requestCallbackQuery(newUserEmail)
	flow.sendCallback(query)

	apitest.RequireError(t, flow.sendCallback(query), http.StatusBadRequest, domain.CodeInvalidGrant)
}

func TestCallbackRefusesAnExpiredState(t *testing.T) {
	t.Parallel()
	flow := newSignInFlow(t, oidcprovider.Config{})
	query := flow.requestCallbackQuery(newUserEmail)
	flow.Clock.Advance(domain.SignInRequestLifetime + time.Second)

	apitest.RequireError(t, flow.sendCallback(query), http.StatusBadRequest, domain.CodeInvalidGrant)
}

func TestCallbackIssuesNoCodeForAnInvalidIDToken(t *testing.T) {
	t.Parallel()
	for name, providerConfig := range map[string]oidcprovider.Config{
		"wrong nonce":    {ModifyClaims: func(claims map[string]any) { claims["nonce"] = "another" }},
		"wrong audience": {ModifyClaims: func(claims map[string]any) { claims["aud"] = "another" }},
		"unsigned":       {OmitSignature: true},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			flow := newSignInFlow(t, providerConfig)

			response := flow.sendCallback(flow.requestCallbackQuery(newUserEmail))

			assert.Equal(t, url.Values{"error": {"server_error"}}, readAppRedirect(t, response))
			assert.Zero(t, flow.CountRows("accounts WHERE email = $1", newUserEmail))
		})
	}
}

func TestCallbackReportsACancelledSignIn(t *testing.T) {
	t.Parallel()
	flow := newSignInFlow(t, oidcprovider.Config{})

	response := flow.sendCallback(flow.requestCallbackQuery(""))

	assert.Equal(t, url.Values{"error": {"access_denied"}}, readAppRedirect(t, response))
}

func TestCallbackReportsADeactivatedAccount(t *testing.T) {
	t.Parallel()
	flow := newSignInFlow(t, oidcprovider.Config{})
	record := domain.NewStaffRecord(flow.Hospital.ID, domain.StaffPatch{Email: new("ben@hospital.example")})
	require.NoError(t, flow.Store.CreateStaffMember(t.Context(), record))
	providertest.SignIn(t, flow.URL, record.Email)
	flow.ExecSQL(`UPDATE accounts SET active = false WHERE id = $1`, record.ID)

	response := flow.sendCallback(flow.requestCallbackQuery(record.Email))

	assert.Equal(t, url.Values{"error": {"account_deactivated"}}, readAppRedirect(t, response))
}

func TestSessionIsRefusedForAWrongVerifier(t *testing.T) {
	t.Parallel()
	flow := newSignInFlow(t, oidcprovider.Config{})

	response := flow.exchangeCode(flow.requestCode(), providertest.CodeVerifier+"x")

	apitest.RequireError(t, response, http.StatusBadRequest, domain.CodeInvalidGrant)
}

func TestSessionIsRefusedForAReusedCode(t *testing.T) {
	t.Parallel()
	flow := newSignInFlow(t, oidcprovider.Config{})
	code := flow.requestCode()
	require.Equal(t, http.StatusOK, flow.exchangeCode(code, providertest.CodeVerifier).Status)

	response := flow.exchangeCode(code, providertest.CodeVerifier)

	apitest.RequireError(t, response, http.StatusBadRequest, domain.CodeInvalidGrant)
}

func TestSignInCodeIsValidFor60Seconds(t *testing.T) {
	t.Parallel()
	flow := newSignInFlow(t, oidcprovider.Config{})
	statusByAge := map[time.Duration]int{59 * time.Second: http.StatusOK, 61 * time.Second: http.StatusBadRequest}

	for age, expected := range statusByAge {
		code := flow.requestCode()
		flow.Clock.Advance(age)
		assert.Equal(t, expected, flow.exchangeCode(code, providertest.CodeVerifier).Status, age)
	}
}

func TestSignInLogsNoSecretOrPersonalData(t *testing.T) {
	t.Parallel()
	flow := newSignInFlow(t, oidcprovider.Config{})
	query := flow.requestCallbackQuery(newUserEmail)

	code := readAppRedirect(t, flow.sendCallback(query)).Get("code")

	for _, value := range []string{query.Get("state"), query.Get("code"), code, newUserEmail, providertest.PersonName} {
		assert.NotContains(t, flow.ReadLogs(), value)
	}
}
