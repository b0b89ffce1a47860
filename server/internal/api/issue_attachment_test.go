package api_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func TestMediaKeepTheOrderInWhichTheyWereAttached(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issueID := uuid.New()
	var expected []uuid.UUID
	for _, owner := range []domain.Account{server.Staff, server.Staff, server.Reporter, server.Reporter} {
		expected = append(expected, server.CreateUpload(owner, issueID, domain.MediaImage))
	}
	slices.Reverse(expected)
	server.AssignIssue(server.CreateIssue(domain.Report{ID: issueID, MediaIDs: expected[:2]}), server.Staff)

	response := sendNoteWithMedia(server, issueID, expected[2:]...)

	issue := apitest.DecodeResponse[contract.IssueDetail](t, response, http.StatusOK)
	assert.Equal(t, expected, mapSlice(issue.Media, func(media contract.Media) uuid.UUID { return media.ID }))
}

func TestOnlyMediaOfAnUpdateHaveAnUpdateID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issueID := uuid.New()
	photoID := server.CreateUpload(server.Reporter, issueID, domain.MediaImage)
	server.AssignIssue(server.CreateIssue(domain.Report{ID: issueID, MediaIDs: []uuid.UUID{photoID}}), server.Staff)

	response := sendNoteWithMedia(server, issueID, server.CreateUpload(server.Staff, issueID, domain.MediaVideo))

	issue := apitest.DecodeResponse[contract.IssueDetail](t, response, http.StatusOK)
	require.Len(t, issue.Media, 2)
	assert.Nil(t, issue.Media[0].UpdateID)
	assert.Equal(t, &issue.Updates[2].ID, issue.Media[1].UpdateID)
}

func TestNoIssueExistsUntilItsMediaDoes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issueID := uuid.New()
	photoID := server.CreateUpload(server.Reporter, issueID, domain.MediaImage)
	unknownID := uuid.New()
	otherOwnersID := server.CreateUpload(server.CreateUser(), issueID, domain.MediaImage)
	otherIssuesID := server.CreateUpload(server.Reporter, uuid.New(), domain.MediaImage)

	for _, mediaID := range []uuid.UUID{unknownID, otherOwnersID, otherIssuesID} {
		body := buildReportBody(server, jsonObject{"id": issueID, "mediaIds": []uuid.UUID{photoID, mediaID}})
		response := server.SignIn(server.Reporter).Post("/issues", body)
		apitest.RequireError(t, response, http.StatusUnprocessableEntity, domain.CodeMediaNotFound)
	}
	assert.Zero(t, server.CountRows("issues"))
	assert.Zero(t, server.CountRows("media WHERE attached_at IS NOT NULL"))
}

func TestUnattachedUploadIsNotPartOfTheIssue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssue(domain.Report{})

	server.CreateUpload(server.Reporter, issue.ID, domain.MediaImage)

	assert.Empty(t, fetchIssueDetail(t, server.SignIn(server.Admin), issue.ID).Media)
}

func TestUploadCanBeAttachedOnlyOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssueInStatus(domain.StatusAssigned)
	photoID := server.CreateUpload(server.Staff, issue.ID, domain.MediaImage)
	require.Equal(t, http.StatusOK, sendNoteWithMedia(server, issue.ID, photoID).Status)

	response := sendNoteWithMedia(server, issue.ID, photoID)

	apitest.RequireError(t, response, http.StatusUnprocessableEntity, domain.CodeMediaNotFound)
}

func TestReportCannotHaveAVideo(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issueID := uuid.New()
	videoID := server.CreateUpload(server.Reporter, issueID, domain.MediaVideo)
	body := buildReportBody(server, jsonObject{"id": issueID, "mediaIds": []uuid.UUID{videoID}})

	assertInvalidField(t, server.SignIn(server.Reporter).Post("/issues", body), "mediaIds")
}

func TestVideoMustBeTheOnlyAttachmentOfItsUpdate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssueInStatus(domain.StatusAssigned)
	videoID := server.CreateUpload(server.Staff, issue.ID, domain.MediaVideo)

	for _, mediaType := range []domain.MediaType{domain.MediaImage, domain.MediaVideo} {
		secondID := server.CreateUpload(server.Staff, issue.ID, mediaType)
		assertInvalidField(t, sendNoteWithMedia(server, issue.ID, videoID, secondID), "mediaIds")
	}
	assert.Zero(t, server.CountRows("updates WHERE kind = 'note'"))
}

func sendNoteWithMedia(server *apitest.Server, issueID uuid.UUID, mediaIDs ...uuid.UUID) *apitest.Response {
	fields := jsonObject{"action": "note", "note": "See attached.", "mediaIds": mediaIDs}
	return sendTransition(server.SignIn(server.Staff), issueID, fields)
}
