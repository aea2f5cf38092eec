package testserver

import (
	"bytes"
	"cmp"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"duedam/server/internal/api"
)

// Object is a JSON object.
type Object = map[string]any

// Client sends requests to one server and fails the test on a transport error.
type Client struct {
	BaseURL string
	Token   string
	User    api.User
	// Header is added to every request.
	Header http.Header

	t testing.TB
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

var httpClient = &http.Client{
	// No connection stays open, so a server's graceful shutdown never waits for one.
	Transport:     &http.Transport{DisableKeepAlives: true},
	CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
}

// NewClient returns a client without a session for the server at baseURL.
func NewClient(t testing.TB, baseURL string) *Client {
	return &Client{BaseURL: baseURL, Header: http.Header{}, t: t}
}

// WithBaseURL returns a client with the same session for another instance.
func (c *Client) WithBaseURL(baseURL string) *Client {
	return &Client{BaseURL: baseURL, Token: c.Token, User: c.User, Header: c.Header.Clone(), t: c.t}
}

// WithTest returns a client with the same session that reports failures to the subtest t.
func (c *Client) WithTest(t testing.TB) *Client {
	return &Client{BaseURL: c.BaseURL, Token: c.Token, User: c.User, Header: c.Header.Clone(), t: t}
}

// Send sends body as JSON. A nil body is omitted and a []byte is sent unchanged.
func (c *Client) Send(method, path string, body any) Response {
	c.t.Helper()
	response, err := c.TrySend(method, path, body)
	require.NoError(c.t, err)
	return response
}

// TrySend is Send for requests that may get no response, and for use outside the test's goroutine.
func (c *Client) TrySend(method, path string, body any) (Response, error) {
	payload, isRaw := body.([]byte)
	if !isRaw && body != nil {
		var err error
		if payload, err = json.Marshal(body); err != nil {
			return Response{}, err
		}
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.BaseURL+path, bytes.NewReader(payload))
	if err != nil {
		return Response{}, err
	}
	request.Header = c.Header.Clone()
	request.Header.Set("Content-Type", cmp.Or(c.Header.Get("Content-Type"), "application/json"))
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	response, err := httpClient.Do(request)
	if err != nil {
		return Response{}, err
	}
	defer response.Body.Close()
	responseBody, err := io.ReadAll(response.Body)
	return Response{Status: response.StatusCode, Header: response.Header, Body: responseBody, t: c.t}, err
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %.500s", r.Body)
	return r
}

// RequireError fails the test unless the response is an error with expectedStatus and expectedCode.
func (r Response) RequireError(expectedStatus int, expectedCode string) api.Error {
	r.t.Helper()
	body := Decode[api.Error](r.RequireStatus(expectedStatus))
	require.Equal(r.t, expectedCode, body.Code)
	return body
}

// Decode parses the response body as T.
func Decode[T any](response Response) T {
	response.t.Helper()
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value), "response body: %.500s", response.Body)
	return value
}
