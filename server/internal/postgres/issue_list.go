package postgres

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"wardwell/server/internal/domain"
)

const (
	newestFirstOrder = "issues.created_at DESC, issues.id DESC"
	oldestFirstOrder = "issues.created_at, issues.id"
)

// ListIssues returns one page of the viewer's issues that match the filter, newest first.
func (s *Store) ListIssues(
	ctx context.Context, viewer domain.Account, filter domain.IssueFilter, page domain.PageRequest,
) (domain.IssuePage, error) {
	// An unlinked user has no reports, and no time zone in which to interpret dates.
	if viewer.HospitalID == uuid.Nil {
		return domain.IssuePage{}, nil
	}
	conditions := newScopeConditions(viewer)
	conditions.addFilter(filter, viewer.HospitalTimeZone, s.Now())
	if page.Cursor != nil {
		conditions.addClause("(issues.created_at, issues.id) < (%s, %s)", page.Cursor.CreatedAt, page.Cursor.ID)
	}

	var issues []domain.Issue
	var err error
	switch rowCount := page.Limit + 1; {
	case filter.Search != "":
		issues, err = s.searchIssues(ctx, viewer.HospitalID, conditions, filter.Search, rowCount)
	case needsRangeMerge(viewer, filter):
		query := formatRangeMergeQuery(conditions, filter, rowCount)
		issues, err = queryRows(ctx, s.pool, listIssueTargets, query, conditions.arguments...)
	default:
		query := formatPageQuery("issues", conditions.String(), newestFirstOrder, rowCount)
		issues, err = queryRows(ctx, s.pool, listIssueTargets, query, conditions.arguments...)
	}
	if err != nil {
		return domain.IssuePage{}, fmt.Errorf("select issues: %w", err)
	}
	return newIssuePage(issues, page.Limit), nil
}

// needsRangeMerge reports whether only status and category narrow a hospital's whole history.
// Scanning it by date would take longer the rarer the matches are.
func needsRangeMerge(viewer domain.Account, filter domain.IssueFilter) bool {
	isOverdueOnly := filter.Overdue != nil && *filter.Overdue
	if viewer.Role != domain.RoleAdmin || filter.AreaID != nil || filter.AssigneeID != nil || isOverdueOnly {
		return false
	}
	return filter.Category != "" || slices.ContainsFunc(filter.Statuses, domain.Status.IsFinal)
}

// formatRangeMergeQuery selects from the newest rowCount issues of each pair of status and category.
// Each pair is one ordered range of issues_status_category_idx.
func formatRangeMergeQuery(conditions *issueConditions, filter domain.IssueFilter, rowCount int) string {
	statuses, categories := domain.Statuses, domain.Categories
	if len(filter.Statuses) > 0 {
		statuses = filter.Statuses
	}
	if filter.Category != "" {
		categories = []domain.Category{filter.Category}
	}
	ranges := fmt.Sprintf(`(
		SELECT newest.*
		FROM unnest(ARRAY[%s]) AS range_status, unnest(ARRAY[%s]) AS range_category, LATERAL (
			SELECT * FROM issues
			WHERE status = range_status AND category = range_category AND %s
			ORDER BY %s LIMIT %d
		) AS newest
	)`, formatLiterals(statuses, domain.Statuses), formatLiterals(categories, domain.Categories),
		conditions, newestFirstOrder, rowCount)
	return formatPageQuery(ranges, "true", newestFirstOrder, rowCount)
}

// formatPageQuery selects the first rowCount rows of source, a table expression with the columns of
// issues, and joins only those. rowCount is a literal, so that PostgreSQL can reuse a generic plan.
func formatPageQuery(source, condition, order string, rowCount int) string {
	return fmt.Sprintf(`
		SELECT`+issueColumns+`
		FROM (SELECT * FROM %[1]s AS issues WHERE %[2]s ORDER BY %[3]s LIMIT %[4]d) AS issues`+issueJoins+`
		ORDER BY %[3]s`, source, condition, order, rowCount)
}

// newIssuePage takes a query result of up to limit+1 issues. An extra one shows that a page follows.
func newIssuePage(issues []domain.Issue, limit int) domain.IssuePage {
	if len(issues) <= limit {
		return domain.IssuePage{Issues: issues}
	}
	return domain.IssuePage{Issues: issues[:limit], NextCursor: new(domain.NewCursor(issues[limit-1]))}
}
