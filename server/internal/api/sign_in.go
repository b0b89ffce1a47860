package api

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"regexp"
	"slices"

	"golang.org/x/oauth2"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

var (
	appStatePattern      = regexp.MustCompile(`^[ -~]{1,512}$`)
	codeChallengePattern = regexp.MustCompile(`^[A-Za-z0-9_-]{43}$`)

	errAccessDenied = errors.New("the sign-in was cancelled or denied at the provider")
)

func (s *server) startSignIn(w http.ResponseWriter, r *http.Request) error {
	query := r.URL.Query()
	if err := s.validateAuthorizationQuery(query); err != nil {
		return err
	}
	request := domain.SignInRequest{
		State:            rand.Text(),
		Nonce:            rand.Text(),
		CodeVerifier:     oauth2.GenerateVerifier(),
		AppRedirectURI:   query.Get("redirect_uri"),
		AppState:         query.Get("state"),
		AppCodeChallenge: query.Get("code_challenge"),
	}
	authorizationURL, err := s.Auth.OIDCClient.BuildAuthorizationURL(r.Context(), request)
	if err != nil {
		s.redirectWithError(w, r, request, err)
		return nil
	}
	if err := s.Store.CreateSignInRequest(r.Context(), request); err != nil {
		return err
	}
	writeRedirect(w, authorizationURL)
	return nil
}

func (s *server) validateAuthorizationQuery(query url.Values) error {
	reasons := map[string]string{}
	if !slices.Contains(s.Auth.AppRedirectURIs, query.Get("redirect_uri")) {
		reasons["redirect_uri"] = "must be listed in APP_REDIRECT_URIS"
	}
	if !appStatePattern.MatchString(query.Get("state")) {
		reasons["state"] = "must have 1 to 512 printable ASCII characters"
	}
	if !codeChallengePattern.MatchString(query.Get("code_challenge")) {
		reasons["code_challenge"] = "must be a SHA-256 hash in unpadded base64url"
	}
	if query.Get("code_challenge_method") != "S256" {
		reasons["code_challenge_method"] = "must be S256"
	}
	return domain.NewValidationError(reasons)
}

func (s *server) finishSignIn(w http.ResponseWriter, r *http.Request) error {
	query := r.URL.Query()
	request, err := s.Store.ConsumeSignInRequest(r.Context(), query.Get("state"))
	if err != nil {
		return err
	}
	code, err := s.issueSignInCode(r.Context(), request, query)
	if err != nil {
		s.redirectWithError(w, r, request, err)
		return nil
	}
	redirectToApp(w, request, url.Values{"code": {code}})
	return nil
}

func (s *server) issueSignInCode(
	ctx context.Context, request domain.SignInRequest, providerResponse url.Values,
) (string, error) {
	if providerResponse.Get("error") == "access_denied" {
		return "", errAccessDenied
	}
	if providerResponse.Has("error") {
		return "", fmt.Errorf("provider returned error %.100q", providerResponse.Get("error"))
	}
	identity, err := s.Auth.OIDCClient.ExchangeCode(ctx, request, providerResponse.Get("code"))
	if err != nil {
		return "", err
	}
	account, err := s.Store.ResolveAccount(ctx, identity)
	if err != nil {
		return "", err
	}
	return s.Store.CreateSignInCode(ctx, account.ID, request.AppCodeChallenge)
}

// redirectWithError returns the browser to the app, which explains the failure.
func (s *server) redirectWithError(w http.ResponseWriter, r *http.Request, request domain.SignInRequest, err error) {
	var errorCode string
	switch {
	case errors.Is(err, errAccessDenied):
		errorCode = "access_denied"
	case errors.Is(err, domain.ErrAccountDeactivated):
		errorCode = string(domain.CodeAccountDeactivated)
	default:
		errorCode = "server_error"
		s.Logger.ErrorContext(r.Context(), "sign-in failed", "error", err)
	}
	redirectToApp(w, request, url.Values{"error": {errorCode}})
}

func redirectToApp(w http.ResponseWriter, request domain.SignInRequest, query url.Values) {
	query.Set("state", request.AppState)
	writeRedirect(w, request.AppRedirectURI+"?"+query.Encode())
}

func writeRedirect(w http.ResponseWriter, location string) {
	w.Header().Set("Location", location)
	w.WriteHeader(http.StatusFound)
}

func (s *server) createSession(w http.ResponseWriter, r *http.Request) error {
	body, err := decodeBody[contract.SessionRequest](w, r)
	if err != nil {
		return err
	}
	codeChallenge := oauth2.S256ChallengeFromVerifier(body.CodeVerifier)
	account, err := s.Store.ConsumeSignInCode(r.Context(), body.Code, codeChallenge)
	if err != nil {
		return err
	}
	session, err := s.Store.CreateSession(r.Context(), account)
	if err != nil {
		return err
	}
	token, err := s.Auth.TokenSigner.SignToken(session)
	if err != nil {
		return err
	}
	return writeJSON(w, http.StatusOK, contract.Session{Token: token})
}

func (s *server) deleteSession(w http.ResponseWriter, r *http.Request, caller domain.Caller) error {
	if err := s.Store.DeleteSession(r.Context(), caller); err != nil {
		return err
	}
	w.WriteHeader(http.StatusNoContent)
	return nil
}
