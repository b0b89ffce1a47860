package apitest

import (
	"bytes"
	"compress/gzip"
	"fmt"
	"io"
	"net/http"
	"path/filepath"
	"runtime"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"
)

var loadDocumentOnce = sync.OnceValues(func() (*openapi3.T, error) {
	_, sourcePath, _, _ := runtime.Caller(0)
	return openapi3.NewLoader().LoadFromFile(filepath.Join(filepath.Dir(sourcePath), "..", "..", "openapi.yaml"))
})

var buildRouterOnce = sync.OnceValues(func() (routers.Router, error) {
	document, err := loadDocumentOnce()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(document)
})

// LoadContract returns the parsed openapi.yaml. Tests share it and must not change it.
func LoadContract(t testing.TB) *openapi3.T {
	t.Helper()
	document, err := loadDocumentOnce()
	require.NoError(t, err)
	return document
}

func validateResponse(request *http.Request, response *Response) error {
	router, err := buildRouterOnce()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(request)
	if err != nil {
		if response.Status == http.StatusNotFound || response.Status == http.StatusMethodNotAllowed {
			return nil
		}
		return fmt.Errorf("status %d from a route that openapi.yaml lacks: %w", response.Status, err)
	}
	if contentType := response.Header.Get("Content-Type"); !strings.HasPrefix(contentType, "application/json") {
		return validateContentType(route.Operation.Responses, response.Status, contentType)
	}
	body := io.NopCloser(bytes.NewReader(response.Body))
	if response.Header.Get("Content-Encoding") == "gzip" {
		if body, err = gzip.NewReader(body); err != nil {
			return err
		}
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Status,
		Header:                 response.Header,
		Body:                   body,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}

// validateContentType checks a response that is not JSON, for which no schema describes the body.
func validateContentType(responses *openapi3.Responses, status int, contentType string) error {
	documented := responses.Status(status)
	if documented == nil || (len(documented.Value.Content) > 0 && documented.Value.Content.Get(contentType) == nil) {
		return fmt.Errorf("openapi.yaml does not allow status %d with Content-Type %q", status, contentType)
	}
	return nil
}
