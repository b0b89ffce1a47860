package postgres

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"wardwell/server/internal/domain"
)

// ImportPlanner receives a hospital's current records and returns those to write. No other
// transaction changes the records in between.
type ImportPlanner[T any] func(existing []T) (added, changed []T, err error)

// ImportAreas writes all the areas that planImport returns, or none.
func (s *Store) ImportAreas(ctx context.Context, hospitalID uuid.UUID, planImport ImportPlanner[domain.Area]) error {
	return s.runInTransaction(ctx, func(tx *transaction) error {
		if err := lockHospital(ctx, tx, hospitalID); err != nil {
			return err
		}
		existing, err := listAreas(ctx, tx, hospitalID)
		if err != nil {
			return err
		}
		added, changed, err := planImport(existing)
		if err != nil {
			return err
		}
		return s.saveAreas(ctx, tx, hospitalID, slices.Concat(changed, added))
	})
}

// ImportStaff writes all the staff records that planImport returns, or none.
func (s *Store) ImportStaff(ctx context.Context, hospitalID uuid.UUID, planImport ImportPlanner[domain.Account]) error {
	return s.runInTransaction(ctx, func(tx *transaction) error {
		existing, err := lockStaffRecords(ctx, tx, hospitalID)
		if err != nil {
			return err
		}
		added, changed, err := planImport(existing)
		if err != nil {
			return err
		}
		return s.saveStaff(ctx, tx, staffChange{hospitalID: hospitalID, created: added, updated: changed})
	})
}
