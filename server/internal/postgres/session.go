package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

// CreateSession starts a session for account.
func (s *Store) CreateSession(ctx context.Context, account domain.Account) (domain.Session, error) {
	now := s.Now()
	session := domain.NewSession(account.ID, account.Role, now)
	_, err := s.pool.Exec(ctx,
		`INSERT INTO sessions (id, account_id, created_at, expires_at) VALUES ($1, $2, $3, $4)`,
		session.ID, session.AccountID, now, session.ExpiresAt)
	if err != nil {
		return domain.Session{}, fmt.Errorf("insert session: %w", err)
	}
	return session, nil
}

// GetSessionAccount returns the current state of the session's account. It returns
// domain.ErrUnauthenticated if the session has ended, or domain.ErrAccountDeactivated.
func (s *Store) GetSessionAccount(ctx context.Context, session domain.Session) (domain.Account, error) {
	var account domain.Account
	err := s.pool.QueryRow(ctx, `
		SELECT `+accountColumns+` FROM `+accountTables+`
		JOIN sessions ON sessions.account_id = accounts.id
		WHERE sessions.id = $1 AND accounts.id = $2 AND sessions.expires_at > $3`,
		session.ID, session.AccountID, s.Now(),
	).Scan(listAccountTargets(&account)...)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return domain.Account{}, domain.ErrUnauthenticated
	case err != nil:
		return domain.Account{}, fmt.Errorf("select account of session: %w", err)
	case !account.Active:
		return domain.Account{}, domain.ErrAccountDeactivated
	default:
		return account, nil
	}
}

// DeleteSession ends the caller's session and its event streams.
func (s *Store) DeleteSession(ctx context.Context, caller domain.Caller) error {
	return s.runInTransaction(ctx, func(tx *transaction) error {
		// UpdateAccount also locks the account before its sessions.
		if _, _, err := lockFirstAccount(ctx, tx, `WHERE accounts.id = $1`, caller.ID); err != nil {
			return err
		}
		s.announceAccountChange(tx, caller.ID)
		return deleteSessions(ctx, tx, "id = $1", caller.SessionID)
	})
}

// endAllSessions signs the account out on every device, and voids its pending sign-ins.
func (s *Store) endAllSessions(ctx context.Context, tx *transaction, accountID uuid.UUID) error {
	var batch pgx.Batch
	batch.Queue(`UPDATE accounts SET push_id = '' WHERE id = $1`, accountID)
	batch.Queue(`DELETE FROM sessions WHERE account_id = $1`, accountID)
	batch.Queue(`DELETE FROM sign_in_codes WHERE account_id = $1`, accountID)
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return fmt.Errorf("end sessions of account: %w", err)
	}
	s.announceAccountChange(tx, accountID)
	return nil
}

// DeleteExpiredSessions deletes the sessions, sign-in requests and sign-in codes that have expired.
func (s *Store) DeleteExpiredSessions(ctx context.Context) error {
	now := s.Now()
	if _, err := s.pool.Exec(ctx, `DELETE FROM sign_in_requests WHERE expires_at < $1`, now); err != nil {
		return fmt.Errorf("delete expired sign-in requests: %w", err)
	}
	if _, err := s.pool.Exec(ctx, `DELETE FROM sign_in_codes WHERE expires_at < $1`, now); err != nil {
		return fmt.Errorf("delete expired sign-in codes: %w", err)
	}
	// Other writers lock an account before its sessions. A locked account waits for the next run.
	const condition = `expires_at <= $1 AND account_id IN (
		SELECT id FROM accounts WHERE id IN (SELECT account_id FROM sessions WHERE expires_at <= $1)
		FOR NO KEY UPDATE SKIP LOCKED
	)`
	return deleteSessions(ctx, s.pool, condition, now)
}

// deleteSessions deletes the sessions that match the SQL condition and clears the push ids that
// they set.
func deleteSessions(ctx context.Context, db querier, condition string, argument any) error {
	_, err := db.Exec(ctx, `
		WITH deleted AS (DELETE FROM sessions WHERE `+condition+` RETURNING account_id, owns_push_id)
		UPDATE accounts SET push_id = ''
		WHERE id IN (SELECT account_id FROM deleted WHERE owns_push_id)`, argument)
	if err != nil {
		return fmt.Errorf("delete sessions: %w", err)
	}
	return nil
}
