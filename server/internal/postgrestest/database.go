// Package postgrestest gives each test its own PostgreSQL database, a clock and fixtures.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strconv"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/postgres"
)

const defaultDatabaseURL = "postgres://localhost:5432/wardwell_dev?sslmode=disable"

// CreateDatabase returns the URL of a migrated database without rows that no other test is using.
//
// Dropping a database forces a checkpoint, which takes much longer than a typical test. So the
// databases wardwell_test_0, wardwell_test_1 and so on are kept and reused, by later runs too. One
// is recreated only if the migrations have changed or a test has altered its schema.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	server := connectToServer(t)
	name := reserveDatabaseName(t, server)
	databaseURL := formatDatabaseURL(t, name)
	execStatement(t, server, `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = $1 AND backend_type = 'client backend'`, name)

	if err := resetDatabase(t.Context(), databaseURL); err != nil {
		execStatement(t, server, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)")
		createNamedDatabase(t, server, name)
		require.NoError(t, postgres.Migrate(t.Context(), databaseURL))
		require.NoError(t, recordSchemaChecksum(t.Context(), databaseURL))
	}
	return databaseURL
}

// CreateEmptyDatabase returns the URL of a database without a schema. It is dropped after the test.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	server := connectToServer(t)
	name := "wardwell_test_" + strings.ToLower(rand.Text())
	createNamedDatabase(t, server, name)
	t.Cleanup(func() { execStatement(t, server, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)") })
	return formatDatabaseURL(t, name)
}

// reserveDatabaseName returns the first name that no test of any process holds. The reservation
// lasts as long as the connection.
func reserveDatabaseName(t testing.TB, server *pgx.Conn) string {
	t.Helper()
	for index := 0; ; index++ {
		name := "wardwell_test_" + strconv.Itoa(index)
		var isReserved bool
		row := server.QueryRow(t.Context(), `SELECT pg_try_advisory_lock(hashtext($1))`, name)
		require.NoError(t, row.Scan(&isReserved))
		if isReserved {
			return name
		}
	}
}

func createNamedDatabase(t testing.TB, server *pgx.Conn, name string) {
	t.Helper()
	execStatement(t, server, "CREATE DATABASE "+name+" TEMPLATE template0 ENCODING UTF8")
	execStatement(t, server, "ALTER DATABASE "+name+" SET synchronous_commit = off")
}

// formatDatabaseURL returns the URL of the named database on the server that DATABASE_URL names.
func formatDatabaseURL(t testing.TB, name string) string {
	t.Helper()
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	require.NoError(t, err, "DATABASE_URL must be a URL")
	databaseURL.Path = "/" + name
	return databaseURL.String()
}

// connectToServer connects to the maintenance database until the test ends.
func connectToServer(t testing.TB) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), formatDatabaseURL(t, "postgres"))
	require.NoError(t, err, "tests need PostgreSQL: start it or set DATABASE_URL")
	t.Cleanup(func() { _ = connection.Close(context.WithoutCancel(t.Context())) })
	return connection
}

// execStatement also works in a cleanup function, where the test's context is already cancelled.
func execStatement(t testing.TB, connection *pgx.Conn, statement string, arguments ...any) {
	t.Helper()
	_, err := connection.Exec(context.WithoutCancel(t.Context()), statement, arguments...)
	require.NoError(t, err)
}
