package domain

import (
	"time"

	"github.com/google/uuid"
)

// IssueFilter narrows an issue list. Its fields combine, and a zero field does not filter.
type IssueFilter struct {
	Statuses   []Status
	Category   Category
	AreaID     *uuid.UUID
	AssigneeID *uuid.UUID
	// From and To are inclusive calendar dates, interpreted in the hospital's time zone.
	From    *time.Time
	To      *time.Time
	Overdue *bool
	Search  string
}

// PageRequest selects the Limit issues that follow Cursor, or the first ones if Cursor is nil.
type PageRequest struct {
	Cursor *Cursor
	Limit  int
}

// IssuePage is one page of an issue list. NextCursor is nil on the last page.
type IssuePage struct {
	Issues     []Issue
	NextCursor *Cursor
}

// MaxResolvedCount is where counting resolved issues stops, which keeps its cost constant.
const MaxResolvedCount = 100

// IssueCounts holds the number of issues in an account's scope.
type IssueCounts struct {
	New               int
	Assigned          int
	InProgress        int
	WorkDone          int
	Open              int
	Overdue           int
	NeedsReassignment int
	// Resolved is at most MaxResolvedCount. It is not counted for admins.
	Resolved int
}
