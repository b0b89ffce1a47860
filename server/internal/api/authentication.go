package api

import (
	"net/http"
	"strings"

	"wardwell/server/internal/auth"
	"wardwell/server/internal/domain"
)

// AuthDependencies is what the sign-in and account routes need.
type AuthDependencies struct {
	TokenSigner *auth.TokenSigner
	OIDCClient  *auth.OIDCClient
	// AppRedirectURIs lists the exact values that redirect_uri may have.
	AppRedirectURIs []string
	AppDownloadURL  string
}

// authenticateRequest reads the session and its account on every request, so that sign-out,
// deactivation and role changes apply at once.
func (s *server) authenticateRequest(r *http.Request) (domain.Caller, error) {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return domain.Caller{}, domain.ErrUnauthenticated
	}
	session, err := s.Auth.TokenSigner.ParseToken(token)
	if err != nil {
		return domain.Caller{}, domain.ErrUnauthenticated
	}
	account, err := s.Store.GetSessionAccount(r.Context(), session)
	if err != nil {
		return domain.Caller{}, err
	}
	return domain.Caller{Account: account, SessionID: session.ID}, nil
}
