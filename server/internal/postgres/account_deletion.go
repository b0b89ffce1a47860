package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"wardwell/server/internal/domain"
)

// DeleteAccount erases the account's identity, cancels its new reports and erases the content of
// its final ones. The other reports are erased when they become final. The row stays, because
// issues and updates refer to it. Deleting the last active admin returns last_admin.
func (s *Store) DeleteAccount(ctx context.Context, account domain.Account) error {
	return s.runInTransaction(ctx, func(tx *transaction) error {
		if account.Role == domain.RoleUser {
			return s.deleteAccountData(ctx, tx, account.ID)
		}
		if err := lockHospital(ctx, tx, account.HospitalID); err != nil {
			return err
		}
		if err := s.deleteAccountData(ctx, tx, account.ID); err != nil {
			return err
		}
		if err := checkActiveAdminExists(ctx, tx, account.HospitalID); err != nil {
			return err
		}
		account.Active = false
		return s.announceRecordChange(ctx, tx, account)
	})
}

// deleteAccountData also covers the user account that accountID superseded.
func (s *Store) deleteAccountData(ctx context.Context, tx *transaction, accountID uuid.UUID) error {
	deletedIDs, err := queryRows(ctx, tx, listUUIDTargets,
		`UPDATE accounts SET deleted_at = $2, active = false WHERE id = $1 OR successor_id = $1 RETURNING id`,
		accountID, s.Now())
	if err != nil {
		return fmt.Errorf("mark account as deleted: %w", err)
	}
	for _, deletedID := range deletedIDs {
		if err := s.withdrawReports(ctx, tx, deletedID); err != nil {
			return err
		}
	}
	_, err = tx.Exec(ctx, `DELETE FROM media WHERE owner_id = ANY($1) AND attached_at IS NULL`, deletedIDs)
	if err != nil {
		return fmt.Errorf("delete unattached uploads: %w", err)
	}
	// This comes last: changing auth_subject blocks foreign key checks on the account, and a
	// transition makes such a check while it holds the issue lock that withdrawReports waits for.
	return s.eraseIdentity(ctx, tx, accountID)
}

// withdrawReports locks every report of reporterID, so that a concurrent transition to a final
// status either is visible here or sees the deletion.
func (s *Store) withdrawReports(ctx context.Context, tx *transaction, reporterID uuid.UUID) error {
	issues, err := queryRows(ctx, tx, listIssueTargets, `
		SELECT `+issueColumns+` FROM issues `+issueJoins+`
		WHERE issues.reporter_id = $1 ORDER BY issues.id FOR NO KEY UPDATE OF issues`, reporterID)
	if err != nil {
		return fmt.Errorf("lock reports: %w", err)
	}
	reporter := domain.Account{ID: reporterID, Role: domain.RoleUser}
	for _, issue := range issues {
		switch {
		case issue.Status == domain.StatusNew:
			cancellation := domain.Transition{UpdateID: uuid.New(), Action: domain.ActionCancel}
			_, err = s.applyTransition(ctx, tx, reporter, issue.ID, cancellation)
		case issue.Status.IsFinal():
			s.announceIssueEvent(tx, issue)
			err = s.eraseReportOfDeletedAccount(ctx, tx, issue)
		}
		if err != nil {
			return err
		}
	}
	return nil
}
