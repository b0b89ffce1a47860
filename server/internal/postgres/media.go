package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

// CreateMedia inserts an unattached upload and cancels the deletion that QueueMediaDeletion queued
// for its file. If the id is already stored, it returns that row and writes nothing.
func (s *Store) CreateMedia(ctx context.Context, upload domain.Media) (domain.Media, error) {
	upload.CreatedAt = s.Now()
	stored := upload
	err := s.runInTransaction(ctx, func(tx *transaction) error {
		isInserted, err := insertMedia(ctx, tx, upload)
		if err != nil {
			return err
		}
		if !isInserted {
			if stored, err = getMedia(ctx, tx, upload.ID); err != nil {
				return err
			}
			return domain.CheckRepeatedUpload(stored, upload)
		}
		if err := checkUnattachedUploads(ctx, tx, upload.OwnerID); err != nil {
			return err
		}
		return s.cancelMediaDeletion(ctx, tx, upload.ObjectKey)
	})
	if err != nil {
		return domain.Media{}, err
	}
	return stored, nil
}

// insertMedia locks the owner's account, so that concurrent uploads cannot exceed its limits and
// no upload outlives its deletion.
func insertMedia(ctx context.Context, tx *transaction, upload domain.Media) (isInserted bool, err error) {
	if err := lockActiveAccount(ctx, tx, upload.OwnerID); err != nil {
		return false, err
	}
	const statement = `
		INSERT INTO media (id, issue_id, owner_id, type, content_type, object_key, bytes, duration_sec, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
		ON CONFLICT (id) DO NOTHING`
	result, err := tx.Exec(ctx, statement, upload.ID, upload.IssueID, upload.OwnerID, upload.Type,
		upload.ContentType, upload.ObjectKey, upload.Bytes, upload.DurationSec, upload.CreatedAt)
	if err != nil {
		return false, fmt.Errorf("insert media: %w", err)
	}
	return result.RowsAffected() == 1, nil
}

func checkUnattachedUploads(ctx context.Context, tx *transaction, ownerID uuid.UUID) error {
	const query = `SELECT count(*), sum(bytes)::bigint FROM media WHERE owner_id = $1 AND attached_at IS NULL`
	var fileCount int
	var totalBytes int64
	if err := tx.QueryRow(ctx, query, ownerID).Scan(&fileCount, &totalBytes); err != nil {
		return fmt.Errorf("count unattached uploads: %w", err)
	}
	return domain.CheckUnattachedUploads(fileCount, totalBytes)
}

// GetMedia returns a file that the viewer may read: their own unattached upload, or an attachment
// of an issue in their scope. A removed attachment gives media_removed.
func (s *Store) GetMedia(ctx context.Context, viewer domain.Account, id uuid.UUID) (domain.Media, error) {
	media, err := getMedia(ctx, s.pool, id)
	if err != nil {
		return domain.Media{}, err
	}
	if media.AttachedAt != nil || media.OwnerID != viewer.ID {
		if _, err := getIssueOfAttachment(ctx, s.pool, viewer, media); err != nil {
			return domain.Media{}, err
		}
	}
	if media.RemovedAt != nil {
		return domain.Media{}, domain.ErrMediaRemoved
	}
	return media, nil
}

// RemoveMedia marks an attachment as removed, which queues its file for deletion. Repeating it
// keeps the first time of removal.
func (s *Store) RemoveMedia(ctx context.Context, admin domain.Account, id uuid.UUID) error {
	return s.runInTransaction(ctx, func(tx *transaction) error {
		media, err := getMedia(ctx, tx, id)
		if err != nil {
			return err
		}
		issue, err := getIssueOfAttachment(ctx, tx, admin, media)
		if err != nil {
			return err
		}
		const statement = `UPDATE media SET removed_at = $2 WHERE id = $1 AND removed_at IS NULL`
		if _, err := tx.Exec(ctx, statement, id, s.Now()); err != nil {
			return fmt.Errorf("remove media: %w", err)
		}
		s.announceIssueEvent(tx, issue)
		return nil
	})
}

func getMedia(ctx context.Context, db querier, id uuid.UUID) (domain.Media, error) {
	var media domain.Media
	err := db.QueryRow(ctx, `SELECT`+mediaColumns+`FROM media WHERE id = $1`, id).Scan(listMediaTargets(&media)...)
	if errors.Is(err, pgx.ErrNoRows) {
		return domain.Media{}, domain.ErrOutOfScope
	}
	if err != nil {
		return domain.Media{}, fmt.Errorf("select media: %w", err)
	}
	return media, nil
}

// getIssueOfAttachment returns ErrOutOfScope unless media is attached to an issue of the viewer.
func getIssueOfAttachment(
	ctx context.Context, db querier, viewer domain.Account, media domain.Media,
) (domain.Issue, error) {
	if media.AttachedAt == nil {
		return domain.Issue{}, domain.ErrOutOfScope
	}
	issue, err := getIssue(ctx, db, media.IssueID)
	if err == nil && !domain.CanViewIssue(viewer, issue) {
		return domain.Issue{}, domain.ErrOutOfScope
	}
	return issue, err
}
