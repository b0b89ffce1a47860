package seed

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/media"
)

// Older issues have no pictures, which keeps the first start short.
const maxIllustratedAge = 4 * day

type illustrationKey struct {
	fileName string
	isFixed  bool
}

func (s *seeder) createIssue(ctx context.Context, planned scenario) error {
	s.currentTime = s.endTime.Add(-planned.age)
	reporter := s.accountsByEmail[planned.reporter]
	issueID := uuid.New()
	mediaIDs, err := s.uploadIllustration(ctx, planned, issueID, reporter)
	if err != nil {
		return err
	}
	issue, err := s.store.CreateIssue(ctx, reporter, domain.Report{
		ID:          issueID,
		AreaID:      s.areaIDsByName[planned.areaName],
		Category:    planned.problem.category,
		Description: planned.problem.description,
		RoomLabel:   planned.roomLabel,
		MediaIDs:    mediaIDs,
	})
	if err != nil {
		return err
	}
	for index, action := range planned.actions {
		if action == domain.ActionNote && planned.problem.progressNote == "" {
			continue
		}
		s.advanceClock(len(planned.actions) - index)
		if issue, err = s.applyAction(ctx, planned, issue.Issue, action); err != nil {
			return fmt.Errorf("apply action %s: %w", action, err)
		}
	}
	return nil
}

// advanceClock leaves time for the remaining actions before endTime. An occasional long delay in
// the history makes some issues overdue, so that the statistics are not perfect.
func (s *seeder) advanceClock(remainingActionCount int) {
	remainingTime := s.endTime.Sub(s.currentTime)
	delay := pickDuration(s.random, 5*time.Minute, 45*time.Minute)
	if remainingTime > 2*day && s.random.IntN(10) == 0 {
		delay = pickDuration(s.random, 2*time.Hour, 4*time.Hour)
	}
	s.currentTime = s.currentTime.Add(min(delay, remainingTime/time.Duration(remainingActionCount+1)))
}

func (s *seeder) applyAction(
	ctx context.Context, planned scenario, issue domain.Issue, action domain.Action,
) (domain.IssueDetail, error) {
	transition := domain.Transition{UpdateID: uuid.New(), Action: action, ExpectedVersion: &issue.Version}
	actor, assignee := s.accountsByEmail[admin], s.accountsByEmail[planned.assignee]
	switch action {
	case domain.ActionAssign:
		transition.AssigneeID = &assignee.ID
	case domain.ActionStart:
		actor = assignee
	case domain.ActionNote:
		actor, transition.Note = assignee, planned.problem.progressNote
	case domain.ActionWorkDone:
		mediaIDs, err := s.uploadIllustration(ctx, planned, issue.ID, assignee)
		if err != nil {
			return domain.IssueDetail{}, err
		}
		actor, transition.Note, transition.MediaIDs = assignee, planned.problem.workDoneNote, mediaIDs
	case domain.ActionSendBack:
		transition.Note = "The problem is still there. Please have another look."
	case domain.ActionReject:
		transition.Note = "This has already been reported, and someone is dealing with it."
	case domain.ActionCancel:
		actor = s.accountsByEmail[planned.reporter]
	case domain.ActionResolve:
	}
	return s.store.TransitionIssue(ctx, actor, issue.ID, transition)
}

// uploadIllustration uploads the scenario's picture, if it has one: the problem for the reporter,
// and the result of the work for staff.
func (s *seeder) uploadIllustration(
	ctx context.Context, planned scenario, issueID uuid.UUID, owner domain.Account,
) ([]uuid.UUID, error) {
	if planned.problem.illustration == "" || planned.age > maxIllustratedAge {
		return nil, nil
	}
	key := illustrationKey{fileName: planned.problem.illustration, isFixed: owner.Role == domain.RoleStaff}
	if s.illustrations[key] == nil {
		content, err := renderIllustration(key.fileName, key.isFixed)
		if err != nil {
			return nil, err
		}
		s.illustrations[key] = content
	}
	upload := media.Upload{ID: uuid.New(), IssueID: issueID, Owner: owner}
	if _, err := s.mediaService.SaveFile(ctx, upload, bytes.NewReader(s.illustrations[key])); err != nil {
		return nil, fmt.Errorf("upload %s: %w", key.fileName, err)
	}
	return []uuid.UUID{upload.ID}, nil
}
