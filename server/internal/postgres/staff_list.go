package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wardwell/server/internal/domain"
)

// staffRecordCondition selects the staff and admin records of hospital $1.
const staffRecordCondition = ` accounts.hospital_id = $1 AND accounts.role <> 'user' AND accounts.deleted_at IS NULL `

// staffMemberQuery selects the records of hospital $1 with their workload at time $2.
var staffMemberQuery = `
	SELECT` + accountColumns + `, tasks.open_count, tasks.overdue_count
	FROM` + accountTables + `CROSS JOIN LATERAL (
		SELECT count(*) AS open_count, count(*) FILTER (WHERE issues.due_at < $2) AS overdue_count
		FROM issues
		WHERE issues.assignee_id = accounts.id AND ` + formatStatusCondition(domain.OpenTaskStatuses) + `
	) AS tasks
	WHERE` + staffRecordCondition

func listStaffMemberTargets(member *domain.StaffMember) []any {
	return append(listAccountTargets(&member.Account), &member.OpenTaskCount, &member.OverdueTaskCount)
}

// ListStaff returns the hospital's staff and admin records by name.
func (s *Store) ListStaff(ctx context.Context, hospitalID uuid.UUID) ([]domain.StaffMember, error) {
	query := staffMemberQuery + `ORDER BY accounts.email`
	members, err := queryRows(ctx, s.pool, listStaffMemberTargets, query, hospitalID, s.Now())
	if err != nil {
		return nil, fmt.Errorf("select staff: %w", err)
	}
	domain.SortByName(members, func(member domain.StaffMember) string { return member.DisplayName })
	return members, nil
}

// ListEligibleAssignees returns the hospital's active staff with the skill: available first, then
// fewest open tasks, then longest since last assigned.
func (s *Store) ListEligibleAssignees(
	ctx context.Context, hospitalID uuid.UUID, skill domain.Category,
) ([]domain.StaffMember, error) {
	query := staffMemberQuery + `
		AND accounts.active AND accounts.role = 'staff' AND $3 = ANY (accounts.skills)
		ORDER BY accounts.available DESC, tasks.open_count, accounts.last_assigned_at NULLS FIRST,
			accounts.display_name, accounts.id`
	members, err := queryRows(ctx, s.pool, listStaffMemberTargets, query, hospitalID, s.Now(), skill)
	if err != nil {
		return nil, fmt.Errorf("select eligible assignees: %w", err)
	}
	return members, nil
}
