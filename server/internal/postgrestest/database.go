// Package postgrestest gives each test its own PostgreSQL database, a clock and fixtures.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/postgres"
)

const (
	defaultDatabaseURL = "postgres://localhost:5432/wardwell_dev?sslmode=disable"
	// reusedDatabaseCount also bounds the tests that run at once, which keeps their connections
	// within PostgreSQL's default limit on a machine with many cores.
	reusedDatabaseCount = 4
)

var (
	freeDatabaseIndexes = newIndexQueue()
	testsWithDatabase   sync.Map
)

func newIndexQueue() chan int {
	indexes := make(chan int, reusedDatabaseCount)
	for index := range reusedDatabaseCount {
		indexes <- index
	}
	return indexes
}

// CreateDatabase returns the URL of a migrated database without rows that no other test is using.
// A test may call it once.
//
// Dropping a database forces a checkpoint, which takes much longer than a typical test. So the
// databases wardwell_test_<role OID>_<index> are kept and reused, by later runs of the same role
// too. One is recreated only if the migrations have changed or a test has altered its schema.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	server, name := reserveDatabase(t)
	databaseURL := formatDatabaseURL(t, name)

	terminateConnections(t, server, name)
	if err := resetDatabase(t.Context(), databaseURL); err != nil {
		dropDatabase(t, server, name)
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
	t.Cleanup(func() { dropDatabase(t, server, name) })
	return formatDatabaseURL(t, name)
}

// reserveDatabase waits for a reused database that no test of any process holds. The reservation
// lasts until the test ends.
func reserveDatabase(t testing.TB) (server *pgx.Conn, name string) {
	t.Helper()
	_, hasDatabase := testsWithDatabase.LoadOrStore(t, true)
	require.False(t, hasDatabase, "a test that waits for a second database can deadlock; use subtests")
	index := <-freeDatabaseIndexes
	t.Cleanup(func() {
		testsWithDatabase.Delete(t)
		freeDatabaseIndexes <- index
	})

	server = connectToServer(t)
	const nameQuery = `SELECT format('wardwell_test_%s_%s', oid, $1::integer) FROM pg_roles WHERE rolname = current_user`
	require.NoError(t, server.QueryRow(t.Context(), nameQuery, index).Scan(&name))
	execStatement(t, server, `SELECT pg_advisory_lock(hashtext($1))`, name)
	return server, name
}

func terminateConnections(t testing.TB, server *pgx.Conn, name string) {
	t.Helper()
	execStatement(t, server,
		`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user`, name)
}

// dropDatabase avoids WITH (FORCE), which can be denied to a role that is not a superuser while
// autovacuum runs.
func dropDatabase(t testing.TB, server *pgx.Conn, name string) {
	t.Helper()
	terminateConnections(t, server, name)
	execStatement(t, server, "DROP DATABASE IF EXISTS "+name)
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
