package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wardwell/server/internal/domain"
)

// CreateOverdueNotifications alerts the admins and assignees of the issues that have become overdue
// since the last call. Of concurrent calls, only the one that inserts an overdue_alerts row alerts.
func (s *Store) CreateOverdueNotifications(ctx context.Context) error {
	// ORDER BY makes concurrent calls wait on the same first row, so they cannot deadlock.
	const query = `
		WITH new_alerts AS (
			INSERT INTO overdue_alerts (issue_id, due_at)
			SELECT id, due_at FROM issues WHERE due_at < $1 ORDER BY due_at, id
			ON CONFLICT DO NOTHING
			RETURNING issue_id
		)
		SELECT ` + issueColumns + ` FROM new_alerts JOIN issues ON issues.id = new_alerts.issue_id ` + issueJoins

	return s.runInTransaction(ctx, func(tx *transaction) error {
		issues, err := queryRows(ctx, tx, listIssueTargets, query, s.Now())
		if err != nil {
			return fmt.Errorf("insert overdue alerts: %w", err)
		}
		return s.createNotifications(ctx, tx, domain.PlanOverdueNotifications(issues))
	})
}

// resetOverdueAlert allows another alert for the same due time. An issue that is sent back keeps its
// due time, and so becomes overdue a second time.
func resetOverdueAlert(ctx context.Context, tx *transaction, issueID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM overdue_alerts WHERE issue_id = $1`, issueID); err != nil {
		return fmt.Errorf("reset overdue alert: %w", err)
	}
	return nil
}

// DeleteObsoleteOverdueAlerts deletes the alert records whose issue no longer has that due time.
func (s *Store) DeleteObsoleteOverdueAlerts(ctx context.Context) error {
	const query = `
		DELETE FROM overdue_alerts WHERE NOT EXISTS (
			SELECT FROM issues WHERE issues.id = overdue_alerts.issue_id AND issues.due_at = overdue_alerts.due_at
		)`
	if _, err := s.pool.Exec(ctx, query); err != nil {
		return fmt.Errorf("delete obsolete overdue alerts: %w", err)
	}
	return nil
}
