package postgres

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

const timelineQuery = `
	SELECT updates.id, updates.author_id, updates.author_role, updates.kind, updates.note,
		updates.created_at, updates.assignee_id, updates.category, updates.previous_category,
		(SELECT display_name FROM accounts WHERE id = updates.author_id),
		coalesce((SELECT display_name FROM accounts WHERE id = updates.assignee_id), '')
	FROM updates
	WHERE updates.issue_id = $1
	ORDER BY updates.sequence_number`

func listUpdateTargets(update *domain.Update) []any {
	return []any{
		&update.ID, &update.AuthorID, &update.AuthorRole, &update.Kind, &update.Note,
		&update.CreatedAt, &update.AssigneeID, &update.Category, &update.PreviousCategory,
		&update.AuthorName,
		&update.AssigneeName,
	}
}

func queueUpdateInsert(batch *pgx.Batch, issueID uuid.UUID, update domain.Update) {
	const statement = `
		INSERT INTO updates
			(id, issue_id, author_id, author_role, kind, note, assignee_id, category, previous_category, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)`
	batch.Queue(statement, update.ID, issueID, update.AuthorID, update.AuthorRole, update.Kind, update.Note,
		update.AssigneeID, update.Category, update.PreviousCategory, update.CreatedAt)
}
