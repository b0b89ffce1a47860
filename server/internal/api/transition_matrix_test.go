package api_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
)

// matrixActions names the columns of expectedOutcomes.
var matrixActions = []domain.Action{"assign", "start", "note", "work_done", "send_back", "resolve", "reject", "cancel"}

// expectedOutcomes holds, for each role and status, the issue's status after each action, or the
// HTTP status of the refusal.
var expectedOutcomes = map[domain.Role]map[domain.Status]string{
	"user": {
		"new":         "403      403         403         403       403         403      403      cancelled",
		"assigned":    "403      403         403         403       403         403      403      409",
		"in_progress": "403      403         403         403       403         403      403      409",
		"work_done":   "403      403         403         403       403         403      403      409",
		"resolved":    "403      403         403         403       403         403      403      409",
		"rejected":    "403      403         403         403       403         403      403      409",
		"cancelled":   "403      403         403         403       403         403      403      409",
	},
	"staff": {
		"new":         "403      403         403         403       403         403      403      403",
		"assigned":    "403      in_progress assigned    409       403         403      403      403",
		"in_progress": "403      409         in_progress work_done 403         403      403      403",
		"work_done":   "403      409         work_done   409       403         403      403      403",
		"resolved":    "403      409         409         409       403         403      403      403",
		"rejected":    "403      403         403         403       403         403      403      403",
		"cancelled":   "403      403         403         403       403         403      403      403",
	},
	"admin": {
		"new":         "assigned 403         403         403       409         409      rejected 403",
		"assigned":    "assigned 403         403         403       409         409      409      403",
		"in_progress": "assigned 403         403         403       409         409      409      403",
		"work_done":   "409      403         403         403       in_progress resolved 409      403",
		"resolved":    "409      403         403         403       409         409      409      403",
		"rejected":    "409      403         403         403       409         409      409      403",
		"cancelled":   "409      403         403         403       409         409      409      403",
	},
}

func TestEveryCombinationOfRoleStatusAndAction(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	nextAssignee := server.CreateStaff(domain.StaffPatch{})

	for _, actor := range []domain.Account{server.Reporter, server.Staff, server.Admin} {
		client := server.SignIn(actor)
		for _, status := range domain.Statuses {
			actual := mapSlice(matrixActions, func(action domain.Action) string {
				issue := server.CreateIssueInStatus(status)
				return readOutcome(t, server, issue, sendCompleteTransition(client, issue, action, nextAssignee))
			})
			assert.Equal(t, strings.Fields(expectedOutcomes[actor.Role][status]), actual, "%s, %s", actor.Role, status)
		}
	}
}

func TestAllowedActionsAreExactlyThoseThatSucceed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, status := range domain.Statuses {
		server.CreateIssueInStatus(status)
	}

	for _, viewer := range []domain.Account{server.Reporter, server.Staff, server.Admin} {
		issues := fetchIssuePage(t, server.SignIn(viewer), "/issues").Items
		require.NotEmpty(t, issues)
		for _, issue := range issues {
			var expected []domain.Action
			for index, outcome := range strings.Fields(expectedOutcomes[viewer.Role][issue.Status]) {
				if outcome != "403" && outcome != "409" {
					expected = append(expected, matrixActions[index])
				}
			}
			assert.ElementsMatch(t, expected, issue.AllowedActions, "%s, %s", viewer.Role, issue.Status)
		}
	}
}

func TestEveryActionOutOfScopeIsForbiddenInEveryStatus(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	otherStaff := server.CreateStaff(domain.StaffPatch{})

	for _, actor := range []domain.Account{server.CreateUser(), otherStaff, server.CreateHospital("UTC").Admin} {
		client := server.SignIn(actor)
		for _, status := range domain.Statuses {
			issue := server.CreateIssueInStatus(status)
			for _, action := range matrixActions {
				actual := readOutcome(t, server, issue, sendCompleteTransition(client, issue, action, otherStaff))
				assert.Equal(t, "403", actual, "%s, %s, %s", actor.Role, status, action)
			}
		}
	}
}

// sendCompleteTransition includes every field that any action requires.
func sendCompleteTransition(
	client *apitest.Client, issue domain.IssueDetail, action domain.Action, assignee domain.Account,
) *apitest.Response {
	return sendTransition(client, issue.ID, jsonObject{
		"action": action, "assigneeId": assignee.ID, "expectedVersion": issue.Version, "note": "A note.",
	})
}

// readOutcome returns the response in the notation of expectedOutcomes. It also checks that a
// success wrote one update and that a refusal wrote nothing.
func readOutcome(t *testing.T, server *apitest.Server, before domain.IssueDetail, response *apitest.Response) string {
	t.Helper()
	after, err := server.Store.GetIssueDetail(t.Context(), server.Admin, before.ID)
	require.NoError(t, err)
	if response.Status == http.StatusOK {
		assert.Len(t, after.Updates, len(before.Updates)+1)
		return string(after.Status)
	}
	assert.Equal(t, before, after)
	if response.Status == http.StatusConflict {
		apitest.RequireError(t, response, http.StatusConflict, domain.CodeIllegalTransition)
	}
	return strconv.Itoa(response.Status)
}
