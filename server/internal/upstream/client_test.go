package upstream_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/upstream"
)

func newClient(t *testing.T, handler http.HandlerFunc) *upstream.Client {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return upstream.NewClient(server.URL+"/", time.Minute)
}

func serveFourBytes(w http.ResponseWriter, r *http.Request) {
	http.ServeContent(w, r, "document", time.Date(2026, time.October, 1, 0, 0, 0, 0, time.UTC), strings.NewReader("body"))
}

func TestGet_AcceptsBodyAtSizeLimit(t *testing.T) {
	client := newClient(t, serveFourBytes)

	document, err := client.Get(t.Context(), upstream.Request{Path: "/document", MaxBytes: 4})

	require.NoError(t, err)
	assert.Equal(t, "body", string(document.Body))
}

func TestGet_RejectsBodyAboveSizeLimit(t *testing.T) {
	client := newClient(t, serveFourBytes)

	_, err := client.Get(t.Context(), upstream.Request{Path: "/document", MaxBytes: 3})

	assert.ErrorContains(t, err, "exceeds 3 bytes")
}

func TestGet_ReportsUnchangedDocument(t *testing.T) {
	client := newClient(t, serveFourBytes)
	first, err := client.Get(t.Context(), upstream.Request{Path: "/document", MaxBytes: 4})
	require.NoError(t, err)

	_, err = client.Get(t.Context(), upstream.Request{Path: "/document", MaxBytes: 4, Validators: first.Validators})

	assert.ErrorIs(t, err, upstream.ErrNotModified)
}

func TestGet_RejectsNotModifiedForUnconditionalRequest(t *testing.T) {
	client := newClient(t, func(w http.ResponseWriter, _ *http.Request) { w.WriteHeader(http.StatusNotModified) })

	_, err := client.Get(t.Context(), upstream.Request{Path: "/document", MaxBytes: 4})

	assert.ErrorContains(t, err, "unexpected status 304")
}

func TestGet_DoesNotFollowRedirect(t *testing.T) {
	client := newClient(t, func(w http.ResponseWriter, r *http.Request) {
		if r.URL.Path == "/document" {
			http.Redirect(w, r, "/other", http.StatusFound)
		}
	})

	_, err := client.Get(t.Context(), upstream.Request{Path: "/document", MaxBytes: 4})

	assert.ErrorContains(t, err, "unexpected status 302")
}

func TestGet_RejectsBodyShorterThanContentLength(t *testing.T) {
	client := newClient(t, func(w http.ResponseWriter, _ *http.Request) {
		w.Header().Set("Content-Length", "4")
		_, _ = w.Write([]byte("bo"))
	})

	_, err := client.Get(t.Context(), upstream.Request{Path: "/document", MaxBytes: 4})

	assert.ErrorContains(t, err, "read body")
}
