package main

import (
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/notify/smtptest"
	"wardwell/server/internal/postgrestest"
)

func buildCreateHospitalArguments(overrides ...string) []string {
	return append([]string{
		"create-hospital", "--name", "St Mary's", "--time-zone", "Asia/Kolkata", "--admin-email", "Head@stmarys.example",
	}, overrides...)
}

// buildServeEnvironment returns valid settings. The tests stop before the provider is used.
func buildServeEnvironment(t *testing.T, databaseURL string) map[string]string {
	t.Helper()
	return map[string]string{
		"DATABASE_URL":       databaseURL,
		"LISTEN_ADDRESS":     "127.0.0.1:0",
		"MEDIA_DIRECTORY":    t.TempDir(),
		"SESSION_SECRET":     strings.Repeat("s", 32),
		"SMTP_URL":           smtptest.StartRelay(t).URL,
		"MAIL_FROM":          "wardwell@stmarys.example",
		"PUBLIC_URL":         "https://stmarys.example",
		"OIDC_ISSUER_URL":    "https://issuer.example",
		"OIDC_CLIENT_ID":     "client",
		"OIDC_CLIENT_SECRET": "secret",
	}
}

func TestWrongArgumentsGiveTheUsage(t *testing.T) {
	t.Parallel()
	for _, arguments := range [][]string{{}, {"start"}, {"migrate", "down"}, buildCreateHospitalArguments("General")} {
		assert.ErrorContains(t, runCommand(t.Context(), arguments, map[string]string{}), usage)
	}
}

func TestMigratePreparesAnEmptyDatabaseAndCanBeRepeated(t *testing.T) {
	t.Parallel()
	environment := map[string]string{"DATABASE_URL": postgrestest.CreateEmptyDatabase(t)}

	for range 2 {
		require.NoError(t, runCommand(t.Context(), []string{"migrate"}, environment))
	}

	assert.NoError(t, runCommand(t.Context(), buildCreateHospitalArguments(), environment))
}

func TestUnmigratedDatabaseGetsTheInstructionToMigrate(t *testing.T) {
	t.Parallel()
	environment := buildServeEnvironment(t, postgrestest.CreateEmptyDatabase(t))

	for _, arguments := range [][]string{{"serve"}, buildCreateHospitalArguments()} {
		assert.ErrorContains(t, runCommand(t.Context(), arguments, environment), "run `wardwell migrate`")
	}
}

func TestServeNamesASettingThatItCannotUse(t *testing.T) {
	t.Parallel()
	databaseURL := postgrestest.CreateDatabase(t)
	filePath := filepath.Join(t.TempDir(), "file")
	require.NoError(t, os.WriteFile(filePath, nil, 0o600))

	for name, value := range map[string]string{
		"SESSION_SECRET":  "",
		"SMTP_URL":        "https://relay.example",
		"MAIL_FROM":       "not an address",
		"LISTEN_ADDRESS":  "8080",
		"MEDIA_DIRECTORY": filePath,
		"DATABASE_URL":    strings.Replace(databaseURL, "wardwell_test_", "wardwell_missing_", 1),
	} {
		environment := buildServeEnvironment(t, databaseURL)
		environment[name] = value

		assert.ErrorContains(t, runCommand(t.Context(), []string{"serve"}, environment), name)
	}
}

func TestCreateHospitalLetsItsAdminSignIn(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	environment := map[string]string{"DATABASE_URL": f.DatabaseURL}

	require.NoError(t, runCommand(t.Context(), buildCreateHospitalArguments(), environment))

	identity := domain.Identity{Subject: "head", Email: "head@stmarys.example", IsEmailVerified: true}
	account, err := f.Store.ResolveAccount(t.Context(), identity)
	require.NoError(t, err)
	assert.Equal(t, domain.RoleAdmin, account.Role)
	assert.Equal(t, "St Mary's", account.HospitalName)
	assert.Equal(t, "Asia/Kolkata", account.HospitalTimeZone)
}

func TestCreateHospitalNamesAnInvalidFlagAndWritesNothing(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	environment := map[string]string{"DATABASE_URL": f.DatabaseURL}

	for flagName, values := range map[string][]string{
		"--name":        {" ", strings.Repeat("n", 81)},
		"--time-zone":   {"", "Local", "London"},
		"--admin-email": {"", "head"},
		"--admin-name":  {""},
	} {
		for _, value := range values {
			err := runCommand(t.Context(), buildCreateHospitalArguments(flagName, value), environment)
			require.ErrorContains(t, err, flagName)
		}
	}
	assert.Equal(t, 1, f.CountRows("hospitals"))
}

func TestBinaryLinksNoDevOrTestPackage(t *testing.T) {
	t.Parallel()
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	require.Contains(t, string(output), "wardwell/server/internal/app")
	assert.NotRegexp(t, `(?m)^wardwell/server/(dev|.*test$)|testify|go-chi/cors`, string(output))
}
