package responsecache_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/responsecache"
)

var compressibleText = strings.Repeat("shelter ", 100)

func TestResponse_NegotiatesContentEncoding(t *testing.T) {
	for acceptEncoding, expectedEncoding := range map[string]string{
		"":               "",
		"br":             "",
		"gzip":           "gzip",
		"br, gzip;q=0.5": "gzip",
		"gzip;q=0":       "",
	} {
		cache := responsecache.New(time.Now)

		recorder := serve(t, cache, sheltersKey, loadValue(compressibleText), "Accept-Encoding", acceptEncoding)

		assert.Equal(t, expectedEncoding, recorder.Header().Get("Content-Encoding"), "Accept-Encoding %q", acceptEncoding)
	}
}

func TestResponse_CompressedBodyHoldsTheJSON(t *testing.T) {
	recorder := serve(t, responsecache.New(time.Now), sheltersKey, loadValue(compressibleText), "Accept-Encoding", "gzip")

	reader, err := gzip.NewReader(recorder.Body)
	require.NoError(t, err)
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.JSONEq(t, `"`+compressibleText+`"`, string(body))
}

func TestResponse_AcceptsETagFromAnotherInstance(t *testing.T) {
	etag := serve(t, responsecache.New(time.Now), sheltersKey, loadValue("content")).Header().Get("ETag")

	recorder := serve(t, responsecache.New(time.Now), sheltersKey, loadValue("content"), "If-None-Match", etag)

	assert.Equal(t, http.StatusNotModified, recorder.Code)
	assert.Empty(t, recorder.Body.String())
}

func TestResponse_IgnoresETagOfOtherContent(t *testing.T) {
	etag := serve(t, responsecache.New(time.Now), sheltersKey, loadValue("old")).Header().Get("ETag")

	recorder := serve(t, responsecache.New(time.Now), sheltersKey, loadValue("new"), "If-None-Match", etag)

	assert.Equal(t, http.StatusOK, recorder.Code)
}

func TestResponse_RequiresRevalidation(t *testing.T) {
	recorder := serve(t, responsecache.New(time.Now), sheltersKey, loadValue("content"))

	assert.Equal(t, "no-cache", recorder.Header().Get("Cache-Control"))
}

func TestResponse_ClearsStaleSinceOnCurrentNotModified(t *testing.T) {
	cache := responsecache.New(time.Now)
	etag := serve(t, cache, sheltersKey, loadValue("content")).Header().Get("ETag")

	recorder := serve(t, cache, sheltersKey, loadValue("content"), "If-None-Match", etag)

	assert.Equal(t, []string{""}, recorder.Header().Values(responsecache.StaleSinceHeader))
}
