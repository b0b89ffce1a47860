// Wardwell is the production server and its administration commands.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"

	"wardwell/server/internal/app"
	"wardwell/server/internal/notify"
	"wardwell/server/internal/postgres"
)

const usage = `usage: wardwell COMMAND

Commands:
  migrate          Apply the database migrations.
  create-hospital  Create a hospital and its first admin: --name --time-zone --admin-email
  release-staff    Let staff records be claimed by e-mail address again: --issuer or --email
  serve            Run the API and the background jobs.

Settings are read from environment variables; every command but serve needs only DATABASE_URL`

func main() {
	os.Exit(app.RunProcess(runCommand, slog.LevelInfo))
}

func runCommand(ctx context.Context, arguments []string, environment map[string]string) error {
	if len(arguments) == 0 {
		return errors.New(usage)
	}
	switch name, flags := arguments[0], arguments[1:]; name {
	case "migrate":
		return runMigrations(ctx, flags, environment)
	case "create-hospital":
		return createHospital(ctx, flags, environment)
	case "release-staff":
		return releaseStaff(ctx, flags, environment)
	case "serve":
		return runServer(ctx, flags, environment)
	case "help", "-h", "--help":
		_, err := fmt.Fprintln(os.Stdout, usage)
		return err
	default:
		return fmt.Errorf("unknown command %q\n\n%s", name, usage)
	}
}

func runMigrations(ctx context.Context, arguments []string, environment map[string]string) error {
	if err := rejectArguments(arguments); err != nil {
		return err
	}
	config, err := app.LoadConfig[app.DatabaseConfig](environment)
	if err != nil {
		return err
	}
	if err := postgres.Migrate(ctx, config.DatabaseURL); err != nil {
		return fmt.Errorf("migrate DATABASE_URL: %w", err)
	}
	slog.InfoContext(ctx, "the database is migrated")
	return nil
}

func runServer(ctx context.Context, arguments []string, environment map[string]string) error {
	if err := rejectArguments(arguments); err != nil {
		return err
	}
	config, err := app.LoadConfig[app.ProductionConfig](environment)
	if err != nil {
		return err
	}
	mailer, err := notify.NewSMTPMailer(config.SMTPURL, config.MailFrom)
	if err != nil {
		return err
	}
	listener, err := app.OpenListener(ctx, config.Config)
	if err != nil {
		return err
	}
	defer listener.Close()
	return app.Serve(ctx, listener, config.Config, app.Adapters{Mailer: mailer})
}

func openStore(ctx context.Context, environment map[string]string) (*postgres.Store, error) {
	config, err := app.LoadConfig[app.DatabaseConfig](environment)
	if err != nil {
		return nil, err
	}
	return app.OpenStore(ctx, config)
}

func parseFlags(flags *flag.FlagSet, arguments []string) error {
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	return rejectArguments(flags.Args())
}

func rejectArguments(arguments []string) error {
	if len(arguments) > 0 {
		return fmt.Errorf("unexpected argument %q\n\n%s", arguments[0], usage)
	}
	return nil
}
