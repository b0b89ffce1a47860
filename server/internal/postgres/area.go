package postgres

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

const areaColumns = ` areas.id, areas.hospital_id, areas.name, areas.floor, areas.qr_token, areas.active `

func listAreaTargets(area *domain.Area) []any {
	return []any{&area.ID, &area.HospitalID, &area.Name, &area.Floor, &area.QRToken, &area.Active}
}

// ListAreas returns the hospital's areas that the viewer may see, by name.
func (s *Store) ListAreas(ctx context.Context, viewer domain.Account, hospitalID uuid.UUID) ([]domain.Area, error) {
	if hospitalID != viewer.HospitalID {
		if err := checkLinkCanChange(ctx, s.pool, viewer.ID); err != nil {
			return nil, err
		}
	}
	areas, err := listAreas(ctx, s.pool, hospitalID)
	if err != nil {
		return nil, err
	}
	if viewer.Role != domain.RoleAdmin {
		areas = slices.DeleteFunc(areas, func(area domain.Area) bool { return !area.Active })
	}
	domain.SortByName(areas, func(area domain.Area) string { return area.Name })
	return areas, nil
}

func listAreas(ctx context.Context, db querier, hospitalID uuid.UUID) ([]domain.Area, error) {
	const query = `SELECT` + areaColumns + `FROM areas WHERE hospital_id = $1 ORDER BY lower(name), lower(floor)`
	areas, err := queryRows(ctx, db, listAreaTargets, query, hospitalID)
	if err != nil {
		return nil, fmt.Errorf("select areas: %w", err)
	}
	return areas, nil
}

// ResolveQRToken returns the active area with the token and links the account to its hospital.
func (s *Store) ResolveQRToken(ctx context.Context, account domain.Account, qrToken string) (domain.Area, error) {
	area, err := findActiveArea(ctx, s.pool, uuid.Nil, qrToken)
	if err != nil || area.HospitalID == account.HospitalID {
		return area, err
	}
	return area, s.runInTransaction(ctx, func(tx *transaction) error {
		return changeHospitalLink(ctx, tx, account.ID, area.HospitalID)
	})
}

// findActiveArea returns the active area that has either the id or the token.
func findActiveArea(ctx context.Context, db querier, id uuid.UUID, qrToken string) (domain.Area, error) {
	const query = `SELECT` + areaColumns + `FROM areas WHERE (id = $1 OR qr_token = $2) AND active`
	var area domain.Area
	err := db.QueryRow(ctx, query, id, qrToken).Scan(listAreaTargets(&area)...)
	if errors.Is(err, pgx.ErrNoRows) {
		return domain.Area{}, domain.ErrAreaNotFound
	}
	if err != nil {
		return domain.Area{}, fmt.Errorf("select active area: %w", err)
	}
	return area, nil
}

// CreateArea inserts the result of domain.NewArea.
func (s *Store) CreateArea(ctx context.Context, area domain.Area) error {
	return s.runInTransaction(ctx, func(tx *transaction) error {
		if err := lockHospital(ctx, tx, area.HospitalID); err != nil {
			return err
		}
		return s.saveAreas(ctx, tx, area.HospitalID, []domain.Area{area})
	})
}

// UpdateArea applies the patch to an area of the hospital and returns the result.
func (s *Store) UpdateArea(ctx context.Context, hospitalID, id uuid.UUID, patch domain.AreaPatch) (domain.Area, error) {
	var area domain.Area
	err := s.runInTransaction(ctx, func(tx *transaction) error {
		if err := lockHospital(ctx, tx, hospitalID); err != nil {
			return err
		}
		const query = `SELECT` + areaColumns + `FROM areas WHERE id = $1 AND hospital_id = $2`
		err := tx.QueryRow(ctx, query, id, hospitalID).Scan(listAreaTargets(&area)...)
		if errors.Is(err, pgx.ErrNoRows) {
			return domain.ErrOutOfScope
		}
		if err != nil {
			return fmt.Errorf("select area: %w", err)
		}
		area = domain.ApplyAreaPatch(area, patch)
		return s.saveAreas(ctx, tx, hospitalID, []domain.Area{area})
	})
	return area, err
}

// saveAreas inserts or updates the areas by id, and never changes a QR token. The caller holds
// lockHospital.
func (s *Store) saveAreas(ctx context.Context, tx *transaction, hospitalID uuid.UUID, areas []domain.Area) error {
	if len(areas) == 0 {
		return nil
	}
	const statement = `
		INSERT INTO areas (id, hospital_id, name, floor, qr_token, active) VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (id) DO UPDATE SET name = excluded.name, floor = excluded.floor, active = excluded.active`
	var batch pgx.Batch
	for _, area := range areas {
		batch.Queue(statement, area.ID, hospitalID, area.Name, area.Floor, area.QRToken, area.Active)
	}
	err := tx.SendBatch(ctx, &batch).Close()
	if isUniqueViolation(err, "areas_name_floor_key") {
		return domain.NewFieldError(domain.CodeDuplicateArea, "name", "is already used by an area on the same floor")
	}
	if err != nil {
		return fmt.Errorf("save areas: %w", err)
	}
	s.announceAreaChange(tx, hospitalID)
	return nil
}
