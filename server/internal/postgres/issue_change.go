package postgres

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

// TransitionIssue applies a transition and returns the issue. If the actor has already applied it
// with the same UpdateID, it writes nothing.
func (s *Store) TransitionIssue(
	ctx context.Context, actor domain.Account, issueID uuid.UUID, transition domain.Transition,
) (domain.IssueDetail, error) {
	var detail domain.IssueDetail
	err := s.runInTransaction(ctx, func(tx *transaction) (err error) {
		detail, err = s.applyTransition(ctx, tx, actor, issueID, transition)
		return err
	})
	return detail, err
}

// applyTransition is TransitionIssue inside an existing transaction.
func (s *Store) applyTransition(
	ctx context.Context, tx *transaction, actor domain.Account, issueID uuid.UUID, transition domain.Transition,
) (domain.IssueDetail, error) {
	detail, err := lockIssueDetail(ctx, tx, issueID)
	if err != nil {
		return domain.IssueDetail{}, err
	}
	if domain.IsReplay(actor, detail, transition) {
		return detail, nil
	}
	change, err := domain.ApplyTransition(actor, detail.Issue, transition, s.Now())
	if err != nil {
		return domain.IssueDetail{}, err
	}
	if transition.Action == domain.ActionAssign {
		if err := checkAssignee(ctx, tx, detail.Issue, *transition.AssigneeID); err != nil {
			return domain.IssueDetail{}, err
		}
	}
	return s.saveIssueChange(ctx, tx, change, transition.MediaIDs)
}

// checkAssignee refuses an unknown id in the same way as another hospital's account.
//
// It locks the account before a foreign key check does. A first sign-in or a deletion waits for
// such a check while it holds the lock that setting last_assigned_at needs, which would deadlock.
func checkAssignee(ctx context.Context, tx *transaction, issue domain.Issue, assigneeID uuid.UUID) error {
	candidate, _, err := lockFirstAccount(ctx, tx,
		`WHERE`+staffRecordCondition+`AND accounts.id = $2`, issue.HospitalID, assigneeID)
	if err != nil {
		return err
	}
	return domain.CheckAssignee(issue, candidate)
}

// ChangeIssueCategory corrects an issue's category and returns the issue. If the category is
// unchanged, it writes nothing.
func (s *Store) ChangeIssueCategory(
	ctx context.Context, actor domain.Account, issueID uuid.UUID, request domain.CategoryChange,
) (domain.IssueDetail, error) {
	var detail domain.IssueDetail
	err := s.runInTransaction(ctx, func(tx *transaction) (err error) {
		if detail, err = lockIssueDetail(ctx, tx, issueID); err != nil {
			return err
		}
		change, err := domain.ApplyCategoryChange(actor, detail.Issue, request, s.Now())
		if err != nil || request.Category == detail.Category {
			return err
		}
		detail, err = s.saveIssueChange(ctx, tx, change, nil)
		return err
	})
	return detail, err
}

// saveIssueChange writes a change to a locked issue, with its media links and notifications, and
// returns the issue as stored.
func (s *Store) saveIssueChange(
	ctx context.Context, tx *transaction, change domain.IssueChange, mediaIDs []uuid.UUID,
) (domain.IssueDetail, error) {
	if err := updateIssue(ctx, tx, change); err != nil {
		return domain.IssueDetail{}, err
	}
	if _, err := attachMedia(ctx, tx, change, mediaIDs); err != nil {
		return domain.IssueDetail{}, err
	}
	if change.Issue.Status.IsFinal() {
		if err := s.eraseReportOfDeletedAccount(ctx, tx, change.Issue); err != nil {
			return domain.IssueDetail{}, err
		}
	}
	detail, err := readIssueDetail(ctx, tx, &pgx.Batch{}, change.Issue.ID)
	if err != nil {
		return domain.IssueDetail{}, err
	}
	change.Issue = detail.Issue
	return detail, s.announceIssueChange(ctx, tx, change)
}

func updateIssue(ctx context.Context, tx *transaction, change domain.IssueChange) error {
	const statement = `
		UPDATE issues
		SET category = $2, status = $3, version = $4, assignee_id = $5, reject_reason = $6,
			first_assigned_at = $7, assigned_at = $8, work_done_at = $9, resolved_at = $10,
			due_at = $11, was_overdue = $12
		WHERE id = $1`
	issue, update := change.Issue, change.Update
	var batch pgx.Batch
	batch.Queue(statement, issue.ID, issue.Category, issue.Status, issue.Version, issue.AssigneeID, issue.RejectReason,
		issue.FirstAssignedAt, issue.AssignedAt, issue.WorkDoneAt, issue.ResolvedAt, issue.DueAt, issue.WasOverdue)
	queueUpdateInsert(&batch, issue.ID, update)
	if update.Kind == domain.UpdateAssigned {
		batch.Queue(`UPDATE accounts SET last_assigned_at = $2 WHERE id = $1`, update.AssigneeID, update.CreatedAt)
	}

	err := tx.SendBatch(ctx, &batch).Close()
	if isUniqueViolation(err, "updates_pkey") {
		return domain.NewFieldError(domain.CodeIDConflict, "updateId", "is already used by another update")
	}
	if err != nil {
		return fmt.Errorf("update issue: %w", err)
	}
	return nil
}
