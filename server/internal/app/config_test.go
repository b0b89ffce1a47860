package app_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/app"
)

func buildRequiredSettings() map[string]string {
	return map[string]string{
		"DATABASE_URL":       "postgres://database.example/wardwell",
		"PUBLIC_URL":         "https://wardwell.example",
		"SESSION_SECRET":     strings.Repeat("s", 32),
		"OIDC_ISSUER_URL":    "https://issuer.example",
		"OIDC_CLIENT_ID":     "client",
		"OIDC_CLIENT_SECRET": "secret",
		"MEDIA_DIRECTORY":    "media",
		"SMTP_URL":           "smtp://relay.example",
		"MAIL_FROM":          "wardwell@hospital.example",
	}
}

func TestOptionalSettingsHaveDefaults(t *testing.T) {
	t.Parallel()
	config, err := app.LoadConfig[app.ProductionConfig](buildRequiredSettings())

	require.NoError(t, err)
	assert.Equal(t, ":8080", config.ListenAddress)
	assert.Equal(t, []string{"hospitalissue://auth"}, config.AppRedirectURIs)
}

func TestEveryMissingSettingIsNamed(t *testing.T) {
	t.Parallel()
	_, err := app.LoadConfig[app.ProductionConfig](map[string]string{"MAIL_FROM": ""})

	for name := range buildRequiredSettings() {
		assert.ErrorContains(t, err, name+" is required")
	}
}

func TestInvalidSettingIsNamedWithoutItsValue(t *testing.T) {
	t.Parallel()
	invalidValues := map[string][]string{
		"DATABASE_URL":           {"mysql://database.example", "postgres://me:hunter2@database.example:port"},
		"PUBLIC_URL":             {"wardwell.example", "https://", "https://wardwell.example?a=1"},
		"SESSION_SECRET":         {strings.Repeat("s", 31)},
		"OIDC_ISSUER_URL":        {"issuer.example", "https://issuer.example#fragment"},
		"APP_REDIRECT_URIS":      {"/auth", "hospitalissue://auth,", "hospitalissue://auth?a=1"},
		"APP_DOWNLOAD_URL":       {"store.example"},
		"RATE_LIMIT_PER_ACCOUNT": {"many", "-1"},
		"RATE_LIMIT_PER_ADDRESS": {"1.5", "-1"},
	}
	for name, values := range invalidValues {
		for _, value := range values {
			settings := buildRequiredSettings()
			settings[name] = value

			_, err := app.LoadConfig[app.ProductionConfig](settings)

			require.ErrorContains(t, err, name+" must")
			assert.NotContains(t, err.Error(), value)
		}
	}
}

func TestBuildURLIgnoresATrailingSlash(t *testing.T) {
	t.Parallel()
	config := app.Config{PublicURL: "https://hospital.example/api/"}

	assert.Equal(t, "https://hospital.example/api/auth/callback", config.BuildURL(app.CallbackPath))
}
