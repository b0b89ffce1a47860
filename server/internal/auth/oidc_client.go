package auth

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/coreos/go-oidc/v3/oidc"
	"golang.org/x/oauth2"

	"wardwell/server/internal/domain"
)

const providerTimeout = 10 * time.Second

// OIDCConfig is the server's registration with the provider.
type OIDCConfig struct {
	IssuerURL    string
	ClientID     string
	ClientSecret string
	RedirectURL  string
}

// OIDCClient runs the authorization code flow. It discovers the provider on first use, so that the
// server starts and serves existing sessions while the provider is unreachable.
type OIDCClient struct {
	config     OIDCConfig
	httpClient *http.Client
	provider   atomic.Pointer[oidc.Provider]
}

// NewOIDCClient returns a client without contacting the provider.
func NewOIDCClient(config OIDCConfig) *OIDCClient {
	return &OIDCClient{config: config, httpClient: &http.Client{Timeout: providerTimeout}}
}

// BuildAuthorizationURL returns the provider's sign-in page for request.
func (client *OIDCClient) BuildAuthorizationURL(
	ctx context.Context, request domain.SignInRequest,
) (string, error) {
	provider, err := client.discoverProvider(ctx)
	if err != nil {
		return "", err
	}
	return client.buildOAuthConfig(provider).AuthCodeURL(
		request.State,
		oidc.Nonce(request.Nonce),
		oauth2.S256ChallengeOption(request.CodeVerifier),
		// Ward phones are shared: the browser may hold the previous person's provider session.
		oauth2.SetAuthURLParam("prompt", "login"),
	), nil
}

// ExchangeCode redeems the code that the provider issued for request and verifies the ID token.
func (client *OIDCClient) ExchangeCode(
	ctx context.Context, request domain.SignInRequest, code string,
) (domain.Identity, error) {
	provider, err := client.discoverProvider(ctx)
	if err != nil {
		return domain.Identity{}, err
	}
	ctx = oidc.ClientContext(ctx, client.httpClient)
	token, err := client.buildOAuthConfig(provider).
		Exchange(ctx, code, oauth2.VerifierOption(request.CodeVerifier))
	if err != nil {
		return domain.Identity{}, fmt.Errorf("exchange authorization code: %w", err)
	}
	rawIDToken, hasIDToken := token.Extra("id_token").(string)
	if !hasIDToken {
		return domain.Identity{}, errors.New("token response has no id_token")
	}
	verifier := provider.Verifier(&oidc.Config{ClientID: client.config.ClientID})
	idToken, err := verifier.Verify(ctx, rawIDToken)
	if err != nil {
		return domain.Identity{}, fmt.Errorf("verify id_token: %w", err)
	}
	if idToken.Nonce != request.Nonce {
		return domain.Identity{}, errors.New("nonce of id_token does not match the sign-in request")
	}
	if idToken.Subject == "" {
		return domain.Identity{}, errors.New("id_token has no sub claim")
	}
	claims, err := readProfileClaims(ctx, provider, token, idToken)
	if err != nil {
		return domain.Identity{}, err
	}
	return domain.Identity{
		Issuer:          client.config.IssuerURL,
		Subject:         idToken.Subject,
		Name:            claims.Name,
		Email:           claims.Email,
		IsEmailVerified: isClaimTrue(claims.EmailVerified) || isClaimTrue(claims.DomainVerified),
	}, nil
}

// discoverProvider caches the first successful discovery. It holds no lock, so that concurrent
// sign-ins do not queue behind a request that is timing out.
func (client *OIDCClient) discoverProvider(ctx context.Context) (*oidc.Provider, error) {
	if provider := client.provider.Load(); provider != nil {
		return provider, nil
	}
	ctx = oidc.ClientContext(ctx, client.httpClient)
	provider, err := oidc.NewProvider(ctx, client.config.IssuerURL)
	if err != nil {
		return nil, fmt.Errorf("discover provider at OIDC_ISSUER_URL: %w", err)
	}
	client.provider.Store(provider)
	return provider, nil
}

func (client *OIDCClient) buildOAuthConfig(provider *oidc.Provider) *oauth2.Config {
	return &oauth2.Config{
		ClientID:     client.config.ClientID,
		ClientSecret: client.config.ClientSecret,
		RedirectURL:  client.config.RedirectURL,
		Endpoint:     provider.Endpoint(),
		Scopes:       []string{oidc.ScopeOpenID, oidc.ScopeEmail, oidc.ScopeProfile},
	}
}
