package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func TestCategoryChangeIsRecordedInTheTimeline(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssue(domain.Report{Category: domain.CategoryCleaning})

	response := server.SignIn(server.Admin).Patch(formatIssuePath(issue.ID), jsonObject{"category": "noise"})

	actual := apitest.DecodeResponse[contract.IssueDetail](t, response, http.StatusOK)
	assert.Equal(t, domain.CategoryNoise, actual.Category)
	require.Len(t, actual.Updates, 2)
	assert.Equal(t, domain.UpdateCategoryChanged, actual.Updates[1].Kind)
	assert.Equal(t, new(domain.CategoryCleaning), actual.Updates[1].PreviousCategory)
	assert.Equal(t, new(domain.CategoryNoise), actual.Updates[1].Category)
}

func TestUnchangedCategoryWritesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssue(domain.Report{Category: domain.CategoryNoise})

	response := server.SignIn(server.Admin).Patch(formatIssuePath(issue.ID), jsonObject{"category": "noise"})

	assert.Equal(t, 1, apitest.DecodeResponse[contract.Issue](t, response, http.StatusOK).Version)
	assert.Equal(t, 1, server.CountRows("updates"))
}

func TestSecondCategoryChangeOfOneVersionIsAConflict(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, path := server.SignIn(server.Admin), formatIssuePath(server.CreateIssue(domain.Report{}).ID)
	require.Equal(t, http.StatusOK, client.Patch(path, jsonObject{"category": "noise", "expectedVersion": 1}).Status)

	response := client.Patch(path, jsonObject{"category": "maintenance", "expectedVersion": 1})

	apitest.RequireError(t, response, http.StatusConflict, domain.CodeVersionConflict)
}

func TestCategoryCanChangeUntilTheIssueIsFinal(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Admin)

	for status, expected := range map[domain.Status]int{
		"new": 200, "assigned": 200, "in_progress": 200, "work_done": 200,
		"resolved": 409, "rejected": 409, "cancelled": 409,
	} {
		issue := server.CreateIssueInStatus(status)
		assert.Equal(t, expected == http.StatusOK, fetchIssueDetail(t, client, issue.ID).CanChangeCategory, status)
		assert.Equal(t, expected, client.Patch(formatIssuePath(issue.ID), jsonObject{"category": "noise"}).Status, status)
	}
}
