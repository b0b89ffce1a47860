package jobs

import (
	"context"
	"time"

	"github.com/riverqueue/river"

	"wardwell/server/internal/notify"
	"wardwell/server/internal/postgres"
)

const mailJobTimeout = time.Minute

// functionWorker is river.WorkFunc with a timeout of its own.
type functionWorker[Args river.JobArgs] struct {
	river.WorkerDefaults[Args]

	timeout time.Duration
	runJob  func(context.Context, Args) error
}

func (w *functionWorker[Args]) Timeout(*river.Job[Args]) time.Duration {
	return w.timeout
}

func (w *functionWorker[Args]) Work(ctx context.Context, job *river.Job[Args]) error {
	return w.runJob(ctx, job.Args)
}

func addWorker[Args river.JobArgs](
	workers *river.Workers, timeout time.Duration, runJob func(context.Context, Args) error,
) {
	river.AddWorker(workers, &functionWorker[Args]{timeout: timeout, runJob: runJob})
}

func addDeliveryWorkers(workers *river.Workers, notifier *notify.Notifier) {
	addWorker(workers, defaultJobTimeout, func(ctx context.Context, job postgres.PushJob) error {
		return notifier.SendPushes(ctx, job.NotificationIDs)
	})
	addWorker(workers, mailJobTimeout, func(ctx context.Context, job postgres.WelcomeMailJob) error {
		return notifier.SendWelcomeMail(ctx, job.AccountID)
	})
	addWorker(workers, mailJobTimeout, func(ctx context.Context, job postgres.FallbackMailJob) error {
		return notifier.SendFallbackMail(ctx, job.AccountID)
	})
}
