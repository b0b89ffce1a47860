package postgres

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"wardwell/server/internal/domain"
)

func (s *Store) enqueueWelcomeMail(ctx context.Context, tx *transaction, accounts []domain.Account) error {
	if len(accounts) == 0 {
		return nil
	}
	jobs := make([]river.InsertManyParams, len(accounts))
	for index, account := range accounts {
		jobs[index].Args = WelcomeMailJob{AccountID: account.ID}
	}
	if _, err := s.outbox.jobs.InsertManyFastTx(ctx, tx.Tx, jobs); err != nil {
		return fmt.Errorf("insert welcome mail jobs: %w", err)
	}
	return nil
}

// EnqueueFallbackMail inserts a FallbackMailJob for each staff or admin account with a notification
// that has been unacknowledged for domain.FallbackMailDelay.
func (s *Store) EnqueueFallbackMail(ctx context.Context) error {
	const query = `SELECT DISTINCT account_id FROM notifications WHERE is_mail_pending AND created_at <= $1`
	accountIDs, err := queryRows(ctx, s.pool, listUUIDTargets, query, s.Now().Add(-domain.FallbackMailDelay))
	if err != nil || len(accountIDs) == 0 {
		return err
	}

	jobs := make([]river.InsertManyParams, len(accountIDs))
	for index, accountID := range accountIDs {
		jobs[index].Args = FallbackMailJob{AccountID: accountID}
	}
	if _, err := s.outbox.jobs.InsertMany(ctx, jobs); err != nil {
		return fmt.Errorf("insert fallback mail jobs: %w", err)
	}
	return nil
}

// ListMailPendingNotifications returns the newest limit of the account's notifications that wait
// for e-mail and were created until cutoff, oldest first. totalCount includes those over the limit.
func (s *Store) ListMailPendingNotifications(
	ctx context.Context, accountID uuid.UUID, cutoff time.Time, limit int,
) (notifications []domain.Notification, totalCount int, err error) {
	const query = `
		SELECT ` + notificationColumns + `, count(*) OVER () FROM ` + notificationTables + `
		WHERE notifications.account_id = $1 AND notifications.is_mail_pending
			AND notifications.created_at <= $2 AND ` + notificationInScopeCondition + `
		ORDER BY notifications.sequence_number DESC LIMIT $3`
	listTargets := func(notification *domain.Notification) []any {
		return append(listNotificationTargets(notification), &totalCount)
	}
	notifications, err = queryRows(ctx, s.pool, listTargets, query, accountID, cutoff, limit)
	slices.Reverse(notifications)
	return notifications, totalCount, err
}

// ClearMailPending records that the account's notifications created until cutoff need no e-mail.
func (s *Store) ClearMailPending(ctx context.Context, accountID uuid.UUID, cutoff time.Time) error {
	// A locked row is being acknowledged, which clears it too. Waiting for it could deadlock.
	const query = `
		UPDATE notifications SET is_mail_pending = false
		WHERE id IN (
			SELECT id FROM notifications WHERE account_id = $1 AND is_mail_pending AND created_at <= $2
			FOR UPDATE SKIP LOCKED
		)`
	if _, err := s.pool.Exec(ctx, query, accountID, cutoff); err != nil {
		return fmt.Errorf("clear pending mail: %w", err)
	}
	return nil
}
