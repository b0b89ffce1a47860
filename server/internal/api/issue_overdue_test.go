package api_test

import (
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
)

// assertOverdueAfter checks the issue, the filter and the count one second before the time limit
// elapses, when it elapses, and one second later. The issue must be the only one.
func assertOverdueAfter(t *testing.T, server *apitest.Server, issue domain.IssueDetail, timeLimit time.Duration) {
	t.Helper()
	client, dueAt := server.SignIn(server.Admin), server.Clock.Now().Add(timeLimit)
	for offset, expected := range map[time.Duration]bool{-time.Second: false, 0: false, time.Second: true} {
		server.Clock.Set(dueAt.Add(offset))
		actual := fetchIssueDetail(t, client, issue.ID)
		assert.Equal(t, &dueAt, actual.DueAt)
		assert.Equal(t, expected, actual.Overdue, "offset %s", offset)
		assert.Equal(t, expected, fetchIssueCounts(t, client).Overdue == 1, "offset %s", offset)
		assertListedIssues(t, client, "/issues?overdue="+strconv.FormatBool(expected), issue)
		assertListedIssues(t, client, "/issues?overdue="+strconv.FormatBool(!expected))
	}
}

func TestNewIssueIsOverdueAfterTwoHours(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assertOverdueAfter(t, server, server.CreateIssue(domain.Report{}), 2*time.Hour)
}

func TestTaskIsOverdueADayAfterItsAssignment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssue(domain.Report{})
	server.Clock.Advance(3 * time.Hour)

	assertOverdueAfter(t, server, server.AssignIssue(issue, server.Staff), 24*time.Hour)
}

func TestStartingWorkKeepsTheDueTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssueInStatus(domain.StatusAssigned)
	server.Clock.Advance(20 * time.Hour)

	assertOverdueAfter(t, server, server.ApplyAction(issue, domain.ActionStart), 4*time.Hour)
}

func TestReassignmentRestartsTheTimeLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssueInStatus(domain.StatusInProgress)
	server.Clock.Advance(30 * time.Hour)

	assertOverdueAfter(t, server, server.AssignIssue(issue, server.CreateStaff(domain.StaffPatch{})), 24*time.Hour)
}

func TestSendBackRestoresTheDueTimeOfTheAssignment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssueInStatus(domain.StatusWorkDone)
	server.Clock.Advance(20 * time.Hour)

	assertOverdueAfter(t, server, server.ApplyAction(issue, domain.ActionSendBack), 4*time.Hour)
}

func TestFinishedIssueIsNeverOverdue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, status := range []domain.Status{"work_done", "resolved", "rejected", "cancelled"} {
		issue := server.CreateIssueInStatus(status)
		server.Clock.Advance(48 * time.Hour)
		actual := fetchIssueDetail(t, server.SignIn(server.Admin), issue.ID)
		assert.Nil(t, actual.DueAt, status)
		assert.False(t, actual.Overdue, status)
	}
}
