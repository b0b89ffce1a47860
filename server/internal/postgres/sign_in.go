package postgres

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wardwell/server/internal/domain"
)

var (
	errUnknownState  = domain.NewFieldError(domain.CodeInvalidGrant, "state", "is unknown, used or expired")
	errUnknownCode   = domain.NewFieldError(domain.CodeInvalidGrant, "code", "is unknown, used or expired")
	errWrongVerifier = domain.NewFieldError(domain.CodeInvalidGrant, "codeVerifier", "does not match code_challenge")
)

// CreateSignInRequest stores request, so that any replica can receive the provider's response.
func (s *Store) CreateSignInRequest(ctx context.Context, request domain.SignInRequest) error {
	_, err := s.pool.Exec(ctx, `
		INSERT INTO sign_in_requests
			(state_hash, nonce, code_verifier, app_redirect_uri, app_state, app_code_challenge, expires_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7)`,
		hashSecret(request.State), request.Nonce, request.CodeVerifier, request.AppRedirectURI,
		request.AppState, request.AppCodeChallenge, s.Now().Add(domain.SignInRequestLifetime))
	if err != nil {
		return fmt.Errorf("insert sign-in request: %w", err)
	}
	return nil
}

// ConsumeSignInRequest deletes and returns the unexpired request with state.
func (s *Store) ConsumeSignInRequest(ctx context.Context, state string) (domain.SignInRequest, error) {
	request := domain.SignInRequest{State: state}
	err := s.pool.QueryRow(ctx, `
		DELETE FROM sign_in_requests WHERE state_hash = $1 AND expires_at >= $2
		RETURNING nonce, code_verifier, app_redirect_uri, app_state, app_code_challenge`,
		hashSecret(state), s.Now(),
	).Scan(&request.Nonce, &request.CodeVerifier, &request.AppRedirectURI, &request.AppState, &request.AppCodeChallenge)
	if errors.Is(err, pgx.ErrNoRows) {
		return domain.SignInRequest{}, errUnknownState
	}
	if err != nil {
		return domain.SignInRequest{}, fmt.Errorf("delete sign-in request: %w", err)
	}
	return request, nil
}

// CreateSignInCode returns a single-use code for accountID that is bound to codeChallenge.
func (s *Store) CreateSignInCode(ctx context.Context, accountID uuid.UUID, codeChallenge string) (string, error) {
	code := rand.Text()
	_, err := s.pool.Exec(ctx,
		`INSERT INTO sign_in_codes (code_hash, account_id, code_challenge, expires_at) VALUES ($1, $2, $3, $4)`,
		hashSecret(code), accountID, codeChallenge, s.Now().Add(domain.SignInCodeLifetime))
	if err != nil {
		return "", fmt.Errorf("insert sign-in code: %w", err)
	}
	return code, nil
}

// ConsumeSignInCode deletes the unexpired code and returns its account. A wrong codeChallenge also
// uses the code up.
func (s *Store) ConsumeSignInCode(ctx context.Context, code, codeChallenge string) (domain.Account, error) {
	var accountID uuid.UUID
	var expectedChallenge string
	err := s.pool.QueryRow(ctx, `
		DELETE FROM sign_in_codes WHERE code_hash = $1 AND expires_at >= $2
		RETURNING account_id, code_challenge`,
		hashSecret(code), s.Now(),
	).Scan(&accountID, &expectedChallenge)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return domain.Account{}, errUnknownCode
	case err != nil:
		return domain.Account{}, fmt.Errorf("delete sign-in code: %w", err)
	case codeChallenge != expectedChallenge:
		return domain.Account{}, errWrongVerifier
	default:
		return getAccount(ctx, s.pool, accountID)
	}
}

// hashSecret keeps a copy of the database from revealing usable states and codes.
func hashSecret(secret string) []byte {
	hash := sha256.Sum256([]byte(secret))
	return hash[:]
}
