package api_test

import (
	"encoding/base64"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
)

func requireSignedOut(t *testing.T, client *apitest.Client) {
	t.Helper()
	apitest.RequireError(t, client.Get("/me"), http.StatusUnauthorized, domain.CodeUnauthenticated)
}

func TestMissingOrMalformedTokenIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, token := range []string{"", "token", "a.b.c"} {
		requireSignedOut(t, server.NewClient(token))
	}
}

func TestUnsignedTokenOfARealSessionIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	header := base64.RawURLEncoding.EncodeToString([]byte(`{"alg":"none","typ":"JWT"}`))
	payload := strings.Split(server.SignIn(server.Admin).Token, ".")[1]

	requireSignedOut(t, server.NewClient(header+"."+payload+"."))
}

func TestSessionLasts30DaysForUsersAnd7ForOthers(t *testing.T) {
	t.Parallel()
	const day = 24 * time.Hour
	server := apitest.NewServer(t)
	lifetimes := map[*domain.Account]time.Duration{
		&server.Reporter: 30 * day,
		&server.Staff:    7 * day,
		&server.Admin:    7 * day,
	}

	for account, lifetime := range lifetimes {
		client := server.SignIn(*account)
		server.Clock.Advance(lifetime - time.Second)
		assert.Equal(t, http.StatusOK, client.Get("/me").Status)
		server.Clock.Advance(2 * time.Second)
		requireSignedOut(t, client)
	}
}

func TestDeactivationAppliesToAnExistingSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Staff)

	server.SignIn(server.Admin).Patch("/staff/"+server.Staff.ID.String(), map[string]any{"active": false})

	apitest.RequireError(t, client.Get("/me"), http.StatusUnauthorized, domain.CodeAccountDeactivated)
}

func TestRoleChangeAppliesToAnExistingSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Staff)

	server.SignIn(server.Admin).Patch("/staff/"+server.Staff.ID.String(), map[string]any{"role": "admin"})

	assert.Equal(t, domain.RoleAdmin, readOwnAccount(t, client).Role)
}

func TestDatabaseOutageDoesNotSignAnyoneOut(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Reporter)

	server.Store.Pool().Close()

	apitest.RequireError(t, client.Get("/me"), http.StatusServiceUnavailable, domain.CodeServiceUnavailable)
}

func TestSignOutEndsOnlyThatSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, otherClient := server.SignIn(server.Staff), server.SignIn(server.Staff)

	require.Equal(t, http.StatusNoContent, client.Delete("/auth/session").Status)

	requireSignedOut(t, client)
	assert.Equal(t, http.StatusOK, otherClient.Get("/me").Status)
}
