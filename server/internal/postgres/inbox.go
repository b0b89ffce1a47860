package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

// needsReassignmentTemplate is domain.Issue.NeedsReassignment as SQL; %s is the hospital's id.
// The array makes the planner look up those assignees' tasks instead of testing every open task.
var needsReassignmentTemplate = formatStatusCondition(domain.OpenTaskStatuses) + ` AND issues.assignee_id = ANY (ARRAY(
	SELECT assignees.id FROM accounts AS assignees
	WHERE assignees.hospital_id = %s AND assignees.role <> 'user' AND NOT` + activeStaffCondition + `))`

// ListInbox returns one page of the admin's issues that need reassignment, followed by the new
// issues. Each group is ordered oldest first.
func (s *Store) ListInbox(
	ctx context.Context, admin domain.Account, page domain.PageRequest,
) (domain.IssuePage, error) {
	reassignmentConditions := newScopeConditions(admin)
	reassignmentConditions.addClause(needsReassignmentTemplate, admin.HospitalID)
	newConditions := newScopeConditions(admin)
	newConditions.addClause("issues.status = 'new'")

	const afterCursor = "(issues.created_at, issues.id) > (%s, %s)"
	if cursor := page.Cursor; cursor != nil && cursor.NeedsReassignment {
		reassignmentConditions.addClause(afterCursor, cursor.CreatedAt, cursor.ID)
	} else if cursor != nil {
		reassignmentConditions.addClause("false")
		newConditions.addClause(afterCursor, cursor.CreatedAt, cursor.ID)
	}

	var batch pgx.Batch
	queueGroup := func(result *[]domain.Issue, conditions *issueConditions) {
		query := formatPageQuery("issues", conditions.String(), oldestFirstOrder, page.Limit+1)
		queueRows(&batch, result, listIssueTargets, query, conditions.arguments...)
	}
	var reassignmentIssues, newIssues []domain.Issue
	queueGroup(&reassignmentIssues, reassignmentConditions)
	queueGroup(&newIssues, newConditions)
	if err := s.pool.SendBatch(ctx, &batch).Close(); err != nil {
		return domain.IssuePage{}, fmt.Errorf("select inbox: %w", err)
	}
	return newIssuePage(append(reassignmentIssues, newIssues...), page.Limit), nil
}
