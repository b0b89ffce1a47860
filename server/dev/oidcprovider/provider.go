// Package oidcprovider is a stand-in OpenID Connect provider for development and tests. It
// implements discovery, JWKS, the code flow with PKCE and nonce, and UserInfo, and signs in any
// e-mail address without a password.
package oidcprovider

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"encoding/json"
	"fmt"
	"net/http"
	"sync"

	"github.com/go-jose/go-jose/v4"
)

// Account is a person on the sign-in page.
type Account struct {
	Email       string `json:"email"`
	Name        string `json:"name"`
	Role        string `json:"role"`
	Description string `json:"description"`
}

// Config describes the provider and its only client.
type Config struct {
	IssuerURL    string
	ClientID     string
	ClientSecret string
	RedirectURL  string
	Accounts     []Account
	// ModifyClaims, if set, changes each ID token's claims before it is signed.
	ModifyClaims func(claims map[string]any)
	// OmitSignature makes the provider issue ID tokens with the algorithm "none".
	OmitSignature bool
}

// Provider serves the endpoints at paths relative to Config.IssuerURL.
type Provider struct {
	http.Handler

	config     Config
	privateKey *ecdsa.PrivateKey
	keyID      string

	mutex               sync.Mutex
	grantsByCode        map[string]grant
	grantsByAccessToken map[string]grant
}

// New returns a provider with a new signing key.
func New(config Config) (*Provider, error) {
	privateKey, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	if err != nil {
		return nil, fmt.Errorf("generate signing key: %w", err)
	}
	router := http.NewServeMux()
	provider := &Provider{
		Handler:             router,
		config:              config,
		privateKey:          privateKey,
		keyID:               rand.Text(),
		grantsByCode:        map[string]grant{},
		grantsByAccessToken: map[string]grant{},
	}
	router.HandleFunc("GET /.well-known/openid-configuration", provider.serveDiscovery)
	router.HandleFunc("GET /jwks", provider.serveKeys)
	router.HandleFunc("GET /authorize", provider.serveSignInPage)
	router.HandleFunc("POST /authorize", provider.issueCode)
	router.HandleFunc("POST /token", provider.issueTokens)
	router.HandleFunc("GET /userinfo", provider.serveUserInfo)
	return provider, nil
}

func (provider *Provider) serveDiscovery(w http.ResponseWriter, _ *http.Request) {
	issuerURL := provider.config.IssuerURL
	WriteJSON(w, http.StatusOK, map[string]any{
		"issuer":                                issuerURL,
		"authorization_endpoint":                issuerURL + "/authorize",
		"token_endpoint":                        issuerURL + "/token",
		"userinfo_endpoint":                     issuerURL + "/userinfo",
		"jwks_uri":                              issuerURL + "/jwks",
		"response_types_supported":              []string{"code"},
		"subject_types_supported":               []string{"public"},
		"code_challenge_methods_supported":      []string{"S256"},
		"id_token_signing_alg_values_supported": []jose.SignatureAlgorithm{jose.ES256},
	})
}

func (provider *Provider) serveKeys(w http.ResponseWriter, _ *http.Request) {
	WriteJSON(w, http.StatusOK, jose.JSONWebKeySet{Keys: []jose.JSONWebKey{{
		Key:       provider.privateKey.Public(),
		KeyID:     provider.keyID,
		Algorithm: string(jose.ES256),
		Use:       "sig",
	}}})
}

// WriteJSON writes a JSON response.
func WriteJSON(w http.ResponseWriter, statusCode int, body any) {
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(statusCode)
	_ = json.NewEncoder(w).Encode(body) // Fails only if the client has disconnected.
}
