package apptest

import (
	"net/http"
	"testing"
)

// NewClient returns a client without a token for a server in another process.
func NewClient(t testing.TB, baseURL string) *Client {
	// Without idle connections, the server can shut down at once.
	httpClient := &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}
	return &Client{t: t, baseURL: baseURL, header: http.Header{}, httpClient: httpClient}
}
