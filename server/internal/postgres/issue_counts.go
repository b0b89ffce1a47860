package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

// CountIssues counts the issues in the viewer's scope. Its cost depends only on the open issues.
func (s *Store) CountIssues(ctx context.Context, viewer domain.Account) (domain.IssueCounts, error) {
	var counts domain.IssueCounts
	var batch pgx.Batch
	s.queueOpenCounts(&batch, &counts, viewer)
	if viewer.Role != domain.RoleAdmin {
		queueResolvedCount(&batch, &counts, viewer)
	}
	if err := s.pool.SendBatch(ctx, &batch).Close(); err != nil {
		return domain.IssueCounts{}, fmt.Errorf("count issues: %w", err)
	}
	return counts, nil
}

func (s *Store) queueOpenCounts(batch *pgx.Batch, counts *domain.IssueCounts, viewer domain.Account) {
	conditions := newScopeConditions(viewer)
	conditions.addClause(formatStatusCondition(domain.OpenStatuses))
	now := conditions.bindArgument(s.Now())
	needsReassignment := fmt.Sprintf(needsReassignmentTemplate, conditions.bindArgument(viewer.HospitalID))
	query := fmt.Sprintf(`
		SELECT count(*),
			count(*) FILTER (WHERE status = 'new'),
			count(*) FILTER (WHERE status = 'assigned'),
			count(*) FILTER (WHERE status = 'in_progress'),
			count(*) FILTER (WHERE status = 'work_done'),
			count(*) FILTER (WHERE due_at < %s),
			count(*) FILTER (WHERE %s)
		FROM issues WHERE %s`, now, needsReassignment, conditions)
	batch.Queue(query, conditions.arguments...).QueryRow(func(row pgx.Row) error {
		return row.Scan(&counts.Open, &counts.New, &counts.Assigned, &counts.InProgress, &counts.WorkDone,
			&counts.Overdue, &counts.NeedsReassignment)
	})
}

func queueResolvedCount(batch *pgx.Batch, counts *domain.IssueCounts, viewer domain.Account) {
	conditions := newScopeConditions(viewer)
	// ORDER BY makes the planner read an index in order and stop at the limit.
	query := fmt.Sprintf(`
		SELECT count(*) FROM (SELECT FROM issues WHERE %s AND status = 'resolved' ORDER BY %s LIMIT %d) AS resolved`,
		conditions, newestFirstOrder, domain.MaxResolvedCount)
	batch.Queue(query, conditions.arguments...).QueryRow(func(row pgx.Row) error {
		return row.Scan(&counts.Resolved)
	})
}
