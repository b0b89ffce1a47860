package main

import (
	"errors"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/app"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgrestest"
)

// prepareDatabase runs the database steps of a start, and reports whether they seeded it.
func prepareDatabase(t *testing.T, databaseURL string, shouldReset bool) (wasSeeded bool) {
	t.Helper()
	require.NoError(t, createDatabase(t.Context(), databaseURL, shouldReset))
	config := app.Config{DatabaseConfig: app.DatabaseConfig{DatabaseURL: databaseURL}}
	require.NoError(t, prepareData(t.Context(), config, func() error {
		wasSeeded = true
		return nil
	}))
	return wasSeeded
}

func newMarkedFixture(t *testing.T) *postgrestest.Fixture {
	t.Helper()
	f := postgrestest.NewFixture(t)
	f.ExecSQL(createMarkerStatement)
	return f
}

func TestMissingDatabaseIsCreated(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateEmptyDatabase(t)
	config, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err)
	postgrestest.NewFixture(t).ExecSQL("DROP DATABASE " + config.Database)

	assert.True(t, prepareDatabase(t, databaseURL, false))
}

func TestDatabaseIsSeededAgainOnlyAfterAReset(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateEmptyDatabase(t)
	require.True(t, prepareDatabase(t, databaseURL, false))

	assert.False(t, prepareDatabase(t, databaseURL, false))
	assert.True(t, prepareDatabase(t, databaseURL, true))
}

func TestInterruptedSeedIsDiscarded(t *testing.T) {
	t.Parallel()
	f := newMarkedFixture(t)

	for _, result := range []error{errors.New("interrupted"), nil} {
		require.Equal(t, result, seedOnce(t.Context(), f.Store, func() error {
			f.CreateHospital("UTC")
			return result
		}))
	}

	assert.Equal(t, 1, f.CountRows("hospitals"))
}

func TestProductionDatabaseIsNotReset(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)

	err := createDatabase(t.Context(), f.DatabaseURL, true)

	require.ErrorContains(t, err, "tables that the dev server did not create")
	assert.Equal(t, 1, f.CountRows("hospitals"))
}

func TestAccountsSurviveAChangeOfNetworkAddress(t *testing.T) {
	t.Parallel()
	f := newMarkedFixture(t)
	config := app.Config{DatabaseConfig: app.DatabaseConfig{DatabaseURL: f.DatabaseURL}, OIDCIssuerURL: "http://office"}
	var expected domain.Account
	require.NoError(t, prepareData(t.Context(), config, func() (err error) {
		expected, err = f.Store.ResolveAccount(t.Context(), domain.Identity{Issuer: "http://home", Subject: "elena"})
		return err
	}))

	actual, err := f.Store.ResolveAccount(t.Context(), domain.Identity{Issuer: "http://office", Subject: "elena"})

	require.NoError(t, err)
	assert.Equal(t, expected.ID, actual.ID)
}

func TestConnectionFailureIsOneLineThatNamesTheSetting(t *testing.T) {
	t.Parallel()
	otherService := httptest.NewUnstartedServer(http.NotFoundHandler())
	otherService.Config.ReadHeaderTimeout = 50 * time.Millisecond
	otherService.Start()
	defer otherService.Close()

	err := createDatabase(t.Context(), "postgres://"+otherService.Listener.Addr().String()+"/wardwell_dev", false)

	require.ErrorContains(t, err, "set DATABASE_URL")
	assert.NotContains(t, err.Error(), "\n")
}
