package api

import (
	"net/http"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func (s *server) listStaff(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	query := newQueryParser(r)
	skill := parseEnum(query, "skill", domain.Categories)
	err := query.getError()
	if err != nil {
		return err
	}
	var members []domain.StaffMember
	if skill == "" {
		members, err = s.Store.ListStaff(r.Context(), caller.HospitalID)
	} else {
		members, err = s.Store.ListEligibleAssignees(r.Context(), caller.HospitalID, skill)
	}
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, contract.StaffList{Items: mapItems(members, newStaffResponse)})
}

func (s *server) createStaff(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	request, err := decodeBody[contract.StaffRequest](w, r)
	if err != nil {
		return err
	}
	record := domain.NewStaffRecord(caller.HospitalID, domain.StaffPatch{
		Email:       &request.Email,
		DisplayName: &request.DisplayName,
		Role:        &request.Role,
		Department:  request.Department,
		Skills:      request.Skills,
		Available:   request.Available,
		Active:      request.Active,
	})
	// The welcome e-mail uses this locale. The app replaces it at the first sign-in.
	record.Locale = caller.Locale
	if err := s.Store.CreateStaffMember(r.Context(), record); err != nil {
		return err
	}
	return writeJSON(w, http.StatusCreated, newStaffResponse(domain.StaffMember{Account: record}))
}

func (s *server) updateStaff(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	id, err := parsePathID(r)
	if err != nil {
		return err
	}
	request, err := decodeBody[contract.StaffPatch](w, r)
	if err != nil {
		return err
	}
	member, err := s.Store.UpdateStaffMember(r.Context(), caller.HospitalID, id, domain.StaffPatch{
		Email:       request.Email,
		DisplayName: request.DisplayName,
		Role:        request.Role,
		Department:  request.Department,
		Skills:      request.Skills,
		Available:   request.Available,
		Active:      request.Active,
	})
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, newStaffResponse(member))
}

func newStaffResponse(member domain.StaffMember) contract.StaffMember {
	return contract.StaffMember{
		ID:               member.ID,
		Email:            member.Email,
		DisplayName:      member.DisplayName,
		FirstName:        domain.ExtractFirstName(member.DisplayName),
		Role:             member.Role,
		Department:       omitZero(member.Department),
		Skills:           member.Skills,
		Available:        member.Available,
		Active:           member.Active,
		HasSignedIn:      member.HasSignedIn,
		OpenTaskCount:    member.OpenTaskCount,
		OverdueTaskCount: member.OverdueTaskCount,
	}
}
