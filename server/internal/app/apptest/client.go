package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"mime/multipart"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/httpapi/api"
)

// Client sends requests to an Instance. Every request carries a new
// Idempotency-Key unless WithHeader has set one.
type Client struct {
	t          testing.TB
	baseURL    string
	header     http.Header
	httpClient *http.Client
}

// Response is a completely read response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// WithHeader returns a copy of the client that also sends the header.
func (c *Client) WithHeader(name, value string) *Client {
	clone := *c
	clone.header = c.header.Clone()
	clone.header.Set(name, value)
	return &clone
}

// GetHeader returns a header that the client sends, such as Authorization.
func (c *Client) GetHeader(name string) string {
	return c.header.Get(name)
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodGet, path, nil)
}

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response {
	c.t.Helper()
	return c.sendJSON(http.MethodPost, path, body)
}

// Put sends body as JSON.
func (c *Client) Put(path string, body any) Response {
	c.t.Helper()
	return c.sendJSON(http.MethodPut, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response {
	c.t.Helper()
	return c.Send(http.MethodDelete, path, nil)
}

// Upload sends content as the multipart field "file".
func (c *Client) Upload(method, path, fileName string, content []byte) Response {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	require.NoError(c.t, err)
	_, err = part.Write(content)
	require.NoError(c.t, err)
	require.NoError(c.t, form.Close())
	return c.WithHeader("Content-Type", form.FormDataContentType()).Send(method, path, &body)
}

// Send sends body unchanged.
func (c *Client) Send(method, path string, body io.Reader) Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, body)
	require.NoError(c.t, err)
	request.Header = c.header.Clone()
	if request.Header.Get("Idempotency-Key") == "" {
		request.Header.Set("Idempotency-Key", uuid.NewString())
	}

	response, err := c.httpClient.Do(request)
	require.NoError(c.t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: content, t: c.t}
}

func (c *Client) sendJSON(method, path string, body any) Response {
	c.t.Helper()
	content, err := json.Marshal(body)
	require.NoError(c.t, err)
	return c.WithHeader("Content-Type", "application/json").Send(method, path, bytes.NewReader(content))
}

// Decode requires expectedStatus and returns the JSON body as a T.
func Decode[T any](response Response, expectedStatus int) T {
	response.t.Helper()
	require.Equal(response.t, expectedStatus, response.Status, "body: %s", response.Body)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body), "body: %s", response.Body)
	return body
}

// RequireProblem requires a problem with expectedStatus and expectedCode.
func (r Response) RequireProblem(expectedStatus int, expectedCode string) api.Problem {
	r.t.Helper()
	problem := Decode[api.Problem](r, expectedStatus)
	require.Equal(r.t, expectedCode, problem.Code, "body: %s", r.Body)
	return problem
}
