package app_test

import (
	"context"
	"io"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/dev/oidcprovider"
	"wardwell/server/dev/oidcprovider/providertest"
	"wardwell/server/internal/app"
	"wardwell/server/internal/postgrestest"
)

const email = "elena@example.org"

type replica struct {
	url string
	// stopServing waits until Serve has returned.
	stopServing func() error
}

func buildServeConfig(t *testing.T) app.Config {
	t.Helper()
	config, err := app.LoadConfig[app.Config](buildRequiredSettings())
	require.NoError(t, err)
	provider := providertest.StartProvider(t, oidcprovider.Config{})
	config.OIDCIssuerURL = provider.IssuerURL
	config.OIDCClientID, config.OIDCClientSecret = provider.ClientID, provider.ClientSecret
	config.DatabaseURL, config.MediaDirectory = postgrestest.CreateDatabase(t), t.TempDir()
	config.ListenAddress = "127.0.0.1:0"
	return config
}

func startReplica(t *testing.T, config app.Config) replica {
	t.Helper()
	listener, err := app.OpenListener(t.Context(), config)
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error, 1)
	go func() {
		defer listener.Close()
		result <- app.Serve(ctx, listener, config, app.Adapters{})
	}()
	stopServing := sync.OnceValue(func() error {
		cancel()
		return <-result
	})
	t.Cleanup(func() { assert.NoError(t, stopServing()) })
	return replica{url: "http://" + listener.Addr().String(), stopServing: stopServing}
}

func (r replica) buildRequest(t *testing.T, method, path, token string, body io.Reader) *http.Request {
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, r.url+path, body)
	require.NoError(t, err)
	request.Header.Set("Authorization", "Bearer "+token)
	request.Header.Set("Content-Type", "application/json")
	return request
}

func (r replica) requestPath(t *testing.T, path, token string) (statusCode int, location string) {
	t.Helper()
	response, err := http.DefaultTransport.RoundTrip(r.buildRequest(t, http.MethodGet, path, token, nil))
	require.NoError(t, err)
	defer response.Body.Close()
	return response.StatusCode, response.Header.Get("Location")
}

func TestSignInFinishesOnAnotherReplica(t *testing.T) {
	t.Parallel()
	config := buildServeConfig(t)
	first, second := startReplica(t, config), startReplica(t, config)
	_, providerURL := first.requestPath(t, "/auth/authorize?"+providertest.BuildAuthorizationQuery().Encode(), "")
	callbackQuery := providertest.SubmitSignInForm(t, providerURL, email)

	_, appURL := second.requestPath(t, "/auth/callback?"+callbackQuery.Encode(), "")

	assert.Contains(t, appURL, "hospitalissue://auth?code=")
}

func TestReplicaServesSessionsWhileDiscoveryFails(t *testing.T) {
	t.Parallel()
	config := buildServeConfig(t)
	token := providertest.SignIn(t, startReplica(t, config).url, email)
	config.OIDCIssuerURL += "/missing"

	statusCode, _ := startReplica(t, config).requestPath(t, "/me", token)

	assert.Equal(t, http.StatusOK, statusCode)
}

func TestShutdownEndsStreamsButFinishesRequests(t *testing.T) {
	t.Parallel()
	server := startReplica(t, buildServeConfig(t))
	token := providertest.SignIn(t, server.url, email)
	stream, err := http.DefaultClient.Do(server.buildRequest(t, http.MethodGet, "/events", token, nil))
	require.NoError(t, err)
	defer stream.Body.Close()

	bodyReader, bodyWriter := io.Pipe()
	request := server.buildRequest(t, http.MethodPatch, "/me", token, bodyReader)
	request.Header.Set("Expect", "100-continue") // The first write then waits for the handler.
	go func(events io.Reader) {
		defer bodyWriter.Close()
		_, _ = io.WriteString(bodyWriter, `{"locale":`)
		go func() { _ = server.stopServing() }()
		_, _ = io.Copy(io.Discard, events) // Returns once the shutdown has begun.
		_, _ = io.WriteString(bodyWriter, `"es"}`)
	}(stream.Body)
	response, err := (&http.Transport{ExpectContinueTimeout: time.Minute}).RoundTrip(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusOK, response.StatusCode)
}
