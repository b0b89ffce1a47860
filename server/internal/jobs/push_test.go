package jobs_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/events"
)

func TestEachActionIsPushedToExactlyItsRecipients(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.registerPushID(env.CreateStaff(domain.StaffPatch{}), "other staff")
	testCases := []struct {
		status          domain.Status
		action          domain.Action
		expectedPushIDs []string
	}{
		{domain.StatusNew, domain.ActionAssign, []string{"reporter", "staff"}},
		{domain.StatusNew, domain.ActionReject, []string{"reporter"}},
		{domain.StatusNew, domain.ActionCancel, nil},
		{domain.StatusAssigned, domain.ActionStart, []string{"reporter"}},
		{domain.StatusInProgress, domain.ActionNote, nil},
		{domain.StatusInProgress, domain.ActionWorkDone, []string{"admin", "reporter"}},
		{domain.StatusWorkDone, domain.ActionSendBack, []string{"reporter", "staff"}},
		{domain.StatusWorkDone, domain.ActionResolve, []string{"reporter"}},
	}
	for _, testCase := range testCases {
		issue := env.CreateIssueInStatus(testCase.status)
		env.takePushes()

		env.ApplyAction(issue, testCase.action)

		assert.Equal(t, testCase.expectedPushIDs, env.takePushIDs(), testCase.action)
	}
}

func TestNewIssueIsPushedToEachActiveAdminOfItsHospital(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.registerPushID(env.CreateStaff(domain.StaffPatch{Role: new(domain.RoleAdmin)}), "second admin")
	env.registerPushID(env.CreateHospital("UTC").Admin, "admin of another hospital")
	inactiveAdmin := env.CreateStaff(domain.StaffPatch{Role: new(domain.RoleAdmin)})
	env.registerPushID(inactiveAdmin, "inactive admin")
	env.ExecSQL(`UPDATE accounts SET active = false WHERE id = $1`, inactiveAdmin.ID)

	env.CreateIssue(domain.Report{})

	assert.Equal(t, []string{"admin", "second admin"}, env.takePushIDs())
}

func TestReassignmentIsPushedToReporterOnlyIfStatusChanges(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	successor := env.CreateStaff(domain.StaffPatch{})
	env.registerPushID(successor, "successor")
	expectedByStatus := map[domain.Status][]string{
		domain.StatusAssigned:   {"successor"},
		domain.StatusInProgress: {"reporter", "successor"},
	}
	for status, expected := range expectedByStatus {
		issue := env.CreateIssueInStatus(status)
		env.takePushes()

		env.AssignIssue(issue, successor)

		assert.Equal(t, expected, env.takePushIDs(), status)
	}
}

func TestPushIsWrittenInRecipientLocale(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.SignIn(env.Admin).Patch("/me", map[string]any{"locale": "es"})

	issue := env.CreateIssue(domain.Report{})

	expected := recordedPush{
		PushID: "admin", Title: "Nuevo aviso por asignar", Body: "#1 · Limpieza · Ward 3 Corridor", IssueID: issue.ID,
	}
	assert.Equal(t, []recordedPush{expected}, env.takePushes())
}

func TestPushBecomesEventOnlyOnRecipientStreams(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	issue := env.CreateIssue(domain.Report{})
	adminStream, reporterStream := env.OpenStream(env.Admin), env.OpenStream(env.Reporter)

	env.startRunner()
	env.takePushes()

	expected := []apitest.StreamEvent{{Kind: events.KindNotification, IssueID: issue.ID}}
	assert.Equal(t, expected, adminStream.ReadPublishedEvents())
	assert.Empty(t, reporterStream.ReadPublishedEvents())
}

func TestNothingIsPushedWithNotificationsOff(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.disableNotifications(env.Admin)
	env.disableNotifications(env.Reporter)

	env.CreateIssueInStatus(domain.StatusRejected)

	assert.Empty(t, env.takePushes())
}

func TestQueuedPushIsNotSentAfterSignOut(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	client := env.registerPushID(env.Admin, "admin")
	env.CreateIssue(domain.Report{})

	client.Delete("/auth/session")
	env.startRunner()

	assert.Empty(t, env.takePushes())
}

func TestRolledBackMoveNotifiesNobody(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	issue := env.CreateIssueInStatus(domain.StatusWorkDone)
	stream := env.OpenStream(env.Reporter)
	env.ExecSQL(`
		TRUNCATE notifications, river_job;
		CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'commit failed'; END $$;
		CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON river_job
			INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()`)

	response := env.SignIn(env.Admin).Post(
		"/issues/"+issue.ID.String()+"/transition", map[string]any{"updateId": uuid.New(), "action": "resolve"},
	)

	require.Equal(t, http.StatusInternalServerError, response.Status)
	assert.Zero(t, env.CountRows("notifications"))
	assert.Zero(t, env.CountRows("river_job"))
	assert.Empty(t, stream.ReadPublishedEvents())
}

func TestMoveInsertsOneJobForAllRecipients(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	issue := env.CreateIssue(domain.Report{})
	env.ExecSQL(`TRUNCATE river_job`)

	env.ApplyAction(issue, domain.ActionAssign)

	assert.Equal(t, 1, env.CountRows("river_job"))
}

func TestMoveInsertsNoJobIfNoRecipientHasPushID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	server.CreateIssueInStatus(domain.StatusResolved)

	assert.Zero(t, server.CountRows("river_job"))
}

func TestAdminWhoSendsBackTheirOwnWorkIsNotNotified(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	issue := env.CreateIssueInStatus(domain.StatusWorkDone)
	env.ExecSQL(`UPDATE accounts SET role = 'admin' WHERE id = $1`, env.Staff.ID)
	env.Admin.ID = env.Staff.ID

	env.ApplyAction(issue, domain.ActionSendBack)

	assert.Zero(t, env.CountRows("notifications WHERE kind = 'task_sent_back'"))
}
