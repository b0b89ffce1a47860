package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wardwell/server/internal/domain"
)

const (
	accountColumns = ` accounts.id, accounts.hospital_id, coalesce(hospitals.name, ''),
		coalesce(hospitals.time_zone, ''), accounts.email, accounts.display_name, accounts.role,
		accounts.department, accounts.skills, accounts.available, accounts.active,
		accounts.auth_subject IS NOT NULL, accounts.locale, accounts.notifications_enabled,
		accounts.push_id `
	accountTables = ` accounts LEFT JOIN hospitals ON hospitals.id = accounts.hospital_id `
)

func listAccountTargets(account *domain.Account) []any {
	return []any{
		&account.ID, &account.HospitalID, &account.HospitalName,
		&account.HospitalTimeZone, &account.Email, &account.DisplayName, &account.Role,
		&account.Department, &account.Skills, &account.Available, &account.Active,
		&account.HasSignedIn, &account.Locale, &account.NotificationsEnabled,
		&account.PushID,
	}
}

// GetAccount returns the account with the id, also if it is inactive or deleted.
func (s *Store) GetAccount(ctx context.Context, id uuid.UUID) (domain.Account, error) {
	return getAccount(ctx, s.pool, id)
}

// getAccount wraps pgx.ErrNoRows if the account does not exist.
func getAccount(ctx context.Context, db querier, id uuid.UUID) (domain.Account, error) {
	const query = `SELECT` + accountColumns + `FROM` + accountTables + `WHERE accounts.id = $1`
	var account domain.Account
	if err := db.QueryRow(ctx, query, id).Scan(listAccountTargets(&account)...); err != nil {
		return domain.Account{}, fmt.Errorf("select account: %w", err)
	}
	return account, nil
}
