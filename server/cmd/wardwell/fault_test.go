package main_test

import (
	"bytes"
	"io"
	"os"
	"path/filepath"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgrestest"
)

const (
	workerCount = 6
	killCount   = 3
	cutsPerKill = 4
)

// nextStatuses maps a status and the kind of an update to the status after that update.
var nextStatuses = map[domain.Status]map[domain.UpdateKind]domain.Status{
	"":            {"created": "new"},
	"new":         {"assigned": "assigned"},
	"assigned":    {"started": "in_progress"},
	"in_progress": {"note": "in_progress", "work_done": "work_done"},
	"work_done":   {"resolved": "resolved"},
}

func TestKilledReplicaAndCutConnectionsLoseNothing(t *testing.T) {
	d := newDeployment(t).overrideSetting("RATE_LIMIT_PER_ACCOUNT", "1000000")
	proxy := startDatabaseProxy(t, d.settings["DATABASE_URL"])
	faultyReplica := d.overrideSetting("DATABASE_URL", proxy.databaseURL).startReplica()
	h := setUpHospital(t, faultyReplica, d.startReplica())

	stopWorkers := startWorkers(t, h)
	for range killCount {
		for range cutsPerKill {
			proxy.dropCommitReply(t)
			proxy.cutConnections()
		}
		proxy.dropCommitReply(t)
		faultyReplica.killProcess()
		faultyReplica.startProcess()
	}
	issues := stopWorkers()
	require.Positive(t, h.client.unavailableCount.Load(), "no cut connection interrupted a request")
	require.Positive(t, h.client.networkErrorCount.Load(), "no SIGKILL interrupted a request")

	var issueIDs, updateIDs, mediaIDs []uuid.UUID
	for _, issue := range issues {
		issueIDs = append(issueIDs, issue.detail.ID)
		updateIDs = append(updateIDs, issue.updateIDs...)
		mediaIDs = append(mediaIDs, issue.mediaIDs...)
	}
	t.Run("every acknowledged write exists exactly once", func(t *testing.T) {
		assert.ElementsMatch(t, issueIDs, queryIDs(t, d, `SELECT id FROM issues`))
		assert.ElementsMatch(t, issueIDs, queryIDs(t, d, `SELECT issue_id FROM updates WHERE kind = 'created'`))
		assert.ElementsMatch(t, updateIDs, queryIDs(t, d, `SELECT id FROM updates WHERE kind <> 'created'`))
		assert.ElementsMatch(t, mediaIDs, queryIDs(t, d, `SELECT id FROM media WHERE attached_at IS NOT NULL`))
		assert.Empty(t, queryIDs(t, d, `SELECT id FROM media WHERE attached_at IS NULL`))
	})
	t.Run("every report notifies the admin exactly once", func(t *testing.T) {
		assert.ElementsMatch(t, issueIDs, queryIDs(t, d, `SELECT issue_id FROM notifications WHERE kind = 'issue_reported'`))
	})
	t.Run("every timeline replays to the acknowledged status", func(t *testing.T) {
		for _, issue := range issues {
			stored := h.fetchIssue(t, issue.detail.ID)
			assert.Equal(t, issue.detail.Status, stored.Status)
			assert.Equal(t, stored.Status, replayTimeline(t, stored.Updates))
		}
	})
	t.Run("every media row has its file and thumbnail", func(t *testing.T) {
		assert.Len(t, h.fetchPhotos(t, queryIDs(t, d, `SELECT id FROM media`)...), 2*len(mediaIDs))
	})
	t.Run("nobody is signed out", h.requireSessions)
}

func TestUploadInterruptedBySIGKILLSucceedsOnAnotherReplica(t *testing.T) {
	d := newDeployment(t)
	faultyReplica := d.startReplica()
	h := setUpHospital(t, d.startReplica())
	h.photo = append(h.photo, make([]byte, 1<<20)...)
	mediaID := uuid.New()
	upload := h.newUploadRequest(domain.RoleUser, mediaID, uuid.New())
	stalledReader, stalledWriter := io.Pipe()
	defer stalledWriter.Close()
	stalledBody := io.MultiReader(bytes.NewReader(upload.body[:len(upload.body)/2]), stalledReader)
	go func() {
		_, _ = sendAttempt(t.Context(), faultyReplica.getURL(), upload, stalledBody)
	}()
	postgrestest.WaitUntil(t, func() bool {
		partialFiles, err := os.ReadDir(filepath.Join(d.settings["MEDIA_DIRECTORY"], "temporary"))
		require.NoError(t, err)
		return len(partialFiles) > 0
	})

	faultyReplica.killProcess()
	_, err := h.client.sendRequest(t.Context(), upload)

	require.NoError(t, err)
	assert.Len(t, h.fetchPhotos(t, mediaID), 2)
}

// startWorkers runs workflows of every length concurrently. stopWorkers waits for those in progress
// and returns all the issues.
func startWorkers(t *testing.T, h *hospital) (stopWorkers func() []acknowledgedIssue) {
	t.Helper()
	var workers sync.WaitGroup
	var shouldStop atomic.Bool
	issuesByWorker := make([][]acknowledgedIssue, workerCount)
	for workerIndex := range workerCount {
		workers.Go(func() {
			for iteration := workerIndex; !shouldStop.Load(); iteration++ {
				actionCount := iteration % (len(workflowActions) + 1)
				issue, err := h.runWorkflow(t.Context(), workflowActions[:actionCount])
				if t.Context().Err() != nil {
					return
				}
				assert.NoError(t, err)
				issuesByWorker[workerIndex] = append(issuesByWorker[workerIndex], issue)
			}
		})
	}
	t.Cleanup(workers.Wait)
	return func() []acknowledgedIssue {
		shouldStop.Store(true)
		workers.Wait()
		return slices.Concat(issuesByWorker...)
	}
}

func replayTimeline(t *testing.T, updates []contract.Update) domain.Status {
	t.Helper()
	var status domain.Status
	for _, update := range updates {
		require.Contains(t, nextStatuses[status], update.Kind, "status %q", status)
		status = nextStatuses[status][update.Kind]
	}
	return status
}

func queryIDs(t *testing.T, d deployment, query string) []uuid.UUID {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), d.settings["DATABASE_URL"])
	require.NoError(t, err)
	defer connection.Close(t.Context())
	rows, err := connection.Query(t.Context(), query)
	require.NoError(t, err)
	ids, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	require.NoError(t, err)
	return ids
}
