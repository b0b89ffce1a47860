package postgres_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgrestest"
)

// deleteAccountAndReadIssue returns the issue as the admin sees it after the deletion of account.
func deleteAccountAndReadIssue(
	t *testing.T, f *postgrestest.Fixture, account domain.Account, issueID uuid.UUID,
) domain.IssueDetail {
	t.Helper()
	require.NoError(t, f.Store.DeleteAccount(t.Context(), account))
	issue, err := f.Store.GetIssueDetail(t.Context(), f.Admin, issueID)
	require.NoError(t, err)
	return issue
}

func TestDeletionErasesTheIdentity(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	f.ExecSQL(`UPDATE accounts SET push_id = 'device' WHERE id = $1`, f.Staff.ID)

	require.NoError(t, f.Store.DeleteAccount(t.Context(), f.Staff))

	assert.Equal(t, 1, f.CountRows(
		`accounts WHERE id = $1 AND concat(auth_subject, email, display_name, department, push_id) = ''`, f.Staff.ID))
}

func TestSignInAfterDeletionCreatesANewUser(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	createUnclaimedRecord(t, f, f.Hospital.ID)

	require.NoError(t, f.Store.DeleteAccount(t.Context(), resolveAccount(t, f, kimIdentity)))

	assert.Equal(t, domain.RoleUser, resolveAccount(t, f, kimIdentity).Role)
}

func TestDeletionCancelsAndErasesANewReport(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	issue := f.CreateIssue(domain.Report{RoomLabel: "Bed 12"})

	actual := deleteAccountAndReadIssue(t, f, f.Reporter, issue.ID)

	assert.Equal(t, domain.StatusCancelled, actual.Status)
	assert.Empty(t, actual.Description)
	assert.Empty(t, actual.RoomLabel)
}

func TestDeletionErasesOnlyTheContentOfAFinalReport(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	for _, status := range domain.FinalStatuses {
		f.Reporter = f.CreateUser()
		expected := f.CreateIssueInStatus(status).Issue
		expected.Description = ""

		assert.Equal(t, expected, deleteAccountAndReadIssue(t, f, f.Reporter, expected.ID).Issue)
	}
}

func TestDeletionErasesTheNoteOfACancellation(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	cancellation := domain.Transition{UpdateID: uuid.New(), Action: domain.ActionCancel, Note: "We are going home."}
	issue, err := f.Store.TransitionIssue(t.Context(), f.Reporter, f.CreateIssue(domain.Report{}).ID, cancellation)
	require.NoError(t, err)

	assert.Empty(t, deleteAccountAndReadIssue(t, f, f.Reporter, issue.ID).Updates[1].Note)
}

func TestDeletionKeepsAReportWhileWorkContinues(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	for _, status := range []domain.Status{domain.StatusAssigned, domain.StatusInProgress, domain.StatusWorkDone} {
		f.Reporter = f.CreateUser()
		expected := f.CreateIssueInStatus(status).Issue

		assert.Equal(t, expected, deleteAccountAndReadIssue(t, f, f.Reporter, expected.ID).Issue)
	}
}

func TestReportOfADeletedAccountIsErasedWhenItBecomesFinal(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	issue := f.CreateIssueInStatus(domain.StatusWorkDone)
	require.NoError(t, f.Store.DeleteAccount(t.Context(), f.Reporter))

	assert.Empty(t, f.ApplyAction(issue, domain.ActionResolve).Description)
}

func TestDeletionKeepsTheReportsOfOtherUsers(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	issue := f.CreateIssueInStatus(domain.StatusResolved)

	assert.NotEmpty(t, deleteAccountAndReadIssue(t, f, f.CreateUser(), issue.ID).Description)
}

func TestDeletionConcurrentWithResolutionsErasesEveryReport(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	issues := make([]domain.IssueDetail, 8)
	for index := range issues {
		issues[index] = f.CreateIssueInStatus(domain.StatusWorkDone)
	}

	var group sync.WaitGroup
	for _, issue := range issues {
		group.Go(func() { f.ApplyAction(issue, domain.ActionResolve) })
	}
	group.Go(func() { assert.NoError(t, f.Store.DeleteAccount(t.Context(), f.Reporter)) })
	group.Wait()

	assert.Equal(t, len(issues), f.CountRows("issues WHERE status = 'resolved' AND description = ''"))
}

func TestStaffDeletionErasesTheReportsMadeAsAUser(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	f.Reporter = resolveAccount(t, f, kimIdentity)
	issue := f.CreateIssueInStatus(domain.StatusResolved)
	createUnclaimedRecord(t, f, f.Hospital.ID)

	assert.Empty(t, deleteAccountAndReadIssue(t, f, resolveAccount(t, f, kimIdentity), issue.ID).Description)
}

func TestStaffDeletionKeepsUpdatesWithoutTheName(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	issue := f.CreateIssueInStatus(domain.StatusWorkDone)
	expected := issue.Updates[3]
	expected.AuthorName = ""

	assert.Equal(t, expected, deleteAccountAndReadIssue(t, f, f.Staff, issue.ID).Updates[3])
}

func TestSimultaneousAdminDeletionsLeaveOneAdmin(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	admins := []domain.Account{f.Admin, f.CreateStaff(domain.StaffPatch{Role: new(domain.RoleAdmin)})}

	var group sync.WaitGroup
	for _, admin := range admins {
		group.Go(func() {
			if err := f.Store.DeleteAccount(t.Context(), admin); err != nil {
				assert.ErrorContains(t, err, string(domain.CodeLastAdmin))
			}
		})
	}
	group.Wait()

	assert.Equal(t, 1, f.CountRows("accounts WHERE role = 'admin' AND active"))
}
