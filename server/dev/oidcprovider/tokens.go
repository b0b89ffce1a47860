package oidcprovider

import (
	"crypto/rand"
	"net/http"
	"strings"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"golang.org/x/oauth2"

	"wardwell/server/internal/domain"
)

const idTokenLifetime = 5 * time.Minute

type grant struct {
	identity      domain.Identity
	nonce         string
	codeChallenge string
}

// BuildIdentity returns the identity that a sign-in with email and name yields.
func (provider *Provider) BuildIdentity(email, name string) domain.Identity {
	return domain.Identity{
		Issuer:          provider.config.IssuerURL,
		Subject:         strings.ToLower(email),
		Name:            name,
		Email:           email,
		IsEmailVerified: true,
	}
}

func (provider *Provider) issueTokens(w http.ResponseWriter, r *http.Request) {
	clientID, clientSecret, _ := r.BasicAuth()
	if clientID == "" {
		clientID, clientSecret = r.PostFormValue("client_id"), r.PostFormValue("client_secret")
	}
	if clientID != provider.config.ClientID || clientSecret != provider.config.ClientSecret {
		WriteJSON(w, http.StatusUnauthorized, map[string]string{"error": "invalid_client"})
		return
	}

	provider.mutex.Lock()
	defer provider.mutex.Unlock()
	code := r.PostFormValue("code")
	redeemedGrant, isKnown := provider.grantsByCode[code]
	delete(provider.grantsByCode, code)
	codeChallenge := oauth2.S256ChallengeFromVerifier(r.PostFormValue("code_verifier"))
	if !isKnown || codeChallenge != redeemedGrant.codeChallenge ||
		r.PostFormValue("redirect_uri") != provider.config.RedirectURL {
		WriteJSON(w, http.StatusBadRequest, map[string]string{"error": "invalid_grant"})
		return
	}

	idToken, err := provider.signIDToken(redeemedGrant)
	if err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
		return
	}
	accessToken := rand.Text()
	provider.grantsByAccessToken[accessToken] = redeemedGrant
	WriteJSON(w, http.StatusOK, map[string]string{
		"token_type":   "Bearer",
		"access_token": accessToken,
		"id_token":     idToken,
	})
}

func (provider *Provider) serveUserInfo(w http.ResponseWriter, r *http.Request) {
	provider.mutex.Lock()
	defer provider.mutex.Unlock()
	accessToken := strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer ")
	redeemedGrant, isKnown := provider.grantsByAccessToken[accessToken]
	if !isKnown {
		WriteJSON(w, http.StatusUnauthorized, map[string]string{"error": "invalid_token"})
		return
	}
	WriteJSON(w, http.StatusOK, buildProfileClaims(redeemedGrant.identity))
}

func (provider *Provider) signIDToken(redeemedGrant grant) (string, error) {
	claims := buildProfileClaims(redeemedGrant.identity)
	claims["iss"] = provider.config.IssuerURL
	claims["aud"] = provider.config.ClientID
	claims["nonce"] = redeemedGrant.nonce
	claims["iat"] = time.Now().Unix()
	claims["exp"] = time.Now().Add(idTokenLifetime).Unix()
	if provider.config.ModifyClaims != nil {
		provider.config.ModifyClaims(claims)
	}
	if provider.config.OmitSignature {
		return jwt.NewWithClaims(jwt.SigningMethodNone, claims).
			SignedString(jwt.UnsafeAllowNoneSignatureType)
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["kid"] = provider.keyID
	return token.SignedString(provider.privateKey)
}

func buildProfileClaims(identity domain.Identity) jwt.MapClaims {
	return jwt.MapClaims{
		"sub":            identity.Subject,
		"name":           identity.Name,
		"email":          identity.Email,
		"email_verified": identity.IsEmailVerified,
	}
}
