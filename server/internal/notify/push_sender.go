package notify

import (
	"context"

	"github.com/google/uuid"

	"wardwell/server/internal/events"
	"wardwell/server/internal/postgres"
)

// PushSender delivers a notification to the device that registered pushID. issueID is uuid.Nil
// for an overdue summary.
type PushSender interface {
	Send(ctx context.Context, pushID, title, body string, issueID uuid.UUID) error
}

// StreamPushSender is the PushSender that needs no vendor. It publishes a notification event to the
// streams of the account that holds the pushId.
type StreamPushSender struct {
	store *postgres.Store
}

// NewStreamPushSender returns a StreamPushSender that publishes through store.
func NewStreamPushSender(store *postgres.Store) *StreamPushSender {
	return &StreamPushSender{store: store}
}

// Send implements PushSender. Events hold only ids, so the device reads the title and the body from
// GET /notifications.
func (s *StreamPushSender) Send(ctx context.Context, pushID, _, _ string, issueID uuid.UUID) error {
	accountIDs, err := s.store.ListAccountIDsByPushID(ctx, pushID)
	if err != nil {
		return err
	}
	s.store.PublishEvents(events.Event{Kind: events.KindNotification, IssueID: issueID, AccountIDs: accountIDs})
	return nil
}
