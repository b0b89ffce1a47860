package apitest

import (
	"bufio"
	"context"
	"encoding/json"
	"log/slog"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/api"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/events"
	"wardwell/server/internal/postgrestest"
)

// streamTimeout fails a test that waits for an event that never arrives.
const streamTimeout = 2 * time.Minute

func newEventDependencies(t testing.TB, fixture *postgrestest.Fixture) api.EventDependencies {
	t.Helper()
	hub, err := events.StartHub(t.Context(), fixture.Store, slog.Default())
	require.NoError(t, err)
	t.Cleanup(hub.Close)
	return api.EventDependencies{Hub: hub}
}

// StreamEvent is an event as a client receives it.
type StreamEvent struct {
	Kind    events.Kind `json:"-"`
	IssueID uuid.UUID   `json:"issueId"`
}

// Stream is an open GET /events request.
type Stream struct {
	// Client has the stream's session.
	Client *Client

	server    *Server
	accountID uuid.UUID
	scanner   *bufio.Scanner
}

// OpenStream is OpenStreamAt for this server. It also reads past the events of earlier changes.
func (s *Server) OpenStream(account domain.Account) *Stream {
	s.t.Helper()
	stream := s.OpenStreamAt(s.URL, account)
	stream.ReadPublishedEvents()
	return stream
}

// OpenStreamAt signs account in, opens its stream on the replica at baseURL and reads the ready event.
func (s *Server) OpenStreamAt(baseURL string, account domain.Account) *Stream {
	s.t.Helper()
	client := s.SignIn(account)
	ctx, cancel := context.WithTimeout(s.t.Context(), streamTimeout)
	s.t.Cleanup(cancel)

	request, err := http.NewRequestWithContext(ctx, http.MethodGet, baseURL+"/events", nil)
	require.NoError(s.t, err)
	request.Header.Set("Authorization", "Bearer "+client.Token)
	response, err := http.DefaultClient.Do(request)
	require.NoError(s.t, err)
	s.t.Cleanup(func() { _ = response.Body.Close() })
	require.Equal(s.t, http.StatusOK, response.StatusCode)
	require.Equal(s.t, "text/event-stream", response.Header.Get("Content-Type"))

	stream := &Stream{Client: client, server: s, accountID: account.ID, scanner: bufio.NewScanner(response.Body)}
	require.Equal(s.t, StreamEvent{Kind: events.KindReady}, stream.ReadEvent())
	return stream
}

// ReadEvent waits for the next event.
func (s *Stream) ReadEvent() StreamEvent {
	s.server.t.Helper()
	event, isOpen := s.scanEvent()
	require.True(s.server.t, isOpen, "the stream has ended")
	return event
}

// ReadPublishedEvents returns the unread events of every change so far. It publishes a sentinel
// event and reads up to it; events keep their order, so no sleep is needed.
func (s *Stream) ReadPublishedEvents() []StreamEvent {
	s.server.t.Helper()
	sentinel := events.Event{Kind: events.KindIssue, IssueID: uuid.New(), AccountIDs: []uuid.UUID{s.accountID}}
	s.server.Store.PublishEvents(sentinel)

	var received []StreamEvent
	for event := s.ReadEvent(); event.IssueID != sentinel.IssueID; event = s.ReadEvent() {
		received = append(received, event)
	}
	return received
}

// ReadUntilClosed returns the unread events once the server has ended the stream.
func (s *Stream) ReadUntilClosed() []StreamEvent {
	s.server.t.Helper()
	var received []StreamEvent
	for event, isOpen := s.scanEvent(); isOpen; event, isOpen = s.scanEvent() {
		received = append(received, event)
	}
	return received
}

// scanEvent fails the test if an event's data holds anything but an issue id.
func (s *Stream) scanEvent() (event StreamEvent, isOpen bool) {
	s.server.t.Helper()
	for s.scanner.Scan() {
		field, value, _ := strings.Cut(s.scanner.Text(), ": ")
		switch {
		case field == "event":
			event.Kind = events.Kind(value)
		case field == "data":
			decoder := json.NewDecoder(strings.NewReader(value))
			decoder.DisallowUnknownFields()
			require.NoError(s.server.t, decoder.Decode(&event))
		case event.Kind != "":
			return event, true
		}
	}
	require.NoError(s.server.t, s.scanner.Err())
	return StreamEvent{}, false
}
