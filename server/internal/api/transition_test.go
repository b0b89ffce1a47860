package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func TestTimelineRecordsEveryTransitionInOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssue(domain.Report{})
	for _, action := range []domain.Action{"assign", "start", "note", "work_done", "send_back", "work_done", "resolve"} {
		issue = server.ApplyAction(issue, action)
	}

	updates := fetchIssueDetail(t, server.SignIn(server.Reporter), issue.ID).Updates

	assert.Equal(t, []string{
		"user created", "admin assigned", "staff started", "staff note",
		"staff work_done", "admin sent_back", "staff work_done", "admin resolved",
	}, mapSlice(updates, func(update contract.Update) string {
		return string(update.AuthorRole) + " " + string(update.Kind)
	}))
}

func TestTransitionsSetTheirTimestamps(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssue(domain.Report{})
	for _, action := range []domain.Action{"assign", "start", "work_done", "resolve"} {
		server.Clock.Advance(time.Minute)
		issue = server.ApplyAction(issue, action)
	}

	actual := fetchIssueDetail(t, server.SignIn(server.Admin), issue.ID)

	assert.Equal(t, new(actual.CreatedAt.Add(1*time.Minute)), actual.AssignedAt)
	assert.Equal(t, new(actual.CreatedAt.Add(3*time.Minute)), actual.WorkDoneAt)
	assert.Equal(t, new(actual.CreatedAt.Add(4*time.Minute)), actual.ResolvedAt)
}

func TestSendBackClearsWorkDoneAt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	issue := server.ApplyAction(server.CreateIssueInStatus(domain.StatusWorkDone), domain.ActionSendBack)

	assert.Nil(t, fetchIssueDetail(t, server.SignIn(server.Admin), issue.ID).WorkDoneAt)
}

func TestReporterSeesTheRejectReason(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssue(domain.Report{})

	sendTransition(server.SignIn(server.Admin), issue.ID, jsonObject{"action": "reject", "note": "Already reported."})

	assert.Equal(t, new("Already reported."), fetchIssueDetail(t, server.SignIn(server.Reporter), issue.ID).RejectReason)
}

func TestNoteDoesNotChangeTheVersion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssueInStatus(domain.StatusAssigned)

	response := sendTransition(server.SignIn(server.Staff), issue.ID, jsonObject{"action": "note", "note": "On my way."})

	assert.Equal(t, issue.Version, apitest.DecodeResponse[contract.Issue](t, response, http.StatusOK).Version)
}

func TestInvalidTransitionNamesTheFieldAndWritesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin, staff := server.SignIn(server.Admin), server.SignIn(server.Staff)

	for _, testCase := range []struct {
		expectedField string
		client        *apitest.Client
		status        domain.Status
		fields        jsonObject
	}{
		{"action", admin, "new", jsonObject{"action": "delete"}},
		{"updateId", staff, "assigned", jsonObject{"action": "start", "updateId": nil}},
		{"assigneeId", admin, "new", jsonObject{"action": "assign", "expectedVersion": 1}},
		{"expectedVersion", admin, "new", jsonObject{"action": "assign", "assigneeId": server.Staff.ID}},
		{"note", admin, "new", jsonObject{"action": "reject"}},
		{"note", admin, "work_done", jsonObject{"action": "send_back"}},
		{"note", staff, "in_progress", jsonObject{"action": "work_done"}},
		{"note", staff, "assigned", jsonObject{"action": "note"}},
		{"note", staff, "assigned", jsonObject{"action": "note", "note": " \n"}},
		{"note", staff, "assigned", jsonObject{"action": "note", "note": strings.Repeat("a", 501)}},
		{"mediaIds", staff, "assigned", jsonObject{"action": "start", "mediaIds": []uuid.UUID{uuid.New()}}},
	} {
		issue := server.CreateIssueInStatus(testCase.status)
		assertInvalidField(t, sendTransition(testCase.client, issue.ID, testCase.fields), testCase.expectedField)
		assert.Len(t, fetchIssueDetail(t, admin, issue.ID).Updates, len(issue.Updates))
	}
}

func TestRepeatedTransitionReturnsTheIssueAndWritesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, issue := server.SignIn(server.Staff), server.CreateIssueInStatus(domain.StatusInProgress)
	mediaIDs := []uuid.UUID{server.CreateUpload(server.Staff, issue.ID, domain.MediaVideo)}
	fields := jsonObject{"updateId": uuid.New(), "action": "work_done", "note": "Fixed.", "mediaIds": mediaIDs}

	first, second := sendTransition(client, issue.ID, fields), sendTransition(client, issue.ID, fields)

	assert.Equal(t, http.StatusOK, second.Status)
	assert.JSONEq(t, string(first.Body), string(second.Body))
}

func TestSimultaneousCopiesOfANoteWriteOneUpdate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, issue := server.SignIn(server.Staff), server.CreateIssueInStatus(domain.StatusAssigned)
	fields := jsonObject{"updateId": uuid.New(), "action": "note", "note": "On my way."}

	actual := countConcurrentStatuses(8, func(int) *apitest.Response { return sendTransition(client, issue.ID, fields) })

	assert.Equal(t, map[int]int{http.StatusOK: 8}, actual)
	assert.Equal(t, 1, server.CountRows("updates WHERE kind = 'note'"))
}

func TestUpdateIDCannotBeReusedForAnotherActionOrIssue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, startedIssue := server.SignIn(server.Staff), server.CreateIssueInStatus(domain.StatusInProgress)
	startUpdateID := startedIssue.Updates[2].ID

	for action, issue := range map[string]domain.IssueDetail{
		"work_done": startedIssue,
		"start":     server.CreateIssueInStatus(domain.StatusAssigned),
	} {
		response := sendTransition(client, issue.ID, jsonObject{"updateId": startUpdateID, "action": action, "note": "A"})
		apitest.RequireError(t, response, http.StatusConflict, domain.CodeIDConflict)
	}
}

func TestFormerAssigneeCannotReadAnIssueByRepeatingATransition(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssueInStatus(domain.StatusInProgress)
	server.AssignIssue(issue, server.CreateStaff(domain.StaffPatch{}))
	fields := jsonObject{"updateId": issue.Updates[2].ID, "action": "start"}

	response := sendTransition(server.SignIn(server.Staff), issue.ID, fields)

	apitest.RequireError(t, response, http.StatusForbidden, domain.CodeForbidden)
}
