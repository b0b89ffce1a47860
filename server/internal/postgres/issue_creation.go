package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

// CreateIssue stores a report. If the reporter already has an issue with the report's id, it
// returns that issue and writes nothing.
func (s *Store) CreateIssue(
	ctx context.Context, reporter domain.Account, report domain.Report,
) (domain.IssueDetail, error) {
	var detail domain.IssueDetail
	err := s.runInTransaction(ctx, func(tx *transaction) (err error) {
		detail, err = s.insertReport(ctx, tx, reporter, report)
		return err
	})
	if _, isRefusal := errors.AsType[*domain.Error](err); !isRefusal {
		return detail, err
	}
	// A repeated request is always refused, if only for its id. Looking for the first result here
	// saves every first request a query.
	existing, lookupErr := s.GetIssueDetail(ctx, reporter, report.ID)
	if errors.Is(lookupErr, domain.ErrOutOfScope) {
		return domain.IssueDetail{}, err
	}
	return existing, lookupErr
}

func (s *Store) insertReport(
	ctx context.Context, tx *transaction, reporter domain.Account, report domain.Report,
) (domain.IssueDetail, error) {
	area, err := findActiveArea(ctx, tx, report.AreaID, report.QRToken)
	if err != nil {
		return domain.IssueDetail{}, err
	}
	if err := linkAccountToHospital(ctx, tx, reporter.ID, area.HospitalID); err != nil {
		return domain.IssueDetail{}, err
	}
	change := domain.NewIssue(report, reporter, area, s.Now())
	if change.Issue.IssueNumber, err = insertIssue(ctx, tx, change); err != nil {
		return domain.IssueDetail{}, err
	}
	photos, err := attachMedia(ctx, tx, change, report.MediaIDs)
	if err != nil {
		return domain.IssueDetail{}, err
	}
	detail := domain.IssueDetail{Issue: change.Issue, Updates: []domain.Update{change.Update}, Media: photos}
	return detail, s.announceIssueChange(ctx, tx, change)
}

func insertIssue(ctx context.Context, tx *transaction, change domain.IssueChange) (issueNumber int, err error) {
	// NOT EXISTS keeps a repeated request from using up an issue number.
	const statement = `
		INSERT INTO issues (id, hospital_id, issue_number, area_id, reporter_id, category, status,
			version, description, room_label, created_at, due_at)
		SELECT $1, $2, allocate_issue_number($2), $3, $4, $5, $6, $7, $8, $9, $10, $11
		WHERE NOT EXISTS (SELECT FROM issues WHERE id = $1)
		RETURNING issue_number`
	issue := change.Issue
	var batch pgx.Batch
	batch.Queue(statement, issue.ID, issue.HospitalID, issue.AreaID, issue.ReporterID, issue.Category, issue.Status,
		issue.Version, issue.Description, issue.RoomLabel, issue.CreatedAt, issue.DueAt,
	).QueryRow(func(row pgx.Row) error { return row.Scan(&issueNumber) })
	queueUpdateInsert(&batch, issue.ID, change.Update)

	err = tx.SendBatch(ctx, &batch).Close()
	if errors.Is(err, pgx.ErrNoRows) || isUniqueViolation(err, "issues_pkey") {
		return 0, domain.NewFieldError(domain.CodeIDConflict, "id", "is already used by another report")
	}
	if err != nil {
		return 0, fmt.Errorf("insert issue: %w", err)
	}
	return issueNumber, nil
}
