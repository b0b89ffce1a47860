package main

import (
	"context"
	"errors"
	"flag"
	"log/slog"

	"wardwell/server/internal/postgres"
)

func releaseStaff(ctx context.Context, arguments []string, environment map[string]string) error {
	var selector postgres.ClaimSelector
	flags := flag.NewFlagSet("wardwell release-staff", flag.ContinueOnError)
	flags.StringVar(&selector.Issuer, "issuer", "", "release every record claimed through this former OIDC_ISSUER_URL")
	flags.StringVar(&selector.Email, "email", "", "release the record with this e-mail address")
	if err := parseFlags(flags, arguments); err != nil {
		return err
	}
	if (selector.Issuer == "") == (selector.Email == "") {
		return errors.New("--issuer or --email is required, but not both")
	}

	store, err := openStore(ctx, environment)
	if err != nil {
		return err
	}
	defer store.Close()

	recordCount, err := store.ReleaseStaffRecords(ctx, selector)
	if err != nil {
		return err
	}
	if recordCount == 0 {
		return errors.New("no claimed staff record matches --issuer or --email")
	}
	slog.InfoContext(ctx, "released the staff records; their owners can sign in again", "record_count", recordCount)
	return nil
}
