package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/api"
	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func readOwnAccount(t *testing.T, client *apitest.Client) contract.Account {
	t.Helper()
	return apitest.DecodeResponse[contract.Account](t, client.Get("/me"), http.StatusOK)
}

func updateOwnAccount(t *testing.T, client *apitest.Client, field string, value any) {
	t.Helper()
	require.Equal(t, http.StatusOK, client.Patch("/me", map[string]any{field: value}).Status)
}

func TestGetAccountReturnsTheStaffRecordAndItsHospital(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	actual := readOwnAccount(t, server.SignIn(server.Staff))

	assert.Equal(t, contract.Account{
		ID:                   server.Staff.ID,
		Email:                server.Staff.Email,
		DisplayName:          "Dr. Maya Rao",
		Role:                 domain.RoleStaff,
		Department:           new("Ward 3"),
		Skills:               domain.Categories,
		Available:            true,
		NotificationsEnabled: true,
		Locale:               domain.LocaleEnglish,
		HospitalID:           &server.Hospital.ID,
		HospitalName:         &server.Hospital.Name,
		HospitalTimeZone:     &server.Hospital.TimeZone,
	}, actual)
}

func TestOnlyAdminsReceiveTheAppDownloadURL(t *testing.T) {
	t.Parallel()
	downloadURL := "https://hospital.example/app"
	server := apitest.NewServer(t, func(dependencies *api.Dependencies) { dependencies.Auth.AppDownloadURL = downloadURL })

	assert.Equal(t, &downloadURL, readOwnAccount(t, server.SignIn(server.Admin)).AppDownloadURL)
	assert.Nil(t, readOwnAccount(t, server.SignIn(server.Reporter)).AppDownloadURL)
}

func TestUpdateAccountChangesOnlyTheGivenField(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Staff)
	expected := readOwnAccount(t, client)
	expected.PushID, expected.Locale = new("device"), domain.LocaleHindi
	expected.NotificationsEnabled, expected.Available = false, false

	updateOwnAccount(t, client, "pushId", "device")
	updateOwnAccount(t, client, "locale", "hi")
	updateOwnAccount(t, client, "notificationsEnabled", false)
	updateOwnAccount(t, client, "available", false)

	assert.Equal(t, expected, readOwnAccount(t, client))
}

func TestUpdateAccountNamesAnInvalidFieldAndWritesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Reporter)

	for field, value := range map[string]any{"locale": "fr", "pushId": strings.Repeat("p", 201), "available": false} {
		response := client.Patch("/me", map[string]any{field: value, "notificationsEnabled": false})

		refusal := apitest.RequireError(t, response, http.StatusUnprocessableEntity, domain.CodeValidationFailed)
		assert.Contains(t, *refusal.Fields, field)
	}
	assert.True(t, readOwnAccount(t, client).NotificationsEnabled)
}

func TestUpdateAccountCannotChangeTheRole(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Reporter)

	client.Patch("/me", map[string]any{"role": "admin"})

	assert.Equal(t, domain.RoleUser, readOwnAccount(t, client).Role)
}

func TestNullOrEmptyPushIDClearsIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Reporter)

	for _, value := range []any{nil, ""} {
		updateOwnAccount(t, client, "pushId", "device")
		updateOwnAccount(t, client, "pushId", value)
		assert.Nil(t, readOwnAccount(t, client).PushID)
	}
}

func TestPushIDBelongsToTheLastAccountThatSetIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	previousOwner := server.SignIn(server.Staff)
	updateOwnAccount(t, previousOwner, "pushId", "ward phone")

	updateOwnAccount(t, server.SignIn(server.Admin), "pushId", "ward phone")

	assert.Nil(t, readOwnAccount(t, previousOwner).PushID)
}

func TestSignOutClearsThePushIDThatTheSessionSet(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Staff)
	updateOwnAccount(t, client, "pushId", "device")

	client.Delete("/auth/session")

	assert.Nil(t, readOwnAccount(t, server.SignIn(server.Staff)).PushID)
}

func TestSignOutKeepsThePushIDThatAnotherSessionSet(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	firstClient, secondClient := server.SignIn(server.Staff), server.SignIn(server.Staff)
	updateOwnAccount(t, firstClient, "pushId", "first device")
	updateOwnAccount(t, secondClient, "pushId", "second device")

	firstClient.Delete("/auth/session")

	assert.Equal(t, new("second device"), readOwnAccount(t, secondClient).PushID)
}
