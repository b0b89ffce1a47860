package postgres_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgrestest"
)

// assertNoDeadlock locks the account of f.Staff, runs operation until it has finished or is waiting
// for a lock, and then runs statement with that account's id in the transaction that holds the lock.
func assertNoDeadlock(t *testing.T, f *postgrestest.Fixture, statement string, operation func(context.Context) error) {
	t.Helper()
	result := make(chan error, 1)
	err := pgx.BeginFunc(t.Context(), f.Store.Pool(), func(tx pgx.Tx) error {
		_, err := tx.Exec(t.Context(), `SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE`, f.Staff.ID)
		require.NoError(t, err)

		go func() { result <- operation(t.Context()) }()
		postgrestest.WaitUntil(t, func() bool {
			const waitingConnections = "pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
			return len(result) > 0 || f.CountRows(waitingConnections) > 0
		})

		_, err = tx.Exec(t.Context(), statement, f.Staff.ID)
		return err
	})
	assert.NoError(t, err)
	assert.NoError(t, <-result)
}

func TestAssignmentDoesNotDeadlockWithTheAssigneesFirstSignIn(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	issue := f.CreateIssue(domain.Report{})
	assignment := domain.Transition{
		UpdateID: uuid.New(), Action: domain.ActionAssign, AssigneeID: &f.Staff.ID, ExpectedVersion: &issue.Version,
	}

	assertNoDeadlock(t, f, `UPDATE accounts SET auth_subject = 'claimed' WHERE id = $1`, func(ctx context.Context) error {
		_, err := f.Store.TransitionIssue(ctx, f.Admin, issue.ID, assignment)
		return err
	})
}

func TestSessionCleanupDoesNotDeadlockWithAnAccountChange(t *testing.T) {
	t.Parallel()
	f := postgrestest.NewFixture(t)
	session, err := f.Store.CreateSession(t.Context(), f.Staff)
	require.NoError(t, err)
	f.ExecSQL(`UPDATE sessions SET owns_push_id = true`)
	f.Clock.Set(session.ExpiresAt.Add(time.Second))

	assertNoDeadlock(t, f, `UPDATE sessions SET owns_push_id = false WHERE account_id = $1`, f.Store.DeleteExpiredSessions)
}
