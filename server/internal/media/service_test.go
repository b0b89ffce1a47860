package media_test

import (
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/media"
)

func TestUnusableDirectoryFailsAtStartup(t *testing.T) {
	t.Parallel()
	path := filepath.Join(t.TempDir(), "regular-file")
	require.NoError(t, os.WriteFile(path, nil, 0o600))

	_, err := media.NewService(path, nil)

	assert.ErrorContains(t, err, path)
}

func TestRepeatedUploadReturnsTheFirstResult(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id, issueID := uuid.New(), uuid.New()
	first := f.client.UploadFile(id, issueID, apitest.EncodePhoto(t))

	second := f.client.UploadFile(id, issueID, media.ReadSample(t, "video-30s.mp4"))

	assert.Equal(t, http.StatusCreated, second.Status)
	assert.JSONEq(t, string(first.Body), string(second.Body))
	f.assertStoredCounts(1, photoFileCount)
}

func TestConcurrentUploadsOfOneIDStoreOneRowAndOneFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id, issueID, content := uuid.New(), uuid.New(), media.ReadSample(t, "video-30s.mp4")

	var uploads sync.WaitGroup
	for range 10 {
		uploads.Go(func() { assert.Equal(t, http.StatusCreated, f.client.UploadFile(id, issueID, content).Status) })
	}
	uploads.Wait()

	f.assertStoredCounts(1, 1)
	assert.Len(t, f.client.Get("/media/"+id.String()).Body, len(content))
}

func TestIDOfAnotherAccountsUploadIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	id, issueID := uuid.New(), uuid.New()
	f.client.UploadFile(id, issueID, apitest.EncodePhoto(t))

	response := f.SignIn(f.Reporter).UploadFile(id, issueID, apitest.EncodePhoto(t))

	apitest.RequireError(t, response, http.StatusConflict, domain.CodeIDConflict)
	f.assertStoredCounts(1, photoFileCount)
}

func TestIDOfAnUploadForAnotherIssueIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	stored := f.storeFile(apitest.EncodePhoto(t))

	response := f.client.UploadFile(stored.ID, uuid.New(), apitest.EncodePhoto(t))

	apitest.RequireError(t, response, http.StatusConflict, domain.CodeIDConflict)
}

func TestFormRefusedAfterItsFileLeavesNoFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.client.UploadForm(apitest.FormPart{Name: "file", Content: apitest.EncodePhoto(t)})

	assert.Equal(t, http.StatusUnprocessableEntity, response.Status)
	f.assertStoredCounts(0, 0)
}

func TestFullDiskGets507AndLeavesNoPartialFile(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	// A photo takes three writes: the upload, the converted image and the thumbnail.
	for successfulWriteCount := range 3 {
		f.service.FillDisk(successfulWriteCount)

		response := f.sendFile(apitest.EncodePhoto(t))

		apitest.RequireError(t, response, http.StatusInsufficientStorage, domain.CodeStorageFull)
		f.assertStoredCounts(0, 0)
	}
}

func TestRefusalReachesAClientThatIsStillSending(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.service.FillDisk(0)

	apitest.RequireError(t, f.sendPaddedVideo(20<<20), http.StatusInsufficientStorage, domain.CodeStorageFull)
}

func TestReportWithoutPhotosWorksOnAFullDisk(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.service.FillDisk(0)

	response := f.SignIn(f.Reporter).Post("/issues", contract.IssueRequest{
		ID: uuid.New(), AreaID: &f.Area.ID, Category: domain.CategoryNoise, Description: "An alarm keeps ringing.",
	})

	assert.Equal(t, http.StatusCreated, response.Status)
}
