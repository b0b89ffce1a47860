package csvimport

import (
	"slices"

	"github.com/google/uuid"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

// StaffFile is a parsed file of staff records.
type StaffFile struct {
	source          table
	newRecordLocale domain.Locale
}

// ReadStaff parses a file with the column email, and optionally name, role, department and skills.
// The records that the file adds get newRecordLocale.
func ReadStaff(content []byte, newRecordLocale domain.Locale) (StaffFile, error) {
	source, err := readTable(content, staffSchema)
	for _, current := range source.rows {
		current.cells[contract.ImportColumnEmail] = domain.NormalizeEmail(current.cells[contract.ImportColumnEmail])
	}
	return StaffFile{source: source, newRecordLocale: newRecordLocale}, err
}

// PlanImport compares the rows with the hospital's existing staff records, by e-mail. A matched
// record keeps its active and available states, and the value of each absent column.
func (f StaffFile) PlanImport(hospitalID uuid.UUID, existing []domain.Account) Plan[domain.Account] {
	recordsByEmail := make(map[string]domain.Account, len(existing))
	for _, record := range existing {
		recordsByEmail[record.Email] = record
	}
	validator := newRowValidator[string]()
	rowPlans := make([]rowPlan[domain.Account], len(f.source.rows))
	for index, source := range f.source.rows {
		patch, skillErrors := parseStaffRow(source)
		var plan rowPlan[domain.Account]
		if match, isMatched := recordsByEmail[*patch.Email]; isMatched {
			plan = planStaffChange(source, match, patch)
		} else {
			plan = rowPlan[domain.Account]{source: source, record: domain.NewStaffRecord(hospitalID, patch), isNew: true}
			plan.record.Locale = f.newRecordLocale
		}
		plan.errors = slices.Concat(validator.validateRow(source, *patch.Email, newStaffRequest(plan.record)), skillErrors)
		rowPlans[index] = plan
	}
	refuseLastAdminDemotion(rowPlans, existing)
	return newPlan(f.source, rowPlans, contract.ImportColumnEmail)
}

func planStaffChange(source row, match domain.Account, patch domain.StaffPatch) rowPlan[domain.Account] {
	plan := rowPlan[domain.Account]{source: source, record: domain.ApplyStaffPatch(match, patch)}
	plan.markColumn(contract.ImportColumnName, plan.record.DisplayName != match.DisplayName)
	plan.markColumn(contract.ImportColumnRole, plan.record.Role != match.Role)
	plan.markColumn(contract.ImportColumnDepartment, plan.record.Department != match.Department)
	plan.markColumn(contract.ImportColumnSkills, !slices.Equal(plan.record.Skills, match.Skills))
	return plan
}

func newStaffRequest(record domain.Account) contract.StaffRequest {
	return contract.StaffRequest{
		Email:       record.Email,
		DisplayName: record.DisplayName,
		Role:        record.Role,
		Department:  &record.Department,
		Skills:      &record.Skills,
	}
}

// refuseLastAdminDemotion refuses the rows that demote an active admin, if none would remain. The
// store enforces the rule; this lets a preview name the rows.
func refuseLastAdminDemotion(rowPlans []rowPlan[domain.Account], existing []domain.Account) {
	adminIDs := map[uuid.UUID]bool{}
	for _, record := range existing {
		if isActiveAdmin(record) {
			adminIDs[record.ID] = true
		}
	}
	var demotions []*rowPlan[domain.Account]
	for index, plan := range rowPlans {
		switch {
		case len(plan.errors) > 0:
			continue
		case isActiveAdmin(plan.record):
			return
		case adminIDs[plan.record.ID]:
			demotions = append(demotions, &rowPlans[index])
		}
	}
	if len(demotions) < len(adminIDs) {
		return
	}
	for _, demotion := range demotions {
		demotion.errors = []contract.ImportRowError{{
			Code:    contract.ImportRowErrorCodeLastAdmin,
			Column:  new(contract.ImportColumnRole),
			Message: "the last active admin cannot be demoted",
		}}
	}
}

func isActiveAdmin(record domain.Account) bool {
	return record.Active && record.Role == domain.RoleAdmin
}
