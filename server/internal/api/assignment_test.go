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

func TestAssigneeMustBeEligible(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, issue := server.SignIn(server.Admin), server.CreateIssueInStatus(domain.StatusAssigned)

	for name, assigneeID := range map[string]uuid.UUID{
		"unknown":          uuid.New(),
		"user":             server.Reporter.ID,
		"admin":            server.Admin.ID,
		"current assignee": server.Staff.ID,
		"another hospital": server.CreateHospital("UTC").Staff.ID,
		"inactive":         server.CreateStaff(domain.StaffPatch{Active: new(false)}).ID,
		"another skill":    server.CreateStaff(domain.StaffPatch{Skills: &[]domain.Category{"noise"}}).ID,
	} {
		response := sendAssignment(client, issue, assigneeID)
		require.Equal(t, http.StatusUnprocessableEntity, response.Status, name)
		apitest.RequireError(t, response, http.StatusUnprocessableEntity, domain.CodeAssigneeNotEligible)
	}
}

func TestUnavailableStaffWhoNeverSignedInCanBeAssigned(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`UPDATE accounts SET available = false, auth_subject = NULL WHERE id = $1`, server.Staff.ID)

	response := sendAssignment(server.SignIn(server.Admin), server.CreateIssue(domain.Report{}), server.Staff.ID)

	assert.Equal(t, &server.Staff.ID, apitest.DecodeResponse[contract.Issue](t, response, http.StatusOK).AssigneeID)
}

func TestReassignmentMovesTheTaskToTheNewAssignee(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue, nextAssignee := server.CreateIssueInStatus(domain.StatusInProgress), server.CreateStaff(domain.StaffPatch{})

	sendAssignment(server.SignIn(server.Admin), issue, nextAssignee.ID)

	assertListedIssues(t, server.SignIn(nextAssignee), "/issues?status=assigned", issue)
	assert.Empty(t, fetchIssuePage(t, server.SignIn(server.Staff), "/issues").Items)
}

func TestStaleAssignmentIsAVersionConflict(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	staleIssue := server.CreateIssue(domain.Report{})
	server.AssignIssue(staleIssue, server.Staff)

	response := sendAssignment(server.SignIn(server.Admin), staleIssue, server.CreateStaff(domain.StaffPatch{}).ID)

	apitest.RequireError(t, response, http.StatusConflict, domain.CodeVersionConflict)
}

func TestTwentySimultaneousAssignmentsGiveOneSuccessAndOneUpdate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, issue := server.SignIn(server.Admin), server.CreateIssue(domain.Report{})
	var assigneeIDs [20]uuid.UUID
	for index := range assigneeIDs {
		assigneeIDs[index] = server.CreateStaff(domain.StaffPatch{}).ID
	}

	actual := countConcurrentStatuses(20, func(index int) *apitest.Response {
		return sendAssignment(client, issue, assigneeIDs[index])
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 19}, actual)
	assert.Equal(t, 1, server.CountRows("updates WHERE kind = 'assigned'"))
}

func TestSimultaneousCancellationAndAssignmentGiveOneSuccess(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin, reporter := server.SignIn(server.Admin), server.SignIn(server.Reporter)

	for range 10 {
		issue := server.CreateIssue(domain.Report{})
		actual := countConcurrentStatuses(2, func(index int) *apitest.Response {
			if index == 0 {
				return sendAssignment(admin, issue, server.Staff.ID)
			}
			return sendTransition(reporter, issue.ID, jsonObject{"action": "cancel"})
		})
		assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, actual)
		assert.Len(t, fetchIssueDetail(t, admin, issue.ID).Updates, 2)
	}
}
