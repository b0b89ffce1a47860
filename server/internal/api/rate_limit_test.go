package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/api"
	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
)

func newRateLimitedServer(t *testing.T) *apitest.Server {
	t.Helper()
	return apitest.NewServer(t, func(dependencies *api.Dependencies) {
		dependencies.RateLimits = api.RateLimits{PerAccount: 1, PerAddress: 1}
	})
}

func TestRateLimitCoversAllSessionsOfAnAccount(t *testing.T) {
	t.Parallel()
	server := newRateLimitedServer(t)
	server.SignIn(server.Reporter).Get("/me")

	response := server.SignIn(server.Reporter).Get("/issues")

	apitest.RequireError(t, response, http.StatusTooManyRequests, domain.CodeRateLimited)
	assert.Equal(t, "60", response.Header.Get("Retry-After"))
}

func TestAccountsAtOneAddressHaveSeparateRateLimits(t *testing.T) {
	t.Parallel()
	server := newRateLimitedServer(t)

	for _, account := range []domain.Account{server.Reporter, server.Staff, server.Admin} {
		assert.Equal(t, http.StatusOK, server.SignIn(account).Get("/me").Status)
	}
}

func TestSignInIsRateLimitedByAddress(t *testing.T) {
	t.Parallel()
	client := newRateLimitedServer(t).NewClient("")
	client.Get("/auth/authorize")

	apitest.RequireError(t, client.Get("/auth/authorize"), http.StatusTooManyRequests, domain.CodeRateLimited)
}
