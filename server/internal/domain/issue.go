package domain

import (
	"slices"
	"time"

	"github.com/google/uuid"
)

// Category is the kind of problem. It is also the skill that a staff member needs to fix it.
type Category string

// The categories.
const (
	CategoryCleaning      Category = "cleaning"
	CategoryNoise         Category = "noise"
	CategoryMaintenance   Category = "maintenance"
	CategoryStaffShortage Category = "staff_shortage"
)

// Categories lists every category in display order.
var Categories = []Category{CategoryCleaning, CategoryNoise, CategoryMaintenance, CategoryStaffShortage}

// Status is an issue's state.
type Status string

// The statuses.
const (
	StatusNew        Status = "new"
	StatusAssigned   Status = "assigned"
	StatusInProgress Status = "in_progress"
	StatusWorkDone   Status = "work_done"
	StatusResolved   Status = "resolved"
	StatusRejected   Status = "rejected"
	StatusCancelled  Status = "cancelled"
)

var (
	// OpenStatuses lists the statuses that are not final.
	OpenStatuses = []Status{StatusNew, StatusAssigned, StatusInProgress, StatusWorkDone}
	// OpenTaskStatuses lists the statuses in which an issue waits for its assignee.
	OpenTaskStatuses = []Status{StatusAssigned, StatusInProgress}
	// FinalStatuses lists the statuses that allow no further update.
	FinalStatuses = []Status{StatusResolved, StatusRejected, StatusCancelled}
	// Statuses lists every status in workflow order.
	Statuses = slices.Concat(OpenStatuses, FinalStatuses)
)

// IsFinal reports whether the status allows no further update.
func (s Status) IsFinal() bool {
	return slices.Contains(FinalStatuses, s)
}

const (
	assignmentTimeLimit = 2 * time.Hour
	workTimeLimit       = 24 * time.Hour
)

// Issue is a reported problem. Optional text is empty when absent.
type Issue struct {
	ID           uuid.UUID
	HospitalID   uuid.UUID
	IssueNumber  int
	AreaID       uuid.UUID
	ReporterID   uuid.UUID
	AssigneeID   *uuid.UUID
	Category     Category
	Status       Status
	Description  string
	RoomLabel    string
	RejectReason string
	// Version increases with every change except a note.
	Version int

	CreatedAt       time.Time
	FirstAssignedAt *time.Time
	AssignedAt      *time.Time
	WorkDoneAt      *time.Time
	ResolvedAt      *time.Time
	// DueAt is the stored result of CalculateDueAt.
	DueAt *time.Time
	// WasOverdue is true once any transition has happened after DueAt.
	WasOverdue bool

	// The remaining fields are read from the area and the assignee's account.
	AreaName              string
	AreaFloor             string
	AssigneeName          string
	AssigneeDepartment    string
	AssigneeIsActiveStaff bool
}

// IssueDetail is an issue with its timeline, oldest first, and its media in the order attached.
type IssueDetail struct {
	Issue

	Updates []Update
	Media   []Media
}

// IsAssignedTo reports whether accountID is the current assignee.
func (i Issue) IsAssignedTo(accountID uuid.UUID) bool {
	return i.AssigneeID != nil && *i.AssigneeID == accountID
}

// IsOverdue reports whether now is after the issue's due time.
func (i Issue) IsOverdue(now time.Time) bool {
	return i.DueAt != nil && now.After(*i.DueAt)
}

// IsErased reports whether the report's content was erased with its reporter's account.
func (i Issue) IsErased() bool {
	return i.Description == ""
}

// NeedsReassignment reports whether the issue waits for someone who is no longer active staff.
func (i Issue) NeedsReassignment() bool {
	return slices.Contains(OpenTaskStatuses, i.Status) && !i.AssigneeIsActiveStaff
}

// CalculateDueAt returns the instant after which the issue is overdue, or nil if its status has no
// time limit.
func CalculateDueAt(issue Issue) *time.Time {
	switch issue.Status {
	case StatusNew:
		return new(issue.CreatedAt.Add(assignmentTimeLimit))
	case StatusAssigned, StatusInProgress:
		return new(issue.AssignedAt.Add(workTimeLimit))
	default:
		return nil
	}
}

// CanViewIssue reports whether the issue is in the viewer's scope: a user's own reports, a staff
// member's current tasks, or an admin's hospital.
func CanViewIssue(viewer Account, issue Issue) bool {
	switch viewer.Role {
	case RoleUser:
		return issue.ReporterID == viewer.ID
	case RoleStaff:
		return issue.IsAssignedTo(viewer.ID)
	case RoleAdmin:
		return issue.HospitalID == viewer.HospitalID
	default:
		return false
	}
}
