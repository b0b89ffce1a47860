package media_test

import (
	"bytes"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/media"
)

func (f fixture) runCleanupAfter(delay time.Duration) {
	f.t.Helper()
	f.Clock.Advance(delay)
	require.NoError(f.t, f.service.DeleteUnusedFiles(f.t.Context()))
}

func (f fixture) attachPhoto() domain.Media {
	f.t.Helper()
	upload := media.Upload{ID: uuid.New(), IssueID: uuid.New(), Owner: f.Reporter}
	stored, err := f.service.SaveFile(f.t.Context(), upload, bytes.NewReader(apitest.EncodePhoto(f.t)))
	require.NoError(f.t, err)
	f.CreateIssue(domain.Report{ID: upload.IssueID, MediaIDs: []uuid.UUID{upload.ID}})
	return stored
}

func TestUnattachedUploadIsDeletedAfter24Hours(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeFile(apitest.EncodePhoto(t))

	f.runCleanupAfter(24 * time.Hour)
	f.assertStoredCounts(1, photoFileCount)

	f.runCleanupAfter(time.Second)
	f.assertStoredCounts(0, 0)
	assert.Zero(t, f.CountRows("media_deletions"))
}

func TestExpiredUploadCanBeSentAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id, issueID := uuid.New(), uuid.New()
	f.client.UploadFile(id, issueID, apitest.EncodePhoto(t))
	f.runCleanupAfter(25 * time.Hour)

	f.client.UploadFile(id, issueID, apitest.EncodePhoto(t))

	f.runCleanupAfter(time.Hour)
	assert.Equal(t, http.StatusOK, f.client.Get("/media/"+id.String()).Status)
}

func TestAttachedFileIsKept(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.attachPhoto()

	f.runCleanupAfter(365 * 24 * time.Hour)

	f.assertStoredCounts(1, photoFileCount)
}

func TestRemovalDeletesTheFilesAtOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	photo := f.attachPhoto()

	f.SignIn(f.Admin).Delete("/media/" + photo.ID.String())

	f.assertStoredCounts(1, 0)
}

func TestCleanupFinishesAnInterruptedRemoval(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.NoError(t, f.Store.RemoveMedia(t.Context(), f.Admin, f.attachPhoto().ID))
	f.assertStoredCounts(1, photoFileCount)

	f.runCleanupAfter(0)

	f.assertStoredCounts(1, 0)
}

func TestFileWhoseRowWasNeverCommittedIsDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.ExecSQL(`ALTER TABLE media ADD CONSTRAINT fail_every_insert CHECK (false)`)
	require.Equal(t, http.StatusInternalServerError, f.sendFile(apitest.EncodePhoto(t)).Status)

	f.runCleanupAfter(9 * time.Minute)
	f.assertStoredCounts(0, photoFileCount)

	f.runCleanupAfter(time.Minute)
	f.assertStoredCounts(0, 0)
}

func TestAbandonedTemporaryFileIsDeletedAfterAnHour(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	_, err := f.service.StageFile(t.Context(), domain.RoleUser, bytes.NewReader(apitest.EncodePhoto(t)))
	require.NoError(t, err)

	f.runCleanupAfter(50 * time.Minute)
	f.assertStoredCounts(0, photoFileCount)

	f.runCleanupAfter(20 * time.Minute)
	f.assertStoredCounts(0, 0)
}

func TestUndeletableFileStaysQueuedAndBlocksNoOther(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.storeFile(media.ReadSample(t, "video-30s.mp4"))
	blockedPath := f.service.ListFilePaths(t)[0]
	require.NoError(t, os.Remove(blockedPath))
	require.NoError(t, os.MkdirAll(filepath.Join(blockedPath, "child"), 0o700))
	f.storeFile(apitest.EncodePhoto(t))
	f.Clock.Advance(25 * time.Hour)

	err := f.service.DeleteUnusedFiles(t.Context())

	require.ErrorContains(t, err, blockedPath)
	assert.Equal(t, []string{blockedPath}, f.service.ListFilePaths(t))
	assert.Equal(t, 1, f.CountRows("media_deletions"))
}
