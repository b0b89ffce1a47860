package postgres_test

import (
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgrestest"
)

var kimIdentity = domain.Identity{
	Issuer: "https://issuer.example", Subject: "kim", Name: "Dan", Email: "kim@hospital.example", IsEmailVerified: true,
}

func resolveAccount(t *testing.T, f *postgrestest.Fixture, identity domain.Identity) domain.Account {
	t.Helper()
	account, err := f.Store.ResolveAccount(t.Context(), identity)
	require.NoError(t, err)
	return account
}

// createUnclaimedRecord creates a staff record with the e-mail address of kimIdentity.
func createUnclaimedRecord(t *testing.T, f *postgrestest.Fixture, hospitalID uuid.UUID) domain.Account {
	t.Helper()
	fields := domain.StaffPatch{Email: &kimIdentity.Email, DisplayName: new("Daniel Kim")}
	record := domain.NewStaffRecord(hospitalID, fields)
	require.NoError(t, f.Store.CreateStaffMember(t.Context(), record))
	return record
}

func TestFirstSignInCreatesAnUnlinkedUser(t *testing.T) {
	t.Parallel()
	account := resolveAccount(t, postgrestest.NewFixture(t), kimIdentity)

	assert.Equal(t, domain.RoleUser, account.Role)
	assert.Equal(t, uuid.Nil, account.HospitalID)
}

func TestLaterSignInRefreshesTheSameUser(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	expected := resolveAccount(t, f, kimIdentity)
	expected.DisplayName, expected.Email = "Daniel", "daniel@example.org"
	renamed := kimIdentity
	renamed.Name, renamed.Email = expected.DisplayName, expected.Email

	assert.Equal(t, expected, resolveAccount(t, f, renamed))
}

func TestSameSubjectOfAnotherIssuerIsAnotherAccount(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	other := kimIdentity
	other.Issuer = "https://another.example"

	assert.NotEqual(t, resolveAccount(t, f, kimIdentity).ID, resolveAccount(t, f, other).ID)
}

func TestStaffRecordKeepsItsIDAndNameAtEverySignIn(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	record := createUnclaimedRecord(t, f, f.Hospital.ID)

	for range 2 {
		account := resolveAccount(t, f, kimIdentity)
		assert.Equal(t, record.ID, account.ID)
		assert.Equal(t, record.DisplayName, account.DisplayName)
		assert.True(t, account.HasSignedIn)
	}
}

func TestRecordWithDefaultAdminNameTakesTheProvidersName(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	fields := domain.StaffPatch{Email: &kimIdentity.Email, DisplayName: new(domain.DefaultAdminName)}
	require.NoError(t, f.Store.CreateStaffMember(t.Context(), domain.NewStaffRecord(f.Hospital.ID, fields)))

	assert.Equal(t, kimIdentity.Name, resolveAccount(t, f, kimIdentity).DisplayName)
}

func TestStaffRecordNeedsItsVerifiedEmailAddress(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		email        string
		isVerified   bool
		expectedRole domain.Role
	}{
		"ASCII upper case": {"KIM@Hospital.example", true, domain.RoleStaff},
		"Kelvin sign":      {"\u212aim@hospital.example", true, domain.RoleUser},
		"unverified":       {"kim@hospital.example", false, domain.RoleUser},
		"no address":       {"", true, domain.RoleUser},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := postgrestest.NewFixture(t)
			createUnclaimedRecord(t, f, f.Hospital.ID)
			identity := kimIdentity
			identity.Email, identity.IsEmailVerified = testCase.email, testCase.isVerified

			assert.Equal(t, testCase.expectedRole, resolveAccount(t, f, identity).Role)
		})
	}
}

func TestClaimedRecordIsNotTakenOverByAnotherSubject(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	record := createUnclaimedRecord(t, f, f.Hospital.ID)
	resolveAccount(t, f, kimIdentity)
	other := kimIdentity
	other.Subject = "another subject"

	assert.Equal(t, domain.RoleUser, resolveAccount(t, f, other).Role)
	assert.Equal(t, record.ID, resolveAccount(t, f, kimIdentity).ID)
}

func TestFormerUserClaimsTheRecordWithoutTheirReports(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	f.Reporter = resolveAccount(t, f, kimIdentity)
	f.CreateIssue(domain.Report{})
	record := createUnclaimedRecord(t, f, f.Hospital.ID)

	assert.Equal(t, record.ID, resolveAccount(t, f, kimIdentity).ID)
	assert.Equal(t, 1, f.CountRows("issues WHERE reporter_id = $1 AND status = 'new'", f.Reporter.ID))
}

