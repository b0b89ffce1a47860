// Package apitest runs the API on a database of its own and checks every response against
// openapi.yaml.
package apitest

import (
	"log/slog"
	"net/http/httptest"
	"testing"

	"wardwell/server/internal/api"
	"wardwell/server/internal/postgrestest"
)

// Server is the API on a loopback port.
type Server struct {
	*postgrestest.Fixture

	URL          string
	Dependencies api.Dependencies

	t          testing.TB
	httpServer *httptest.Server
	logs       LogBuffer
}

// NewServer starts a Server that stops after the test. Each option may change its dependencies.
func NewServer(t testing.TB, options ...func(*api.Dependencies)) *Server {
	t.Helper()
	fixture := postgrestest.NewFixture(t)
	server := &Server{Fixture: fixture, t: t}
	server.Dependencies = api.Dependencies{
		Store:  fixture.Store,
		Logger: slog.New(slog.NewJSONHandler(&server.logs, nil)),
		Auth:   newAuthDependencies(fixture),
		Media:  newMediaDependencies(t, fixture),
		Events: newEventDependencies(t, fixture),
	}
	for _, option := range options {
		option(&server.Dependencies)
	}

	server.httpServer = httptest.NewServer(api.NewHandler(server.Dependencies))
	server.URL = server.httpServer.URL
	t.Cleanup(func() {
		server.httpServer.CloseClientConnections()
		server.httpServer.Close()
		server.logs.PrintErrorsIfFailed(t)
	})
	return server
}

// ReadLogs returns the JSON lines that the API has logged.
func (s *Server) ReadLogs() string {
	return s.logs.String()
}
