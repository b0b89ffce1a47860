package api_test

import (
	"log/slog"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/api"
	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/events"
	"wardwell/server/internal/postgres"
)

// startSecondReplica serves server's database with another pool and hub, and returns its URL.
func startSecondReplica(t testing.TB, server *apitest.Server) string {
	t.Helper()
	store, err := postgres.Open(t.Context(), server.DatabaseURL, server.Clock.Now)
	require.NoError(t, err)
	t.Cleanup(store.Close)
	hub, err := events.StartHub(t.Context(), store, slog.Default())
	require.NoError(t, err)

	dependencies := server.Dependencies
	dependencies.Store, dependencies.Events.Hub = store, hub
	replica := httptest.NewServer(api.NewHandler(dependencies))
	t.Cleanup(replica.Close)
	t.Cleanup(hub.Close)
	return replica.URL
}

func buildIssueEvents(issue domain.IssueDetail) []apitest.StreamEvent {
	return []apitest.StreamEvent{{Kind: events.KindIssue, IssueID: issue.ID}}
}

func TestChangeOnOneReplicaReachesStreamOnAnother(t *testing.T) {
	server := apitest.NewServer(t)
	stream := server.OpenStreamAt(startSecondReplica(t, server), server.Admin)

	issue := server.CreateIssue(domain.Report{})

	assert.Equal(t, buildIssueEvents(issue), stream.ReadPublishedEvents())
}

func TestIssueEventReachesReporterAssigneeAndAdmin(t *testing.T) {
	server := apitest.NewServer(t)
	issue := server.CreateIssueInStatus(domain.StatusAssigned)
	streams := map[string]*apitest.Stream{
		"reporter": server.OpenStream(server.Reporter),
		"assignee": server.OpenStream(server.Staff),
		"admin":    server.OpenStream(server.Admin),
	}

	server.ApplyAction(issue, domain.ActionNote)

	for name, stream := range streams {
		assert.Equal(t, buildIssueEvents(issue), stream.ReadPublishedEvents(), name)
	}
}

func TestNoStreamGetsEventForIssueOutsideItsScope(t *testing.T) {
	server := apitest.NewServer(t)
	otherUser := server.CreateUser()
	otherStaff := server.CreateStaff(domain.StaffPatch{})
	otherHospital := server.CreateHospital("UTC")
	streams := map[string]*apitest.Stream{
		"another user":             server.OpenStream(otherUser),
		"another staff member":     server.OpenStream(otherStaff),
		"another hospital's admin": server.OpenStream(otherHospital.Admin),
	}

	for _, status := range domain.FinalStatuses {
		server.CreateIssueInStatus(status)
	}

	for name, stream := range streams {
		assert.Empty(t, stream.ReadPublishedEvents(), name)
	}
}

func TestReassignmentIsLastEventForPreviousAssignee(t *testing.T) {
	server := apitest.NewServer(t)
	issue := server.CreateIssueInStatus(domain.StatusAssigned)
	stream := server.OpenStream(server.Staff)

	issue = server.AssignIssue(issue, server.CreateStaff(domain.StaffPatch{}))
	require.Equal(t, buildIssueEvents(issue), stream.ReadPublishedEvents())

	server.AssignIssue(issue, server.CreateStaff(domain.StaffPatch{}))
	assert.Empty(t, stream.ReadPublishedEvents())
}

func TestAssigneeDeactivationReachesReporter(t *testing.T) {
	server := apitest.NewServer(t)
	openTask := server.CreateIssueInStatus(domain.StatusInProgress)
	server.CreateIssueInStatus(domain.StatusResolved)
	stream := server.OpenStream(server.Reporter)

	server.SignIn(server.Admin).Patch("/staff/"+server.Staff.ID.String(), map[string]any{"active": false})

	assert.Equal(t, buildIssueEvents(openTask), stream.ReadPublishedEvents())
}

func TestAreaEventReachesOnlyAdmins(t *testing.T) {
	server := apitest.NewServer(t)
	adminStream, staffStream := server.OpenStream(server.Admin), server.OpenStream(server.Staff)

	adminStream.Client.Post("/areas", map[string]any{"name": "Pharmacy"})

	assert.Equal(t, []apitest.StreamEvent{{Kind: events.KindArea}}, adminStream.ReadPublishedEvents())
	assert.Empty(t, staffStream.ReadPublishedEvents())
}

func TestAvailabilityChangeReachesAdminsAndOwner(t *testing.T) {
	server := apitest.NewServer(t)
	adminStream, staffStream := server.OpenStream(server.Admin), server.OpenStream(server.Staff)

	staffStream.Client.Patch("/me", map[string]any{"available": false})

	assert.Equal(t, []apitest.StreamEvent{{Kind: events.KindStaff}}, adminStream.ReadPublishedEvents())
	assert.Equal(t, []apitest.StreamEvent{{Kind: events.KindAccount}}, staffStream.ReadPublishedEvents())
}

func TestLostListenerConnectionEndsStreamsAndRecovers(t *testing.T) {
	server := apitest.NewServer(t)
	stream := server.OpenStream(server.Admin)

	server.ExecSQL(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND application_name = 'wardwell_events'`)

	assert.Empty(t, stream.ReadUntilClosed())
	reopenedStream := server.OpenStream(server.Admin)
	issue := server.CreateIssue(domain.Report{})
	assert.Equal(t, buildIssueEvents(issue), reopenedStream.ReadPublishedEvents())
}

func TestShutdownEndsStreams(t *testing.T) {
	server := apitest.NewServer(t)
	stream := server.OpenStream(server.Admin)

	server.Dependencies.Events.Hub.Close()

	assert.Empty(t, stream.ReadUntilClosed())
}
