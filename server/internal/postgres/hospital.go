package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wardwell/server/internal/domain"
)

// CreateHospital inserts a hospital with its first admin record.
func (s *Store) CreateHospital(ctx context.Context, hospital domain.Hospital, firstAdmin domain.Account) error {
	return s.runInTransaction(ctx, func(tx *transaction) error {
		const statement = `
			INSERT INTO hospitals (id, name, time_zone, created_at)
			SELECT $1, $2, name, $4 FROM pg_timezone_names WHERE name = $3`
		result, err := tx.Exec(ctx, statement, hospital.ID, hospital.Name, hospital.TimeZone, s.Now())
		if err != nil {
			return fmt.Errorf("insert hospital: %w", err)
		}
		if result.RowsAffected() == 0 {
			reason := fmt.Sprintf("%q is not an IANA time zone name", hospital.TimeZone)
			return domain.NewFieldError(domain.CodeValidationFailed, "timeZone", reason)
		}
		return s.saveStaff(ctx, tx, staffChange{hospitalID: hospital.ID, created: []domain.Account{firstAdmin}})
	})
}

// ListHospitals returns the hospitals that the account may report to, by name.
func (s *Store) ListHospitals(ctx context.Context, accountID uuid.UUID) ([]domain.Hospital, error) {
	const query = `
		SELECT hospitals.id, hospitals.name, hospitals.time_zone
		FROM hospitals, accounts
		WHERE accounts.id = $1 AND (hospitals.id = accounts.hospital_id OR` + linkCanChangeCondition + `)
		ORDER BY lower(hospitals.name), hospitals.id`
	hospitals, err := queryRows(ctx, s.pool, func(hospital *domain.Hospital) []any {
		return []any{&hospital.ID, &hospital.Name, &hospital.TimeZone}
	}, query, accountID)
	if err != nil {
		return nil, fmt.Errorf("select hospitals: %w", err)
	}
	return hospitals, nil
}

// lockHospital serialises the writes to a hospital's areas and staff. It does not block reports or
// transitions. To avoid deadlocks, call it before locking any account.
func lockHospital(ctx context.Context, tx *transaction, hospitalID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `SELECT FROM hospitals WHERE id = $1 FOR NO KEY UPDATE`, hospitalID); err != nil {
		return fmt.Errorf("lock hospital: %w", err)
	}
	return nil
}
