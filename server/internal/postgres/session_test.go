package postgres_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgrestest"
)

func TestDeleteExpiredSessionsKeepsCurrentRows(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	for _, state := range []string{"expired", "current"} {
		f.Clock.Advance(31 * 24 * time.Hour)
		require.NoError(t, f.Store.CreateSignInRequest(t.Context(), domain.SignInRequest{State: state}))
		_, err := f.Store.CreateSignInCode(t.Context(), f.Reporter.ID, "challenge")
		require.NoError(t, err)
		_, err = f.Store.CreateSession(t.Context(), f.Reporter)
		require.NoError(t, err)
	}

	require.NoError(t, f.Store.DeleteExpiredSessions(t.Context()))

	for _, table := range []string{"sessions", "sign_in_requests", "sign_in_codes"} {
		assert.Zero(t, f.CountRows(table+" WHERE expires_at < $1", f.Clock.Now()), table)
		assert.Equal(t, 1, f.CountRows(table), table)
	}
}

func TestSignInCodeIsStoredAsAHash(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)

	code, err := f.Store.CreateSignInCode(t.Context(), f.Reporter.ID, "challenge")

	require.NoError(t, err)
	assert.Equal(t, 1, f.CountRows("sign_in_codes WHERE code_hash = sha256($1)", []byte(code)))
}
