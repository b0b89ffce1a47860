package postgres

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/events"
)

const eventFlushTimeout = 2 * time.Second

// outbox carries a transaction's side effects. Jobs are inserted in the transaction and live events
// are published after its commit, so a rollback has none.
type outbox struct {
	jobs      *river.Client[pgx.Tx]
	publisher *events.Publisher
}

func newOutbox(pool *pgxpool.Pool) (*outbox, error) {
	jobs, err := river.NewClient(riverpgxv5.New(pool), &river.Config{})
	if err != nil {
		return nil, fmt.Errorf("create job client: %w", err)
	}
	return &outbox{jobs: jobs, publisher: events.NewPublisher(pool)}, nil
}

// close publishes the queued events. It must run before the pool closes.
func (o *outbox) close() {
	ctx, cancel := context.WithTimeout(context.Background(), eventFlushTimeout)
	defer cancel()
	o.publisher.Flush(ctx)
}

// PublishEvents sends live events to the streams of every replica. It does not block.
func (s *Store) PublishEvents(liveEvents ...events.Event) {
	s.outbox.publisher.Publish(liveEvents...)
}

func (s *Store) publishAfterCommit(tx *transaction, liveEvents ...events.Event) {
	tx.runAfterCommit(func() { s.PublishEvents(liveEvents...) })
}

// announceIssueChange stores the notifications for change, and publishes it to the issue's scope
// and to the previous assignee.
func (s *Store) announceIssueChange(ctx context.Context, tx *transaction, change domain.IssueChange) error {
	event := events.NewIssueEvent(change.Issue)
	if change.PreviousAssigneeID != nil {
		event.AccountIDs = append(event.AccountIDs, *change.PreviousAssigneeID)
	}
	s.publishAfterCommit(tx, event)

	if change.Update.Kind == domain.UpdateSentBack {
		if err := resetOverdueAlert(ctx, tx, change.Issue.ID); err != nil {
			return err
		}
	}
	return s.createNotifications(ctx, tx, domain.PlanChangeNotifications(change))
}

// announceIssueEvent publishes a change that wrote no update to the issue's scope.
func (s *Store) announceIssueEvent(tx *transaction, issue domain.Issue) {
	s.publishAfterCommit(tx, events.NewIssueEvent(issue))
}

// announceStaffChange queues the welcome e-mails for change, and publishes it to the hospital's
// admins, to each updated account and to the reporters of their open tasks.
func (s *Store) announceStaffChange(ctx context.Context, tx *transaction, change staffChange) error {
	// Account events come first, because they end the streams that must not receive the staff event.
	for _, account := range change.updated {
		s.announceAccountChange(tx, account.ID)
	}
	s.publishAfterCommit(tx, events.Event{Kind: events.KindStaff, AdminHospitalID: change.hospitalID})

	if err := s.announceAssigneeChanges(ctx, tx, change.updated); err != nil {
		return err
	}
	return s.enqueueWelcomeMail(ctx, tx, slices.Concat(change.created, change.readdressed))
}

// announceAssigneeChanges publishes each open task of assignees to its reporter, who sees the
// assignee's first name and whether the task needs reassignment.
func (s *Store) announceAssigneeChanges(ctx context.Context, tx *transaction, assignees []domain.Account) error {
	if len(assignees) == 0 {
		return nil
	}
	assigneeIDs := make([]uuid.UUID, len(assignees))
	for index, assignee := range assignees {
		assigneeIDs[index] = assignee.ID
	}
	listTargets := func(issue *domain.Issue) []any { return []any{&issue.ID, &issue.ReporterID} }
	tasks, err := queryRows(ctx, tx, listTargets, `
		SELECT id, reporter_id FROM issues
		WHERE assignee_id = ANY($1) AND `+formatStatusCondition(domain.OpenTaskStatuses), assigneeIDs)
	if err != nil {
		return fmt.Errorf("select open tasks: %w", err)
	}
	for _, task := range tasks {
		reporterIDs := []uuid.UUID{task.ReporterID}
		s.publishAfterCommit(tx, events.Event{Kind: events.KindIssue, IssueID: task.ID, AccountIDs: reporterIDs})
	}
	return nil
}

// announceAreaChange publishes an area event to the hospital's admins.
func (s *Store) announceAreaChange(tx *transaction, hospitalID uuid.UUID) {
	s.publishAfterCommit(tx, events.Event{Kind: events.KindArea, AdminHospitalID: hospitalID})
}

// announceAccountChange publishes an account event. It also ends each of the account's streams
// whose session is no longer valid or has another role.
func (s *Store) announceAccountChange(tx *transaction, accountID uuid.UUID) {
	s.publishAfterCommit(tx, events.Event{Kind: events.KindAccount, AccountIDs: []uuid.UUID{accountID}})
}
