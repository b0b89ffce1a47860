package postgrestest

import (
	"context"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"sync"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"wardwell/server/internal/postgres"
	"wardwell/server/migrations"
)

var prepareTemplateOnce = sync.OnceValues(func() (string, error) {
	return prepareTemplate(context.Background())
})

// prepareTemplate returns the name of a migrated database to clone. Test packages and later runs
// share it for as long as the migrations are unchanged.
func prepareTemplate(ctx context.Context) (string, error) {
	name, err := calculateTemplateName()
	if err != nil {
		return "", err
	}
	connection, err := connectToServer(ctx)
	if err != nil {
		return "", err
	}
	// Closing the connection releases the lock, which makes other test processes wait.
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, `SELECT pg_advisory_lock(hashtext($1))`, name); err != nil {
		return "", err
	}
	var exists bool
	err = connection.QueryRow(ctx, `SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)`, name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	return name, createTemplate(ctx, connection, name)
}

// createTemplate migrates under a temporary name, so that an interrupted run leaves no template.
func createTemplate(ctx context.Context, connection *pgx.Conn, name string) error {
	temporaryName := name + "_partial"
	if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+temporaryName); err != nil {
		return err
	}
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+temporaryName+" TEMPLATE template0 ENCODING UTF8"); err != nil {
		return err
	}
	databaseURL, err := formatDatabaseURL(temporaryName)
	if err != nil {
		return err
	}
	if err := postgres.Migrate(ctx, databaseURL); err != nil {
		return err
	}
	_, err = connection.Exec(ctx, "ALTER DATABASE "+temporaryName+" RENAME TO "+name)
	return err
}

func calculateTemplateName() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return "", err
	}
	digest := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		digest.Write(content)
	}
	jobQueueMigrator, err := rivermigrate.New(riverpgxv5.New(nil), nil)
	if err != nil {
		return "", err
	}
	return fmt.Sprintf("wardwell_template_%.6x_%d", digest.Sum(nil), len(jobQueueMigrator.AllVersions())), nil
}
