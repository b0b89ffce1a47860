package api_test

import (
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

func TestPhotosOfADeletedAccountStayUntilTheWorkIsResolved(t *testing.T) {
	t.Parallel()
	photo := storeReporterPhoto(t)
	issue := photo.ApplyAction(photo.CreateIssue(photo.report), domain.ActionAssign)
	deleteOwnAccount(t, photo.SignIn(photo.Reporter))
	require.NotEmpty(t, photo.listFiles(t))

	for _, action := range []domain.Action{domain.ActionStart, domain.ActionWorkDone, domain.ActionResolve} {
		issue = photo.ApplyAction(issue, action)
	}
	require.NoError(t, photo.Dependencies.Media.Service.DeleteUnusedFiles(t.Context()))

	assert.Empty(t, photo.listFiles(t))
}
