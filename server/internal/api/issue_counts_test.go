package api_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func TestCountsCoverTheCallersScope(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.UseTenant(server.CreateHospital("UTC")).CreateIssue(domain.Report{})
	for status, issueCount := range map[domain.Status]int{
		"new": 1, "assigned": 2, "in_progress": 3, "work_done": 4, "resolved": 5, "rejected": 1, "cancelled": 1,
	} {
		for range issueCount {
			server.CreateIssueInStatus(status)
		}
	}

	assert.Equal(t, contract.IssueCounts{New: 1, Assigned: 2, InProgress: 3, WorkDone: 4, Open: 10, Inbox: new(1)},
		fetchIssueCounts(t, server.SignIn(server.Admin)))
	assert.Equal(t, contract.IssueCounts{New: 1, Assigned: 2, InProgress: 3, WorkDone: 4, Open: 10, Resolved: new(5)},
		fetchIssueCounts(t, server.SignIn(server.Reporter)))
	assert.Equal(t, contract.IssueCounts{Assigned: 2, InProgress: 3, WorkDone: 4, Open: 9, Resolved: new(5)},
		fetchIssueCounts(t, server.SignIn(server.Staff)))
	assert.Equal(t, contract.IssueCounts{Resolved: new(0)}, fetchIssueCounts(t, server.SignIn(server.CreateUser())))
}

func TestInboxCountIncludesReassignments(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Admin)
	for _, status := range []domain.Status{"new", "assigned", "in_progress", "work_done"} {
		server.CreateIssueInStatus(status)
	}

	patchStaffMember(client, server.Staff.ID, jsonObject{"active": false})

	counts := fetchIssueCounts(t, client)
	assert.Equal(t, 2, counts.NeedsReassignment)
	assert.Equal(t, new(3), counts.Inbox)
}

func TestResolvedCountStopsAtItsMaximum(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 101 {
		server.CreateIssue(domain.Report{})
	}
	server.ExecSQL(`UPDATE issues SET status = 'resolved'`)

	assert.Equal(t, new(100), fetchIssueCounts(t, server.SignIn(server.Reporter)).Resolved)
}
