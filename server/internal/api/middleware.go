package api

import (
	"cmp"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
)

const defaultBodyReadTimeout = 20 * time.Second

// logRequest logs the route's pattern. The path, query, headers and address can identify a person
// or hold a secret, and are never logged.
func (s *server) logRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		startTime := time.Now()
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		defer func() {
			s.Logger.LogAttrs(r.Context(), slog.LevelInfo, "request",
				slog.String("method", r.Method),
				slog.String("route", getRoutePattern(r)),
				slog.Int("status", recorder.Status()),
				slog.Int("bytes", recorder.BytesWritten()),
				slog.Int64("duration_ms", time.Since(startTime).Milliseconds()),
			)
		}()
		next.ServeHTTP(recorder, r)
	})
}

func getRoutePattern(r *http.Request) string {
	return chi.RouteContext(r.Context()).RoutePattern()
}

func (s *server) recoverPanic(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			value := recover()
			if value == nil {
				return
			}
			if err, isError := value.(error); isError && errors.Is(err, http.ErrAbortHandler) {
				panic(value)
			}
			// Any value other than a runtime error may hold request data, so only its type is logged.
			if _, isRuntimeError := value.(runtime.Error); !isRuntimeError {
				value = fmt.Sprintf("value of type %T", value)
			}
			s.writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
		}()
		next.ServeHTTP(w, r)
	})
}

// limitBodyReadTime sets a deadline for the request body. net/http clears it once the body has been
// read, and an upload extends it while data keeps arriving.
func (s *server) limitBodyReadTime(next http.Handler) http.Handler {
	timeout := cmp.Or(s.BodyReadTimeout, defaultBodyReadTimeout)
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if r.ContentLength != 0 {
			_ = http.NewResponseController(w).SetReadDeadline(time.Now().Add(timeout))
		}
		next.ServeHTTP(w, r)
	})
}
