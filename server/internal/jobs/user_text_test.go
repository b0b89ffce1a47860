package jobs_test

import (
	"fmt"
	"log/slog"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
)

func TestLineBreakInAreaNameAddsNoMailHeader(t *testing.T) {
	t.Parallel()
	env := startEnvironment(t)
	area := env.CreateArea("Ward 3\r\nBcc: other@riverside.example")

	env.CreateIssue(domain.Report{AreaID: area.ID})
	env.Clock.Advance(domain.FallbackMailDelay)

	messages := env.collectMail()
	require.Len(t, messages, 1)
	assert.NotContains(t, messages[0].Header, "Bcc")
	assert.Equal(t, []string{env.Admin.Email}, messages[0].Recipients)
	assert.Equal(t, "New issue to assign: #1 · Cleaning · Ward 3 Bcc: other@riverside.example", messages[0].Subject)
}

// This test replaces the default logger, so it must not run in parallel.
func TestReportTextAppearsInNoLogLinePushOrMail(t *testing.T) {
	const marker = "MARKER7f3a9c"
	env := startEnvironment(t)
	previousLogger := slog.Default()
	slog.SetDefault(env.Dependencies.Logger)
	t.Cleanup(func() { slog.SetDefault(previousLogger) })
	issueID, adminClient := uuid.NewString(), env.SignIn(env.Admin)

	report := map[string]any{
		"id": issueID, "areaId": env.Area.ID, "category": "noise", "description": marker, "roomLabel": marker,
	}
	require.Equal(t, http.StatusCreated, env.SignIn(env.Reporter).Post("/issues", report).Status)
	require.Equal(t, http.StatusOK, adminClient.Get("/issues?search="+marker).Status)
	rejection := map[string]any{"updateId": uuid.New(), "action": "reject", "note": marker}
	require.Equal(t, http.StatusOK, adminClient.Post("/issues/"+issueID+"/transition", rejection).Status)
	env.Clock.Advance(domain.FallbackMailDelay)

	pushes, messages := env.takePushes(), env.collectMail()
	require.Len(t, pushes, 2)
	require.Len(t, messages, 1)
	require.NotEmpty(t, env.ReadLogs())
	assert.NotContains(t, fmt.Sprint(pushes), marker)
	assert.NotContains(t, fmt.Sprint(messages), marker)
	assert.NotContains(t, env.ReadLogs(), marker)
}
