package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
)

func TestHealthCheckDoesNotNeedTheDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Store.Pool().Close()

	assert.Equal(t, http.StatusOK, server.NewClient("").Get("/healthz").Status)
}

func TestMigratedDatabaseIsReady(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, http.StatusOK, server.NewClient("").Get("/readyz").Status)
}

func TestDatabaseWithoutEveryMigrationIsNotReady(t *testing.T) {
	t.Parallel()
	for name, statement := range map[string]string{
		"never migrated":   `DROP TABLE schema_migrations`,
		"older version":    `UPDATE schema_migrations SET version = version - 1`,
		"failed migration": `UPDATE schema_migrations SET dirty = true`,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.NewServer(t)
			server.ExecSQL(statement)

			response := server.NewClient("").Get("/readyz")

			apitest.RequireError(t, response, http.StatusServiceUnavailable, domain.CodeServiceUnavailable)
		})
	}
}
