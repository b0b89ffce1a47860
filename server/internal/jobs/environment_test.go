package jobs_test

import (
	"context"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/jobs"
	"wardwell/server/internal/notify"
	"wardwell/server/internal/notify/smtptest"
	"wardwell/server/internal/postgres"
	"wardwell/server/internal/postgrestest"
)

type recordedPush struct {
	PushID, Title, Body string
	IssueID             uuid.UUID
}

// recordingPushSender records each push and passes it to the production sender.
type recordingPushSender struct {
	next   notify.PushSender
	mutex  sync.Mutex
	pushes []recordedPush
}

func (s *recordingPushSender) Send(ctx context.Context, pushID, title, body string, issueID uuid.UUID) error {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.pushes = append(s.pushes, recordedPush{PushID: pushID, Title: title, Body: body, IssueID: issueID})
	return s.next.Send(ctx, pushID, title, body, issueID)
}

// environment is a server with an SMTP relay. Admin, Staff and Reporter have the pushIds "admin",
// "staff" and "reporter".
type environment struct {
	*apitest.Server

	t          *testing.T
	relay      *smtptest.Relay
	pushSender *recordingPushSender
}

// newEnvironment works no jobs until startRunner.
func newEnvironment(t *testing.T) *environment {
	t.Helper()
	server := apitest.NewServer(t)
	env := &environment{
		Server:     server,
		t:          t,
		relay:      smtptest.StartRelay(t),
		pushSender: &recordingPushSender{next: notify.NewStreamPushSender(server.Store)},
	}
	env.registerPushID(env.Admin, "admin")
	env.registerPushID(env.Staff, "staff")
	env.registerPushID(env.Reporter, "reporter")
	return env
}

func startEnvironment(t *testing.T) *environment {
	t.Helper()
	env := newEnvironment(t)
	env.startRunner()
	return env
}

// startRunner starts the job runner of one more replica.
func (e *environment) startRunner(cleanups ...jobs.Cleanup) {
	e.t.Helper()
	mailer, err := notify.NewSMTPMailer(e.relay.URL, "wardwell@riverside.example")
	require.NoError(e.t, err)
	runner, err := jobs.Start(e.t.Context(), jobs.Config{
		Store:    e.Store,
		Logger:   e.Dependencies.Logger,
		Notifier: &notify.Notifier{Store: e.Store, PushSender: e.pushSender, Mailer: mailer},
		Cleanups: cleanups,
	})
	require.NoError(e.t, err)
	e.t.Cleanup(func() { require.NoError(e.t, runner.Stop(context.Background())) })
}

// registerPushID returns the client of the session that set pushID.
func (e *environment) registerPushID(account domain.Account, pushID string) *apitest.Client {
	e.t.Helper()
	client := e.SignIn(account)
	client.Patch("/me", map[string]any{"pushId": pushID})
	return client
}

func (e *environment) disableNotifications(account domain.Account) {
	e.t.Helper()
	e.SignIn(account).Patch("/me", map[string]any{"notificationsEnabled": false})
}

func (e *environment) waitUntil(isSatisfied func() bool) {
	e.t.Helper()
	postgrestest.WaitUntil(e.t, isSatisfied)
}

func (e *environment) waitForQueue(queue string) {
	e.t.Helper()
	e.waitUntil(func() bool { return e.CountRows("river_job WHERE queue = $1 AND state <> 'completed'", queue) == 0 })
}

// takePushes waits for the queued pushes and returns those sent since the last call.
func (e *environment) takePushes() []recordedPush {
	e.t.Helper()
	e.waitForQueue(postgres.PushQueue)
	e.pushSender.mutex.Lock()
	defer e.pushSender.mutex.Unlock()
	pushes := e.pushSender.pushes
	e.pushSender.pushes = nil
	return pushes
}

// takePushIDs returns the sorted pushIds of takePushes.
func (e *environment) takePushIDs() []string {
	e.t.Helper()
	var pushIDs []string
	for _, push := range e.takePushes() {
		pushIDs = append(pushIDs, push.PushID)
	}
	slices.Sort(pushIDs)
	return pushIDs
}

// collectMail runs the fallback check, waits for the queued e-mail and returns all received so far.
func (e *environment) collectMail() []smtptest.Message {
	e.t.Helper()
	require.NoError(e.t, e.Store.EnqueueFallbackMail(e.t.Context()))
	e.waitForQueue(postgres.MailQueue)
	return e.relay.ListMessages()
}
