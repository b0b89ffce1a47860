// Package auth signs session tokens and runs the OpenID Connect code flow with the provider.
package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"wardwell/server/internal/domain"
)

// TokenSigner converts between sessions and the JWTs that identify them.
type TokenSigner struct {
	secret []byte
	parser *jwt.Parser
}

// NewTokenSigner returns a signer that accepts only HS256 tokens that expire after now().
func NewTokenSigner(secret string, now func() time.Time) *TokenSigner {
	return &TokenSigner{
		secret: []byte(secret),
		parser: jwt.NewParser(
			jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
			jwt.WithExpirationRequired(),
			jwt.WithTimeFunc(now),
		),
	}
}

// SignToken returns the bearer token of session.
func (signer *TokenSigner) SignToken(session domain.Session) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   session.AccountID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(signer.secret)
	if err != nil {
		return "", fmt.Errorf("sign session token: %w", err)
	}
	return token, nil
}

// ParseToken verifies the signature and expiry of token. The caller must still check that the
// returned session exists.
func (signer *TokenSigner) ParseToken(token string) (domain.Session, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return signer.secret, nil }
	if _, err := signer.parser.ParseWithClaims(token, &claims, getKey); err != nil {
		return domain.Session{}, fmt.Errorf("parse session token: %w", err)
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return domain.Session{}, fmt.Errorf("parse jti claim: %w", err)
	}
	accountID, err := uuid.Parse(claims.Subject)
	if err != nil {
		return domain.Session{}, fmt.Errorf("parse sub claim: %w", err)
	}
	return domain.Session{ID: sessionID, AccountID: accountID, ExpiresAt: claims.ExpiresAt.UTC()}, nil
}
