package api

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/google/uuid"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/events"
)

const (
	// heartbeatInterval keeps proxies from closing an idle stream, and lets a client detect a dead one.
	heartbeatInterval = 20 * time.Second
	heartbeatFrame    = ": heartbeat\n\n"
	eventWriteTimeout = 10 * time.Second
)

// EventDependencies holds what the event stream needs.
type EventDependencies struct {
	Hub *events.Hub
}

func (s *server) streamEvents(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	subscription := s.Events.Hub.Subscribe(events.Subscriber{
		SessionID:  caller.SessionID,
		AccountID:  caller.ID,
		HospitalID: caller.HospitalID,
		Role:       caller.Role,
	})
	defer s.Events.Hub.Unsubscribe(subscription)

	w.Header().Set("Content-Type", "text/event-stream")
	w.Header().Set("Cache-Control", "no-store, no-transform")
	// Stops nginx from buffering the response.
	w.Header().Set("X-Accel-Buffering", "no")
	writeEventStream(r.Context(), w, subscription.Events())
	return nil
}

// writeEventStream returns when liveEvents is closed, ctx ends or the client stops reading.
func writeEventStream(ctx context.Context, w http.ResponseWriter, liveEvents <-chan *events.Event) {
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()

	frame := formatEventFrame(&events.Event{Kind: events.KindReady})
	for {
		// A burst of events shares one flush.
		shouldFlush := len(liveEvents) == 0
		if err := writeFrame(w, frame, shouldFlush); err != nil {
			return
		}

		select {
		case event, isOpen := <-liveEvents:
			if !isOpen {
				return
			}
			frame = formatEventFrame(event)
		case <-heartbeat.C:
			frame = heartbeatFrame
		case <-ctx.Done():
			return
		}
	}
}

func formatEventFrame(event *events.Event) string {
	data := "{}"
	if event.IssueID != uuid.Nil {
		data = fmt.Sprintf(`{"issueId":%q}`, event.IssueID)
	}
	return "event: " + string(event.Kind) + "\ndata: " + data + "\n\n"
}

func writeFrame(w http.ResponseWriter, frame string, shouldFlush bool) error {
	controller := http.NewResponseController(w)
	// A deadline that has passed cannot be extended, so it must outlast the wait for the next frame.
	if err := controller.SetWriteDeadline(time.Now().Add(heartbeatInterval + eventWriteTimeout)); err != nil {
		return err
	}
	if _, err := io.WriteString(w, frame); err != nil || !shouldFlush {
		return err
	}
	return controller.Flush()
}
