package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

const (
	notificationColumns = `
		notifications.id, notifications.kind, notifications.created_at, notifications.issue_count,
		notifications.issue_id, coalesce(issues.issue_number, 0), coalesce(issues.category, ''),
		coalesce(areas.name, '')`

	// notificationTables omits the notifications of an account that has since been deactivated or
	// has switched them off.
	notificationTables = `
		notifications
		JOIN accounts ON accounts.id = notifications.account_id
			AND accounts.active AND accounts.notifications_enabled
		LEFT JOIN issues ON issues.id = notifications.issue_id
		LEFT JOIN areas ON areas.id = issues.area_id`

	// notificationInScopeCondition omits an issue that a reassignment or a role change has since
	// removed from the account's scope.
	notificationInScopeCondition = `
		(issues.id IS NULL OR accounts.role = 'admin' OR accounts.id IN (issues.reporter_id, issues.assignee_id))`
)

func listNotificationTargets(notification *domain.Notification) []any {
	return []any{
		&notification.ID, &notification.Kind, &notification.CreatedAt, &notification.IssueCount,
		&notification.IssueID, &notification.IssueNumber, &notification.Category, &notification.AreaName,
	}
}

// createNotifications stores a row for each active recipient who has notifications on. It inserts
// one push job for all of them, or none if no recipient has registered a device.
func (s *Store) createNotifications(
	ctx context.Context, tx *transaction, requests []domain.NotificationRequest,
) error {
	if len(requests) == 0 {
		return nil
	}
	const query = `
		WITH recipients AS (
			SELECT id, role, push_id FROM accounts
			WHERE id = $1 AND active AND notifications_enabled
			UNION ALL
			SELECT id, role, push_id FROM accounts
			WHERE hospital_id = $2 AND role = 'admin' AND active AND notifications_enabled
		), inserted AS (
			INSERT INTO notifications (account_id, kind, issue_id, issue_count, is_mail_pending, created_at)
			SELECT id, $3, $4, $5, role <> 'user', $6 FROM recipients
			RETURNING id, account_id
		)
		SELECT inserted.id FROM inserted JOIN recipients ON recipients.id = inserted.account_id
		WHERE recipients.push_id <> ''`

	var batch pgx.Batch
	var job PushJob
	for _, request := range requests {
		issueID := uuid.NullUUID{UUID: request.IssueID, Valid: request.IssueID != uuid.Nil}
		batch.Queue(
			query, request.AccountID, request.AdminHospitalID, request.Kind, issueID, request.IssueCount, s.Now(),
		).Query(func(rows pgx.Rows) (err error) {
			job.NotificationIDs, err = pgx.AppendRows(job.NotificationIDs, rows, pgx.RowTo[uuid.UUID])
			return err
		})
	}
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("insert notifications: %w", err)
	}

	if len(job.NotificationIDs) == 0 {
		return nil
	}
	if _, err := s.outbox.jobs.InsertTx(ctx, tx.Tx, job, nil); err != nil {
		return fmt.Errorf("insert push job: %w", err)
	}
	return nil
}

// ListUnacknowledgedNotifications returns up to limit of the account's notifications, oldest first.
func (s *Store) ListUnacknowledgedNotifications(
	ctx context.Context, accountID uuid.UUID, limit int,
) ([]domain.Notification, error) {
	const query = `
		SELECT ` + notificationColumns + ` FROM ` + notificationTables + `
		WHERE notifications.account_id = $1 AND notifications.acknowledged_at IS NULL
			AND ` + notificationInScopeCondition + `
		ORDER BY notifications.sequence_number LIMIT $2`
	return queryRows(ctx, s.pool, listNotificationTargets, query, accountID, limit)
}

// AcknowledgeNotifications marks notifications as delivered. It ignores ids of other accounts.
func (s *Store) AcknowledgeNotifications(ctx context.Context, accountID uuid.UUID, ids []uuid.UUID) error {
	const query = `
		UPDATE notifications SET acknowledged_at = $3, is_mail_pending = false
		WHERE account_id = $1 AND id = ANY($2)`
	if _, err := s.pool.Exec(ctx, query, accountID, ids, s.Now()); err != nil {
		return fmt.Errorf("acknowledge notifications: %w", err)
	}
	return nil
}

// ListPushes returns the push for each of notificationIDs whose account still has a pushId.
func (s *Store) ListPushes(ctx context.Context, notificationIDs []uuid.UUID) ([]domain.Push, error) {
	const query = `
		SELECT ` + notificationColumns + `, accounts.push_id, accounts.locale FROM ` + notificationTables + `
		WHERE notifications.id = ANY($1) AND accounts.push_id <> ''
		ORDER BY notifications.sequence_number`
	listTargets := func(push *domain.Push) []any {
		return append(listNotificationTargets(&push.Notification), &push.PushID, &push.Locale)
	}
	return queryRows(ctx, s.pool, listTargets, query, notificationIDs)
}

// ListAccountIDsByPushID returns the accounts that hold pushID.
func (s *Store) ListAccountIDsByPushID(ctx context.Context, pushID string) ([]uuid.UUID, error) {
	const query = `SELECT id FROM accounts WHERE push_id = $1 AND push_id <> ''`
	return queryRows(ctx, s.pool, listUUIDTargets, query, pushID)
}

func listUUIDTargets(id *uuid.UUID) []any {
	return []any{id}
}

// DeleteOldNotifications deletes the notifications that are older than domain.NotificationLifetime.
func (s *Store) DeleteOldNotifications(ctx context.Context) error {
	const query = `DELETE FROM notifications WHERE created_at < $1`
	if _, err := s.pool.Exec(ctx, query, s.Now().Add(-domain.NotificationLifetime)); err != nil {
		return fmt.Errorf("delete old notifications: %w", err)
	}
	return nil
}
