package postgres

import (
	"context"
	"fmt"
	"slices"
	"strings"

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

	var issues []domain.Issue
	var err error
	switch rowCount := page.Limit + 1; {
	case filter.Search != "":
		conditions := s.newListConditions(viewer, filter, page.Cursor)
		issues, err = s.searchIssues(ctx, viewer.HospitalID, conditions, filter.Search, rowCount)
	case needsRangeMerge(viewer, filter):
		issues, err = s.mergeIssueRanges(ctx, viewer, filter, page.Cursor, rowCount)
	default:
		conditions := s.newListConditions(viewer, filter, page.Cursor)
		query := formatPageQuery("issues", conditions.String(), newestFirstOrder, rowCount)
		issues, err = queryRows(ctx, s.pool, listIssueTargets, query, conditions.arguments...)
	}
	if err != nil {
		return domain.IssuePage{}, fmt.Errorf("select issues: %w", err)
	}
	return newIssuePage(issues, page.Limit), nil
}

func (s *Store) newListConditions(
	viewer domain.Account, filter domain.IssueFilter, cursor *domain.Cursor,
) *issueConditions {
	conditions := newScopeConditions(viewer)
	conditions.addFilter(filter, viewer.HospitalTimeZone, s.Now())
	if cursor != nil {
		conditions.addClause("(issues.created_at, issues.id) < (%s, %s)", cursor.CreatedAt, cursor.ID)
	}
	return conditions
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

// mergeIssueRanges returns the newest rowCount issues of the filter's pairs of status and category.
// Each pair is one ordered range of issues_status_category_idx, which PostgreSQL reads only as far
// as the merge needs.
func (s *Store) mergeIssueRanges(
	ctx context.Context, viewer domain.Account, filter domain.IssueFilter, cursor *domain.Cursor, rowCount int,
) ([]domain.Issue, error) {
	// With a list of statuses in its condition, the planner may read and sort a whole range.
	sharedFilter := filter
	sharedFilter.Statuses, sharedFilter.Category = nil, ""
	conditions := s.newListConditions(viewer, sharedFilter, cursor)

	const rangeTemplate = `(SELECT * FROM issues WHERE status = '%s' AND category = '%s' AND %s ORDER BY %s LIMIT %d)`
	var ranges []string
	for _, status := range domain.Statuses {
		for _, category := range domain.Categories {
			hasStatus := len(filter.Statuses) == 0 || slices.Contains(filter.Statuses, status)
			hasCategory := filter.Category == "" || filter.Category == category
			if hasStatus && hasCategory {
				ranges = append(ranges, fmt.Sprintf(rangeTemplate, status, category, conditions, newestFirstOrder, rowCount))
			}
		}
	}
	query := formatPageQuery("("+strings.Join(ranges, " UNION ALL ")+")", "true", newestFirstOrder, rowCount)
	return queryRows(ctx, s.pool, listIssueTargets, query, conditions.arguments...)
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
