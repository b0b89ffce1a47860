package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wardwell/server/internal/contract"
	"wardwell/server/internal/domain"
)

// Client sends requests to a Server. It is safe for concurrent use.
type Client struct {
	Token string

	server *Server
}

// Response is a response whose body has been read.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
}

// NewClient returns a client that sends the session token, or none if it is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, server: s}
}

// Get sends a GET request.
func (c *Client) Get(path string) *Response {
	c.server.t.Helper()
	return c.Send(c.NewRequest(http.MethodGet, path, nil))
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) *Response {
	c.server.t.Helper()
	return c.Send(c.NewRequest(http.MethodDelete, path, nil))
}

// Post sends body as JSON. A []byte is sent unchanged.
func (c *Client) Post(path string, body any) *Response {
	c.server.t.Helper()
	return c.sendJSON(http.MethodPost, path, body)
}

// Patch sends body as JSON. A []byte is sent unchanged.
func (c *Client) Patch(path string, body any) *Response {
	c.server.t.Helper()
	return c.sendJSON(http.MethodPatch, path, body)
}

// NewRequest returns a request to the server that carries the client's token.
func (c *Client) NewRequest(method, path string, body io.Reader) *http.Request {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, body)
	require.NoError(t, err)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Send sends the request without following redirects, and fails the test if the response violates
// openapi.yaml.
func (c *Client) Send(request *http.Request) *Response {
	t := c.server.t
	t.Helper()
	httpResponse, err := c.server.httpServer.Client().Transport.RoundTrip(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)

	response := &Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body}
	assert.NoError(t, validateResponse(request, response), "%s %s", request.Method, request.URL.Path)
	return response
}

func (c *Client) sendJSON(method, path string, body any) *Response {
	c.server.t.Helper()
	encoded, isEncoded := body.([]byte)
	if !isEncoded {
		var err error
		encoded, err = json.Marshal(body)
		require.NoError(c.server.t, err)
	}
	request := c.NewRequest(method, path, bytes.NewReader(encoded))
	request.Header.Set("Content-Type", "application/json")
	return c.Send(request)
}

// DecodeResponse requires the status and returns the decoded JSON body.
func DecodeResponse[T any](t testing.TB, response *Response, expectedStatus int) T {
	t.Helper()
	require.Equal(t, expectedStatus, response.Status, "body: %s", response.Body)
	var body T
	require.NoError(t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireError requires the status and the error code, and returns the error.
func RequireError(t testing.TB, response *Response, expectedStatus int, expectedCode domain.ErrorCode) contract.Error {
	t.Helper()
	body := DecodeResponse[contract.Error](t, response, expectedStatus)
	require.Equal(t, expectedCode, body.Code, body.Message)
	return body
}
