package postgres

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"wardwell/server/internal/domain"
)

// ResolveAccount returns the account that identity signs in to: the staff record that it has
// claimed, else one that it can claim now, else its user account, which the first sign-in creates.
// It returns domain.ErrAccountDeactivated for a claimed record that is inactive.
func (s *Store) ResolveAccount(ctx context.Context, identity domain.Identity) (domain.Account, error) {
	var account domain.Account
	err := s.runInTransaction(ctx, func(tx *transaction) error {
		accountID, err := s.resolveAccountID(ctx, tx, identity)
		if err != nil {
			return err
		}
		account, err = getAccount(ctx, tx, accountID)
		return err
	})
	if err != nil {
		return domain.Account{}, err
	}
	if !account.Active {
		return domain.Account{}, domain.ErrAccountDeactivated
	}
	return account, nil
}

func (s *Store) resolveAccountID(ctx context.Context, tx *transaction, identity domain.Identity) (uuid.UUID, error) {
	current, hasAccount, err := lockAccountOfIdentity(ctx, tx, identity)
	if err != nil {
		return uuid.Nil, err
	}
	if hasAccount && current.Role != domain.RoleUser {
		return current.ID, nil
	}
	record, canClaim, err := lockClaimableRecord(ctx, tx, identity, current)
	if err != nil {
		return uuid.Nil, err
	}
	if !canClaim {
		return s.saveUser(ctx, tx, identity)
	}
	if hasAccount {
		if err := s.supersedeUser(ctx, tx, current.ID, record.ID); err != nil {
			return uuid.Nil, err
		}
	}
	return record.ID, s.claimRecord(ctx, tx, identity, record)
}

func lockAccountOfIdentity(
	ctx context.Context, tx *transaction, identity domain.Identity,
) (account domain.Account, found bool, err error) {
	// Simultaneous first sign-ins have no row to lock.
	_, err = tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, identity.AuthSubject())
	if err != nil {
		return domain.Account{}, false, fmt.Errorf("lock auth_subject: %w", err)
	}
	return lockFirstAccount(ctx, tx, `WHERE accounts.auth_subject = $1`, identity.AuthSubject())
}

// lockClaimableRecord finds an active, unclaimed staff record with the identity's verified e-mail
// address, unless user has reports at another hospital. Among several hospitals' records it prefers
// the one that user is linked to, then the oldest. user is the zero value at a first sign-in.
func lockClaimableRecord(
	ctx context.Context, tx *transaction, identity domain.Identity, user domain.Account,
) (record domain.Account, found bool, err error) {
	if !identity.IsEmailVerified {
		return domain.Account{}, false, nil
	}
	return lockFirstAccount(ctx, tx, `
		WHERE accounts.email = $1 AND accounts.role <> 'user' AND accounts.deleted_at IS NULL
			AND accounts.active AND accounts.auth_subject IS NULL
			AND NOT EXISTS (
				SELECT FROM issues WHERE issues.reporter_id = $2 AND issues.hospital_id <> accounts.hospital_id
			)
		ORDER BY accounts.hospital_id = $3 DESC, accounts.created_at, accounts.id`,
		domain.NormalizeEmail(identity.Email), user.ID, user.HospitalID)
}

// saveUser creates the identity's user account, or refreshes its name and e-mail address.
func (s *Store) saveUser(ctx context.Context, tx *transaction, identity domain.Identity) (uuid.UUID, error) {
	var userID uuid.UUID
	err := tx.QueryRow(ctx, `
		INSERT INTO accounts (id, auth_subject, email, display_name, role, created_at)
		VALUES ($1, $2, $3, $4, 'user', $5)
		ON CONFLICT (auth_subject) DO UPDATE SET email = excluded.email, display_name = excluded.display_name
		RETURNING id`,
		uuid.New(), identity.AuthSubject(), domain.NormalizeEmail(identity.Email), identity.Name, s.Now(),
	).Scan(&userID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("save user account: %w", err)
	}
	return userID, nil
}

// supersedeUser releases the user account's identity for the staff record successorID.
func (s *Store) supersedeUser(ctx context.Context, tx *transaction, userID, successorID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		WITH predecessor AS (UPDATE accounts SET successor_id = $2, active = false WHERE id = $1 RETURNING locale)
		UPDATE accounts SET locale = predecessor.locale FROM predecessor WHERE id = $2`,
		userID, successorID)
	if err != nil {
		return fmt.Errorf("set successor of user account: %w", err)
	}
	return s.eraseIdentity(ctx, tx, userID)
}

func (s *Store) claimRecord(
	ctx context.Context, tx *transaction, identity domain.Identity, record domain.Account,
) error {
	if record.DisplayName == domain.DefaultAdminName {
		record.DisplayName = cmp.Or(strings.TrimSpace(identity.Name), record.DisplayName)
	}
	_, err := tx.Exec(ctx, `UPDATE accounts SET auth_subject = $2, display_name = $3 WHERE id = $1`,
		record.ID, identity.AuthSubject(), record.DisplayName)
	if err != nil {
		return fmt.Errorf("claim staff record: %w", err)
	}
	return s.announceRecordChange(ctx, tx, record)
}