func TestUserSessionLastsUntilTheRecordIsClaimed(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	session, err := f.Store.CreateSession(t.Context(), resolveAccount(t, f, kimIdentity))
	require.NoError(t, err)
	createUnclaimedRecord(t, f, f.Hospital.ID)
	account, err := f.Store.GetSessionAccount(t.Context(), session)
	require.NoError(t, err)
	require.Equal(t, domain.RoleUser, account.Role)

	resolveAccount(t, f, kimIdentity)

	_, err = f.Store.GetSessionAccount(t.Context(), session)
	assert.ErrorIs(t, err, domain.ErrUnauthenticated)
}

func TestFormerUserKeepsTheirLocale(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	f.ExecSQL(`UPDATE accounts SET locale = 'hi' WHERE id = $1`, resolveAccount(t, f, kimIdentity).ID)
	createUnclaimedRecord(t, f, f.Hospital.ID)

	assert.Equal(t, domain.LocaleHindi, resolveAccount(t, f, kimIdentity).Locale)
}

func TestRecordDoesNotApplyToAUserWithReportsAtAnotherHospital(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	f.Reporter = resolveAccount(t, f, kimIdentity)
	f.CreateIssue(domain.Report{})
	createUnclaimedRecord(t, f, f.CreateHospital("UTC").Hospital.ID)

	assert.Equal(t, f.Reporter.ID, resolveAccount(t, f, kimIdentity).ID)
}

func TestRecordAppliesToAUserWhoOnlyScannedAtAnotherHospital(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	f.ExecSQL(`UPDATE accounts SET hospital_id = $2 WHERE id = $1`, resolveAccount(t, f, kimIdentity).ID, f.Hospital.ID)
	record := createUnclaimedRecord(t, f, f.CreateHospital("UTC").Hospital.ID)

	assert.Equal(t, record.ID, resolveAccount(t, f, kimIdentity).ID)
}

func TestRecordDoesNotApplyToStaffOfAnotherHospital(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	record := createUnclaimedRecord(t, f, f.Hospital.ID)
	resolveAccount(t, f, kimIdentity)
	createUnclaimedRecord(t, f, f.CreateHospital("UTC").Hospital.ID)

	assert.Equal(t, record.ID, resolveAccount(t, f, kimIdentity).ID)
}

func TestRecordOfTheLinkedHospitalIsPreferredToAnOlderOne(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	f.ExecSQL(`UPDATE accounts SET hospital_id = $2 WHERE id = $1`, resolveAccount(t, f, kimIdentity).ID, f.Hospital.ID)
	createUnclaimedRecord(t, f, f.CreateHospital("UTC").Hospital.ID)
	f.Clock.Advance(time.Hour)
	record := createUnclaimedRecord(t, f, f.Hospital.ID)

	assert.Equal(t, record.ID, resolveAccount(t, f, kimIdentity).ID)
}

func TestInactiveRecordIsNotClaimed(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	f.ExecSQL(`UPDATE accounts SET active = false WHERE id = $1`, createUnclaimedRecord(t, f, f.Hospital.ID).ID)

	assert.Equal(t, domain.RoleUser, resolveAccount(t, f, kimIdentity).Role)
}

func TestSimultaneousSignInsGiveTheRecordToOneSubject(t *testing.T) {
	t.Parallel()
	const subjectCount, signInsPerSubject = 4, 3
	f := postgrestest.NewFixture(t)
	record := createUnclaimedRecord(t, f, f.Hospital.ID)

	accountIDs := make([]uuid.UUID, subjectCount*signInsPerSubject)
	var group sync.WaitGroup
	for index := range accountIDs {
		group.Go(func() {
			identity := kimIdentity
			identity.Subject = strconv.Itoa(index % subjectCount)
			account, err := f.Store.ResolveAccount(t.Context(), identity)
			assert.NoError(t, err)
			accountIDs[index] = account.ID
		})
	}
	group.Wait()

	signInCounts := map[uuid.UUID]int{}
	for _, accountID := range accountIDs {
		signInCounts[accountID]++
	}
	assert.Len(t, signInCounts, subjectCount)
	assert.Equal(t, signInsPerSubject, signInCounts[record.ID])
}
