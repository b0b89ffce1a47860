package jobs

import (
	"context"
	"errors"
	"time"

	"github.com/riverqueue/river"
)

const (
	checkInterval     = 30 * time.Second
	cleanupInterval   = 10 * time.Minute
	cleanupJobTimeout = 5 * time.Minute
)

type (
	overdueCheckJob      struct{}
	fallbackMailCheckJob struct{}
	cleanupJob           struct{}
)

func (overdueCheckJob) Kind() string      { return "overdue_check" }
func (fallbackMailCheckJob) Kind() string { return "fallback_mail_check" }
func (cleanupJob) Kind() string           { return "cleanup" }

// addPeriodicWorkers registers the workers of the periodic jobs and returns their schedules.
func addPeriodicWorkers(workers *river.Workers, config Config) []*river.PeriodicJob {
	store := config.Store
	cleanups := append([]Cleanup{store.DeleteOldNotifications, store.DeleteObsoleteOverdueAlerts}, config.Cleanups...)

	addWorker(workers, defaultJobTimeout, func(ctx context.Context, _ overdueCheckJob) error {
		return store.CreateOverdueNotifications(ctx)
	})
	addWorker(workers, defaultJobTimeout, func(ctx context.Context, _ fallbackMailCheckJob) error {
		return store.EnqueueFallbackMail(ctx)
	})
	addWorker(workers, cleanupJobTimeout, func(ctx context.Context, _ cleanupJob) error {
		return runCleanups(ctx, cleanups)
	})

	return []*river.PeriodicJob{
		newPeriodicJob(overdueCheckJob{}, checkInterval),
		newPeriodicJob(fallbackMailCheckJob{}, checkInterval),
		newPeriodicJob(cleanupJob{}, cleanupInterval),
	}
}

// newPeriodicJob schedules job when a replica becomes the leader and then at every interval. A
// failed run is not retried, because the next run does the same work.
func newPeriodicJob(job river.JobArgs, interval time.Duration) *river.PeriodicJob {
	return river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return job, &river.InsertOpts{MaxAttempts: 1} },
		&river.PeriodicJobOpts{RunOnStart: true},
	)
}

// runCleanups runs every cleanup, also after one has failed.
func runCleanups(ctx context.Context, cleanups []Cleanup) error {
	cleanupErrors := make([]error, len(cleanups))
	for index, runCleanup := range cleanups {
		cleanupErrors[index] = runCleanup(ctx)
	}
	return errors.Join(cleanupErrors...)
}
