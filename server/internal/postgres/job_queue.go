package postgres

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"
	"github.com/riverqueue/river/rivertype"
)

// Mail has its own queue, so that an unreachable relay occupies no worker that other jobs need.
const (
	PushQueue = "push"
	MailQueue = "mail"
)

// mailMaxAttempts covers a relay outage of about a week at the maximum retry delay.
const mailMaxAttempts = 2000

// PushJob sends the pushes for the notifications of one transaction.
type PushJob struct {
	NotificationIDs []uuid.UUID `json:"notificationIds"`
}

// Kind implements river.JobArgs.
func (PushJob) Kind() string { return "push" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (PushJob) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: PushQueue}
}

// WelcomeMailJob sends the welcome e-mail for a new staff record.
type WelcomeMailJob struct {
	AccountID uuid.UUID `json:"accountId"`
}

// Kind implements river.JobArgs.
func (WelcomeMailJob) Kind() string { return "welcome_mail" }

// InsertOpts implements river.JobArgsWithInsertOpts.
func (WelcomeMailJob) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: MailQueue, MaxAttempts: mailMaxAttempts}
}

// FallbackMailJob sends one e-mail with an account's unacknowledged notifications.
type FallbackMailJob struct {
	AccountID uuid.UUID `json:"accountId"`
}

// Kind implements river.JobArgs.
func (FallbackMailJob) Kind() string { return "fallback_mail" }

// InsertOpts implements river.JobArgsWithInsertOpts. An account has at most one unfinished job, so
// the notifications of a whole relay outage arrive in one e-mail.
func (FallbackMailJob) InsertOpts() river.InsertOpts {
	unfinishedStates := []rivertype.JobState{
		rivertype.JobStateAvailable, rivertype.JobStatePending, rivertype.JobStateRetryable,
		rivertype.JobStateRunning, rivertype.JobStateScheduled,
	}
	return river.InsertOpts{
		Queue:       MailQueue,
		MaxAttempts: mailMaxAttempts,
		UniqueOpts:  river.UniqueOpts{ByArgs: true, ByState: unfinishedStates},
	}
}

// migrateJobQueue applies River's own migrations.
func migrateJobQueue(ctx context.Context, pool *pgxpool.Pool) error {
	config := &rivermigrate.Config{Logger: slog.New(slog.DiscardHandler)}
	migrator, err := rivermigrate.New(riverpgxv5.New(pool), config)
	if err != nil {
		return fmt.Errorf("create job queue migrator: %w", err)
	}
	if _, err := migrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("migrate job queue: %w", err)
	}
	return nil
}
