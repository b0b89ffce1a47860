package postgres

import (
	"context"
	"fmt"

	"wardwell/server/internal/domain"
)

// UpdateAccount applies patch to the caller's account and returns the result.
func (s *Store) UpdateAccount(
	ctx context.Context, caller domain.Caller, patch domain.AccountPatch,
) (domain.Account, error) {
	var account domain.Account
	err := s.runInTransaction(ctx, func(tx *transaction) error {
		_, err := tx.Exec(ctx, `
			UPDATE accounts SET
				notifications_enabled = coalesce($2, notifications_enabled),
				push_id = coalesce($3, push_id),
				locale = coalesce($4, locale),
				available = coalesce($5, available)
			WHERE id = $1`,
			caller.ID, patch.NotificationsEnabled, patch.PushID, patch.Locale, patch.Available)
		if err != nil {
			return fmt.Errorf("update account settings: %w", err)
		}
		if patch.PushID != nil {
			if err := claimPushID(ctx, tx, caller, *patch.PushID); err != nil {
				return err
			}
		}
		if account, err = getAccount(ctx, tx, caller.ID); err != nil {
			return err
		}
		if patch.Available != nil {
			return s.announceRecordChange(ctx, tx, account)
		}
		s.announceAccountChange(tx, account.ID)
		return nil
	})
	return account, err
}

// claimPushID ties pushID to the caller's session and removes it from every other account, because
// ward phones are shared.
func claimPushID(ctx context.Context, tx *transaction, caller domain.Caller, pushID string) error {
	var hasSession bool
	err := tx.QueryRow(ctx, `
		WITH updated AS (UPDATE sessions SET owns_push_id = (id = $2) WHERE account_id = $1 RETURNING id)
		SELECT EXISTS (SELECT FROM updated WHERE id = $2)`,
		caller.ID, caller.SessionID,
	).Scan(&hasSession)
	if err != nil {
		return fmt.Errorf("set session of push id: %w", err)
	}
	if !hasSession { // A concurrent sign-out has ended it, so nothing would clear pushID.
		return domain.ErrUnauthenticated
	}
	_, err = tx.Exec(ctx,
		`UPDATE accounts SET push_id = '' WHERE push_id = $2 AND push_id <> '' AND id <> $1`, caller.ID, pushID)
	if err != nil {
		return fmt.Errorf("clear push id of other accounts: %w", err)
	}
	return nil
}

// announceRecordChange tells the admins and the owner that a staff record changed.
func (s *Store) announceRecordChange(ctx context.Context, tx *transaction, record domain.Account) error {
	return s.announceStaffChange(ctx, tx, staffChange{hospitalID: record.HospitalID, updated: []domain.Account{record}})
}
