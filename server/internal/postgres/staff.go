package postgres

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

// staffChange holds the staff records that one transaction writes.
type staffChange struct {
	hospitalID uuid.UUID
	created    []domain.Account
	updated    []domain.Account
	// readdressed is the subset of updated whose e-mail changed.
	readdressed []domain.Account
}

// CreateStaffMember inserts the result of domain.NewStaffRecord. It never reads user accounts, so
// its outcome does not reveal whether a patient has the same e-mail.
func (s *Store) CreateStaffMember(ctx context.Context, record domain.Account) error {
	return s.runInTransaction(ctx, func(tx *transaction) error {
		if err := lockHospital(ctx, tx, record.HospitalID); err != nil {
			return err
		}
		return s.saveStaff(ctx, tx, staffChange{hospitalID: record.HospitalID, created: []domain.Account{record}})
	})
}

// UpdateStaffMember applies the patch to a staff record of the hospital and returns the result.
func (s *Store) UpdateStaffMember(
	ctx context.Context, hospitalID, id uuid.UUID, patch domain.StaffPatch,
) (domain.StaffMember, error) {
	var member domain.StaffMember
	err := s.runInTransaction(ctx, func(tx *transaction) (err error) {
		if member, err = s.lockStaffMember(ctx, tx, hospitalID, id); err != nil {
			return err
		}
		previousEmail := member.Email
		member.Account = domain.ApplyStaffPatch(member.Account, patch)
		change := staffChange{hospitalID: hospitalID, updated: []domain.Account{member.Account}}
		if member.Email != previousEmail {
			if member.HasSignedIn {
				const reason = "cannot change after the record's owner has signed in"
				return domain.NewFieldError(domain.CodeValidationFailed, "email", reason)
			}
			change.readdressed = change.updated
		}
		return s.saveStaff(ctx, tx, change)
	})
	return member, err
}

func (s *Store) lockStaffMember(
	ctx context.Context, tx *transaction, hospitalID, id uuid.UUID,
) (domain.StaffMember, error) {
	if err := lockHospital(ctx, tx, hospitalID); err != nil {
		return domain.StaffMember{}, err
	}
	var members []domain.StaffMember
	var batch pgx.Batch
	batch.Queue(`SELECT FROM accounts WHERE`+staffRecordCondition+`AND id = $2 FOR NO KEY UPDATE`, hospitalID, id)
	queueRows(&batch, &members, listStaffMemberTargets, staffMemberQuery+`AND accounts.id = $3`, hospitalID, s.Now(), id)
	if err := tx.SendBatch(ctx, &batch).Close(); err != nil {
		return domain.StaffMember{}, fmt.Errorf("lock staff member: %w", err)
	}
	if len(members) == 0 {
		return domain.StaffMember{}, domain.ErrOutOfScope
	}
	return members[0], nil
}

// lockStaffRecords locks the hospital, then locks and returns all its staff and admin records.
func lockStaffRecords(ctx context.Context, tx *transaction, hospitalID uuid.UUID) ([]domain.Account, error) {
	if err := lockHospital(ctx, tx, hospitalID); err != nil {
		return nil, err
	}
	const query = `SELECT` + accountColumns + `FROM` + accountTables + `WHERE` + staffRecordCondition + `
		ORDER BY accounts.id FOR NO KEY UPDATE OF accounts`
	records, err := queryRows(ctx, tx, listAccountTargets, query, hospitalID)
	if err != nil {
		return nil, fmt.Errorf("lock staff records: %w", err)
	}
	return records, nil
}

// saveStaff writes the change, unless it leaves the hospital without an active admin. The caller
// holds lockHospital.
func (s *Store) saveStaff(ctx context.Context, tx *transaction, change staffChange) error {
	records := slices.Concat(change.updated, change.created)
	if len(records) == 0 {
		return nil
	}
	const statement = `
		INSERT INTO accounts
			(id, hospital_id, email, display_name, role, department, skills, available, active, locale, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
		ON CONFLICT (id) DO UPDATE SET
			email = excluded.email, display_name = excluded.display_name, role = excluded.role,
			department = excluded.department, skills = excluded.skills,
			available = excluded.available, active = excluded.active`
	now := s.Now()
	var batch pgx.Batch
	for _, record := range records {
		batch.Queue(statement, record.ID, change.hospitalID, record.Email, record.DisplayName, record.Role,
			record.Department, record.Skills, record.Available, record.Active, record.Locale, now)
	}
	err := tx.SendBatch(ctx, &batch).Close()
	if isUniqueViolation(err, "accounts_staff_email_key") {
		return domain.NewFieldError(domain.CodeDuplicateEmail, "email", "is already used by a staff record")
	}
	if err != nil {
		return fmt.Errorf("save staff records: %w", err)
	}
	if err := checkActiveAdminExists(ctx, tx, change.hospitalID); err != nil {
		return err
	}
	return s.announceStaffChange(ctx, tx, change)
}

// checkActiveAdminExists returns last_admin if the writes of tx have left the hospital without an
// active admin. The caller holds lockHospital, so two admins cannot remove each other.
func checkActiveAdminExists(ctx context.Context, tx *transaction, hospitalID uuid.UUID) error {
	const query = `SELECT EXISTS (SELECT FROM accounts WHERE` + staffRecordCondition + `AND active AND role = 'admin')`
	var exists bool
	if err := tx.QueryRow(ctx, query, hospitalID).Scan(&exists); err != nil {
		return fmt.Errorf("select active admin: %w", err)
	}
	if !exists {
		return domain.NewError(domain.CodeLastAdmin, "the last active admin cannot be demoted, deactivated or deleted")
	}
	return nil
}
