package domain

import (
	"slices"

	"github.com/google/uuid"
)

// StaffMember is a staff or admin account with its workload.
type StaffMember struct {
	Account

	OpenTaskCount    int
	OverdueTaskCount int
}

// StaffPatch holds changes to a staff record. A nil field keeps its value.
type StaffPatch struct {
	Email       *string
	DisplayName *string
	Role        *Role
	Department  *string
	Skills      *[]Category
	Available   *bool
	Active      *bool
}

// DefaultAdminName names a hospital's first admin until their first sign-in supplies a name.
const DefaultAdminName = "Administrator"

// NewStaffRecord returns a record with a new id and the fields applied. By default it is an
// active, available staff member without skills.
func NewStaffRecord(hospitalID uuid.UUID, fields StaffPatch) Account {
	return ApplyStaffPatch(Account{
		ID:                   uuid.New(),
		HospitalID:           hospitalID,
		Role:                 RoleStaff,
		Available:            true,
		Active:               true,
		Locale:               LocaleEnglish,
		NotificationsEnabled: true,
	}, fields)
}

// ApplyStaffPatch returns the record with the patch applied and its e-mail and skills normalised.
func ApplyStaffPatch(record Account, patch StaffPatch) Account {
	setIfPresent(&record.Email, patch.Email)
	setIfPresent(&record.DisplayName, patch.DisplayName)
	setIfPresent(&record.Role, patch.Role)
	setIfPresent(&record.Department, patch.Department)
	setIfPresent(&record.Skills, patch.Skills)
	setIfPresent(&record.Available, patch.Available)
	setIfPresent(&record.Active, patch.Active)
	record.Email = NormalizeEmail(record.Email)
	record.Skills = NormalizeSkills(record.Skills)
	return record
}

// NormalizeSkills returns the distinct skills in the order of Categories. The result is never nil.
func NormalizeSkills(skills []Category) []Category {
	return slices.DeleteFunc(slices.Clone(Categories), func(category Category) bool {
		return !slices.Contains(skills, category)
	})
}

// CheckAssignee returns assignee_not_eligible unless the issue can be assigned to candidate.
func CheckAssignee(issue Issue, candidate Account) error {
	var reason string
	switch {
	case candidate.HospitalID != issue.HospitalID || candidate.Role != RoleStaff || !candidate.Active:
		reason = "must be an active staff account of the issue's hospital"
	case !slices.Contains(candidate.Skills, issue.Category):
		reason = "must have the skill " + string(issue.Category)
	case issue.IsAssignedTo(candidate.ID):
		reason = "must differ from the current assignee"
	default:
		return nil
	}
	return NewFieldError(CodeAssigneeNotEligible, "assigneeId", reason)
}
