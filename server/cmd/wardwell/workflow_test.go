package main_test

import (
	"bytes"
	"context"
	"image/jpeg"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wardwell/server/dev/oidcprovider/providertest"
	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

const staffEmail = "maya@stmarys.example"

// workflowActions takes an issue from new to resolved.
var workflowActions = []domain.Action{
	domain.ActionAssign, domain.ActionStart, domain.ActionNote, domain.ActionWorkDone, domain.ActionResolve,
}

// hospital uses a deployment over HTTP, with a session of each role.
type hospital struct {
	t       *testing.T
	client  *retryingClient
	tokens  map[domain.Role]string
	staffID uuid.UUID
	qrToken *string
	photo   []byte
}

// acknowledgedIssue holds the ids that a client generated for an issue, and the last response.
type acknowledgedIssue struct {
	detail    contract.IssueDetail
	updateIDs []uuid.UUID
	mediaIDs  []uuid.UUID
}

// setUpHospital signs the admin in, adds an area and a staff record, and signs the others in.
func setUpHospital(t *testing.T, replicas ...*replica) *hospital {
	t.Helper()
	client, serverURL := &retryingClient{replicas: replicas}, replicas[0].getURL()
	adminToken := providertest.SignIn(t, serverURL, adminEmail)
	area, err := postJSON[contract.Area](t.Context(), client, adminToken, "/areas", contract.AreaRequest{Name: "Ward 3"})
	require.NoError(t, err)
	staff, err := postJSON[contract.StaffMember](t.Context(), client, adminToken, "/staff", contract.StaffRequest{
		Email: staffEmail, DisplayName: "Maya Rao", Role: domain.RoleStaff, Skills: &domain.Categories,
	})
	require.NoError(t, err)

	return &hospital{
		t: t, client: client, staffID: staff.ID, qrToken: area.QRToken, photo: apitest.EncodePhoto(t),
		tokens: map[domain.Role]string{
			domain.RoleAdmin: adminToken,
			domain.RoleStaff: providertest.SignIn(t, serverURL, staffEmail),
			domain.RoleUser:  providertest.SignIn(t, serverURL, "elena@patient.example"),
		},
	}
}

// runWorkflow reports an issue with a photo and applies the actions to it.
func (h *hospital) runWorkflow(ctx context.Context, actions []domain.Action) (acknowledgedIssue, error) {
	var issue acknowledgedIssue
	issue.detail.ID = uuid.New()
	mediaIDs, err := h.uploadPhoto(ctx, domain.RoleUser, &issue)
	if err != nil {
		return issue, err
	}
	report := contract.IssueRequest{
		ID: issue.detail.ID, QRToken: h.qrToken, MediaIDs: mediaIDs,
		Category: domain.CategoryCleaning, Description: "There is a spill on the floor.",
	}
	issue.detail, err = postJSON[contract.IssueDetail](ctx, h.client, h.tokens[domain.RoleUser], "/issues", report)
	if err != nil {
		return issue, err
	}
	for _, action := range actions {
		if err := h.applyAction(ctx, &issue, action); err != nil {
			return issue, err
		}
	}
	return issue, nil
}

func (h *hospital) applyAction(ctx context.Context, issue *acknowledgedIssue, action domain.Action) (err error) {
	role, request := domain.RoleStaff, contract.TransitionRequest{UpdateID: uuid.New(), Action: action}
	switch action {
	case domain.ActionAssign:
		role, request.AssigneeID, request.ExpectedVersion = domain.RoleAdmin, &h.staffID, &issue.detail.Version
	case domain.ActionResolve:
		role = domain.RoleAdmin
	case domain.ActionNote, domain.ActionWorkDone:
		request.Note = new("Mopped and dried.")
		if request.MediaIDs, err = h.uploadPhoto(ctx, role, issue); err != nil {
			return err
		}
	default:
	}
	issue.updateIDs = append(issue.updateIDs, request.UpdateID)
	path := "/issues/" + issue.detail.ID.String() + "/transition"
	issue.detail, err = postJSON[contract.IssueDetail](ctx, h.client, h.tokens[role], path, request)
	return err
}

// uploadPhoto returns the mediaIds field of the request that attaches the photo.
func (h *hospital) uploadPhoto(ctx context.Context, role domain.Role, issue *acknowledgedIssue) (*[]uuid.UUID, error) {
	mediaID := uuid.New()
	issue.mediaIDs = append(issue.mediaIDs, mediaID)
	_, err := h.client.sendRequest(ctx, h.newUploadRequest(role, mediaID, issue.detail.ID))
	return &[]uuid.UUID{mediaID}, err
}

func (h *hospital) newUploadRequest(role domain.Role, mediaID, issueID uuid.UUID) apiRequest {
	return apiRequest{
		token: h.tokens[role], method: http.MethodPost, path: "/media", contentType: apitest.FormContentType,
		body: apitest.EncodeForm(h.t, apitest.ListUploadParts(mediaID, issueID, h.photo)...),
	}
}

// fetchIssue returns the issue as its reporter sees it.
func (h *hospital) fetchIssue(t *testing.T, id uuid.UUID) contract.IssueDetail {
	t.Helper()
	issue, err := fetchJSON[contract.IssueDetail](t.Context(), h.client, h.tokens[domain.RoleUser], "/issues/"+id.String())
	require.NoError(t, err)
	return issue
}

// fetchPhotos returns each of the photos and its thumbnail, as the reporter receives them.
func (h *hospital) fetchPhotos(t *testing.T, mediaIDs ...uuid.UUID) [][]byte {
	t.Helper()
	var files [][]byte
	for _, mediaID := range mediaIDs {
		for _, query := range []string{"", "?size=thumbnail"} {
			content, err := h.client.fetchBytes(t.Context(), h.tokens[domain.RoleUser], "/media/"+mediaID.String()+query)
			require.NoError(t, err)
			_, err = jpeg.Decode(bytes.NewReader(content))
			require.NoError(t, err)
			files = append(files, content)
		}
	}
	return files
}

func (h *hospital) requireSessions(t *testing.T) {
	t.Helper()
	for role, token := range h.tokens {
		account, err := fetchJSON[contract.Account](t.Context(), h.client, token, "/me")
		require.NoError(t, err)
		require.Equal(t, role, account.Role)
	}
}
