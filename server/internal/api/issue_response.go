package api

import (
	"time"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

// These conversions enforce the privacy rules. No response identifies the reporter, and a user
// receives only an assignee's first name and an author's role.

func newIssueResponse(issue domain.Issue, viewer domain.Account, now time.Time) contract.Issue {
	response := contract.Issue{
		ID:                issue.ID,
		IssueNumber:       issue.IssueNumber,
		AreaID:            issue.AreaID,
		AreaName:          issue.AreaName,
		AreaFloor:         omitZero(issue.AreaFloor),
		Category:          issue.Category,
		Description:       issue.Description,
		RoomLabel:         omitZero(issue.RoomLabel),
		Status:            issue.Status,
		Version:           issue.Version,
		AssigneeFirstName: omitZero(domain.ExtractFirstName(issue.AssigneeName)),
		CreatedAt:         issue.CreatedAt,
		AssignedAt:        issue.AssignedAt,
		WorkDoneAt:        issue.WorkDoneAt,
		ResolvedAt:        issue.ResolvedAt,
		RejectReason:      omitZero(issue.RejectReason),
		DueAt:             issue.DueAt,
		Overdue:           issue.IsOverdue(now),
		NeedsReassignment: issue.NeedsReassignment(),
		AllowedActions:    domain.ListAllowedActions(viewer, issue),
	}
	if viewer.Role != domain.RoleUser {
		response.AssigneeID = issue.AssigneeID
		response.AssigneeName = omitZero(issue.AssigneeName)
		response.AssigneeDepartment = omitZero(issue.AssigneeDepartment)
	}
	return response
}

func newIssueDetailResponse(detail domain.IssueDetail, viewer domain.Account, now time.Time) contract.IssueDetail {
	return contract.IssueDetail{
		Issue:             newIssueResponse(detail.Issue, viewer, now),
		CanChangeCategory: domain.CanChangeCategory(viewer, detail.Issue),
		Updates: mapItems(detail.Updates, func(update domain.Update) contract.Update {
			return newUpdateResponse(update, viewer.Role)
		}),
		Media: mapItems(detail.Media, newAttachmentResponse),
	}
}

func newIssueListResponse(page domain.IssuePage, viewer domain.Account, now time.Time) contract.IssueList {
	response := contract.IssueList{
		Items: mapItems(page.Issues, func(issue domain.Issue) contract.Issue {
			return newIssueResponse(issue, viewer, now)
		}),
	}
	if page.NextCursor != nil {
		response.NextCursor = new(page.NextCursor.String())
	}
	return response
}

func newUpdateResponse(update domain.Update, viewerRole domain.Role) contract.Update {
	response := contract.Update{
		ID:                update.ID,
		Kind:              update.Kind,
		Note:              omitZero(update.Note),
		AuthorRole:        update.AuthorRole,
		AssigneeFirstName: omitZero(domain.ExtractFirstName(update.AssigneeName)),
		Category:          omitZero(update.Category),
		PreviousCategory:  omitZero(update.PreviousCategory),
		CreatedAt:         update.CreatedAt,
	}
	if viewerRole != domain.RoleUser && update.AuthorRole != domain.RoleUser {
		response.AuthorName = omitZero(update.AuthorName)
		response.AssigneeID = update.AssigneeID
	}
	return response
}

func newAttachmentResponse(attachment domain.Media) contract.Media {
	return contract.Media{
		ID:          attachment.ID,
		UpdateID:    attachment.UpdateID,
		Type:        attachment.Type,
		Bytes:       attachment.Bytes,
		DurationSec: attachment.DurationSec,
		CreatedAt:   attachment.CreatedAt,
		RemovedAt:   attachment.RemovedAt,
	}
}
