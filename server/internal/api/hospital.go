package api

import (
	"net/http"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func (s *server) listHospitals(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	hospitals, err := s.Store.ListHospitals(r.Context(), caller.ID)
	if err != nil {
		return err
	}
	items := mapItems(hospitals, func(hospital domain.Hospital) contract.Hospital { return contract.Hospital(hospital) })
	return writeJSON(w, http.StatusOK, contract.HospitalList{Items: items})
}
