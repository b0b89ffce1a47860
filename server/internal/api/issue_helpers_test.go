package api_test

import (
	"maps"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

type jsonObject = map[string]any

func mergeFields(defaults, overrides jsonObject) jsonObject {
	maps.Copy(defaults, overrides)
	return defaults
}

func buildReportBody(server *apitest.Server, overrides jsonObject) jsonObject {
	return mergeFields(jsonObject{
		"id":          uuid.New(),
		"areaId":      server.Area.ID,
		"category":    "noise",
		"description": "A trolley rattles all night.",
	}, overrides)
}

func formatIssuePath(issueID uuid.UUID) string {
	return "/issues/" + issueID.String()
}

func sendTransition(client *apitest.Client, issueID uuid.UUID, fields jsonObject) *apitest.Response {
	return client.Post(formatIssuePath(issueID)+"/transition", mergeFields(jsonObject{"updateId": uuid.New()}, fields))
}

func sendAssignment(client *apitest.Client, issue domain.IssueDetail, assigneeID uuid.UUID) *apitest.Response {
	fields := jsonObject{"action": "assign", "assigneeId": assigneeID, "expectedVersion": issue.Version}
	return sendTransition(client, issue.ID, fields)
}

func fetchIssueDetail(t *testing.T, client *apitest.Client, issueID uuid.UUID) contract.IssueDetail {
	t.Helper()
	return apitest.DecodeResponse[contract.IssueDetail](t, client.Get(formatIssuePath(issueID)), http.StatusOK)
}

func fetchIssuePage(t *testing.T, client *apitest.Client, path string) contract.IssueList {
	t.Helper()
	return apitest.DecodeResponse[contract.IssueList](t, client.Get(path), http.StatusOK)
}

func fetchIssueCounts(t *testing.T, client *apitest.Client) contract.IssueCounts {
	t.Helper()
	return apitest.DecodeResponse[contract.IssueCounts](t, client.Get("/issues/counts"), http.StatusOK)
}

// assertListedIssues follows every page of the list at path, which must have a query, and compares
// the issues in order.
func assertListedIssues(t *testing.T, client *apitest.Client, path string, expected ...domain.IssueDetail) {
	t.Helper()
	page := fetchIssuePage(t, client, path)
	actual := page.Items
	for page.NextCursor != nil {
		page = fetchIssuePage(t, client, path+"&cursor="+*page.NextCursor)
		actual = append(actual, page.Items...)
	}
	expectedIDs := mapSlice(expected, func(issue domain.IssueDetail) uuid.UUID { return issue.ID })
	assert.Equal(t, expectedIDs, listIssueIDs(actual), path)
}

func listIssueIDs(issues []contract.Issue) []uuid.UUID {
	return mapSlice(issues, func(issue contract.Issue) uuid.UUID { return issue.ID })
}

func mapSlice[Source, Target any](items []Source, convert func(Source) Target) (converted []Target) {
	for _, item := range items {
		converted = append(converted, convert(item))
	}
	return converted
}

func assertInvalidField(t *testing.T, response *apitest.Response, expectedField string) {
	t.Helper()
	body := apitest.RequireError(t, response, http.StatusUnprocessableEntity, domain.CodeValidationFailed)
	assert.Equal(t, []string{expectedField}, slices.Collect(maps.Keys(*body.Fields)), body.Message)
}

// countConcurrentStatuses sends requestCount requests at once and counts the responses by status.
func countConcurrentStatuses(requestCount int, sendRequest func(index int) *apitest.Response) map[int]int {
	statuses := make([]int, requestCount)
	var group sync.WaitGroup
	for index := range requestCount {
		group.Go(func() { statuses[index] = sendRequest(index).Status })
	}
	group.Wait()

	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}
