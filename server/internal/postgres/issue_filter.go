package postgres

import (
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"

	"wardwell/server/internal/domain"
)

// issueConditions builds a WHERE clause on the issues table. Each combination of filters gets its
// own SQL text, and so its own prepared statement and plan.
type issueConditions struct {
	clauses   []string
	arguments []any
}

// newScopeConditions is domain.CanViewIssue as SQL.
func newScopeConditions(viewer domain.Account) *issueConditions {
	conditions := &issueConditions{}
	switch viewer.Role {
	case domain.RoleAdmin:
		conditions.addClause("issues.hospital_id = %s", viewer.HospitalID)
	case domain.RoleStaff:
		conditions.addClause("issues.assignee_id = %s", viewer.ID)
	default:
		conditions.addClause("issues.reporter_id = %s", viewer.ID)
	}
	return conditions
}

// bindArgument returns the placeholder for value.
func (c *issueConditions) bindArgument(value any) string {
	c.arguments = append(c.arguments, value)
	return "$" + strconv.Itoa(len(c.arguments))
}

// addClause adds the template with each %s replaced by the placeholder for one of the values.
func (c *issueConditions) addClause(template string, values ...any) {
	placeholders := make([]any, len(values))
	for index, value := range values {
		placeholders[index] = c.bindArgument(value)
	}
	c.clauses = append(c.clauses, fmt.Sprintf(template, placeholders...))
}

// addFilter adds every field of the filter except Search.
func (c *issueConditions) addFilter(filter domain.IssueFilter, timeZone string, now time.Time) {
	if len(filter.Statuses) > 0 {
		c.addClause(formatStatusCondition(filter.Statuses))
	}
	if filter.Category != "" {
		c.addClause("issues.category = %s", filter.Category)
	}
	if filter.AreaID != nil {
		c.addClause("issues.area_id = %s", filter.AreaID)
	}
	if filter.AssigneeID != nil {
		c.addClause("issues.assignee_id = %s", filter.AssigneeID)
	}
	if filter.From != nil {
		c.addClause("issues.created_at >= %s::date::timestamp AT TIME ZONE %s", filter.From, timeZone)
	}
	if filter.To != nil {
		c.addClause("issues.created_at < (%s::date + 1)::timestamp AT TIME ZONE %s", filter.To, timeZone)
	}
	if filter.Overdue != nil && *filter.Overdue {
		// Only open issues have due_at. Saying so lets the planner use issues_open_idx.
		c.addClause(formatStatusCondition(domain.OpenStatuses)+" AND issues.due_at < %s", now)
	}
	if filter.Overdue != nil && !*filter.Overdue {
		c.addClause("(issues.due_at < %s) IS NOT TRUE", now)
	}
}

// String returns the conjunction of the clauses.
func (c *issueConditions) String() string {
	return strings.Join(c.clauses, " AND ")
}

// formatStatusCondition writes statuses as literals, since a generic plan can use a partial index
// only for constants. No text other than domain.Statuses can reach the SQL.
func formatStatusCondition(statuses []domain.Status) string {
	var literals []string
	for _, status := range domain.Statuses {
		if slices.Contains(statuses, status) {
			literals = append(literals, string(status))
		}
	}
	return "issues.status IN ('" + strings.Join(literals, "', '") + "')"
}
