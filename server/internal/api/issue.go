package api

import (
	"net/http"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func (s *server) createIssue(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	request, err := decodeBody[contract.IssueRequest](w, r)
	if err != nil {
		return err
	}
	if (request.AreaID == nil) == (request.QRToken == nil) {
		return domain.NewFieldError(domain.CodeValidationFailed, "areaId", "or qrToken is required, but not both")
	}
	detail, err := s.Store.CreateIssue(r.Context(), caller.Account, domain.Report{
		ID:          request.ID,
		AreaID:      getOrZero(request.AreaID),
		QRToken:     getOrZero(request.QRToken),
		Category:    request.Category,
		Description: request.Description,
		RoomLabel:   getOrZero(request.RoomLabel),
		MediaIDs:    getOrZero(request.MediaIDs),
	})
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusCreated, newIssueDetailResponse(detail, caller.Account, s.Store.Now()))
}

func (s *server) getIssue(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	id, err := parsePathID(r)
	if err != nil {
		return err
	}
	detail, err := s.Store.GetIssueDetail(r.Context(), caller.Account, id)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, newIssueDetailResponse(detail, caller.Account, s.Store.Now()))
}

func (s *server) updateIssue(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	id, err := parsePathID(r)
	if err != nil {
		return err
	}
	request, err := decodeBody[contract.IssuePatch](w, r)
	if err != nil {
		return err
	}
	detail, err := s.Store.ChangeIssueCategory(r.Context(), caller.Account, id, domain.CategoryChange(request))
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, newIssueDetailResponse(detail, caller.Account, s.Store.Now()))
}

func (s *server) transitionIssue(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	id, err := parsePathID(r)
	if err != nil {
		return err
	}
	request, err := decodeBody[contract.TransitionRequest](w, r)
	if err != nil {
		return err
	}
	detail, err := s.Store.TransitionIssue(r.Context(), caller.Account, id, domain.Transition{
		UpdateID:        request.UpdateID,
		Action:          request.Action,
		AssigneeID:      request.AssigneeID,
		ExpectedVersion: request.ExpectedVersion,
		Note:            getOrZero(request.Note),
		MediaIDs:        getOrZero(request.MediaIDs),
	})
	if err != nil {
		return err
	}
	if detail.IsErased() {
		s.deleteRemovedFiles(r.Context())
	}
	return writeJSON(w, http.StatusOK, newIssueDetailResponse(detail, caller.Account, s.Store.Now()))
}
