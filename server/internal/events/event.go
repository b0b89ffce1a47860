// Package events carries live events between server replicas through PostgreSQL LISTEN/NOTIFY and
// routes them to the open event streams of each replica.
package events

import (
	"github.com/google/uuid"

	"wardwell/server/internal/domain"
)

// channelName is the PostgreSQL notification channel.
const channelName = "wardwell_events"

// Kind is an event's name on a stream.
type Kind string

// The event kinds that openapi.yaml documents under GET /events.
const (
	KindReady        Kind = "ready"
	KindIssue        Kind = "issue"
	KindStaff        Kind = "staff"
	KindArea         Kind = "area"
	KindAccount      Kind = "account"
	KindNotification Kind = "notification"
)

// kindEventsLost tells every replica that a publisher discarded events. It reaches no stream.
const kindEventsLost Kind = "events_lost"

// Event is a change and its audience. Streams receive only Kind and IssueID.
type Event struct {
	Kind    Kind      `json:"kind"`
	IssueID uuid.UUID `json:"issueId,omitzero"`
	// AccountIDs are the accounts that receive the event.
	AccountIDs []uuid.UUID `json:"accountIds,omitempty"`
	// AdminHospitalID is the hospital whose admins also receive the event, or uuid.Nil.
	AdminHospitalID uuid.UUID `json:"adminHospitalId,omitzero"`
}

// NewIssueEvent returns an event for the accounts that domain.CanViewIssue admits.
func NewIssueEvent(issue domain.Issue) Event {
	accountIDs := []uuid.UUID{issue.ReporterID}
	if issue.AssigneeID != nil {
		accountIDs = append(accountIDs, *issue.AssigneeID)
	}
	return Event{Kind: KindIssue, IssueID: issue.ID, AccountIDs: accountIDs, AdminHospitalID: issue.HospitalID}
}
