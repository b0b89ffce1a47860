package api

import (
	"net/http"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

const maxSearchLength = 100

var pageLimitRange = integerRange{minimum: 1, maximum: 100, defaultValue: 50}

func (s *server) listIssues(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	query := newQueryParser(r)
	filter, pageRequest := parseIssueFilter(query), parsePageRequest(query)
	if err := query.getError(); err != nil {
		return err
	}
	page, err := s.Store.ListIssues(r.Context(), caller.Account, filter, pageRequest)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, newIssueListResponse(page, caller.Account, s.Store.Now()))
}

func (s *server) listInbox(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	query := newQueryParser(r)
	pageRequest := parsePageRequest(query)
	if err := query.getError(); err != nil {
		return err
	}
	page, err := s.Store.ListInbox(r.Context(), caller.Account, pageRequest)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, newIssueListResponse(page, caller.Account, s.Store.Now()))
}

func (s *server) getIssueCounts(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	counts, err := s.Store.CountIssues(r.Context(), caller.Account)
	if err != nil {
		return err
	}
	response := contract.IssueCounts{
		New:               counts.New,
		Assigned:          counts.Assigned,
		InProgress:        counts.InProgress,
		WorkDone:          counts.WorkDone,
		Open:              counts.Open,
		Overdue:           counts.Overdue,
		NeedsReassignment: counts.NeedsReassignment,
	}
	if caller.Role == domain.RoleAdmin {
		response.Inbox = new(counts.New + counts.NeedsReassignment)
	} else {
		response.Resolved = &counts.Resolved
	}
	return writeJSON(w, http.StatusOK, response)
}

func parseIssueFilter(query *queryParser) domain.IssueFilter {
	filter := domain.IssueFilter{
		Statuses:   parseEnumList(query, "status", domain.Statuses),
		Category:   parseEnum(query, "category", domain.Categories),
		AreaID:     query.parseUUID("areaId"),
		AssigneeID: query.parseUUID("assigneeId"),
		From:       query.parseDate("from"),
		To:         query.parseDate("to"),
		Overdue:    query.parseBoolean("overdue"),
		Search:     query.parseText("search", maxSearchLength),
	}
	if filter.From != nil && filter.To != nil && filter.To.Before(*filter.From) {
		query.reasons["to"] = "must not be before from"
	}
	return filter
}

func parsePageRequest(query *queryParser) domain.PageRequest {
	return domain.PageRequest{
		Cursor: parseOptional(query, "cursor", "must be the nextCursor of a previous page", domain.ParseCursor),
		Limit:  query.parseInteger("limit", pageLimitRange),
	}
}
