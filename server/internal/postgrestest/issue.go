package postgrestest

import (
	"cmp"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/domain"
)

var actionsByTargetStatus = map[domain.Status][]domain.Action{
	domain.StatusNew:        {},
	domain.StatusAssigned:   {domain.ActionAssign},
	domain.StatusInProgress: {domain.ActionAssign, domain.ActionStart},
	domain.StatusWorkDone:   {domain.ActionAssign, domain.ActionStart, domain.ActionWorkDone},
	domain.StatusResolved:   {domain.ActionAssign, domain.ActionStart, domain.ActionWorkDone, domain.ActionResolve},
	domain.StatusRejected:   {domain.ActionReject},
	domain.StatusCancelled:  {domain.ActionCancel},
}

// CreateIssue reports an issue as Reporter. A zero field of the report gets a default.
func (f *Fixture) CreateIssue(report domain.Report) domain.IssueDetail {
	f.t.Helper()
	report.ID = cmp.Or(report.ID, uuid.New())
	report.AreaID = cmp.Or(report.AreaID, f.Area.ID)
	report.Category = cmp.Or(report.Category, domain.CategoryCleaning)
	report.Description = cmp.Or(report.Description, "There is a spill on the floor.")
	issue, err := f.Store.CreateIssue(f.t.Context(), f.Reporter, report)
	require.NoError(f.t, err)
	return issue
}

// CreateIssueInStatus reports an issue and applies the actions that lead to the status.
func (f *Fixture) CreateIssueInStatus(status domain.Status) domain.IssueDetail {
	f.t.Helper()
	issue := f.CreateIssue(domain.Report{})
	for _, action := range actionsByTargetStatus[status] {
		issue = f.ApplyAction(issue, action)
	}
	return issue
}

// ApplyAction applies the action as Admin, Staff or Reporter, whichever it belongs to. It assigns
// to Staff.
func (f *Fixture) ApplyAction(issue domain.IssueDetail, action domain.Action) domain.IssueDetail {
	f.t.Helper()
	switch action {
	case domain.ActionAssign:
		return f.AssignIssue(issue, f.Staff)
	case domain.ActionStart:
		return f.applyTransition(f.Staff, issue, domain.Transition{Action: action})
	case domain.ActionNote, domain.ActionWorkDone:
		return f.applyTransition(f.Staff, issue, domain.Transition{Action: action, Note: "Mopped and dried."})
	case domain.ActionSendBack, domain.ActionReject:
		return f.applyTransition(f.Admin, issue, domain.Transition{Action: action, Note: "Please check again."})
	case domain.ActionCancel:
		return f.applyTransition(f.Reporter, issue, domain.Transition{Action: action})
	default:
		return f.applyTransition(f.Admin, issue, domain.Transition{Action: action})
	}
}

// AssignIssue assigns the issue as Admin.
func (f *Fixture) AssignIssue(issue domain.IssueDetail, assignee domain.Account) domain.IssueDetail {
	f.t.Helper()
	transition := domain.Transition{Action: domain.ActionAssign, AssigneeID: &assignee.ID, ExpectedVersion: &issue.Version}
	return f.applyTransition(f.Admin, issue, transition)
}

// CreateUpload inserts an unattached media row, without a file, and returns its id.
func (f *Fixture) CreateUpload(owner domain.Account, issueID uuid.UUID, mediaType domain.MediaType) uuid.UUID {
	f.t.Helper()
	id := uuid.New()
	contentType := "image/jpeg"
	if mediaType == domain.MediaVideo {
		contentType = "video/mp4"
	}
	f.ExecSQL(`
		INSERT INTO media (id, issue_id, owner_id, type, content_type, object_key, bytes, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, 1024, $7)`,
		id, issueID, owner.ID, mediaType, contentType, id.String(), f.Clock.Now())
	return id
}

func (f *Fixture) applyTransition(
	actor domain.Account, issue domain.IssueDetail, transition domain.Transition,
) domain.IssueDetail {
	f.t.Helper()
	transition.UpdateID = uuid.New()
	issue, err := f.Store.TransitionIssue(f.t.Context(), actor, issue.ID, transition)
	require.NoError(f.t, err)
	return issue
}
