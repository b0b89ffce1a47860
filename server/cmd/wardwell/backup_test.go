package main_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgrestest"
)

// restoreBackup backs the deployment up as docs/operations.md describes, and returns a deployment
// on a new database and media directory that hold the backup.
func restoreBackup(t *testing.T, original deployment) deployment {
	t.Helper()
	dumpPath := filepath.Join(t.TempDir(), "wardwell.dump")
	databaseURL, mediaDirectory := postgrestest.CreateEmptyDatabase(t), t.TempDir()

	original.runProgram("pg_dump", "--format=custom", "--file", dumpPath, original.settings["DATABASE_URL"])
	require.NoError(t, os.CopyFS(mediaDirectory, os.DirFS(original.settings["MEDIA_DIRECTORY"])))
	original.runProgram("pg_restore", "--no-owner", "--single-transaction", "--dbname", databaseURL, dumpPath)

	return original.overrideSetting("DATABASE_URL", databaseURL).overrideSetting("MEDIA_DIRECTORY", mediaDirectory)
}

func TestRestoredBackupContinuesTheHospital(t *testing.T) {
	original := newDeployment(t)
	originalReplica := original.startReplica()
	h := setUpHospital(t, originalReplica)
	oldIssue, err := h.runWorkflow(t.Context(), workflowActions)
	require.NoError(t, err)
	expectedIssue, expectedPhotos := h.fetchIssue(t, oldIssue.detail.ID), h.fetchPhotos(t, oldIssue.mediaIDs...)

	restored := restoreBackup(t, original)
	originalReplica.stopProcess()
	h.client = &retryingClient{replicas: []*replica{restored.startReplica()}}

	t.Run("sessions remain valid", h.requireSessions)
	t.Run("the old issue is unchanged", func(t *testing.T) {
		assert.Equal(t, expectedIssue, h.fetchIssue(t, oldIssue.detail.ID))
	})
	t.Run("the old photos are unchanged", func(t *testing.T) {
		assert.Equal(t, expectedPhotos, h.fetchPhotos(t, oldIssue.mediaIDs...))
	})
	t.Run("a new report gets the next number and can be resolved", func(t *testing.T) {
		newIssue, err := h.runWorkflow(t.Context(), workflowActions)
		require.NoError(t, err)
		assert.Equal(t, expectedIssue.IssueNumber+1, newIssue.detail.IssueNumber)
		assert.Equal(t, domain.StatusResolved, newIssue.detail.Status)
	})
}
