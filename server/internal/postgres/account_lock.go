package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

// lockFirstAccount locks the first account that the WHERE and ORDER BY clauses select, until tx ends.
func lockFirstAccount(
	ctx context.Context, tx *transaction, clauses string, arguments ...any,
) (account domain.Account, found bool, err error) {
	query := `SELECT ` + accountColumns + ` FROM ` + accountTables + ` ` + clauses +
		` LIMIT 1 FOR NO KEY UPDATE OF accounts`
	err = tx.QueryRow(ctx, query, arguments...).Scan(listAccountTargets(&account)...)
	if errors.Is(err, pgx.ErrNoRows) {
		return domain.Account{}, false, nil
	}
	if err != nil {
		return domain.Account{}, false, fmt.Errorf("lock account: %w", err)
	}
	return account, true, nil
}

// lockActiveAccount returns domain.ErrUnauthenticated if the account was deleted or deactivated
// after its request began.
func lockActiveAccount(ctx context.Context, tx *transaction, accountID uuid.UUID) error {
	_, found, err := lockFirstAccount(ctx, tx, `WHERE accounts.id = $1 AND accounts.active`, accountID)
	if err == nil && !found {
		return domain.ErrUnauthenticated
	}
	return err
}
