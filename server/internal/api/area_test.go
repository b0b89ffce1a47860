package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func fetchAreaList(t *testing.T, client *apitest.Client, path string) []contract.Area {
	t.Helper()
	return apitest.DecodeResponse[contract.AreaList](t, client.Get(path), http.StatusOK).Items
}

func TestNewAreaIsFoundByItsQRToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	creation := server.SignIn(server.Admin).Post("/areas", jsonObject{"name": " Lobby ", "floor": "Ground"})
	area := apitest.DecodeResponse[contract.Area](t, creation, http.StatusCreated)
	require.Len(t, *area.QRToken, 22)

	response := server.SignIn(server.Reporter).Get("/areas/by-token/" + *area.QRToken)

	assert.Equal(t,
		contract.Area{ID: area.ID, HospitalID: server.Hospital.ID, Name: "Lobby", Floor: new("Ground"), Active: true},
		apitest.DecodeResponse[contract.Area](t, response, http.StatusOK))
}

func TestInactiveUnknownAndMalformedTokensAreNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignIn(server.Admin).Patch("/areas/"+server.Area.ID.String(), jsonObject{"active": false})

	for _, qrToken := range []string{server.Area.QRToken, strings.Repeat("A", 22), "short", "%00", "%FF"} {
		response := server.SignIn(server.Reporter).Get("/areas/by-token/" + qrToken)
		apitest.RequireError(t, response, http.StatusNotFound, domain.CodeAreaNotFound)
	}
}

func TestRenamedAreaKeepsItsQRToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignIn(server.Admin).Patch("/areas/"+server.Area.ID.String(), jsonObject{"name": "Atrium"})

	response := server.SignIn(server.Reporter).Get("/areas/by-token/" + server.Area.QRToken)

	assert.Equal(t, "Atrium", apitest.DecodeResponse[contract.Area](t, response, http.StatusOK).Name)
}

func TestFloorIsClearedOnlyByNullOrEmptyText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, path := server.SignIn(server.Admin), "/areas/"+server.Area.ID.String()

	for patch, expected := range map[string]*string{`{}`: new("2"), `{"floor": null}`: nil, `{"floor": " "}`: nil} {
		client.Patch(path, jsonObject{"floor": "2"})
		client.Patch(path, []byte(patch))
		assert.Equal(t, expected, fetchAreaList(t, client, "/areas")[0].Floor, patch)
	}
}

func TestAreaNameIsUniqueOnItsFloor(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Admin)

	sameFloor := client.Post("/areas", jsonObject{"name": "ward 3 CORRIDOR"})
	otherFloor := client.Post("/areas", jsonObject{"name": "Ward 3 Corridor", "floor": "2"})

	apitest.RequireError(t, sameFloor, http.StatusConflict, domain.CodeDuplicateArea)
	assert.Equal(t, http.StatusCreated, otherFloor.Status)
}

func TestInvalidAreaFieldIsNamedAndWritesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Admin)
	expected := fetchAreaList(t, client, "/areas")

	for field, values := range map[string][]any{
		"name":   {" ", strings.Repeat("a", 61), 3},
		"floor":  {strings.Repeat("a", 31)},
		"active": {"no"},
	} {
		for _, value := range values {
			body := mergeFields(jsonObject{"name": "Lobby"}, jsonObject{field: value})
			assertInvalidField(t, client.Post("/areas", body), field)
			assertInvalidField(t, client.Patch("/areas/"+server.Area.ID.String(), body), field)
		}
	}
	assert.Equal(t, expected, fetchAreaList(t, client, "/areas"))
}

func TestAreasAreListedByNameWithNumbersInOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateHospital("UTC")
	server.CreateArea("Ward 10")
	server.CreateArea("lobby")

	areas := fetchAreaList(t, server.SignIn(server.Reporter), "/areas")

	actual := mapSlice(areas, func(area contract.Area) string { return area.Name })
	assert.Equal(t, []string{"lobby", "Ward 3 Corridor", "Ward 10"}, actual)
}

func TestOnlyAdminsListInactiveAreas(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignIn(server.Admin).Post("/areas", jsonObject{"name": "Old Wing", "active": false})

	assert.Len(t, fetchAreaList(t, server.SignIn(server.Admin), "/areas"), 2)
	assert.Len(t, fetchAreaList(t, server.SignIn(server.Staff), "/areas"), 1)
	assert.Len(t, fetchAreaList(t, server.SignIn(server.Reporter), "/areas"), 1)
}

func TestOnlyAdminsListQRTokens(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, &server.Area.QRToken, fetchAreaList(t, server.SignIn(server.Admin), "/areas")[0].QRToken)
	assert.Nil(t, fetchAreaList(t, server.SignIn(server.Staff), "/areas")[0].QRToken)
	assert.Nil(t, fetchAreaList(t, server.SignIn(server.Reporter), "/areas")[0].QRToken)
}
