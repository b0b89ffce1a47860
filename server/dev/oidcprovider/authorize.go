package oidcprovider

import (
	"crypto/rand"
	_ "embed" // For the page template.
	"errors"
	"fmt"
	"html/template"
	"net/http"
	"net/url"
	"strings"
)

//go:embed sign_in.html
var signInPageSource string

var signInPage = template.Must(template.New("sign_in").
	Funcs(template.FuncMap{"getInitials": getInitials}).
	Parse(signInPageSource))

func (provider *Provider) serveSignInPage(w http.ResponseWriter, r *http.Request) {
	if err := provider.validateAuthorizationQuery(r.URL.Query()); err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	if err := signInPage.Execute(w, provider.config.Accounts); err != nil {
		http.Error(w, err.Error(), http.StatusInternalServerError)
	}
}

// issueCode receives the sign-in page's form. A form without an e-mail address cancels the sign-in.
func (provider *Provider) issueCode(w http.ResponseWriter, r *http.Request) {
	query := r.URL.Query()
	if err := provider.validateAuthorizationQuery(query); err != nil {
		http.Error(w, err.Error(), http.StatusBadRequest)
		return
	}
	callbackQuery := url.Values{"state": {query.Get("state")}}
	if email := r.PostFormValue("email"); email == "" {
		callbackQuery.Set("error", "access_denied")
	} else {
		callbackQuery.Set("code", provider.storeGrant(grant{
			identity:      provider.BuildIdentity(email, r.PostFormValue("name")),
			nonce:         query.Get("nonce"),
			codeChallenge: query.Get("code_challenge"),
		}))
	}
	http.Redirect(w, r, provider.config.RedirectURL+"?"+callbackQuery.Encode(), http.StatusSeeOther)
}

func (provider *Provider) validateAuthorizationQuery(query url.Values) error {
	expectedValues := map[string]string{
		"client_id":             provider.config.ClientID,
		"redirect_uri":          provider.config.RedirectURL,
		"response_type":         "code",
		"code_challenge_method": "S256",
	}
	for name, expected := range expectedValues {
		if query.Get(name) != expected {
			return fmt.Errorf("%s must be %q", name, expected)
		}
	}
	if !strings.Contains(query.Get("scope"), "openid") {
		return errors.New(`scope must include "openid"`)
	}
	return nil
}

func (provider *Provider) storeGrant(newGrant grant) (code string) {
	provider.mutex.Lock()
	defer provider.mutex.Unlock()
	code = rand.Text()
	provider.grantsByCode[code] = newGrant
	return code
}

func getInitials(name string) string {
	var initials []rune
	for word := range strings.FieldsSeq(name) {
		initials = append(initials, []rune(word)[0])
	}
	return string(initials)
}
