package auth_test

import (
	"context"
	"maps"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/dev/oidcprovider"
	"wardwell/server/dev/oidcprovider/providertest"
	"wardwell/server/internal/auth"
	"wardwell/server/internal/domain"
)

const email = "elena@example.org"

var signInRequest = domain.SignInRequest{State: "state", Nonce: "nonce", CodeVerifier: providertest.CodeVerifier}

func requestCode(t *testing.T, client *auth.OIDCClient) string {
	t.Helper()
	authorizationURL, err := client.BuildAuthorizationURL(t.Context(), signInRequest)
	require.NoError(t, err)
	return providertest.SubmitSignInForm(t, authorizationURL, email).Get("code")
}

// signInWithClaims signs in at a provider that overrides claims of the ID token.
func signInWithClaims(t *testing.T, overrides map[string]any) (domain.Identity, error) {
	t.Helper()
	client := auth.NewOIDCClient(providertest.StartProvider(t, oidcprovider.Config{
		ModifyClaims: func(claims map[string]any) { maps.Copy(claims, overrides) },
	}))
	return client.ExchangeCode(t.Context(), signInRequest, requestCode(t, client))
}

func TestExchangeCodeReturnsTheIdentity(t *testing.T) {
	t.Parallel()
	config := providertest.StartProvider(t, oidcprovider.Config{})
	client := auth.NewOIDCClient(config)

	actual, err := client.ExchangeCode(t.Context(), signInRequest, requestCode(t, client))

	require.NoError(t, err)
	expected := domain.Identity{
		Issuer: config.IssuerURL, Subject: email, Name: providertest.PersonName, Email: email, IsEmailVerified: true,
	}
	assert.Equal(t, expected, actual)
}

func TestAuthorizationURLAsksTheProviderToPrompt(t *testing.T) {
	t.Parallel()
	client := auth.NewOIDCClient(providertest.StartProvider(t, oidcprovider.Config{}))

	authorizationURL, err := client.BuildAuthorizationURL(t.Context(), signInRequest)

	require.NoError(t, err)
	assert.Contains(t, authorizationURL, "prompt=login")
}

func TestDiscoveryIsRetriedAfterAFailure(t *testing.T) {
	t.Parallel()
	client := auth.NewOIDCClient(providertest.StartProvider(t, oidcprovider.Config{}))
	cancelledCtx, cancel := context.WithCancel(t.Context())
	cancel()
	_, err := client.BuildAuthorizationURL(cancelledCtx, signInRequest)
	require.Error(t, err)

	_, err = client.BuildAuthorizationURL(t.Context(), signInRequest)

	assert.NoError(t, err)
}

func TestExchangeCodeRefusesAWrongClaim(t *testing.T) {
	t.Parallel()
	overridesByExpectedError := map[string]map[string]any{
		"nonce":              {"nonce": "another nonce"},
		"audience":           {"aud": "another-client"},
		"different provider": {"iss": "https://another.example"},
		"expired":            {"exp": time.Now().Add(-time.Hour).Unix()},
		"no sub claim":       {"sub": ""},
	}
	for expectedError, overrides := range overridesByExpectedError {
		t.Run(expectedError, func(t *testing.T) {
			t.Parallel()
			_, err := signInWithClaims(t, overrides)

			assert.ErrorContains(t, err, expectedError)
		})
	}
}

func TestExchangeCodeRefusesAnUnsignedIDToken(t *testing.T) {
	t.Parallel()
	client := auth.NewOIDCClient(providertest.StartProvider(t, oidcprovider.Config{OmitSignature: true}))

	_, err := client.ExchangeCode(t.Context(), signInRequest, requestCode(t, client))

	assert.ErrorContains(t, err, `algorithm "none"`)
}

func TestExchangeCodeFailsWithAnotherCodeVerifier(t *testing.T) {
	t.Parallel()
	client := auth.NewOIDCClient(providertest.StartProvider(t, oidcprovider.Config{}))
	otherRequest := signInRequest
	otherRequest.CodeVerifier += "-changed"

	_, err := client.ExchangeCode(t.Context(), otherRequest, requestCode(t, client))

	assert.ErrorContains(t, err, "invalid_grant")
}

func TestEmailIsVerifiedOnlyIfAClaimSaysSo(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		claims   map[string]any
		expected bool
	}{
		"email_verified false":   {map[string]any{"email_verified": false}, false},
		`email_verified "false"`: {map[string]any{"email_verified": "false"}, false},
		`email_verified "true"`:  {map[string]any{"email_verified": "true"}, true},
		"xms_edov true":          {map[string]any{"email_verified": nil, "xms_edov": true}, true},
		`xms_edov "1"`:           {map[string]any{"email_verified": nil, "xms_edov": "1"}, true},
		"xms_edov false":         {map[string]any{"email_verified": nil, "xms_edov": false}, false},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			identity, err := signInWithClaims(t, testCase.claims)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, identity.IsEmailVerified)
		})
	}
}

func TestProfileComesFromUserInfoIfTheIDTokenHasNone(t *testing.T) {
	t.Parallel()
	identity, err := signInWithClaims(t, map[string]any{"email": nil, "email_verified": nil})

	require.NoError(t, err)
	assert.Equal(t, email, identity.Email)
	assert.True(t, identity.IsEmailVerified)
}

func TestUserInfoOfAnotherSubjectIsRefused(t *testing.T) {
	t.Parallel()
	_, err := signInWithClaims(t, map[string]any{"sub": "another subject", "email_verified": nil})

	assert.ErrorContains(t, err, "sub claim of UserInfo")
}
