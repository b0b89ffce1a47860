package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
)

func TestUnusableRequestTargetGetsAJSONError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Admin)

	apitest.RequireError(t, client.Get("/unknown"), http.StatusNotFound, domain.CodeNotFound)
	apitest.RequireError(t, client.Delete("/issues"), http.StatusMethodNotAllowed, domain.CodeMethodNotAllowed)
	apitest.RequireError(t, client.Get("/issues?search=%zz"), http.StatusBadRequest, domain.CodeMalformedRequest)
	assertInvalidField(t, client.Get("/issues/7"), "id")
}

func TestUnexpectedErrorIsLoggedButNotSent(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`UPDATE hospitals SET time_zone = 'Invalid/Zone'`)

	response := server.SignIn(server.Admin).Get("/issues?from=2026-01-01")

	apitest.RequireError(t, response, http.StatusInternalServerError, domain.CodeInternalError)
	assert.NotContains(t, string(response.Body), "Invalid/Zone")
	assert.Contains(t, server.ReadLogs(), "Invalid/Zone")
}

func TestConnectionLostDuringAWriteIsServiceUnavailable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.ExecSQL(`ALTER TABLE updates ADD CHECK (pg_terminate_backend(pg_backend_pid()))`)

	response := server.SignIn(server.Reporter).Post("/issues", buildReportBody(server, nil))

	apitest.RequireError(t, response, http.StatusServiceUnavailable, domain.CodeServiceUnavailable)
	assert.Zero(t, server.CountRows("issues"))
}
