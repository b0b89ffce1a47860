package api

import (
	"cmp"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func (s *server) listAreas(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	query := newQueryParser(r)
	hospitalID := cmp.Or(getOrZero(query.parseUUID("hospitalId")), caller.HospitalID)
	if err := query.getError(); err != nil {
		return err
	}
	if hospitalID == uuid.Nil {
		return domain.NewFieldError(domain.CodeValidationFailed, "hospitalId", "is required for an unlinked account")
	}
	areas, err := s.Store.ListAreas(r.Context(), caller.Account, hospitalID)
	if err != nil {
		return err
	}
	items := mapItems(areas, func(area domain.Area) contract.Area { return newAreaResponse(area, caller.Role) })
	return writeJSON(w, http.StatusOK, contract.AreaList{Items: items})
}

func (s *server) getAreaByToken(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	qrToken := chi.URLParam(r, "qrToken")
	if !domain.QRTokenPattern.MatchString(qrToken) {
		return domain.ErrAreaNotFound
	}
	area, err := s.Store.ResolveQRToken(r.Context(), caller.Account, qrToken)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, newAreaResponse(area, caller.Role))
}

func (s *server) createArea(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	request, err := decodeBody[contract.AreaRequest](w, r)
	if err != nil {
		return err
	}
	area := domain.NewArea(caller.HospitalID, request.Name, getOrZero(request.Floor))
	area = domain.ApplyAreaPatch(area, domain.AreaPatch{Active: request.Active})
	if err := s.Store.CreateArea(r.Context(), area); err != nil {
		return err
	}
	return writeJSON(w, http.StatusCreated, newAreaResponse(area, caller.Role))
}

func (s *server) updateArea(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	id, err := parsePathID(r)
	if err != nil {
		return err
	}
	request, err := decodeBody[contract.AreaPatch](w, r)
	if err != nil {
		return err
	}
	patch := domain.AreaPatch{Name: request.Name, Floor: request.Floor, Active: request.Active}
	area, err := s.Store.UpdateArea(r.Context(), caller.HospitalID, id, patch)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, newAreaResponse(area, caller.Role))
}

func newAreaResponse(area domain.Area, viewerRole domain.Role) contract.Area {
	response := contract.Area{
		ID:         area.ID,
		HospitalID: area.HospitalID,
		Name:       area.Name,
		Floor:      omitZero(area.Floor),
		Active:     area.Active,
	}
	if viewerRole == domain.RoleAdmin {
		response.QRToken = &area.QRToken
	}
	return response
}
