package api

import (
	"errors"
	"io"
	"net/http"
	"os"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

const maxJSONBodyBytes = 64 << 10

// decodeBody reads and validates a JSON body. T is a request type of package contract.
func decodeBody[T any](w http.ResponseWriter, r *http.Request) (request T, err error) {
	body, err := readBody(w, r, maxJSONBodyBytes)
	if err != nil {
		return request, err
	}
	return contract.DecodeRequest[T](body)
}

// readBody returns the request body, or payload_too_large if it exceeds maxBytes.
func readBody(w http.ResponseWriter, r *http.Request, maxBytes int64) ([]byte, error) {
	if r.ContentLength > maxBytes {
		return nil, mapBodyError(&http.MaxBytesError{Limit: maxBytes})
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBytes))
	if err != nil {
		return nil, mapBodyError(err)
	}
	return body, nil
}

// mapBodyError converts a failure to read the request body into a client error.
func mapBodyError(err error) error {
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return domain.NewError(domain.CodePayloadTooLarge, "the request body exceeds %d bytes", sizeError.Limit)
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return domain.NewError(domain.CodeRequestTimeout, "reading the request body timed out")
	}
	return domain.NewError(domain.CodeMalformedRequest, "the request body is incomplete or malformed")
}

func parsePathID(r *http.Request) (uuid.UUID, error) {
	id, err := uuid.Parse(chi.URLParam(r, "id"))
	if err != nil {
		return uuid.Nil, domain.NewFieldError(domain.CodeValidationFailed, "id", "must be a UUID")
	}
	return id, nil
}
