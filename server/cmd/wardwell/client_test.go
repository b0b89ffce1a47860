package main_test

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"sync/atomic"
	"time"

	"wardwell/server/internal/apitest"
)

const (
	retryDelay = 10 * time.Millisecond
	// requestTimeout covers all the attempts of one request.
	requestTimeout = time.Minute
)

// retryingClient sends each attempt to the next replica. It repeats a request after a network error
// or status 503; any other failure, such as 401 or 500, is an error. It is safe for concurrent use.
type retryingClient struct {
	replicas []*replica

	attemptCount      atomic.Int64
	networkErrorCount atomic.Int64
	unavailableCount  atomic.Int64
}

type apiRequest struct {
	token       string
	method      string
	path        string
	contentType string
	body        []byte
}

func fetchJSON[T any](ctx context.Context, client *retryingClient, token, path string) (T, error) {
	return decodeJSON[T](client.fetchBytes(ctx, token, path))
}

func postJSON[T any](ctx context.Context, client *retryingClient, token, path string, body any) (result T, err error) {
	encoded, err := json.Marshal(body)
	if err != nil {
		return result, err
	}
	return decodeJSON[T](client.sendRequest(ctx, apiRequest{
		token: token, method: http.MethodPost, path: path, contentType: "application/json", body: encoded,
	}))
}

func decodeJSON[T any](body []byte, requestErr error) (result T, err error) {
	if requestErr != nil {
		return result, requestErr
	}
	err = json.Unmarshal(body, &result)
	return result, err
}

func (c *retryingClient) fetchBytes(ctx context.Context, token, path string) ([]byte, error) {
	return c.sendRequest(ctx, apiRequest{token: token, method: http.MethodGet, path: path})
}

// sendRequest returns the body of the first successful response.
func (c *retryingClient) sendRequest(ctx context.Context, request apiRequest) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, requestTimeout)
	defer cancel()
	for ; ctx.Err() == nil; time.Sleep(retryDelay) {
		serverURL := c.replicas[int(c.attemptCount.Add(1))%len(c.replicas)].getURL()
		if serverURL == "" {
			continue
		}
		switch response, err := sendAttempt(ctx, serverURL, request, bytes.NewReader(request.body)); {
		case err != nil:
			c.networkErrorCount.Add(1)
		case response.Status == http.StatusServiceUnavailable:
			c.unavailableCount.Add(1)
		case response.Status >= http.StatusBadRequest:
			return nil, fmt.Errorf("%s %s: status %d: %s", request.method, request.path, response.Status, response.Body)
		default:
			return response.Body, nil
		}
	}
	return nil, fmt.Errorf("%s %s: %w", request.method, request.path, ctx.Err())
}

func sendAttempt(ctx context.Context, serverURL string, request apiRequest, body io.Reader) (apitest.Response, error) {
	httpRequest, err := http.NewRequestWithContext(ctx, request.method, serverURL+request.path, body)
	if err != nil {
		return apitest.Response{}, err
	}
	httpRequest.Header.Set("Authorization", "Bearer "+request.token)
	httpRequest.Header.Set("Content-Type", request.contentType)
	response, err := http.DefaultClient.Do(httpRequest)
	if err != nil {
		return apitest.Response{}, err
	}
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	return apitest.Response{Status: response.StatusCode, Body: content}, err
}
