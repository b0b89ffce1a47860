package main

import (
	"bytes"
	"encoding/json"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/dev/oidcprovider/providertest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/postgrestest"
)

const (
	accountsFlag = "-accounts=../../dev/accounts.json"
	adminEmail   = "admin@hillside.example"
)

// devClient calls a running dev server, with a session if token is set.
type devClient struct {
	t         *testing.T
	serverURL string
	token     string
}

// startDevServer runs the entry point with one hospital and returns the client of its admin.
func startDevServer(t *testing.T) devClient {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	address := listener.Addr().String()
	environment := map[string]string{
		"DATABASE_URL":    postgrestest.CreateEmptyDatabase(t),
		"LISTEN_ADDRESS":  address,
		"MEDIA_DIRECTORY": t.TempDir(),
	}
	require.NoError(t, listener.Close())
	result := make(chan error, 1)
	go func() { result <- runDevServer(t.Context(), []string{"-empty", accountsFlag}, environment) }()
	t.Cleanup(func() { assert.NoError(t, <-result) })
	postgrestest.WaitUntil(t, func() bool {
		connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", address)
		return err == nil && connection.Close() == nil
	})

	client := devClient{t: t, serverURL: "http://" + address}
	hospital := jsonObject{"name": "Hillside", "timeZone": "UTC", "adminEmail": adminEmail}
	sendJSON[jsonObject](client, http.MethodPost, "/dev/hospitals", hospital)
	return client.signIn(adminEmail)
}

func sendJSON[T any](client devClient, method, path string, body jsonObject) T {
	t := client.t
	t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(t, err)
	request, err := http.NewRequestWithContext(t.Context(), method, client.serverURL+path, bytes.NewReader(encoded))
	require.NoError(t, err)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+client.token)
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	require.Less(t, response.StatusCode, http.StatusMultipleChoices, "%s %s", method, path)
	var result T
	require.NoError(t, json.NewDecoder(response.Body).Decode(&result))
	return result
}

func (c devClient) signIn(email string) devClient {
	c.token = sendJSON[contract.Session](c, http.MethodPost, "/dev/sessions", jsonObject{"email": email}).Token
	return c
}

func reportIssue(admin devClient) contract.IssueDetail {
	area := sendJSON[contract.Area](admin, http.MethodPost, "/areas", jsonObject{"name": "Ward 1"})
	return sendJSON[contract.IssueDetail](admin.signIn("patient@example.org"), http.MethodPost, "/issues", jsonObject{
		"id": uuid.New(), "areaId": area.ID, "category": "noise", "description": "A door keeps banging.",
	})
}

func waitForFirstItem[T any](client devClient, path string) T {
	var items []T
	postgrestest.WaitUntil(client.t, func() bool {
		items = sendJSON[map[string][]T](client, http.MethodGet, path, nil)["items"]
		return len(items) > 0
	})
	return items[0]
}

func TestControlSessionHasTheAccountOfAProviderSignIn(t *testing.T) {
	t.Parallel()
	client := startDevServer(t)
	actual := sendJSON[contract.Account](client, http.MethodGet, "/me", nil)

	client.token = providertest.SignIn(t, client.serverURL, adminEmail)

	assert.Equal(t, sendJSON[contract.Account](client, http.MethodGet, "/me", nil), actual)
}

func TestBackdateShiftsTheIssueAndItsUpdates(t *testing.T) {
	t.Parallel()
	admin := startDevServer(t)
	issue := reportIssue(admin)
	issuePath := "/issues/" + issue.ID.String()

	sendJSON[jsonObject](admin, http.MethodPost, "/dev"+issuePath+"/backdate", jsonObject{"seconds": 3 * 3600})

	actual := sendJSON[contract.IssueDetail](admin, http.MethodGet, issuePath, nil)
	assert.Equal(t, issue.CreatedAt.Add(-3*time.Hour), actual.CreatedAt)
	assert.Equal(t, actual.CreatedAt, actual.Updates[0].CreatedAt)
	assert.True(t, actual.Overdue)
}

func TestPushesAreRecorded(t *testing.T) {
	t.Parallel()
	admin := startDevServer(t)
	sendJSON[jsonObject](admin, http.MethodPatch, "/me", jsonObject{"pushId": "device"})

	issue := reportIssue(admin)

	push := waitForFirstItem[recordedPush](admin, "/dev/pushes")
	assert.Equal(t, "device", push.PushID)
	assert.Equal(t, issue.ID, push.IssueID)
}

func TestMailIsRecorded(t *testing.T) {
	t.Parallel()
	assert.Equal(t, adminEmail, waitForFirstItem[recordedMail](startDevServer(t), "/dev/mail").To)
}
