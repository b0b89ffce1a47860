package domain

import (
	"time"

	"github.com/google/uuid"
)

// Lifetimes of sessions and of the two intermediate states of a sign-in.
const (
	userSessionLifetime   = 30 * 24 * time.Hour
	staffSessionLifetime  = 7 * 24 * time.Hour
	SignInRequestLifetime = 30 * time.Minute
	SignInCodeLifetime    = 60 * time.Second
)

// The refusals of a request's credentials.
var (
	ErrUnauthenticated    = NewError(CodeUnauthenticated, "Authorization must hold the bearer token of a current session")
	ErrAccountDeactivated = NewError(CodeAccountDeactivated, "the account is deactivated")
)

// Session is one sign-in of an account on one device.
type Session struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	ExpiresAt time.Time
}

// NewSession returns a session that starts at now, for an account with role.
func NewSession(accountID uuid.UUID, role Role, now time.Time) Session {
	lifetime := staffSessionLifetime
	if role == RoleUser {
		lifetime = userSessionLifetime
	}
	// A token holds its expiry in whole seconds.
	return Session{ID: uuid.New(), AccountID: accountID, ExpiresAt: now.Add(lifetime).Truncate(time.Second)}
}

// Identity is a person as the OpenID Connect provider describes them.
type Identity struct {
	Issuer          string
	Subject         string
	Name            string
	Email           string
	IsEmailVerified bool
}

// AuthSubject returns the key of the identity's account. An issuer URL has no fragment, so the
// separator is unambiguous.
func (identity Identity) AuthSubject() string {
	return identity.Issuer + "#" + identity.Subject
}

// SignInRequest is a sign-in that is waiting for the provider's response. State, Nonce and
// CodeVerifier protect the server's exchange with the provider; the App fields belong to the
// app's exchange with the server.
type SignInRequest struct {
	State            string
	Nonce            string
	CodeVerifier     string
	AppRedirectURI   string
	AppState         string
	AppCodeChallenge string
}
