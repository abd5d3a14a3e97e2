package responsecache

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"net/http"
	"strconv"
	"strings"
	"time"
)

// StaleSinceHeader carries the load time of a response that could not be reloaded.
const StaleSinceHeader = "X-Stale-Since"

const etagByteCount = 12

// Response is an immutable JSON response in both content encodings.
type Response struct {
	body     []byte
	gzipBody []byte
	etag     string
	// staleSince is zero unless the response is served in place of a failed reload.
	staleSince time.Time
}

// encodeResponse serialises value. It reuses previous when the content is equal, which skips the
// compression on most reloads.
func encodeResponse(value any, previous Response) (Response, error) {
	body, err := json.Marshal(value)
	if err != nil {
		return Response{}, fmt.Errorf("encode response: %w", err)
	}
	if bytes.Equal(body, previous.body) {
		return previous, nil
	}

	var compressed bytes.Buffer
	writer := gzip.NewWriter(&compressed)
	if _, err := writer.Write(body); err != nil {
		return Response{}, fmt.Errorf("compress response: %w", err)
	}
	if err := writer.Close(); err != nil {
		return Response{}, fmt.Errorf("compress response: %w", err)
	}

	// The ETag is weak because both encodings share it, and a content hash so that all instances agree.
	digest := sha256.Sum256(body)
	etag := `W/"` + base64.RawURLEncoding.EncodeToString(digest[:etagByteCount]) + `"`
	return Response{body: body, gzipBody: compressed.Bytes(), etag: etag}, nil
}

// ServeHTTP writes the response, honouring If-None-Match and Accept-Encoding.
func (response Response) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	header := w.Header()
	header.Set("Cache-Control", "no-cache")
	header.Set("Etag", response.etag)
	header.Add("Vary", "Accept-Encoding")
	if !response.staleSince.IsZero() {
		header.Set(StaleSinceHeader, response.staleSince.UTC().Format(time.RFC3339))
	}
	if strings.Contains(r.Header.Get("If-None-Match"), strings.TrimPrefix(response.etag, "W/")) {
		if response.staleSince.IsZero() {
			// An HTTP cache keeps the stored value of a header that a 304 omits.
			header.Set(StaleSinceHeader, "")
		}
		w.WriteHeader(http.StatusNotModified)
		return
	}

	body := response.body
	if len(response.gzipBody) < len(body) && acceptsGzip(r.Header.Get("Accept-Encoding")) {
		body = response.gzipBody
		header.Set("Content-Encoding", "gzip")
	}
	header.Set("Content-Type", "application/json")
	header.Set("Content-Length", strconv.Itoa(len(body)))
	_, _ = w.Write(body) // A write error means that the client has disconnected.
}

func acceptsGzip(acceptEncoding string) bool {
	for coding := range strings.SplitSeq(acceptEncoding, ",") {
		name, weight, hasWeight := strings.Cut(coding, ";")
		if strings.TrimSpace(name) != "gzip" {
			continue
		}
		if !hasWeight {
			return true
		}
		quality, err := strconv.ParseFloat(strings.TrimPrefix(strings.TrimSpace(weight), "q="), 64)
		return err == nil && quality > 0
	}
	return false
}
