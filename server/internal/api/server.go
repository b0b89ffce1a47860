// Package api serves the HTTP contract in openapi.yaml.
package api

import (
	"context"
	"log/slog"
	"net/http"
	"slices"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgres"
)

// requestTimeout bounds every route that does not stream.
const requestTimeout = 30 * time.Second

// Dependencies holds what the handlers need from the entry point.
type Dependencies struct {
	Store      *postgres.Store
	Logger     *slog.Logger
	RateLimits RateLimits
	// BodyReadTimeout bounds the time to receive a request body. Zero selects the default.
	BodyReadTimeout time.Duration
	Auth            AuthDependencies
	Media           MediaDependencies
	Events          EventDependencies
}

type server struct {
	Dependencies

	rateLimiter rateLimiter
}

// A handler writes its response, or returns an error for writeError.
type (
	handlerFunc       func(w http.ResponseWriter, r *http.Request) error
	callerHandlerFunc func(w http.ResponseWriter, r *http.Request, caller domain.Caller) error
)

// NewHandler returns the handler for every route.
func NewHandler(dependencies Dependencies) http.Handler {
	s := &server{Dependencies: dependencies, rateLimiter: newRateLimiter(dependencies.RateLimits)}
	compressResponse, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		panic(err)
	}

	router := chi.NewRouter()
	router.Use(s.logRequest, s.recoverPanic, s.limitBodyReadTime)
	router.NotFound(s.mapErrors(func(http.ResponseWriter, *http.Request) error {
		return domain.NewError(domain.CodeNotFound, "no route has this path")
	}))
	router.MethodNotAllowed(s.mapErrors(func(http.ResponseWriter, *http.Request) error {
		return domain.NewError(domain.CodeMethodNotAllowed, "the path does not support this method")
	}))
	for _, route := range s.listRoutes() {
		handler := s.mapErrors(route.handler)
		if route.mode == buffered {
			handler = compressResponse(limitRequestTime(handler))
		}
		router.Method(route.method, route.pattern, handler)
	}
	return router
}

// requireRole authenticates the request, applies the account's rate limit and checks its role.
func (s *server) requireRole(next callerHandlerFunc, roles ...domain.Role) handlerFunc {
	return func(w http.ResponseWriter, r *http.Request) error {
		caller, err := s.authenticateRequest(r)
		if err != nil {
			return err
		}
		if err := s.rateLimiter.checkAccount(w, r, caller.ID); err != nil {
			return err
		}
		if !slices.Contains(roles, caller.Role) {
			return domain.NewError(domain.CodeForbidden, "the route is not available to the role %q", caller.Role)
		}
		return next(w, r, caller)
	}
}

// allowAnonymous applies the rate limit of the request's address.
func (s *server) allowAnonymous(next handlerFunc) handlerFunc {
	return func(w http.ResponseWriter, r *http.Request) error {
		if err := s.rateLimiter.checkAddress(w, r); err != nil {
			return err
		}
		return next(w, r)
	}
}

func limitRequestTime(next http.HandlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
		defer cancel()
		next(w, r.WithContext(ctx))
	}
}
