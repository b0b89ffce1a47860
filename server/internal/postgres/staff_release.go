package postgres

import (
	"context"
	"fmt"

	"wardwell/server/internal/domain"
)

// ClaimSelector selects claimed staff records. Exactly one field is set.
type ClaimSelector struct {
	// Issuer is the provider through which the records were claimed.
	Issuer string
	Email  string
}

// ReleaseStaffRecords unbinds staff and admin records from their identities and ends their
// sessions. The next sign-in with a record's verified e-mail address claims it again.
func (s *Store) ReleaseStaffRecords(ctx context.Context, selector ClaimSelector) (recordCount int, err error) {
	const statement = `
		UPDATE accounts SET auth_subject = NULL
		WHERE role <> 'user' AND auth_subject IS NOT NULL AND (starts_with(auth_subject, $1) OR email = $2)
		RETURNING id`
	subjectPrefix := domain.Identity{Issuer: selector.Issuer}.AuthSubject()

	err = s.runInTransaction(ctx, func(tx *transaction) error {
		ids, err := queryRows(ctx, tx, listUUIDTargets, statement, subjectPrefix, domain.NormalizeEmail(selector.Email))
		if err != nil {
			return fmt.Errorf("release staff records: %w", err)
		}
		recordCount = len(ids)
		for _, id := range ids {
			if err := s.endAllSessions(ctx, tx, id); err != nil {
				return err
			}
		}
		return nil
	})
	return recordCount, err
}
