package app

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
)

// Command is the body of an entry point.
type Command func(ctx context.Context, arguments []string, environment map[string]string) error

// RunProcess runs command with JSON logs of logLevel and above on standard output, and returns the
// exit code. SIGINT or SIGTERM cancels the command's context.
func RunProcess(command Command, logLevel slog.Level) int {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: logLevel})))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	err := command(ctx, os.Args[1:], env.ToMap(os.Environ()))
	if err != nil && !errors.Is(err, flag.ErrHelp) {
		fmt.Fprintln(os.Stderr, err)
		return 1
	}
	return 0
}
