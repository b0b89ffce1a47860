package jobs_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
)

// checkOverdueAt discards the earlier pushes and runs the overdue check at instant.
func (e *environment) checkOverdueAt(instant time.Time) {
	e.t.Helper()
	e.takePushes()
	e.Clock.Set(instant)
	require.NoError(e.t, e.Store.CreateOverdueNotifications(e.t.Context()))
}

func TestIssueAtItsDueTimeAlertsNobody(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	issue := env.CreateIssue(domain.Report{})

	env.checkOverdueAt(*issue.DueAt)

	assert.Empty(t, env.takePushes())
}

func TestOverdueNewIssueAlertsAdmins(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	issue := env.CreateIssue(domain.Report{})

	env.checkOverdueAt(issue.DueAt.Add(time.Second))

	expected := recordedPush{
		PushID: "admin", Title: "This issue is overdue", Body: "#1 · Cleaning · Ward 3 Corridor", IssueID: issue.ID,
	}
	assert.Equal(t, []recordedPush{expected}, env.takePushes())
}

func TestIssueThatStaysOverdueIsNotAlertedAgain(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	issue := env.CreateIssueInStatus(domain.StatusAssigned)
	env.checkOverdueAt(issue.DueAt.Add(time.Second))

	env.ApplyAction(issue, domain.ActionStart)
	require.NoError(t, env.Store.DeleteObsoleteOverdueAlerts(t.Context()))
	env.checkOverdueAt(issue.DueAt.Add(time.Hour))

	assert.Empty(t, env.takePushes())
}

func TestIssueThatBecomesOverdueAgainAlertsAdminsAndAssignee(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	issue := env.CreateIssue(domain.Report{})
	env.checkOverdueAt(issue.DueAt.Add(time.Second))

	issue = env.ApplyAction(issue, domain.ActionAssign)
	env.checkOverdueAt(issue.DueAt.Add(time.Second))

	assert.Equal(t, []string{"admin", "staff"}, env.takePushIDs())
}

func TestOverdueIssueThatIsSentBackIsAlertedAgain(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	issue := env.CreateIssueInStatus(domain.StatusInProgress)
	env.checkOverdueAt(issue.DueAt.Add(time.Second))

	env.ApplyAction(env.ApplyAction(issue, domain.ActionWorkDone), domain.ActionSendBack)
	env.checkOverdueAt(issue.DueAt.Add(time.Minute))

	assert.Equal(t, 2, env.CountRows("notifications WHERE kind = 'issue_overdue' AND account_id = $1", env.Staff.ID))
}

func TestConcurrentOverdueChecksOnTwoReplicasAlertOnce(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.startRunner()
	issue := env.CreateIssue(domain.Report{})
	env.takePushes()
	env.Clock.Set(issue.DueAt.Add(time.Second))

	var checks sync.WaitGroup
	for range 8 {
		checks.Go(func() { assert.NoError(t, env.Store.CreateOverdueNotifications(t.Context())) })
	}
	checks.Wait()

	assert.Equal(t, []string{"admin"}, env.takePushIDs())
}

func TestManyOverdueIssuesBecomeOneSummaryPerPerson(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	task := env.CreateIssueInStatus(domain.StatusAssigned)
	for range 4 {
		env.CreateIssue(domain.Report{})
	}

	env.checkOverdueAt(task.DueAt.Add(time.Second))

	expected := []recordedPush{
		{PushID: "admin", Title: "5 issues have become overdue", Body: "Open Wardwell to see which ones need attention."},
		{PushID: "staff", Title: "This issue is overdue", Body: "#1 · Cleaning · Ward 3 Corridor", IssueID: task.ID},
	}
	assert.ElementsMatch(t, expected, env.takePushes())
}
