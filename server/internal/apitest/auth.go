package apitest

import (
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/api"
	"wardwell/server/internal/auth"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgrestest"
)

// Settings of every test server.
const (
	SessionSecret  = "a-session-secret-that-is-only-for-tests"
	AppRedirectURI = "hospitalissue://auth"
)

// newAuthDependencies configures no provider. Tests of the sign-in flow replace OIDCClient.
func newAuthDependencies(fixture *postgrestest.Fixture) api.AuthDependencies {
	return api.AuthDependencies{
		TokenSigner:     auth.NewTokenSigner(SessionSecret, fixture.Clock.Now),
		OIDCClient:      auth.NewOIDCClient(auth.OIDCConfig{}),
		AppRedirectURIs: []string{AppRedirectURI},
	}
}

// SignIn starts a session for account without the provider and returns its client.
func (s *Server) SignIn(account domain.Account) *Client {
	s.t.Helper()
	session, err := s.Store.CreateSession(s.t.Context(), account)
	require.NoError(s.t, err)
	token, err := s.Dependencies.Auth.TokenSigner.SignToken(session)
	require.NoError(s.t, err)
	return s.NewClient(token)
}
