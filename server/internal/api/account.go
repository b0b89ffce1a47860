package api

import (
	"net/http"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

func (s *server) getAccount(w http.ResponseWriter, _ *http.Request, caller domain.Caller) error {
	return writeJSON(w, http.StatusOK, s.buildAccountResponse(caller.Account))
}

func (s *server) updateAccount(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	body, err := decodeBody[contract.AccountPatch](w, r)
	if err != nil {
		return err
	}
	if body.Available != nil && caller.Role != domain.RoleStaff {
		return domain.NewFieldError(domain.CodeValidationFailed, "available", "can be set only by the role staff")
	}
	account, err := s.Store.UpdateAccount(r.Context(), caller, domain.AccountPatch{
		NotificationsEnabled: body.NotificationsEnabled,
		PushID:               body.PushID,
		Locale:               body.Locale,
		Available:            body.Available,
	})
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, s.buildAccountResponse(account))
}

func (s *server) deleteAccount(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	if err := s.Store.DeleteAccount(r.Context(), caller.Account); err != nil {
		return err
	}
	s.deleteRemovedFiles(r.Context())
	w.WriteHeader(http.StatusNoContent)
	return nil
}

func (s *server) buildAccountResponse(account domain.Account) contract.Account {
	response := contract.Account{
		ID:                   account.ID,
		Email:                account.Email,
		DisplayName:          account.DisplayName,
		Role:                 account.Role,
		Department:           omitZero(account.Department),
		Skills:               account.Skills,
		Available:            account.Available,
		NotificationsEnabled: account.NotificationsEnabled,
		PushID:               omitZero(account.PushID),
		Locale:               account.Locale,
		HospitalID:           omitZero(account.HospitalID),
		HospitalName:         omitZero(account.HospitalName),
		HospitalTimeZone:     omitZero(account.HospitalTimeZone),
	}
	if account.Role == domain.RoleAdmin {
		response.AppDownloadURL = omitZero(s.Auth.AppDownloadURL)
	}
	return response
}
