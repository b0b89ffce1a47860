// Package app holds the configuration and the wiring that both entry points share.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"
	_ "time/tzdata" // Hospital time zones must load on a host without zone files.

	"wardwell/server/internal/api"
	"wardwell/server/internal/auth"
	"wardwell/server/internal/events"
	"wardwell/server/internal/jobs"
	"wardwell/server/internal/media"
	"wardwell/server/internal/notify"
	"wardwell/server/internal/postgres"
)

// CallbackPath is the path of the redirect URL that is registered with the provider.
const CallbackPath = "/auth/callback"

const jobShutdownTimeout = 8 * time.Second

// Adapters holds what differs between the entry points. The Wrap functions are optional.
type Adapters struct {
	Mailer         notify.Mailer
	WrapPushSender func(notify.PushSender) notify.PushSender
	WrapHandler    func(http.Handler, api.Dependencies) http.Handler
}

// Serve runs the API and the background jobs until ctx is cancelled, then shuts down gracefully.
func Serve(ctx context.Context, listener net.Listener, config Config, adapters Adapters) error {
	store, err := OpenStore(ctx, config.DatabaseConfig)
	if err != nil {
		return err
	}
	defer store.Close()
	mediaService, err := media.NewService(config.MediaDirectory, store)
	if err != nil {
		return fmt.Errorf("MEDIA_DIRECTORY must be a writable directory: %w", err)
	}
	hub, err := events.StartHub(ctx, store, slog.Default())
	if err != nil {
		return fmt.Errorf("start event hub: %w", err)
	}
	defer hub.Close()
	runner, err := startJobs(ctx, store, mediaService, config, adapters)
	if err != nil {
		return fmt.Errorf("start jobs: %w", err)
	}

	dependencies := api.Dependencies{
		Store:      store,
		Logger:     slog.Default(),
		RateLimits: api.RateLimits{PerAccount: config.RateLimitPerAccount, PerAddress: config.RateLimitPerAddress},
		Auth:       newAuthDependencies(config),
		Media:      api.MediaDependencies{Service: mediaService},
		Events:     api.EventDependencies{Hub: hub},
	}
	handler := api.NewHandler(dependencies)
	if adapters.WrapHandler != nil {
		handler = adapters.WrapHandler(handler, dependencies)
	}
	serveErr := serveHTTP(ctx, listener, handler, hub.Close)

	stopCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), jobShutdownTimeout)
	defer cancel()
	return errors.Join(serveErr, runner.Stop(stopCtx))
}

// OpenStore connects to the database and checks that it is migrated.
func OpenStore(ctx context.Context, config DatabaseConfig) (*postgres.Store, error) {
	store, err := postgres.Open(ctx, config.DatabaseURL, time.Now)
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	err = store.CheckReadiness(ctx)
	if err == nil {
		return store, nil
	}
	store.Close()
	if postgres.IsUnavailable(err) {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return nil, fmt.Errorf("the database is not migrated; run `wardwell migrate`: %w", err)
}

func startJobs(
	ctx context.Context, store *postgres.Store, mediaService *media.Service, config Config, adapters Adapters,
) (*jobs.Runner, error) {
	var pushSender notify.PushSender = notify.NewStreamPushSender(store)
	if adapters.WrapPushSender != nil {
		pushSender = adapters.WrapPushSender(pushSender)
	}
	return jobs.Start(ctx, jobs.Config{
		Store:  store,
		Logger: slog.Default(),
		Notifier: &notify.Notifier{
			Store:          store,
			PushSender:     pushSender,
			Mailer:         adapters.Mailer,
			AppDownloadURL: config.AppDownloadURL,
		},
		Cleanups: []jobs.Cleanup{store.DeleteExpiredSessions, mediaService.DeleteUnusedFiles},
	})
}

func newAuthDependencies(config Config) api.AuthDependencies {
	return api.AuthDependencies{
		TokenSigner: auth.NewTokenSigner(config.SessionSecret, time.Now),
		OIDCClient: auth.NewOIDCClient(auth.OIDCConfig{
			IssuerURL:    config.OIDCIssuerURL,
			ClientID:     config.OIDCClientID,
			ClientSecret: config.OIDCClientSecret,
			RedirectURL:  config.BuildURL(CallbackPath),
		}),
		AppRedirectURIs: config.AppRedirectURIs,
		AppDownloadURL:  config.AppDownloadURL,
	}
}
