package main

import (
	"cmp"
	"fmt"
	"maps"
	"net"
	"strings"

	"wardwell/server/internal/app"
)

const (
	defaultDatabaseURL = "postgres://localhost:5432/wardwell_dev?sslmode=disable"
	providerPath       = "/dev/oidc"
)

var defaultSettings = map[string]string{
	"DATABASE_URL": defaultDatabaseURL,
	// Loopback, because the stand-in provider asks for no password.
	"LISTEN_ADDRESS":    "localhost:8080",
	"APP_REDIRECT_URIS": "hospitalissue://auth,http://localhost:8081/auth",
	"MEDIA_DIRECTORY":   "../dev/.data/media",
}

// loadDevConfig fills in defaultSettings and points the sign-in settings at the stand-in provider.
func loadDevConfig(environment map[string]string) (app.Config, error) {
	settings := maps.Clone(environment)
	for name, defaultValue := range defaultSettings {
		settings[name] = cmp.Or(settings[name], defaultValue)
	}
	_, port, err := net.SplitHostPort(settings["LISTEN_ADDRESS"])
	if err != nil {
		return app.Config{}, fmt.Errorf("parse LISTEN_ADDRESS: %w", err)
	}
	settings["PUBLIC_URL"] = cmp.Or(strings.TrimRight(settings["PUBLIC_URL"], "/"), "http://localhost:"+port)
	settings["OIDC_ISSUER_URL"] = settings["PUBLIC_URL"] + providerPath
	settings["OIDC_CLIENT_ID"] = "wardwell"
	settings["OIDC_CLIENT_SECRET"] = "development"
	settings["SESSION_SECRET"] = "a-session-secret-that-is-only-for-development"
	return app.LoadConfig[app.Config](settings)
}
