package main

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
)

func serveDevRequest(request *http.Request) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	newDevHandler(http.NotFoundHandler(), &controller{}).ServeHTTP(response, request)
	return response
}

func TestControlRoutesRefuseCallersOffLoopback(t *testing.T) {
	t.Parallel()
	for path, method := range map[string]string{
		"/dev/hospitals":         http.MethodPost,
		"/dev/sessions":          http.MethodPost,
		"/dev/issues/1/backdate": http.MethodPost,
		"/dev/pushes":            http.MethodGet,
		"/dev/mail":              http.MethodGet,
	} {
		request := httptest.NewRequestWithContext(t.Context(), method, path, nil)
		request.RemoteAddr = "192.0.2.1:50000"

		assert.Equal(t, http.StatusForbidden, serveDevRequest(request).Code, path)
	}
}

func TestBrowserBuildCanReadTheResponseHeaders(t *testing.T) {
	t.Parallel()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/me", nil)
	request.Header.Set("Origin", "http://localhost:8081")

	header := serveDevRequest(request).Header()

	assert.Equal(t, "*", header.Get("Access-Control-Allow-Origin"))
	assert.Equal(t, "Date, Retry-After, Content-Disposition", header.Get("Access-Control-Expose-Headers"))
}
