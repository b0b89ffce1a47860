package postgres

import (
	"context"
	"fmt"
	"time"

	"wardwell/server/internal/domain"
)

// QueueMediaDeletion makes objectKey due for deletion after delay, unless CreateMedia stores it
// first. Triggers queue the keys of removed and deleted rows.
func (s *Store) QueueMediaDeletion(ctx context.Context, objectKey string, delay time.Duration) error {
	const statement = `INSERT INTO media_deletions (object_key, delete_after) VALUES ($1, $2)`
	if _, err := s.pool.Exec(ctx, statement, objectKey, s.Now().Add(delay)); err != nil {
		return fmt.Errorf("queue media deletion: %w", err)
	}
	return nil
}

// cancelMediaDeletion fails once the deletion is due, because the file may be gone by then.
func (s *Store) cancelMediaDeletion(ctx context.Context, tx *transaction, objectKey string) error {
	const statement = `DELETE FROM media_deletions WHERE object_key = $1 AND delete_after > $2`
	result, err := tx.Exec(ctx, statement, objectKey, s.Now())
	if err != nil {
		return fmt.Errorf("cancel media deletion: %w", err)
	}
	if result.RowsAffected() == 0 {
		return fmt.Errorf("deletion of %s is already due: %w", objectKey, context.DeadlineExceeded)
	}
	return nil
}

// ListDueMediaDeletions returns the object keys of the files to delete now.
func (s *Store) ListDueMediaDeletions(ctx context.Context) ([]string, error) {
	const query = `SELECT object_key FROM media_deletions WHERE delete_after <= $1`
	objectKeys, err := queryRows(ctx, s.pool, func(objectKey *string) []any { return []any{objectKey} }, query, s.Now())
	if err != nil {
		return nil, fmt.Errorf("select due media deletions: %w", err)
	}
	return objectKeys, nil
}

// CompleteMediaDeletions dequeues the object keys whose files have been deleted.
func (s *Store) CompleteMediaDeletions(ctx context.Context, objectKeys []string) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM media_deletions WHERE object_key = ANY ($1)`, objectKeys); err != nil {
		return fmt.Errorf("complete media deletions: %w", err)
	}
	return nil
}

// DeleteExpiredUploads deletes the uploads that have been unattached for longer than
// domain.UnattachedLifetime, which queues their files for deletion. It skips any being attached.
func (s *Store) DeleteExpiredUploads(ctx context.Context) error {
	const statement = `
		DELETE FROM media WHERE id IN (
			SELECT id FROM media WHERE attached_at IS NULL AND created_at < $1 FOR UPDATE SKIP LOCKED
		)`
	if _, err := s.pool.Exec(ctx, statement, s.Now().Add(-domain.UnattachedLifetime)); err != nil {
		return fmt.Errorf("delete expired uploads: %w", err)
	}
	return nil
}
