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

	"wardwell/server/migrations"
)

// schemaChecksumQuery returns a checksum of $1 and of the schema, and the checksum recorded in the
// database's comment. Any DDL statement adds or removes a catalog row, or changes its xmin.
const schemaChecksumQuery = `
	WITH current AS (SELECT oid, xmin FROM pg_database WHERE datname = current_database()),
	relations AS (SELECT oid, xmin FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind <> 'S'),
	row_versions AS (
		SELECT xmin FROM current
		UNION ALL SELECT xmin FROM relations
		UNION ALL SELECT xmin FROM pg_attribute WHERE attrelid IN (SELECT oid FROM relations)
		UNION ALL SELECT xmin FROM pg_db_role_setting WHERE setdatabase IN (SELECT oid FROM current)
		UNION ALL SELECT xmin FROM pg_proc WHERE pronamespace = 'public'::regnamespace
		UNION ALL SELECT xmin FROM pg_constraint
		UNION ALL SELECT xmin FROM pg_trigger
		UNION ALL SELECT xmin FROM schema_migrations
	)
	SELECT md5($1 || string_agg(xmin::text, ',' ORDER BY xmin::text)),
		(SELECT coalesce(shobj_description(oid, 'pg_database'), '') FROM current)
	FROM row_versions`

// resetStatement deletes from all tables in one statement, so that their order does not matter to
// the foreign keys. It does so twice, because a delete trigger inserts rows.
const resetStatement = `
	DO $$
	DECLARE
		deletion text := (
			SELECT 'WITH ' || string_agg(format('%1$s_rows AS (DELETE FROM %1$I)', tablename), ', ') || ' SELECT'
			FROM pg_tables WHERE schemaname = 'public' AND tablename NOT IN ('schema_migrations', 'river_migration')
		);
		sequence_name text;
	BEGIN
		FOR sequence_name IN SELECT get_issue_sequence_name(id) FROM hospitals LOOP
			EXECUTE format('DROP SEQUENCE %I', sequence_name);
		END LOOP;
		EXECUTE deletion;
		EXECUTE deletion;
	END
	$$`

// resetDatabase deletes every row. It fails if the database is missing or its schema has changed
// since recordSchemaChecksum, and if it holds so many rows that recreating it is faster.
func resetDatabase(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	actual, recorded, err := readSchemaChecksums(ctx, connection)
	if err != nil {
		return err
	}
	if actual != recorded {
		return fmt.Errorf("schema checksum is %s, expected %s", actual, recorded)
	}
	_, err = connection.Exec(ctx, "SET statement_timeout = '1s';"+resetStatement)
	return err
}

func recordSchemaChecksum(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	checksum, _, err := readSchemaChecksums(ctx, connection)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, fmt.Sprintf("COMMENT ON DATABASE %s IS '%s'", connection.Config().Database, checksum))
	return err
}

func readSchemaChecksums(ctx context.Context, connection *pgx.Conn) (actual, recorded string, err error) {
	migrationsHash, err := hashMigrationsOnce()
	if err != nil {
		return "", "", err
	}
	err = connection.QueryRow(ctx, schemaChecksumQuery, migrationsHash).Scan(&actual, &recorded)
	return actual, recorded, err
}

var hashMigrationsOnce = sync.OnceValues(func() (string, error) {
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
	return fmt.Sprintf("%x %d", digest.Sum(nil), len(jobQueueMigrator.AllVersions())), nil
})
