package api_test

import (
	"bytes"
	"io/fs"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/api"
	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/media"
)

// storedPhoto is an upload of the server's reporter, and the directory that holds its files.
type storedPhoto struct {
	*apitest.Server

	directory string
	report    domain.Report
}

func storeReporterPhoto(t *testing.T) storedPhoto {
	t.Helper()
	directory := t.TempDir()
	server := apitest.NewServer(t, func(dependencies *api.Dependencies) {
		service, err := media.NewService(directory, dependencies.Store)
		require.NoError(t, err)
		dependencies.Media.Service = service
	})
	report := domain.Report{ID: uuid.New(), MediaIDs: []uuid.UUID{uuid.New()}}
	response := server.SignIn(server.Reporter).UploadFile(report.MediaIDs[0], report.ID, apitest.EncodePhoto(t))
	require.Equal(t, http.StatusCreated, response.Status)
	return storedPhoto{Server: server, directory: directory, report: report}
}

func (photo storedPhoto) listFiles(t *testing.T) []string {
	t.Helper()
	var paths []string
	require.NoError(t, filepath.WalkDir(photo.directory, func(path string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			paths = append(paths, path)
		}
		return err
	}))
	return paths
}

func deleteOwnAccount(t *testing.T, client *apitest.Client) {
	t.Helper()
	require.Equal(t, http.StatusNoContent, client.Delete("/me").Status)
}

func TestDeleteAccountEndsEverySession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherClient := server.SignIn(server.Reporter)

	deleteOwnAccount(t, server.SignIn(server.Reporter))

	requireSignedOut(t, otherClient)
}

func TestDeleteAccountRefusesTheLastAdmin(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Admin)

	apitest.RequireError(t, client.Delete("/me"), http.StatusConflict, domain.CodeLastAdmin)

	assert.Equal(t, server.Admin.Email, readOwnAccount(t, client).Email)
}

func TestDeleteAccountMovesOpenTasksToTheInbox(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateIssueInStatus(domain.StatusInProgress)

	deleteOwnAccount(t, server.SignIn(server.Staff))

	inbox := apitest.DecodeResponse[contract.IssueList](t, server.SignIn(server.Admin).Get("/inbox"), http.StatusOK)
	require.Len(t, inbox.Items, 1)
	assert.True(t, inbox.Items[0].NeedsReassignment)
}

func TestDeleteAccountDeletesUnattachedUploads(t *testing.T) {
	t.Parallel()
	photo := storeReporterPhoto(t)

	deleteOwnAccount(t, photo.SignIn(photo.Reporter))

	assert.Empty(t, photo.listFiles(t))
}

func TestDeleteAccountDeletesThePhotosOfANewReport(t *testing.T) {
	t.Parallel()
	photo := storeReporterPhoto(t)
	photo.CreateIssue(photo.report)

	deleteOwnAccount(t, photo.SignIn(photo.Reporter))

	assert.Empty(t, photo.listFiles(t))
}

// deleteReporterAtWorkDone returns the photo's issue, whose reporter is deleted once the work is done.
func (photo storedPhoto) deleteReporterAtWorkDone(t *testing.T) domain.IssueDetail {
	t.Helper()
	issue := photo.CreateIssue(photo.report)
	for _, action := range []domain.Action{domain.ActionAssign, domain.ActionStart, domain.ActionWorkDone} {
		issue = photo.ApplyAction(issue, action)
	}
	deleteOwnAccount(t, photo.SignIn(photo.Reporter))
	return issue
}

func (photo storedPhoto) downloadAs(viewer domain.Account) *apitest.Response {
	return photo.SignIn(viewer).Get("/media/" + photo.report.MediaIDs[0].String())
}

func TestPhotosOfADeletedAccountStayUntilTheWorkIsResolved(t *testing.T) {
	t.Parallel()
	photo := storeReporterPhoto(t)

	photo.deleteReporterAtWorkDone(t)

	assert.Equal(t, http.StatusOK, photo.downloadAs(photo.Staff).Status)
}

func TestResolutionDeletesThePhotosOfADeletedAccountAtOnce(t *testing.T) {
	t.Parallel()
	photo := storeReporterPhoto(t)
	path := "/issues/" + photo.deleteReporterAtWorkDone(t).ID.String() + "/transition"

	response := photo.SignIn(photo.Admin).Post(path, jsonObject{"updateId": uuid.New(), "action": "resolve"})

	require.Equal(t, http.StatusOK, response.Status)
	assert.Empty(t, photo.listFiles(t))
}

func TestErasedPhotoIsUnreadableBeforeItsFileIsDeleted(t *testing.T) {
	t.Parallel()
	photo := storeReporterPhoto(t)

	photo.ApplyAction(photo.deleteReporterAtWorkDone(t), domain.ActionResolve)

	require.NotEmpty(t, photo.listFiles(t))
	apitest.RequireError(t, photo.downloadAs(photo.Admin), http.StatusGone, domain.CodeMediaRemoved)
}

func TestUploadThatFinishesAfterTheDeletionOfItsAccountIsNotStored(t *testing.T) {
	t.Parallel()
	photo := storeReporterPhoto(t)
	deleteOwnAccount(t, photo.SignIn(photo.Reporter))
	upload := media.Upload{ID: uuid.New(), IssueID: uuid.New(), Owner: photo.Reporter}

	_, err := photo.Dependencies.Media.Service.SaveFile(t.Context(), upload, bytes.NewReader(apitest.EncodePhoto(t)))

	require.ErrorIs(t, err, domain.ErrUnauthenticated)
	assert.Empty(t, photo.listFiles(t))
}
