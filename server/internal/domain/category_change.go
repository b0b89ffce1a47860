package domain

import (
	"time"

	"github.com/google/uuid"
)

// CategoryChange is an admin's request to correct an issue's category.
type CategoryChange struct {
	Category        Category
	ExpectedVersion *int
}

// CanChangeCategory reports whether actor may correct the issue's category.
func CanChangeCategory(actor Account, issue Issue) bool {
	return checkCategoryChange(actor, issue, nil) == nil
}

// ApplyCategoryChange returns the issue with the corrected category.
func ApplyCategoryChange(actor Account, issue Issue, request CategoryChange, now time.Time) (IssueChange, error) {
	if err := checkCategoryChange(actor, issue, request.ExpectedVersion); err != nil {
		return IssueChange{}, err
	}
	update := newUpdate(uuid.New(), UpdateCategoryChanged, actor, now)
	update.PreviousCategory = issue.Category
	update.Category = request.Category
	issue.Category = request.Category
	issue.Version++
	return IssueChange{Issue: issue, Update: update, PreviousStatus: issue.Status}, nil
}

func checkCategoryChange(actor Account, issue Issue, expectedVersion *int) error {
	if actor.Role != RoleAdmin || !CanViewIssue(actor, issue) {
		return ErrOutOfScope
	}
	if err := checkVersion(issue, expectedVersion); err != nil {
		return err
	}
	if issue.Status.IsFinal() {
		return NewError(CodeIllegalTransition, "category cannot change in status %q", issue.Status)
	}
	return nil
}
