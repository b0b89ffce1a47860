package postgres

import (
	"context"
	"fmt"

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
	if filter.Search == "" {
		query := formatPageQuery("issues", conditions.String(), newestFirstOrder, page.Limit+1)
		issues, err = queryRows(ctx, s.pool, listIssueTargets, query, conditions.arguments...)
	} else {
		issues, err = s.searchIssues(ctx, viewer.HospitalID, conditions, filter.Search, page.Limit+1)
	}
	if err != nil {
		return domain.IssuePage{}, fmt.Errorf("select issues: %w", err)
	}
	return newIssuePage(issues, page.Limit), nil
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
