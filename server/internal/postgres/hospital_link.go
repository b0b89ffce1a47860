package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wardwell/server/internal/domain"
)

// linkCanChangeCondition holds for a row of accounts until its first report or staff role.
const linkCanChangeCondition = `
	(accounts.role = 'user' AND NOT EXISTS (SELECT FROM issues WHERE issues.reporter_id = accounts.id)) `

var errHospitalMismatch = domain.NewError(domain.CodeHospitalMismatch, "the account is linked to another hospital")

// linkAccountToHospital links the account to the hospital, or returns hospital_mismatch if its link
// is fixed elsewhere. Until tx ends, the account cannot be relinked or deleted.
func linkAccountToHospital(ctx context.Context, tx *transaction, accountID, hospitalID uuid.UUID) error {
	const lockIfLinked = `SELECT FROM accounts WHERE id = $1 AND hospital_id = $2 AND active FOR SHARE`
	result, err := tx.Exec(ctx, lockIfLinked, accountID, hospitalID)
	if err != nil {
		return fmt.Errorf("lock linked account: %w", err)
	}
	if result.RowsAffected() == 0 {
		return changeHospitalLink(ctx, tx, accountID, hospitalID)
	}
	return nil
}

func changeHospitalLink(ctx context.Context, tx *transaction, accountID, hospitalID uuid.UUID) error {
	// The lock is a statement of its own, so that the update sees a report that it waited for.
	if err := lockActiveAccount(ctx, tx, accountID); err != nil {
		return err
	}

	const statement = `
		UPDATE accounts SET hospital_id = $2
		WHERE id = $1 AND (hospital_id = $2 OR` + linkCanChangeCondition + `)`
	result, err := tx.Exec(ctx, statement, accountID, hospitalID)
	if err != nil {
		return fmt.Errorf("update hospital link: %w", err)
	}
	if result.RowsAffected() == 0 {
		return errHospitalMismatch
	}
	return nil
}

// checkLinkCanChange returns hospital_mismatch if the account's hospital link is fixed.
func checkLinkCanChange(ctx context.Context, db querier, accountID uuid.UUID) error {
	const query = `SELECT EXISTS (SELECT FROM accounts WHERE id = $1 AND` + linkCanChangeCondition + `)`
	var canChange bool
	if err := db.QueryRow(ctx, query, accountID).Scan(&canChange); err != nil {
		return fmt.Errorf("select hospital link: %w", err)
	}
	if !canChange {
		return errHospitalMismatch
	}
	return nil
}
