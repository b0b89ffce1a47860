package main

import (
	"context"
	"fmt"
	"log/slog"

	"wardwell/server/dev/oidcprovider"
	"wardwell/server/dev/seed"
	"wardwell/server/internal/app"
	"wardwell/server/internal/postgres"
)

// prepareData migrates the database, seeds it once, and binds its accounts to the current issuer.
func prepareData(
	ctx context.Context, config app.Config, provider *oidcprovider.Provider, accounts []oidcprovider.Account,
) error {
	if err := postgres.Migrate(ctx, config.DatabaseURL); err != nil {
		return fmt.Errorf("migrate (the flag -reset recreates the database): %w", err)
	}
	store, err := app.OpenStore(ctx, config.DatabaseConfig)
	if err != nil {
		return err
	}
	defer store.Close()

	err = seedOnce(ctx, store, seed.Config{
		DatabaseURL:    config.DatabaseURL,
		MediaDirectory: config.MediaDirectory,
		Provider:       provider,
		Accounts:       accounts,
	})
	if err != nil {
		return fmt.Errorf("seed database: %w", err)
	}
	// The issuer holds the computer's network address, which changes between runs.
	_, err = store.Pool().Exec(ctx, `
		UPDATE accounts SET auth_subject = $1 || substring(auth_subject FROM '#.*')
		WHERE auth_subject IS NOT NULL`, config.OIDCIssuerURL)
	if err != nil {
		return fmt.Errorf("replace issuer of accounts: %w", err)
	}
	return nil
}

// seedOnce discards the rows of an interrupted run and starts again.
func seedOnce(ctx context.Context, store *postgres.Store, config seed.Config) error {
	var isSeeded bool
	if err := store.Pool().QueryRow(ctx, `SELECT EXISTS (TABLE dev_seed)`).Scan(&isSeeded); err != nil || isSeeded {
		return err
	}
	slog.InfoContext(ctx, "seeding the database")
	if _, err := store.Pool().Exec(ctx, `TRUNCATE hospitals CASCADE`); err != nil {
		return err
	}
	if err := seed.CreateSampleHospital(ctx, config); err != nil {
		return err
	}
	_, err := store.Pool().Exec(ctx, `INSERT INTO dev_seed (completed_at) VALUES ($1)`, store.Now())
	return err
}
