package domain

import (
	"time"

	"github.com/google/uuid"
)

// IssueStatistics summarises a hospital's issues over consecutive calendar days in its time zone.
// A figure is nil if no issue contributes to it.
type IssueStatistics struct {
	// MedianSecondsToAssign runs from report to first assignment, over the issues first assigned
	// in the period.
	MedianSecondsToAssign *int
	// MedianSecondsToResolve runs from report to resolution, over the issues resolved in the period.
	MedianSecondsToResolve *int
	// OnTimeShare is the share of the issues resolved in the period that were never overdue.
	OnTimeShare *float64
	// Days holds every day of the period, oldest first.
	Days []DayCount
	// Categories holds every category, most reports first.
	Categories []CategoryCount
	// Areas holds the areas with the most reports, most first.
	Areas []AreaCount
}

// DayCount is the number of issues reported and resolved on a calendar date.
type DayCount struct {
	Date          time.Time
	ReportedCount int
	ResolvedCount int
}

// CategoryCount is the number of issues reported in a category.
type CategoryCount struct {
	Category   Category
	IssueCount int
}

// AreaCount is the number of issues reported in an area.
type AreaCount struct {
	AreaID     uuid.UUID
	AreaName   string
	AreaFloor  string
	IssueCount int
}
