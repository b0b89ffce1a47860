package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"wardwell/server/migrations"
)

// Migrate applies the pending migrations of Wardwell's schema and of the job queue. Simultaneous
// calls run one after another.
func Migrate(ctx context.Context, databaseURL string) error {
	pool, err := openPool(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	// River's migrator takes no lock of its own. Closing the connection releases this one.
	lockConnection, err := pgx.ConnectConfig(ctx, pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect to database: %w", err)
	}
	defer lockConnection.Close(ctx)
	if _, err := lockConnection.Exec(ctx, `SELECT pg_advisory_lock(hashtext('wardwell migrate'))`); err != nil {
		return fmt.Errorf("lock migrations: %w", err)
	}

	// With another encoding the migrations could succeed, but every report would fail.
	if encoding := lockConnection.PgConn().ParameterStatus("server_encoding"); encoding != "UTF8" {
		return fmt.Errorf("database encoding is %s, expected UTF8", encoding)
	}
	if err := migrateSchema(pool); err != nil {
		return fmt.Errorf("migrate schema: %w", err)
	}
	return migrateJobQueue(ctx, pool)
}

func migrateSchema(pool *pgxpool.Pool) error {
	files, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return err
	}
	database, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(pool), &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer database.Close()
	migrator, err := migrate.NewWithInstance("iofs", files, "pgx5", database)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}

// CheckReadiness returns an error unless the database is reachable and has every migration. A
// newer schema is accepted, so that old replicas keep serving during an upgrade.
func (s *Store) CheckReadiness(ctx context.Context) error {
	requiredVersion, err := findLatestMigrationVersion()
	if err != nil {
		return err
	}
	// golang-migrate marks a version as dirty until its migration has completed.
	const query = `SELECT version - dirty::integer FROM schema_migrations`
	var version uint
	if err := s.pool.QueryRow(ctx, query).Scan(&version); err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if version < requiredVersion {
		return fmt.Errorf("schema version is %d, expected at least %d", version, requiredVersion)
	}
	return nil
}

func findLatestMigrationVersion() (uint, error) {
	files, err := migrations.Files.ReadDir(".")
	if err != nil {
		return 0, fmt.Errorf("list migrations: %w", err)
	}
	latest, err := source.Parse(files[len(files)-1].Name())
	if err != nil {
		return 0, fmt.Errorf("parse migration file name: %w", err)
	}
	return latest.Version, nil
}
