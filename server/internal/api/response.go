package api

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strconv"
	"time"
)

const responseWriteTimeout = 30 * time.Second

// writeJSON sends body. It returns an error only if body does not encode, and then sends nothing.
func writeJSON(w http.ResponseWriter, status int, body any) error {
	encoded, err := json.Marshal(body)
	if err != nil {
		return fmt.Errorf("encode response: %w", err)
	}
	header := w.Header()
	header.Set("Content-Type", "application/json")
	header.Set("Content-Length", strconv.Itoa(len(encoded)))
	header.Set("Cache-Control", "no-store")
	header.Set("X-Content-Type-Options", "nosniff")

	// These fail only if the client has disconnected, which leaves nobody to tell.
	_ = http.NewResponseController(w).SetWriteDeadline(time.Now().Add(responseWriteTimeout))
	w.WriteHeader(status)
	_, _ = w.Write(encoded)
	return nil
}

// omitZero returns nil for the zero value, which omits an optional field from a response.
func omitZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return new(value)
}

// getOrZero returns the value of an optional field, or the zero value if it is absent.
func getOrZero[T any](pointer *T) (value T) {
	if pointer != nil {
		value = *pointer
	}
	return value
}

// mapItems converts each item. The result is never nil, so it encodes as an array.
func mapItems[Source, Target any](items []Source, convert func(Source) Target) []Target {
	converted := make([]Target, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}
