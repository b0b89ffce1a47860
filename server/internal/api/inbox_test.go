package api_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func TestInboxListsReassignmentsThenNewIssuesOldestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, formerStaff := server.SignIn(server.Admin), server.CreateStaff(domain.StaffPatch{})
	server.UseTenant(server.CreateHospital("UTC")).CreateIssue(domain.Report{})
	server.CreateIssueInStatus(domain.StatusAssigned)
	var newIssues, tasks []domain.IssueDetail
	for range 3 {
		newIssues = append(newIssues, createLaterIssue(server, domain.Report{}))
		tasks = append(tasks, server.AssignIssue(createLaterIssue(server, domain.Report{}), formerStaff))
	}
	patchStaffMember(client, formerStaff.ID, jsonObject{"active": false})

	for _, limit := range []string{"1", "2", "3", "50"} {
		assertListedIssues(t, client, "/inbox?limit="+limit, slices.Concat(tasks, newIssues)...)
	}
}

func TestOpenTasksNeedReassignmentWhileTheAssigneeIsNotActiveStaff(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Admin)
	for _, status := range []domain.Status{"assigned", "in_progress", "work_done", "resolved"} {
		server.CreateIssueInStatus(status)
	}

	for _, testCase := range []struct {
		patch    jsonObject
		expected []domain.Status
	}{
		{jsonObject{"active": false}, []domain.Status{"assigned", "in_progress"}},
		{jsonObject{"active": true, "available": false}, nil},
		{jsonObject{"role": "admin"}, []domain.Status{"assigned", "in_progress"}},
	} {
		patchStaffMember(client, server.Staff.ID, testCase.patch)
		flagged := slices.DeleteFunc(fetchIssuePage(t, client, "/issues").Items, func(issue contract.Issue) bool {
			return !issue.NeedsReassignment
		})
		actual := mapSlice(flagged, func(issue contract.Issue) domain.Status { return issue.Status })
		assert.ElementsMatch(t, testCase.expected, actual, testCase.patch)
		assert.ElementsMatch(t, flagged, fetchIssuePage(t, client, "/inbox").Items, testCase.patch)
	}
}
