package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func listNotifications(t *testing.T, client *apitest.Client) []contract.Notification {
	t.Helper()
	return apitest.DecodeResponse[contract.NotificationList](t, client.Get("/notifications"), http.StatusOK).Items
}

func acknowledgeNotifications(t *testing.T, client *apitest.Client, notifications []contract.Notification) {
	t.Helper()
	var request contract.AcknowledgeRequest
	for _, notification := range notifications {
		request.IDs = append(request.IDs, notification.ID)
	}
	require.Equal(t, http.StatusNoContent, client.Post("/notifications/acknowledge", request).Status)
}

func TestNotificationMadeWhileAppWasClosedArrivesOnceOnReconnect(t *testing.T) {
	server := apitest.NewServer(t)
	issue := server.CreateIssueInStatus(domain.StatusAssigned)

	client := server.OpenStream(server.Staff).Client
	notifications := listNotifications(t, client)
	require.Len(t, notifications, 1)
	assert.Equal(t, &issue.ID, notifications[0].IssueID)
	acknowledgeNotifications(t, client, notifications)

	assert.Empty(t, listNotifications(t, server.OpenStream(server.Staff).Client))
}

func TestNotificationsAreListedInAccountLocale(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateIssue(domain.Report{Category: domain.CategoryNoise})
	client := server.SignIn(server.Admin)

	client.Patch("/me", map[string]any{"locale": "es"})

	notifications := listNotifications(t, client)
	require.Len(t, notifications, 1)
	assert.Equal(t, "Nuevo aviso por asignar", notifications[0].Title)
	assert.Equal(t, "#1 · Ruido · "+server.Area.Name, notifications[0].Body)
}

func TestNotificationsAreListedOldestFirstInPagesOf100(t *testing.T) {
	server := apitest.NewServer(t)
	var newestIssue domain.IssueDetail
	for range 101 {
		newestIssue = server.CreateIssue(domain.Report{})
	}
	client := server.SignIn(server.Admin)

	acknowledgeNotifications(t, client, listNotifications(t, client))

	remaining := listNotifications(t, client)
	require.Len(t, remaining, 1)
	assert.Equal(t, &newestIssue.ID, remaining[0].IssueID)
}

func TestAcknowledgementIgnoresNotificationsOfAnotherAccount(t *testing.T) {
	server := apitest.NewServer(t)
	server.CreateIssue(domain.Report{})
	adminClient := server.SignIn(server.Admin)

	acknowledgeNotifications(t, server.SignIn(server.Staff), listNotifications(t, adminClient))

	assert.Len(t, listNotifications(t, adminClient), 1)
}

func TestAcknowledgementRequiresBetween1And100IDs(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.SignIn(server.Staff)
	for _, idCount := range []int{0, 101} {
		response := client.Post("/notifications/acknowledge", contract.AcknowledgeRequest{IDs: make([]uuid.UUID, idCount)})

		failure := apitest.RequireError(t, response, http.StatusUnprocessableEntity, domain.CodeValidationFailed)
		assert.Contains(t, failure.Message, "ids")
	}
}

func TestNotificationIsNotListedAfterIssueLeftScope(t *testing.T) {
	server := apitest.NewServer(t)
	issue := server.CreateIssueInStatus(domain.StatusAssigned)

	server.AssignIssue(issue, server.CreateStaff(domain.StaffPatch{}))

	assert.Empty(t, listNotifications(t, server.SignIn(server.Staff)))
}

func TestChangeWhileNotificationsAreOffIsNeverListed(t *testing.T) {
	server := apitest.NewServer(t)
	client := server.SignIn(server.Admin)

	client.Patch("/me", map[string]any{"notificationsEnabled": false})
	server.CreateIssue(domain.Report{})
	client.Patch("/me", map[string]any{"notificationsEnabled": true})

	assert.Empty(t, listNotifications(t, client))
}
