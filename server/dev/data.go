package main

import (
	"context"
	"fmt"
	"log/slog"

	"wardwell/server/internal/app"
	"wardwell/server/internal/postgres"
)

// prepareData migrates the database, seeds it once, and binds its accounts to the current issuer.
func prepareData(ctx context.Context, config app.Config, insertData func() error) error {
	if err := postgres.Migrate(ctx, config.DatabaseURL); err != nil {
		return fmt.Errorf("migrate (the flag -reset recreates the database): %w", err)
	}
	store, err := app.OpenStore(ctx, config.DatabaseConfig)
	if err != nil {
		return err
	}
	defer store.Close()

	if err := seedOnce(ctx, store, insertData); err != nil {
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

// seedOnce calls insertData unless an earlier call has completed. It first discards the rows of an
// interrupted call.
func seedOnce(ctx context.Context, store *postgres.Store, insertData func() error) error {
	var isSeeded bool
	if err := store.Pool().QueryRow(ctx, `SELECT EXISTS (TABLE dev_seed)`).Scan(&isSeeded); err != nil || isSeeded {
		return err
	}
	slog.InfoContext(ctx, "seeding the database")
	if _, err := store.Pool().Exec(ctx, `TRUNCATE hospitals CASCADE`); err != nil {
		return err
	}
	if err := insertData(); err != nil {
		return err
	}
	_, err := store.Pool().Exec(ctx, `INSERT INTO dev_seed (completed_at) VALUES ($1)`, store.Now())
	return err
}
