package auth

import (
	"context"
	"errors"
	"fmt"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"
)

type profileClaims struct {
	Name          string `json:"name"`
	Email         string `json:"email"`
	EmailVerified any    `json:"email_verified"`
	// Microsoft Entra ID sends xms_edov in place of email_verified.
	DomainVerified any `json:"xms_edov"`
}

// readProfileClaims reads the ID token, or the UserInfo endpoint if the token does not say whether
// the e-mail address is verified: in the code flow, a provider may return the profile from either.
func readProfileClaims(
	ctx context.Context, provider *oidc.Provider, token *oauth2.Token, idToken *oidc.IDToken,
) (profileClaims, error) {
	var claims profileClaims
	if err := idToken.Claims(&claims); err != nil {
		return profileClaims{}, fmt.Errorf("decode id_token claims: %w", err)
	}
	hasVerification := claims.EmailVerified != nil || claims.DomainVerified != nil
	if hasVerification || provider.UserInfoEndpoint() == "" {
		return claims, nil
	}
	userInfo, err := provider.UserInfo(ctx, oauth2.StaticTokenSource(token))
	if err != nil {
		return profileClaims{}, fmt.Errorf("request UserInfo: %w", err)
	}
	if userInfo.Subject != idToken.Subject {
		return profileClaims{}, errors.New("sub claim of UserInfo does not match id_token")
	}
	if err := userInfo.Claims(&claims); err != nil {
		return profileClaims{}, fmt.Errorf("decode UserInfo claims: %w", err)
	}
	return claims, nil
}

// isClaimTrue also accepts the strings with which some providers encode a boolean claim.
func isClaimTrue(value any) bool {
	return value == true || value == "true" || value == "1"
}
