// Dev runs the real server on a seeded database, with a stand-in sign-in provider and recorders for
// pushes and mail. Run it in the server directory: go run ./dev
package main

import (
	"context"
	"encoding/json"
	"flag"
	"fmt"
	"log/slog"
	"net/http"
	"os"

	"wardwell/server/dev/oidcprovider"
	"wardwell/server/dev/seed"
	"wardwell/server/internal/api"
	"wardwell/server/internal/app"
)

func main() {
	// Request logs would scroll Expo's QR code out of the shared terminal.
	os.Exit(app.RunProcess(runDevServer, slog.LevelWarn))
}

func runDevServer(ctx context.Context, arguments []string, environment map[string]string) error {
	flags := flag.NewFlagSet("dev", flag.ContinueOnError)
	shouldReset := flags.Bool("reset", false, "drop and recreate the database first")
	isEmpty := flags.Bool("empty", false, "leave a new database without the sample hospital")
	accountsPath := flags.String("accounts", "../dev/accounts.json", "path of the test logins")
	if err := flags.Parse(arguments); err != nil {
		return err
	}
	config, err := loadDevConfig(environment)
	if err != nil {
		return err
	}
	accounts, err := readAccounts(*accountsPath)
	if err != nil {
		return err
	}
	provider, err := oidcprovider.New(oidcprovider.Config{
		IssuerURL:    config.OIDCIssuerURL,
		ClientID:     config.OIDCClientID,
		ClientSecret: config.OIDCClientSecret,
		RedirectURL:  config.BuildURL(app.CallbackPath),
		Accounts:     accounts,
	})
	if err != nil {
		return err
	}

	// Binding first stops a second dev server before it resets the database of a running one.
	listener, err := app.OpenListener(ctx, config)
	if err != nil {
		return err
	}
	defer listener.Close()
	if err := createDatabase(ctx, config.DatabaseURL, *shouldReset); err != nil {
		return err
	}
	insertData := func() error {
		if *isEmpty {
			return nil
		}
		return seed.CreateSampleHospital(ctx, seed.Config{
			DatabaseURL: config.DatabaseURL, MediaDirectory: config.MediaDirectory, Provider: provider, Accounts: accounts,
		})
	}
	if err := prepareData(ctx, config, insertData); err != nil {
		return err
	}

	pushes, mail := &pushRecorder{}, &mailRecorder{}
	return app.Serve(ctx, listener, config, app.Adapters{
		Mailer:         mail,
		WrapPushSender: pushes.wrapSender,
		WrapHandler: func(apiHandler http.Handler, dependencies api.Dependencies) http.Handler {
			return newDevHandler(apiHandler, &controller{
				store:       dependencies.Store,
				tokenSigner: dependencies.Auth.TokenSigner,
				provider:    provider,
				pushes:      pushes,
				mail:        mail,
			})
		},
	})
}

func readAccounts(path string) ([]oidcprovider.Account, error) {
	content, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read -accounts file: %w", err)
	}
	var accounts []oidcprovider.Account
	if err := json.Unmarshal(content, &accounts); err != nil {
		return nil, fmt.Errorf("parse %s: %w", path, err)
	}
	return accounts, nil
}
