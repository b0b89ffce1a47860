// Package jobs runs the queued and periodic background jobs on River.
package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"wardwell/server/internal/notify"
	"wardwell/server/internal/postgres"
)

const (
	defaultJobTimeout = 15 * time.Second
	// rescueDelay is the time after which another replica retries a job whose replica was killed.
	// River waits longer for a job with a longer timeout.
	rescueDelay           = 20 * time.Second
	softStopTimeout       = 5 * time.Second
	completedJobRetention = 10 * time.Minute
)

var queues = map[string]river.QueueConfig{
	river.QueueDefault: {MaxWorkers: 3},
	postgres.MailQueue: {MaxWorkers: 2},
	postgres.PushQueue: {MaxWorkers: 8, FetchCooldown: 20 * time.Millisecond},
}

// Cleanup deletes data that is no longer needed. It must be safe to repeat.
type Cleanup func(ctx context.Context) error

// Config holds a Runner's dependencies.
type Config struct {
	Store    *postgres.Store
	Logger   *slog.Logger
	Notifier *notify.Notifier
	// Cleanups run periodically, in addition to the clean-up of notifications.
	Cleanups []Cleanup
}

// Runner works jobs on one replica. The replicas elect a leader, which inserts the periodic jobs.
type Runner struct {
	client *river.Client[pgx.Tx]
}

// Start returns a Runner that works jobs until Stop, also after ctx ends.
func Start(ctx context.Context, config Config) (*Runner, error) {
	workers := river.NewWorkers()
	addDeliveryWorkers(workers, config.Notifier)
	periodicJobs := addPeriodicWorkers(workers, config)

	client, err := river.NewClient(riverpgxv5.New(config.Store.Pool()), &river.Config{
		Logger:                      config.Logger,
		ErrorHandler:                errorLogger{logger: config.Logger},
		Queues:                      queues,
		Workers:                     workers,
		PeriodicJobs:                periodicJobs,
		RetryPolicy:                 retryPolicy{},
		JobTimeout:                  defaultJobTimeout,
		RescueStuckJobsAfter:        rescueDelay,
		SoftStopTimeout:             softStopTimeout,
		CompletedJobRetentionPeriod: completedJobRetention,
	})
	if err != nil {
		return nil, fmt.Errorf("create job runner: %w", err)
	}
	if err := client.Start(context.WithoutCancel(ctx)); err != nil {
		return nil, fmt.Errorf("start job runner: %w", err)
	}
	return &Runner{client: client}, nil
}

// Stop waits for the running jobs, and cancels those that exceed softStopTimeout.
func (r *Runner) Stop(ctx context.Context) error {
	if err := r.client.Stop(ctx); err != nil {
		return fmt.Errorf("stop job runner: %w", err)
	}
	return nil
}
