package api_test

import (
	"crypto/rand"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wardwell/server/internal/api"
	"wardwell/server/internal/apitest"
	"wardwell/server/internal/domain"
)

func TestRequestLogHoldsTheRoutePatternAndNoRequestData(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignIn(server.Reporter)

	client.Post("/issues", buildReportBody(server, jsonObject{"description": "MARKER in a description"}))
	client.Get("/issues?search=MARKER")
	client.Get("/MARKER")
	client.Get("/areas/by-token/" + server.Area.QRToken)

	logs := server.ReadLogs()
	assert.Contains(t, logs, `"method":"GET","route":"/areas/by-token/{qrToken}","status":200`)
	for _, privateText := range []string{"MARKER", server.Area.QRToken, client.Token, "127.0.0.1"} {
		assert.NotContains(t, logs, privateText)
	}
}

func TestPanicIsLoggedAndAnsweredWithAnInternalError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(dependencies *api.Dependencies) { dependencies.Store = nil })

	response := server.NewClient("").Get("/readyz")

	apitest.RequireError(t, response, http.StatusInternalServerError, domain.CodeInternalError)
	assert.Contains(t, server.ReadLogs(), "nil pointer dereference")
}

func TestJSONResponseIsNotCacheable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, "no-store", server.SignIn(server.Reporter).Get("/issues").Header.Get("Cache-Control"))
}

func TestFullListPageIsCompressedBelowTenKilobytes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 50 {
		server.AssignIssue(createLaterIssue(server, domain.Report{Description: rand.Text() + rand.Text()}), server.Staff)
	}
	client := server.SignIn(server.Admin)
	request := client.NewRequest(http.MethodGet, "/issues", nil)
	request.Header.Set("Accept-Encoding", "gzip")

	response := client.Send(request)

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	assert.Less(t, len(response.Body), 10_000)
}

func TestOversizedJSONBodyIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, body := server.SignIn(server.Reporter), strings.Repeat(" ", 64<<10+1)
	declaredLengthBody, chunkedBody := strings.NewReader(body), io.MultiReader(strings.NewReader(body))

	for _, reader := range []io.Reader{declaredLengthBody, chunkedBody} {
		response := client.Send(client.NewRequest(http.MethodPost, "/issues", reader))
		apitest.RequireError(t, response, http.StatusRequestEntityTooLarge, domain.CodePayloadTooLarge)
	}
}

func TestStalledJSONBodyTimesOut(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(dependencies *api.Dependencies) {
		dependencies.BodyReadTimeout = 50 * time.Millisecond
	})
	client := server.SignIn(server.Reporter)
	stalledBody, writer := io.Pipe()
	defer writer.Close()

	response := client.Send(client.NewRequest(http.MethodPost, "/issues", stalledBody))

	apitest.RequireError(t, response, http.StatusRequestTimeout, domain.CodeRequestTimeout)
}
