package domain

import (
	"time"

	"github.com/google/uuid"
)

// UpdateKind is the type of a timeline entry.
type UpdateKind string

// The update kinds.
const (
	UpdateCreated         UpdateKind = "created"
	UpdateAssigned        UpdateKind = "assigned"
	UpdateStarted         UpdateKind = "started"
	UpdateNote            UpdateKind = "note"
	UpdateWorkDone        UpdateKind = "work_done"
	UpdateSentBack        UpdateKind = "sent_back"
	UpdateResolved        UpdateKind = "resolved"
	UpdateRejected        UpdateKind = "rejected"
	UpdateCancelled       UpdateKind = "cancelled"
	UpdateCategoryChanged UpdateKind = "category_changed"
)

// Update is an entry in an issue's timeline.
type Update struct {
	ID       uuid.UUID
	AuthorID uuid.UUID
	// AuthorRole is the author's role at the time of the update.
	AuthorRole Role
	Kind       UpdateKind
	Note       string
	CreatedAt  time.Time
	// AssigneeID is set for UpdateAssigned.
	AssigneeID *uuid.UUID
	// Category and PreviousCategory are set for UpdateCategoryChanged.
	Category         Category
	PreviousCategory Category

	// The names are read from the accounts, and are empty for a deleted account.
	AuthorName   string
	AssigneeName string
}

// IssueChange is an issue after a change, with the update that records the change.
type IssueChange struct {
	Issue  Issue
	Update Update
	// PreviousStatus is empty for a new issue.
	PreviousStatus Status
	// PreviousAssigneeID is set when a reassignment removed the issue from that account's scope.
	PreviousAssigneeID *uuid.UUID
}

func newUpdate(id uuid.UUID, kind UpdateKind, author Account, now time.Time) Update {
	return Update{
		ID:         id,
		Kind:       kind,
		AuthorID:   author.ID,
		AuthorRole: author.Role,
		AuthorName: author.DisplayName,
		CreatedAt:  now,
	}
}
