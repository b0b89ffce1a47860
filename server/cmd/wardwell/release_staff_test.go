package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgrestest"
)

const (
	formerIssuer = "https://login.example/v1"
	// currentIssuer begins with formerIssuer, which must not select it.
	currentIssuer = formerIssuer + "0"
)

func resolveIdentity(t *testing.T, f *postgrestest.Fixture, issuer, email string) domain.Account {
	t.Helper()
	identity := domain.Identity{Issuer: issuer, Subject: email, Email: email, IsEmailVerified: true}
	account, err := f.Store.ResolveAccount(t.Context(), identity)
	require.NoError(t, err)
	return account
}

func claimNewRecord(t *testing.T, f *postgrestest.Fixture, issuer, email string) domain.Account {
	t.Helper()
	record := domain.NewStaffRecord(f.Hospital.ID, domain.StaffPatch{Email: &email})
	require.NoError(t, f.Store.CreateStaffMember(t.Context(), record))
	return resolveIdentity(t, f, issuer, email)
}

func runReleaseStaff(t *testing.T, f *postgrestest.Fixture, flags ...string) error {
	t.Helper()
	environment := map[string]string{"DATABASE_URL": f.DatabaseURL}
	return runCommand(t.Context(), append([]string{"release-staff"}, flags...), environment)
}

func TestReleasedRecordIsClaimedThroughTheNewIssuer(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	record := claimNewRecord(t, f, formerIssuer, "kim@ward.example")
	require.Equal(t, domain.RoleUser, resolveIdentity(t, f, currentIssuer, record.Email).Role)

	require.NoError(t, runReleaseStaff(t, f, "--issuer", formerIssuer))

	assert.Equal(t, record, resolveIdentity(t, f, currentIssuer, record.Email))
}

func TestReleaseChangesOnlyTheSelectedRecord(t *testing.T) {
	t.Parallel()
	for flagName, value := range map[string]string{"--issuer": formerIssuer, "--email": "Kim@ward.example"} {
		t.Run(flagName, func(t *testing.T) {
			t.Parallel()
			f := postgrestest.NewFixture(t)
			record := claimNewRecord(t, f, formerIssuer, "kim@ward.example")
			claimNewRecord(t, f, currentIssuer, "lena@ward.example")
			resolveIdentity(t, f, formerIssuer, "patient@home.example")

			require.NoError(t, runReleaseStaff(t, f, flagName, value))

			assert.Equal(t, 1, f.CountRows("accounts WHERE auth_subject IS NULL"))
			assert.Equal(t, 1, f.CountRows("accounts WHERE auth_subject IS NULL AND id = $1", record.ID))
		})
	}
}

func TestReleaseEndsTheSessionsOfTheRecord(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	session, err := f.Store.CreateSession(t.Context(), f.Admin)
	require.NoError(t, err)

	require.NoError(t, runReleaseStaff(t, f, "--email", f.Admin.Email))

	_, err = f.Store.GetSessionAccount(t.Context(), session)
	assert.ErrorIs(t, err, domain.ErrUnauthenticated)
}

func TestReleaseRequiresExactlyOneFlag(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)

	for _, flags := range [][]string{{}, {"--issuer", formerIssuer, "--email", f.Admin.Email}} {
		assert.ErrorContains(t, runReleaseStaff(t, f, flags...), "--issuer or --email is required")
	}
}

func TestReleaseFailsIfNoRecordMatches(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)

	assert.ErrorContains(t, runReleaseStaff(t, f, "--issuer", formerIssuer), "no claimed staff record")
}
