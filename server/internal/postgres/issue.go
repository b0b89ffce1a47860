package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

const (
	// activeStaffCondition holds for a row of assignees that can work on its tasks.
	activeStaffCondition = ` (assignees.active AND assignees.role = 'staff') `

	issueColumns = ` issues.id, issues.hospital_id, issues.issue_number, issues.area_id,
		issues.reporter_id, issues.assignee_id, issues.category, issues.status, issues.description,
		issues.room_label, issues.reject_reason, issues.version, issues.created_at,
		issues.first_assigned_at, issues.assigned_at, issues.work_done_at, issues.resolved_at,
		issues.due_at, issues.was_overdue, areas.name, areas.floor,
		coalesce(assignees.display_name, ''), coalesce(assignees.department, ''),` +
		activeStaffCondition + `IS TRUE `
	issueJoins = `
		JOIN areas ON areas.id = issues.area_id
		LEFT JOIN accounts AS assignees ON assignees.id = issues.assignee_id `

	issueByIDQuery = `SELECT` + issueColumns + `FROM issues` + issueJoins + `WHERE issues.id = $1`
)

func listIssueTargets(issue *domain.Issue) []any {
	return []any{
		&issue.ID, &issue.HospitalID, &issue.IssueNumber, &issue.AreaID,
		&issue.ReporterID, &issue.AssigneeID, &issue.Category, &issue.Status, &issue.Description,
		&issue.RoomLabel, &issue.RejectReason, &issue.Version, &issue.CreatedAt,
		&issue.FirstAssignedAt, &issue.AssignedAt, &issue.WorkDoneAt, &issue.ResolvedAt,
		&issue.DueAt, &issue.WasOverdue, &issue.AreaName, &issue.AreaFloor,
		&issue.AssigneeName, &issue.AssigneeDepartment,
		&issue.AssigneeIsActiveStaff,
	}
}

// GetIssueDetail returns the issue, or domain.ErrOutOfScope if the viewer may not see it.
func (s *Store) GetIssueDetail(ctx context.Context, viewer domain.Account, id uuid.UUID) (domain.IssueDetail, error) {
	detail, err := readIssueDetail(ctx, s.pool, &pgx.Batch{}, id)
	if err != nil {
		return domain.IssueDetail{}, err
	}
	if !domain.CanViewIssue(viewer, detail.Issue) {
		return domain.IssueDetail{}, domain.ErrOutOfScope
	}
	return detail, nil
}

// getIssue returns domain.ErrOutOfScope if the issue does not exist.
func getIssue(ctx context.Context, db querier, id uuid.UUID) (domain.Issue, error) {
	issues, err := queryRows(ctx, db, listIssueTargets, issueByIDQuery, id)
	if err != nil {
		return domain.Issue{}, fmt.Errorf("select issue: %w", err)
	}
	if len(issues) == 0 {
		return domain.Issue{}, domain.ErrOutOfScope
	}
	return issues[0], nil
}

// lockIssueDetail locks the issue until tx ends. The lock is a statement of its own, so that the
// reads see everything that the previous holder committed.
func lockIssueDetail(ctx context.Context, tx *transaction, id uuid.UUID) (domain.IssueDetail, error) {
	var batch pgx.Batch
	batch.Queue(`SELECT FROM issues WHERE id = $1 FOR NO KEY UPDATE`, id)
	return readIssueDetail(ctx, tx, &batch, id)
}

// readIssueDetail runs the statements already in batch and then reads the issue, in one round
// trip. It returns domain.ErrOutOfScope if the issue does not exist.
func readIssueDetail(ctx context.Context, db querier, batch *pgx.Batch, id uuid.UUID) (domain.IssueDetail, error) {
	var detail domain.IssueDetail
	var issues []domain.Issue
	queueRows(batch, &issues, listIssueTargets, issueByIDQuery, id)
	queueRows(batch, &detail.Updates, listUpdateTargets, timelineQuery, id)
	queueRows(batch, &detail.Media, listMediaTargets, attachmentsQuery, id)
	if err := db.SendBatch(ctx, batch).Close(); err != nil {
		return domain.IssueDetail{}, fmt.Errorf("run issue batch: %w", err)
	}
	if len(issues) == 0 {
		return domain.IssueDetail{}, domain.ErrOutOfScope
	}
	detail.Issue = issues[0]
	return detail, nil
}
