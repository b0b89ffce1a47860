package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func fetchStaffMembers(t *testing.T, client *apitest.Client, path string) []contract.StaffMember {
	t.Helper()
	return apitest.DecodeResponse[contract.StaffList](t, client.Get(path), http.StatusOK).Items
}

func fetchStaffNames(t *testing.T, server *apitest.Server, path string) []string {
	t.Helper()
	members := fetchStaffMembers(t, server.SignIn(server.Admin), path)
	return mapSlice(members, func(member contract.StaffMember) string { return member.DisplayName })
}

func TestStaffListHoldsTheHospitalsRecordsByName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateHospital("UTC")
	server.CreateStaff(domain.StaffPatch{DisplayName: new("ben Okafor"), Active: new(false)})
	server.CreateStaff(domain.StaffPatch{DisplayName: new("Álvaro Gil")})

	expected := []string{"Álvaro Gil", "Anita Desai", "ben Okafor", "Dr. Maya Rao"}
	assert.Equal(t, expected, fetchStaffNames(t, server, "/staff"))
}

func TestEligibleAssigneesAreActiveStaffWithTheSkill(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateHospital("UTC")
	server.CreateStaff(domain.StaffPatch{Active: new(false)})
	server.CreateStaff(domain.StaffPatch{Skills: &[]domain.Category{"noise"}})

	assert.Equal(t, []string{"Dr. Maya Rao"}, fetchStaffNames(t, server, "/staff?skill=cleaning"))
}

func TestAssigneesRankByAvailabilityThenWorkloadThenLastAssignment(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.CreateStaff(domain.StaffPatch{DisplayName: new("A unavailable"), Available: new(false)})
	busiest := server.CreateStaff(domain.StaffPatch{DisplayName: new("B two tasks")})
	assignedLater := server.CreateStaff(domain.StaffPatch{DisplayName: new("C one later task")})
	assignedEarlier := server.CreateStaff(domain.StaffPatch{DisplayName: new("D one earlier task")})
	for _, assignee := range []domain.Account{busiest, busiest, assignedEarlier, assignedLater} {
		server.AssignIssue(createLaterIssue(server, domain.Report{}), assignee)
	}

	expected := []string{"Dr. Maya Rao", "D one earlier task", "C one later task", "B two tasks", "A unavailable"}
	assert.Equal(t, expected, fetchStaffNames(t, server, "/staff?skill=cleaning"))
}

func TestWorkloadCountsAssignedAndInProgressTasks(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, status := range domain.Statuses {
		server.CreateIssueInStatus(status)
	}
	server.Clock.Advance(25 * time.Hour)
	server.CreateIssueInStatus(domain.StatusAssigned)

	actual := fetchStaffMembers(t, server.SignIn(server.Admin), "/staff?skill=cleaning")[0]

	assert.Equal(t, 3, actual.OpenTaskCount)
	assert.Equal(t, 2, actual.OverdueTaskCount)
}
