package api_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func fetchHospitalIDs(t *testing.T, client *apitest.Client) []uuid.UUID {
	t.Helper()
	hospitals := apitest.DecodeResponse[contract.HospitalList](t, client.Get("/hospitals"), http.StatusOK)
	return mapSlice(hospitals.Items, func(hospital contract.Hospital) uuid.UUID { return hospital.ID })
}

func TestEachScanLinksAUserWithoutReports(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.CreateUser())

	for _, area := range []domain.Area{server.Area, server.CreateHospital("UTC").Area} {
		client.Get("/areas/by-token/" + area.QRToken)
		account := apitest.DecodeResponse[contract.Account](t, client.Get("/me"), http.StatusOK)
		assert.Equal(t, &area.HospitalID, account.HospitalID)
	}
}

func TestUserWithoutReportsMayChooseAnyHospital(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, other := server.SignIn(server.Reporter), server.CreateHospital("UTC")

	assert.ElementsMatch(t, []uuid.UUID{server.Hospital.ID, other.Hospital.ID}, fetchHospitalIDs(t, client))
	assert.Equal(t, other.Area.ID, fetchAreaList(t, client, "/areas?hospitalId="+other.Hospital.ID.String())[0].ID)
}

func TestUnlinkedUserMustNameAHospitalToListAreas(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assertInvalidField(t, server.SignIn(server.CreateUser()).Get("/areas"), "hospitalId")
}

func TestReportOrStaffRoleFixesTheHospitalLink(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	other := server.CreateHospital("UTC")
	otherPaths := []string{"/areas/by-token/" + other.Area.QRToken, "/areas?hospitalId=" + other.Hospital.ID.String()}
	server.CreateIssue(domain.Report{})

	for _, account := range []domain.Account{server.Reporter, server.Staff, server.Admin} {
		client := server.SignIn(account)
		for _, path := range otherPaths {
			apitest.RequireError(t, client.Get(path), http.StatusConflict, domain.CodeHospitalMismatch)
		}
		assert.Equal(t, []uuid.UUID{server.Hospital.ID}, fetchHospitalIDs(t, client))
	}
}

func TestSimultaneousFirstReportsReachOnlyOneHospital(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	areaIDs := []uuid.UUID{server.Area.ID, server.CreateHospital("UTC").Area.ID}

	for range 10 {
		client := server.SignIn(server.CreateUser())
		client.Get("/areas/by-token/" + server.Area.QRToken)
		actual := countConcurrentStatuses(2, func(index int) *apitest.Response {
			return client.Post("/issues", buildReportBody(server, jsonObject{"areaId": areaIDs[index]}))
		})
		assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 1}, actual)
	}
}
