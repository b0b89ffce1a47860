package api

import (
	"context"
	"errors"
	"net/http"

	"github.com/go-chi/chi/v5/middleware"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
	"wardwell/server/internal/postgres"
)

var statusByErrorCode = map[domain.ErrorCode]int{
	domain.CodeMalformedRequest:        http.StatusBadRequest,
	domain.CodeInvalidGrant:            http.StatusBadRequest,
	domain.CodeUnauthenticated:         http.StatusUnauthorized,
	domain.CodeAccountDeactivated:      http.StatusUnauthorized,
	domain.CodeForbidden:               http.StatusForbidden,
	domain.CodeNotFound:                http.StatusNotFound,
	domain.CodeAreaNotFound:            http.StatusNotFound,
	domain.CodeMethodNotAllowed:        http.StatusMethodNotAllowed,
	domain.CodeRequestTimeout:          http.StatusRequestTimeout,
	domain.CodeIllegalTransition:       http.StatusConflict,
	domain.CodeVersionConflict:         http.StatusConflict,
	domain.CodeHospitalMismatch:        http.StatusConflict,
	domain.CodeLastAdmin:               http.StatusConflict,
	domain.CodeDuplicateArea:           http.StatusConflict,
	domain.CodeDuplicateEmail:          http.StatusConflict,
	domain.CodeIDConflict:              http.StatusConflict,
	domain.CodeMediaRemoved:            http.StatusGone,
	domain.CodePayloadTooLarge:         http.StatusRequestEntityTooLarge,
	domain.CodeImageTooLarge:           http.StatusRequestEntityTooLarge,
	domain.CodeVideoTooLarge:           http.StatusRequestEntityTooLarge,
	domain.CodeUnsupportedMediaType:    http.StatusUnsupportedMediaType,
	domain.CodeCSVNotUnicode:           http.StatusUnsupportedMediaType,
	domain.CodeValidationFailed:        http.StatusUnprocessableEntity,
	domain.CodeAssigneeNotEligible:     http.StatusUnprocessableEntity,
	domain.CodeMediaNotFound:           http.StatusUnprocessableEntity,
	domain.CodeImageDimensionsExceeded: http.StatusUnprocessableEntity,
	domain.CodeVideoTooLong:            http.StatusUnprocessableEntity,
	domain.CodeVideoUnreadable:         http.StatusUnprocessableEntity,
	domain.CodeCSVHeaderMissing:        http.StatusUnprocessableEntity,
	domain.CodeCSVMalformed:            http.StatusUnprocessableEntity,
	domain.CodeCSVTooManyRows:          http.StatusUnprocessableEntity,
	domain.CodeImportRefused:           http.StatusUnprocessableEntity,
	domain.CodeRateLimited:             http.StatusTooManyRequests,
	domain.CodeInternalError:           http.StatusInternalServerError,
	domain.CodeServiceUnavailable:      http.StatusServiceUnavailable,
	domain.CodeStorageFull:             http.StatusInsufficientStorage,
}

var (
	errInternal    = domain.NewError(domain.CodeInternalError, "the request failed unexpectedly")
	errUnavailable = domain.NewError(domain.CodeServiceUnavailable, "the service is temporarily unavailable")
)

func (s *server) mapErrors(next handlerFunc) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		if err := next(w, r); err != nil {
			s.writeError(w, r, err)
		}
	}
}

// writeError sends err as the contract's Error. If the response has already begun, it aborts the
// connection instead, so that the client cannot take a truncated body for a complete one.
func (s *server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	clientError := s.convertToClientError(r, err)
	if recorder, ok := w.(middleware.WrapResponseWriter); ok && recorder.Status() != 0 {
		panic(http.ErrAbortHandler)
	}
	status := statusByErrorCode[clientError.Code]
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	body := contract.Error{Code: clientError.Code, Message: clientError.Message}
	if len(clientError.Fields) > 0 {
		body.Fields = &clientError.Fields
	}
	// An Error always encodes.
	_ = writeJSON(w, status, body)
}

// convertToClientError logs an unexpected error and replaces it with one that reveals nothing.
func (s *server) convertToClientError(r *http.Request, err error) *domain.Error {
	if domainError, ok := errors.AsType[*domain.Error](err); ok {
		return domainError
	}
	// The client has disconnected, which is not a fault of the server.
	if errors.Is(err, context.Canceled) {
		return errUnavailable
	}
	s.Logger.ErrorContext(r.Context(), "request failed", "method", r.Method, "route", getRoutePattern(r), "error", err)
	if postgres.IsUnavailable(err) {
		return errUnavailable
	}
	return errInternal
}
