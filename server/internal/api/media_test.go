package api_test

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
)

func uploadReporterPhoto(t *testing.T, server *apitest.Server, issueID uuid.UUID) uuid.UUID {
	t.Helper()
	id := uuid.New()
	response := server.SignIn(server.Reporter).UploadFile(id, issueID, apitest.EncodePhoto(t))
	require.Equal(t, http.StatusCreated, response.Status)
	return id
}

func reportWithPhoto(t *testing.T, server *apitest.Server) (issue domain.IssueDetail, photoPath string) {
	t.Helper()
	issueID := uuid.New()
	photoID := uploadReporterPhoto(t, server, issueID)
	return server.CreateIssue(domain.Report{ID: issueID, MediaIDs: []uuid.UUID{photoID}}), "/media/" + photoID.String()
}

func assertDownloadStatus(
	t *testing.T, server *apitest.Server, path string, expectedStatus int, accounts ...domain.Account,
) {
	t.Helper()
	for index, account := range accounts {
		assert.Equal(t, expectedStatus, server.SignIn(account).Get(path).Status, "account %d (%s)", index, account.Role)
	}
}

func TestOnlyItsOwnerReadsAnUnattachedUpload(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssueInStatus(domain.StatusAssigned)

	path := "/media/" + uploadReporterPhoto(t, server, issue.ID).String()

	assertDownloadStatus(t, server, path, http.StatusOK, server.Reporter)
	assertDownloadStatus(t, server, path, http.StatusForbidden, server.Staff, server.Admin)
}

func TestAttachmentHasTheScopeOfItsIssue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue, path := reportWithPhoto(t, server)
	formerAssignee := server.CreateStaff(domain.StaffPatch{})

	server.AssignIssue(server.AssignIssue(issue, formerAssignee), server.Staff)

	assertDownloadStatus(t, server, path, http.StatusOK, server.Reporter, server.Staff, server.Admin)
	assertDownloadStatus(t, server, path, http.StatusForbidden,
		formerAssignee, server.CreateUser(), server.CreateHospital("UTC").Admin)
}

func TestFormerAssigneeLosesAccessToTheirOwnPhoto(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue, photoID := server.CreateIssueInStatus(domain.StatusInProgress), uuid.New()
	server.SignIn(server.Staff).UploadFile(photoID, issue.ID, apitest.EncodePhoto(t))
	require.Equal(t, http.StatusOK, sendNoteWithMedia(server, issue.ID, photoID).Status)

	server.AssignIssue(issue, server.CreateStaff(domain.StaffPatch{}))

	assertDownloadStatus(t, server, "/media/"+photoID.String(), http.StatusForbidden, server.Staff)
}

func TestMissingMediaGetsTheSameResponseAsMediaOutOfScope(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, path := reportWithPhoto(t, server)
	client := server.SignIn(server.CreateUser())

	assert.JSONEq(t, string(client.Get(path).Body), string(client.Get("/media/"+uuid.NewString()).Body))
}

func TestCachedDownloadIsRevalidated(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	_, path := reportWithPhoto(t, server)
	client := server.SignIn(server.Admin)
	header := client.Get(path).Header
	request := client.NewRequest(http.MethodGet, path, nil)
	request.Header.Set("If-None-Match", header.Get("ETag"))

	assert.Equal(t, "private, no-cache", header.Get("Cache-Control"))
	assert.Equal(t, http.StatusNotModified, client.Send(request).Status)
}

func TestVideoHasNoThumbnail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	videoID := server.CreateUpload(server.Staff, uuid.New(), domain.MediaVideo)

	assertInvalidField(t, server.SignIn(server.Staff).Get("/media/"+videoID.String()+"?size=thumbnail"), "size")
}

func TestAdminRemovesAPhotoFromAFinalIssue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue, path := reportWithPhoto(t, server)
	server.ApplyAction(issue, domain.ActionReject)

	assert.Equal(t, http.StatusNoContent, server.SignIn(server.Admin).Delete(path).Status)

	apitest.RequireError(t, server.SignIn(server.Reporter).Get(path), http.StatusGone, domain.CodeMediaRemoved)
}

func TestRepeatedRemovalKeepsTheFirstMarkerAndWritesNoUpdate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue, path := reportWithPhoto(t, server)
	admin, removedAt := server.SignIn(server.Admin), server.Clock.Now()
	admin.Delete(path)
	server.Clock.Advance(time.Minute)

	assert.Equal(t, http.StatusNoContent, admin.Delete(path).Status)

	detail := fetchIssueDetail(t, admin, issue.ID)
	assert.Equal(t, &removedAt, detail.Media[0].RemovedAt)
	assert.Len(t, detail.Updates, 1)
}

func TestRemovalSendsALiveEvent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue, path := reportWithPhoto(t, server)
	stream := server.OpenStream(server.Reporter)

	server.SignIn(server.Admin).Delete(path)

	assert.Equal(t, buildIssueEvents(issue), stream.ReadPublishedEvents())
}

func TestOnlyTheHospitalsAdminRemovesAFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue, path := reportWithPhoto(t, server)
	server.AssignIssue(issue, server.Staff)

	for _, account := range []domain.Account{server.Reporter, server.Staff, server.CreateHospital("UTC").Admin} {
		apitest.RequireError(t, server.SignIn(account).Delete(path), http.StatusForbidden, domain.CodeForbidden)
	}

	assertDownloadStatus(t, server, path, http.StatusOK, server.Reporter)
}

func TestMissingFileIsReportedAsRemovedAndLogged(t *testing.T) {
	t.Parallel()
	photo := storeReporterPhoto(t)
	require.NoError(t, os.RemoveAll(photo.directory))

	apitest.RequireError(t, photo.downloadAs(photo.Reporter), http.StatusGone, domain.CodeMediaRemoved)
	assert.Contains(t, photo.ReadLogs(), "media file is missing")
}
