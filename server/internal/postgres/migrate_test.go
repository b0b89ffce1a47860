package postgres_test

import (
	"testing"
	"time"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgres"
	"wardwell/server/internal/postgrestest"
	"wardwell/server/migrations"
)

func revertMigrations(t *testing.T, store *postgres.Store) {
	t.Helper()
	files, err := iofs.New(migrations.Files, ".")
	require.NoError(t, err)
	database, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(store.Pool()), &migratepgx.Config{})
	require.NoError(t, err)
	defer database.Close()
	migrator, err := migrate.NewWithInstance("iofs", files, "pgx5", database)
	require.NoError(t, err)
	require.NoError(t, migrator.Down())
}

func TestMigratingAgainKeepsTheData(t *testing.T) {
	t.Parallel()
	fixture := postgrestest.NewFixture(t)
	expected := fixture.CreateIssueInStatus(domain.StatusResolved)

	require.NoError(t, postgres.Migrate(t.Context(), fixture.DatabaseURL))

	actual, err := fixture.Store.GetIssueDetail(t.Context(), fixture.Admin, expected.ID)
	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestDownMigrationsRemoveEverythingThatTheUpMigrationsCreate(t *testing.T) {
	t.Parallel()
	fixture := postgrestest.NewFixture(t)
	fixture.CreateIssueInStatus(domain.StatusResolved)

	revertMigrations(t, fixture.Store)

	const libraryObjects = `^(river_|schema_migrations)`
	assert.Zero(t, fixture.CountRows("pg_class WHERE relnamespace = 'public'::regnamespace AND relname !~ $1",
		libraryObjects))
	assert.Zero(t, fixture.CountRows("pg_proc WHERE pronamespace = 'public'::regnamespace AND proname !~ $1",
		libraryObjects))
	assert.NoError(t, postgres.Migrate(t.Context(), fixture.DatabaseURL))
}

func TestReplicasCanMigrateSimultaneously(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateEmptyDatabase(t)

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return postgres.Migrate(t.Context(), databaseURL) })
	}

	require.NoError(t, group.Wait())
	store, err := postgres.Open(t.Context(), databaseURL, time.Now)
	require.NoError(t, err)
	defer store.Close()
	assert.NoError(t, store.CheckReadiness(t.Context()))
}

func TestDatabaseThatIsNotUTF8IsRefused(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateEmptyDatabase(t)
	config, err := pgx.ParseConfig(databaseURL)
	require.NoError(t, err)
	fixture := postgrestest.NewFixture(t)
	fixture.ExecSQL("DROP DATABASE " + config.Database)
	fixture.ExecSQL("CREATE DATABASE " + config.Database + " TEMPLATE template0 ENCODING SQL_ASCII LOCALE 'C'")

	assert.EqualError(t, postgres.Migrate(t.Context(), databaseURL), "database encoding is SQL_ASCII, expected UTF8")
}
