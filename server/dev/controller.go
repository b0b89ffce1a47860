package main

import (
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"

	"wardwell/server/dev/oidcprovider"
	"wardwell/server/internal/app"
	"wardwell/server/internal/auth"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgres"
)

type jsonObject map[string]any

// controller handles the routes with which end-to-end tests arrange data and observe deliveries.
type controller struct {
	store       *postgres.Store
	tokenSigner *auth.TokenSigner
	provider    *oidcprovider.Provider
	pushes      *pushRecorder
	mail        *mailRecorder
}

func (c *controller) createHospital(r *http.Request) (jsonObject, error) {
	request := app.HospitalRequest{AdminName: domain.DefaultAdminName}
	if err := decodeControlBody(r, &request); err != nil {
		return nil, err
	}
	hospital, err := app.CreateHospital(r.Context(), c.store, request)
	return jsonObject{"id": hospital.ID}, err
}

func (c *controller) createSession(r *http.Request) (jsonObject, error) {
	var login oidcprovider.Account
	if err := decodeControlBody(r, &login); err != nil {
		return nil, err
	}
	if login.Email == "" {
		return nil, domain.NewFieldError(domain.CodeValidationFailed, "email", "is required")
	}
	account, err := c.store.ResolveAccount(r.Context(), c.provider.BuildIdentity(login.Email, login.Name))
	if err != nil {
		return nil, err
	}
	session, err := c.store.CreateSession(r.Context(), account)
	if err != nil {
		return nil, err
	}
	token, err := c.tokenSigner.SignToken(session)
	return jsonObject{"token": token}, err
}

func (c *controller) backdateIssue(r *http.Request) (jsonObject, error) {
	var body struct {
		Seconds int `json:"seconds"`
	}
	if err := decodeControlBody(r, &body); err != nil {
		return nil, err
	}
	issueID, err := uuid.Parse(r.PathValue("id"))
	if err != nil {
		return nil, domain.NewFieldError(domain.CodeValidationFailed, "id", "must be a UUID")
	}
	result, err := c.store.Pool().Exec(r.Context(), `
		WITH shifted_updates AS (
			UPDATE updates SET created_at = created_at - $2::interval WHERE issue_id = $1
		)
		UPDATE issues SET
			created_at = created_at - $2::interval,
			first_assigned_at = first_assigned_at - $2::interval,
			assigned_at = assigned_at - $2::interval,
			work_done_at = work_done_at - $2::interval,
			resolved_at = resolved_at - $2::interval,
			due_at = due_at - $2::interval
		WHERE id = $1`,
		issueID, time.Duration(body.Seconds)*time.Second)
	if err != nil {
		return nil, fmt.Errorf("backdate issue: %w", err)
	}
	if result.RowsAffected() == 0 {
		return nil, domain.NewError(domain.CodeNotFound, "issue %s does not exist", issueID)
	}
	return jsonObject{}, nil
}

func (c *controller) listPushes(*http.Request) (jsonObject, error) {
	return jsonObject{"items": c.pushes.listItems()}, nil
}

func (c *controller) listMail(*http.Request) (jsonObject, error) {
	return jsonObject{"items": c.mail.listItems()}, nil
}
