package openapitest

import (
	"bufio"
	"encoding/json"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/url"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

const (
	responseTimeout = 30 * time.Second
	// sampleUpload is a well-formed multipart body whose file no operation accepts.
	sampleUpload = "--boundary\r\nContent-Disposition: form-data; name=\"file\"; filename=\"sample\"\r\n\r\n" +
		"sample\r\n--boundary--\r\n"
)

// Request is written to the socket unchanged, which permits what net/http's client refuses to send.
type Request struct {
	Operation Operation
	// Values holds the path and query parameters by name, already percent-encoded.
	Values map[string]string
	// Header gets a Content-Length unless it has one, or a Transfer-Encoding.
	Header map[string]string
	Body   string
}

// NewRequest returns a well-formed request with the operation's sample values.
func (o Operation) NewRequest(authorization string) Request {
	request := Request{Operation: o, Values: map[string]string{}, Header: map[string]string{}}
	if authorization != "" {
		request.Header["Authorization"] = authorization
	}
	for _, parameter := range o.Parameters {
		if parameter.In == "header" {
			request.Header[parameter.Name] = uuid.NewString() // Idempotency-Key must not repeat.
		} else {
			request.Values[parameter.Name] = url.PathEscape(parameter.SampleValue)
		}
	}
	if o.IsUpload {
		request.Header["Content-Type"], request.Body = "multipart/form-data; boundary=boundary", sampleUpload
	}
	if o.HasJSONBody() {
		request.Header["Content-Type"] = "application/json"
		request.SetJSONBody(o.SampleBody)
	}
	return request
}

// SetJSONBody replaces the body with the encoding of value.
func (r *Request) SetJSONBody(value any) {
	content, err := json.Marshal(value)
	if err != nil {
		panic(err)
	}
	r.Body = string(content)
}

// Encode returns the request in HTTP/1.1.
func (r Request) Encode() string {
	target, separator := r.Operation.Pattern, "?"
	for _, parameter := range r.Operation.Parameters {
		switch parameter.In {
		case "path":
			target = strings.Replace(target, "{"+parameter.Name+"}", r.Values[parameter.Name], 1)
		case "query":
			target += separator + parameter.Name + "=" + r.Values[parameter.Name]
			separator = "&"
		}
	}

	lines := []string{fmt.Sprintf("%s %s HTTP/1.1", r.Operation.Method, target), "Host: localhost"}
	for name, value := range r.Header {
		lines = append(lines, name+": "+value)
	}
	if r.Header["Content-Length"] == "" && r.Header["Transfer-Encoding"] == "" {
		lines = append(lines, "Content-Length: "+strconv.Itoa(len(r.Body)))
	}
	return strings.Join(append(lines, "", r.Body), "\r\n")
}

// Send returns the status of the response from the server at baseURL.
func (r Request) Send(t testing.TB, baseURL string) int {
	t.Helper()
	conn := WriteRaw(t, baseURL, r.Encode())
	defer conn.Close()
	return ReadStatus(t, conn)
}

// WriteRaw sends content on a new connection, which stays open until the test ends.
func WriteRaw(t testing.TB, baseURL, content string) net.Conn {
	t.Helper()
	conn, err := net.Dial("tcp", strings.TrimPrefix(baseURL, "http://"))
	require.NoError(t, err)
	t.Cleanup(func() { _ = conn.Close() })
	require.NoError(t, conn.SetDeadline(time.Now().Add(responseTimeout)))
	// The server may respond and close the connection before it has read everything.
	go func() { _, _ = io.WriteString(conn, content) }()
	return conn
}

// ReadStatus returns the status of the next response on conn.
func ReadStatus(t testing.TB, conn net.Conn) int {
	t.Helper()
	response, err := http.ReadResponse(bufio.NewReader(conn), nil) //nolint:bodyclose // Close would wait for the body, which HEAD omits.
	require.NoError(t, err)
	return response.StatusCode
}
