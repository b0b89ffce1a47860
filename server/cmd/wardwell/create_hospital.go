package main

import (
	"context"
	"flag"
	"log/slog"

	"wardwell/server/internal/app"
	"wardwell/server/internal/domain"
)

func createHospital(ctx context.Context, arguments []string, environment map[string]string) error {
	var request app.HospitalRequest
	flags := flag.NewFlagSet("wardwell create-hospital", flag.ContinueOnError)
	flags.StringVar(&request.Name, "name", "", "name of the hospital (required)")
	flags.StringVar(&request.TimeZone, "time-zone", "", "IANA time zone, such as Europe/London (required)")
	flags.StringVar(&request.AdminEmail, "admin-email", "", "e-mail address of the first admin (required)")
	flags.StringVar(&request.AdminName, "admin-name", domain.DefaultAdminName, "name of the first admin")
	if err := parseFlags(flags, arguments); err != nil {
		return err
	}

	store, err := openStore(ctx, environment)
	if err != nil {
		return err
	}
	defer store.Close()

	hospital, err := app.CreateHospital(ctx, store, request)
	if err != nil {
		return err
	}
	slog.InfoContext(ctx, "created the hospital; its admin can sign in", "hospital_id", hospital.ID)
	return nil
}
