package api

import (
	"cmp"
	"net"
	"net/http"
	"time"

	"github.com/go-chi/httprate"
	"github.com/google/uuid"

	"wardwell/server/internal/domain"
)

const (
	defaultRequestsPerAccount = 1200
	// A whole hospital shares one address, and behind a proxy so does every hospital.
	defaultRequestsPerAddress = 12000
)

// RateLimits holds the requests allowed per minute on each replica. Zero selects the default.
type RateLimits struct {
	PerAccount int
	// PerAddress applies to the sign-in routes, which have no account.
	PerAddress int
}

var errRateLimited = domain.NewError(domain.CodeRateLimited, "too many requests; see the Retry-After header")

type rateLimiter struct {
	accounts  *httprate.RateLimiter
	addresses *httprate.RateLimiter
}

func newRateLimiter(limits RateLimits) rateLimiter {
	headers := httprate.WithResponseHeaders(httprate.ResponseHeaders{RetryAfter: "Retry-After"})
	return rateLimiter{
		accounts:  httprate.NewRateLimiter(cmp.Or(limits.PerAccount, defaultRequestsPerAccount), time.Minute, headers),
		addresses: httprate.NewRateLimiter(cmp.Or(limits.PerAddress, defaultRequestsPerAddress), time.Minute, headers),
	}
}

func (l rateLimiter) checkAccount(w http.ResponseWriter, r *http.Request, accountID uuid.UUID) error {
	if l.accounts.OnLimit(w, r, accountID.String()) {
		return errRateLimited
	}
	return nil
}

func (l rateLimiter) checkAddress(w http.ResponseWriter, r *http.Request) error {
	host, _, _ := net.SplitHostPort(r.RemoteAddr)
	if l.addresses.OnLimit(w, r, httprate.CanonicalizeIP(host)) {
		return errRateLimited
	}
	return nil
}
