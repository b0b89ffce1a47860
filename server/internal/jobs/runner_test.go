package jobs_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/domain"
)

func TestJobOfKilledReplicaIsWorkedByAnother(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.CreateIssue(domain.Report{})
	env.ExecSQL(`UPDATE river_job SET state = 'running', attempt = 1, attempted_at = now() - interval '30 seconds'`)

	env.startRunner()

	assert.Equal(t, []string{"admin"}, env.takePushIDs())
}

func TestRunnerSchedulesOverdueCheck(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.Clock.Set(env.CreateIssue(domain.Report{}).DueAt.Add(time.Second))

	env.startRunner()

	env.waitUntil(func() bool { return env.CountRows("notifications WHERE kind = 'issue_overdue'") == 1 })
}

func TestRunnerSchedulesFallbackMail(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	env.CreateIssue(domain.Report{})
	env.Clock.Advance(domain.FallbackMailDelay)

	env.startRunner()

	env.waitUntil(func() bool { return len(env.relay.ListMessages()) == 1 })
}

func TestRunnerDeletesOnlyOldNotifications(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	oldIssue := env.CreateIssueInStatus(domain.StatusCancelled)
	env.Clock.Advance(time.Second)
	recentIssue := env.CreateIssueInStatus(domain.StatusCancelled)
	env.Clock.Advance(domain.NotificationLifetime)

	env.startRunner()

	env.waitUntil(func() bool { return env.CountRows("notifications WHERE issue_id = $1", oldIssue.ID) == 0 })
	assert.Equal(t, 1, env.CountRows("notifications WHERE issue_id = $1", recentIssue.ID))
}

func TestFailingCleanupDoesNotStopTheNext(t *testing.T) {
	t.Parallel()
	env := newEnvironment(t)
	var hasRun atomic.Bool

	env.startRunner(
		func(context.Context) error { return errors.New("media directory is unreadable") },
		func(context.Context) error {
			hasRun.Store(true)
			return nil
		},
	)

	env.waitUntil(hasRun.Load)
}
