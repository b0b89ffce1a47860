package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

// eraseReportOfDeletedAccount erases what the reporter of a final issue wrote and uploaded, if the
// reporter's account is deleted. Setting media.removed_at queues the files for deletion.
func (s *Store) eraseReportOfDeletedAccount(ctx context.Context, tx *transaction, issue domain.Issue) error {
	_, err := tx.Exec(ctx, `
		WITH deleted_reporter AS (
			SELECT id FROM accounts WHERE id = $2 AND deleted_at IS NOT NULL
		), erased_notes AS (
			UPDATE updates SET note = ''
			WHERE issue_id = $1 AND author_id IN (TABLE deleted_reporter) AND note <> ''
		), erased_media AS (
			UPDATE media SET removed_at = $3
			WHERE issue_id = $1 AND owner_id IN (TABLE deleted_reporter)
				AND attached_at IS NOT NULL AND removed_at IS NULL
		)
		UPDATE issues SET description = '', room_label = ''
		WHERE id = $1 AND reporter_id IN (TABLE deleted_reporter)`,
		issue.ID, issue.ReporterID, s.Now())
	if err != nil {
		return fmt.Errorf("erase report: %w", err)
	}
	return nil
}

// eraseIdentity removes everything that ties the account to a person or a device.
func (s *Store) eraseIdentity(ctx context.Context, tx *transaction, accountID uuid.UUID) error {
	var batch pgx.Batch
	batch.Queue(`
		UPDATE accounts SET auth_subject = NULL, email = '', display_name = '', department = ''
		WHERE id = $1`, accountID)
	batch.Queue(`DELETE FROM notifications WHERE account_id = $1`, accountID)
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("erase identity: %w", err)
	}
	return s.endAllSessions(ctx, tx, accountID)
}
