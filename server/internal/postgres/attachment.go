package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wardwell/server/internal/domain"
)

const (
	mediaColumns = ` media.id, media.issue_id, media.update_id, media.owner_id, media.type,
		media.content_type, media.object_key, media.bytes, media.duration_sec,
		media.created_at, media.attached_at, media.removed_at `

	attachmentsQuery = `
		SELECT` + mediaColumns + `FROM media WHERE issue_id = $1 AND attached_at IS NOT NULL ORDER BY position`
)

func listMediaTargets(media *domain.Media) []any {
	return []any{
		&media.ID, &media.IssueID, &media.UpdateID, &media.OwnerID, &media.Type,
		&media.ContentType, &media.ObjectKey, &media.Bytes, &media.DurationSec,
		&media.CreatedAt, &media.AttachedAt, &media.RemovedAt,
	}
}

// attachMedia links uploads to the change's update and returns them in the order of mediaIDs. Each
// must be an unattached upload of the update's author for that issue.
func attachMedia(
	ctx context.Context, tx *transaction, change domain.IssueChange, mediaIDs []uuid.UUID,
) ([]domain.Media, error) {
	if len(mediaIDs) == 0 {
		return []domain.Media{}, nil
	}
	update := change.Update
	var updateID *uuid.UUID
	if update.Kind != domain.UpdateCreated {
		updateID = &update.ID
	}
	const statement = `
		WITH attached AS (
			UPDATE media
			SET update_id = $4, attached_at = $5, position = array_position($1::uuid[], id) + (
				SELECT coalesce(max(position), 0) FROM media WHERE issue_id = $2 AND attached_at IS NOT NULL
			)
			WHERE id = ANY ($1) AND issue_id = $2 AND owner_id = $3 AND attached_at IS NULL AND removed_at IS NULL
			RETURNING *
		)
		SELECT` + mediaColumns + `FROM attached AS media ORDER BY position`
	attachments, err := queryRows(ctx, tx, listMediaTargets, statement,
		mediaIDs, change.Issue.ID, update.AuthorID, updateID, update.CreatedAt)
	if err != nil {
		return nil, fmt.Errorf("attach media: %w", err)
	}
	if len(attachments) != len(mediaIDs) {
		const reason = "must hold only the caller's unattached uploads for this issue"
		return nil, domain.NewFieldError(domain.CodeMediaNotFound, "mediaIds", reason)
	}
	return attachments, domain.CheckAttachments(update.Kind, attachments)
}
