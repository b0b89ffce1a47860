package jobs_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/notify/smtptest"
)

const newStaffEmail = "lena.okafor@riverside.example"

func (e *environment) addStaffRecord(email string) {
	e.t.Helper()
	request := map[string]any{"email": email, "displayName": "Lena Okafor", "role": "staff"}
	require.Equal(e.t, http.StatusCreated, e.SignIn(e.Admin).Post("/staff", request).Status)
}

// collectMailRecipients returns the recipients of collectMail.
func (e *environment) collectMailRecipients() []string {
	e.t.Helper()
	var recipients []string
	for _, message := range e.collectMail() {
		recipients = append(recipients, message.Recipients...)
	}
	return recipients
}

func TestNewStaffRecordGetsWelcomeMail(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	env.addStaffRecord(newStaffEmail)

	messages := env.collectMail()
	require.Len(t, messages, 1)
	assert.Equal(t, []string{newStaffEmail}, messages[0].Recipients)
	assert.Equal(t, "Welcome to Wardwell at Riverside Hospital", messages[0].Subject)
	assert.Contains(t, messages[0].Body, "sign in with "+newStaffEmail)
}

func TestImportWelcomesOnlyAddedRecords(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	client := env.SignIn(env.Admin)
	content := "email,name,role\n" + newStaffEmail + ",Lena Okafor,staff\n" + env.Staff.Email + ",Maya Rao,staff\n"
	request := client.NewRequest(http.MethodPost, "/staff/import", strings.NewReader(content))
	request.Header.Set("Content-Type", "text/csv")

	require.Equal(t, http.StatusOK, client.Send(request).Status)

	assert.Equal(t, []string{newStaffEmail}, env.collectMailRecipients())
}

func TestFirstAdminOfNewHospitalGetsWelcomeMail(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	hospital := domain.Hospital{ID: uuid.New(), Name: "Hillcrest", TimeZone: "UTC"}
	admin := domain.NewStaffRecord(hospital.ID, domain.StaffPatch{Email: new(newStaffEmail), Role: new(domain.RoleAdmin)})

	require.NoError(t, env.Store.CreateHospital(t.Context(), hospital, admin))

	assert.Equal(t, []string{newStaffEmail}, env.collectMailRecipients())
}

func TestFallbackMailWaitsTwoMinutes(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.CreateIssue(domain.Report{})

	env.Clock.Advance(2*time.Minute - time.Second)
	require.Empty(t, env.collectMail())

	env.Clock.Advance(time.Second)
	assert.Equal(t, []string{env.Admin.Email}, env.collectMailRecipients())
}

func TestFallbackMailIsOneMessagePerStaffMemberOrAdmin(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	for range 3 {
		env.CreateIssueInStatus(domain.StatusAssigned)
	}

	env.Clock.Advance(domain.FallbackMailDelay)

	require.ElementsMatch(t, []string{env.Admin.Email, env.Staff.Email}, env.collectMailRecipients())
	for _, message := range env.relay.ListMessages() {
		assert.Equal(t, "3 updates are waiting in Wardwell", message.Subject)
		assert.Regexp(t, `(?s)#1 .*#2 .*#3 `, message.Body)
	}
}

func TestNotificationIsMailedOnce(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.CreateIssue(domain.Report{})
	env.Clock.Advance(domain.FallbackMailDelay)
	require.Len(t, env.collectMail(), 1)

	env.Clock.Advance(domain.FallbackMailDelay)

	assert.Len(t, env.collectMail(), 1)
}

func TestAcknowledgedNotificationIsNotMailed(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.CreateIssue(domain.Report{})
	notifications, err := env.Store.ListUnacknowledgedNotifications(t.Context(), env.Admin.ID, 1)
	require.NoError(t, err)

	require.NoError(t, env.Store.AcknowledgeNotifications(t.Context(), env.Admin.ID, []uuid.UUID{notifications[0].ID}))
	env.Clock.Advance(domain.FallbackMailDelay)

	assert.Empty(t, env.collectMail())
}

func TestSwitchingNotificationsOffStopsPendingMail(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.CreateIssue(domain.Report{})

	env.disableNotifications(env.Admin)
	env.Clock.Advance(domain.FallbackMailDelay)

	assert.Empty(t, env.collectMail())
}

func TestAccountWithoutPushIDGetsFallbackMail(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.registerPushID(env.Admin, "")

	env.CreateIssue(domain.Report{})
	env.Clock.Advance(domain.FallbackMailDelay)

	assert.Equal(t, []string{env.Admin.Email}, env.collectMailRecipients())
}

func TestActionSucceedsWhileRelayIsDownAndMailArrivesWhenItIsUp(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.relay.SetDown(true)

	env.addStaffRecord(newStaffEmail)
	env.waitUntil(func() bool { return env.relay.CountDroppedConnections() > 0 })
	env.relay.SetDown(false)

	assert.Equal(t, []string{newStaffEmail}, env.collectMailRecipients())
}

func TestPushesContinueWhileRelayIsDown(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	env.relay.SetDown(true)
	env.addStaffRecord(newStaffEmail)
	env.waitUntil(func() bool { return env.relay.CountDroppedConnections() > 0 })

	env.CreateIssue(domain.Report{})

	assert.Equal(t, []string{"admin"}, env.takePushIDs())
}

func TestRepeatedFallbackChecksKeepOneJobPerAccount(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)

	for range 3 {
		env.CreateIssue(domain.Report{})
		env.Clock.Advance(domain.FallbackMailDelay)
		require.NoError(t, env.Store.EnqueueFallbackMail(t.Context()))
	}

	assert.Equal(t, 1, env.CountRows("river_job WHERE kind = 'fallback_mail'"))
}

func TestMailToUnknownMailboxIsNotRetried(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)

	env.addStaffRecord(smtptest.UnknownRecipient)

	require.Empty(t, env.collectMail())
	assert.Equal(t, 1, env.CountRows("river_job WHERE kind = 'welcome_mail' AND attempt = 1"))
}
