// Package postgrestest gives each test its own PostgreSQL database, a clock and fixtures.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

const defaultDatabaseURL = "postgres://localhost:5432/wardwell_dev?sslmode=disable"

// CreateDatabase returns the URL of a new, migrated database that is dropped after the test.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	templateName, err := prepareTemplateOnce()
	require.NoError(t, err)
	return cloneDatabase(t, templateName)
}

// CreateEmptyDatabase is CreateDatabase without the migrations.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return cloneDatabase(t, "template0")
}

func cloneDatabase(t testing.TB, templateName string) string {
	t.Helper()
	name := "wardwell_test_" + strings.ToLower(rand.Text())
	require.NoError(t, execOnServer("CREATE DATABASE "+name+" TEMPLATE "+templateName))
	t.Cleanup(func() {
		require.NoError(t, execOnServer("DROP DATABASE "+name+" WITH (FORCE)"))
	})
	databaseURL, err := formatDatabaseURL(name)
	require.NoError(t, err)
	return databaseURL
}

// formatDatabaseURL returns the URL of the named database on the server that DATABASE_URL names.
func formatDatabaseURL(name string) (string, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL))
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + name
	return databaseURL.String(), nil
}

func connectToServer(ctx context.Context) (*pgx.Conn, error) {
	databaseURL, err := formatDatabaseURL("postgres")
	if err != nil {
		return nil, err
	}
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("tests need PostgreSQL; start it or set DATABASE_URL: %w", err)
	}
	return connection, nil
}

func execOnServer(statement string) error {
	ctx := context.Background()
	connection, err := connectToServer(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}
