// Package upstream downloads documents from the weather agency and the
// electricity companies with a timeout, a size limit and no redirects.
package upstream

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"
)

// DefaultTimeout bounds one request, including the transfer of its body.
const DefaultTimeout = 10 * time.Second

// ErrNotModified is returned when a conditional request is answered with 304.
var ErrNotModified = errors.New("not modified")

// Validators identify the version of a document for a conditional request.
type Validators struct {
	ETag         string `json:"etag,omitempty"`
	LastModified string `json:"lastModified,omitempty"`
}

// Request describes one GET request.
type Request struct {
	// Path is appended to the client's base URL and starts with a slash.
	Path     string
	MaxBytes int64
	// Validators make the request conditional unless they are zero.
	Validators Validators
	// Cookie is the value of the Cookie header, or empty for none.
	Cookie string
}

// Document is the body of a 200 response and its version.
type Document struct {
	Body       []byte
	Validators Validators
}

// Client sends requests to a single provider host.
type Client struct {
	baseURL    string
	httpClient *http.Client
}

// NewClient returns a client for the scheme and host in baseURL.
func NewClient(baseURL string, timeout time.Duration) *Client {
	return &Client{
		baseURL: strings.TrimRight(baseURL, "/"),
		httpClient: &http.Client{
			Timeout: timeout,
			// Providers redirect to error and consent pages, which are not data.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}
}

// Get downloads a document. Any status other than 200 is an error.
func (c *Client) Get(ctx context.Context, request Request) (Document, error) {
	httpRequest, err := c.buildRequest(ctx, request)
	if err != nil {
		return Document{}, err
	}
	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return Document{}, err
	}
	defer func() { _ = response.Body.Close() }()

	if response.StatusCode == http.StatusNotModified && request.Validators != (Validators{}) {
		return Document{}, ErrNotModified
	}
	if response.StatusCode != http.StatusOK {
		return Document{}, fmt.Errorf("GET %s: unexpected status %d", request.Path, response.StatusCode)
	}
	body, err := io.ReadAll(io.LimitReader(response.Body, request.MaxBytes+1))
	if err != nil {
		return Document{}, fmt.Errorf("GET %s: read body: %w", request.Path, err)
	}
	if int64(len(body)) > request.MaxBytes {
		return Document{}, fmt.Errorf("GET %s: body exceeds %d bytes", request.Path, request.MaxBytes)
	}
	validators := Validators{ETag: response.Header.Get("ETag"), LastModified: response.Header.Get("Last-Modified")}
	return Document{Body: body, Validators: validators}, nil
}

func (c *Client) buildRequest(ctx context.Context, request Request) (*http.Request, error) {
	if !strings.HasPrefix(request.Path, "/") {
		return nil, fmt.Errorf("path %q does not start with a slash", request.Path)
	}
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodGet, c.baseURL+request.Path, nil)
	if err != nil {
		return nil, err
	}
	for name, value := range map[string]string{
		"User-Agent":        "Machikoe (municipal disaster information server)",
		"If-None-Match":     request.Validators.ETag,
		"If-Modified-Since": request.Validators.LastModified,
		"Cookie":            request.Cookie,
	} {
		if value != "" {
			httpRequest.Header.Set(name, value)
		}
	}
	return httpRequest, nil
}
