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

func TestUserSeesOnlyTheAssigneesFirstName(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	issue := server.CreateIssueInStatus(domain.StatusResolved)
	privateTexts := []string{
		"Maya Rao", "Anita", "assigneeDepartment", server.Staff.Email, server.Staff.ID.String(), server.Admin.ID.String(),
	}

	for _, path := range []string{"/issues", formatIssuePath(issue.ID)} {
		body := string(server.SignIn(server.Reporter).Get(path).Body)
		assert.Contains(t, body, `"assigneeFirstName":"Maya"`)
		for _, privateText := range privateTexts {
			assert.NotContains(t, body, privateText)
		}
	}
}

func TestStaffAndAdminsNeverReceiveTheReportersIdentity(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	admin, staff := server.SignIn(server.Admin), server.SignIn(server.Staff)
	server.CreateIssueInStatus(domain.StatusNew)
	taskPath := formatIssuePath(server.CreateIssueInStatus(domain.StatusAssigned).ID)
	cancelledPath := formatIssuePath(server.CreateIssueInStatus(domain.StatusCancelled).ID)

	for _, response := range []*apitest.Response{
		staff.Get("/issues"), staff.Get(taskPath),
		admin.Get("/issues"), admin.Get("/inbox"), admin.Get(taskPath), admin.Get(cancelledPath), admin.Get("/staff"),
	} {
		require.Equal(t, http.StatusOK, response.Status)
		for _, privateText := range []string{"Priya", server.Reporter.Email, server.Reporter.ID.String()} {
			assert.NotContains(t, string(response.Body), privateText)
		}
	}
}

func TestAdminSeesTheNamesOfStaff(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	issue := fetchIssueDetail(t, server.SignIn(server.Admin), server.CreateIssueInStatus(domain.StatusInProgress).ID)

	assert.Equal(t, new("Dr. Maya Rao"), issue.AssigneeName)
	assert.Equal(t, new("Ward 3"), issue.AssigneeDepartment)
	assert.Equal(t, []*string{nil, new("Anita Desai"), new("Dr. Maya Rao")},
		mapSlice(issue.Updates, func(update contract.Update) *string { return update.AuthorName }))
}

func TestMissingIssueLooksLikeOneOutOfScope(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Staff)

	outOfScope := client.Get(formatIssuePath(server.CreateIssue(domain.Report{}).ID))
	missing := client.Get(formatIssuePath(uuid.New()))

	apitest.RequireError(t, missing, http.StatusForbidden, domain.CodeForbidden)
	assert.Equal(t, outOfScope.Body, missing.Body)
}
