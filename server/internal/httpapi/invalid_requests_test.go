package httpapi_test

import (
	"encoding/json"
	"fmt"
	"math"
	"net/http"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"machikoe/server/internal/app"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/openapitest"
	"machikoe/server/internal/mail/mailtest"
	"machikoe/server/internal/staff"
)

// invalidRequestFixture sends requests as an admin, so that authorization hides no failure.
type invalidRequestFixture struct {
	url, authorization string
}

func newInvalidRequestFixture(t *testing.T) invalidRequestFixture {
	t.Helper()
	instance := apptest.Start(t, func(options *app.Options) { options.Mailer = mailtest.NewRecorder() })
	return invalidRequestFixture{url: instance.URL, authorization: instance.SignIn(staff.RoleAdmin).GetHeader("Authorization")}
}

func (f invalidRequestFixture) assertStatus(t *testing.T, expectedStatus int, request openapitest.Request, variant string) {
	t.Helper()
	assert.Equal(t, expectedStatus, request.Send(t, f.url), "%s: %s", request.Operation.ID, variant)
}

func (f invalidRequestFixture) assertClientError(t *testing.T, request openapitest.Request, variant string) {
	t.Helper()
	status := request.Send(t, f.url)
	assert.True(t, 400 <= status && status < 500, "%s: %s: expected 4xx, got %d", request.Operation.ID, variant, status)
}

func TestOperations_RejectInvalidTextInPathAndQuery(t *testing.T) {
	fixture := newInvalidRequestFixture(t)

	for _, operation := range openapitest.ListOperations(t) {
		for name := range operation.NewRequest("").Values {
			for _, value := range []string{"a%00", "a%FF", "a%ZZ", "a\x00", "a\xff"} {
				request := operation.NewRequest(fixture.authorization)
				request.Values[name] = value

				fixture.assertStatus(t, http.StatusBadRequest, request, fmt.Sprintf("%s=%q", name, value))
			}
		}
	}
}

func TestOperations_RejectLongValueInPathAndQuery(t *testing.T) {
	fixture := newInvalidRequestFixture(t)

	for _, operation := range openapitest.ListOperations(t) {
		for name := range operation.NewRequest("").Values {
			request := operation.NewRequest(fixture.authorization)
			request.Values[name] = strings.Repeat("a", 5000)

			fixture.assertClientError(t, request, name)
		}
	}
}

func TestGetHazardMapFile_RejectsNameThatTheFileSystemCannotHold(t *testing.T) {
	public := apptest.Start(t).Public

	public.Get("/files/hazard-maps/hazard-map-%00").RequireProblem(http.StatusBadRequest, "malformed_request")
	public.Get("/files/hazard-maps/hazard-map-"+strings.Repeat("a", 300)).RequireProblem(http.StatusNotFound, "not_found")
}

func TestOperations_RejectInvalidTextInHeader(t *testing.T) {
	fixture := newInvalidRequestFixture(t)

	for _, operation := range openapitest.ListOperations(t) {
		for _, name := range []string{"Authorization", "Content-Type", "Idempotency-Key", "If-None-Match"} {
			for _, value := range []string{"a\x00", "a\xff"} {
				request := operation.NewRequest(fixture.authorization)
				request.Header[name] = value

				fixture.assertStatus(t, http.StatusBadRequest, request, fmt.Sprintf("%s: %q", name, value))
			}
		}
	}
}

func TestOperations_RejectOversizedHeader(t *testing.T) {
	fixture := newInvalidRequestFixture(t)

	for _, operation := range openapitest.ListOperations(t) {
		request := operation.NewRequest(fixture.authorization)
		request.Header["User-Agent"] = strings.Repeat("a", 32<<10)

		fixture.assertStatus(t, http.StatusRequestHeaderFieldsTooLarge, request, "32 KiB")
	}
}

func TestOperations_RejectOversizedBodyBeforeItArrives(t *testing.T) {
	fixture := newInvalidRequestFixture(t)

	for _, operation := range openapitest.ListOperations(t) {
		request := operation.NewRequest(fixture.authorization)
		request.Header["Content-Length"], request.Body = strconv.Itoa(1<<30), ""

		fixture.assertStatus(t, http.StatusRequestEntityTooLarge, request, "1 GiB")
	}
}

func TestJSONOperations_RejectOversizedBodyWithoutContentLength(t *testing.T) {
	fixture := newInvalidRequestFixture(t)
	chunk := strings.Repeat(" ", 257<<10)

	for _, operation := range openapitest.FilterOperations(t, openapitest.Operation.HasJSONBody) {
		request := operation.NewRequest(fixture.authorization)
		request.Header["Transfer-Encoding"] = "chunked"
		request.Body = fmt.Sprintf("%x\r\n%s\r\n0\r\n\r\n", len(chunk), chunk)

		fixture.assertStatus(t, http.StatusRequestEntityTooLarge, request, "257 KiB")
	}
}

func TestOperations_RejectMalformedBody(t *testing.T) {
	fixture := newInvalidRequestFixture(t)

	for _, operation := range openapitest.FilterOperations(t, openapitest.Operation.HasBody) {
		sample := operation.NewRequest("").Body
		for variant, body := range map[string]string{
			"empty":         "",
			"truncated":     sample[:len(sample)-8],
			"null":          "null",
			"array":         "[]",
			"NUL":           strings.ReplaceAll(sample, "a", "\x00"),
			"invalid UTF-8": strings.ReplaceAll(sample, "a", "\xff"),
			"deep nesting":  strings.Repeat("[", 20_000),
		} {
			request := operation.NewRequest(fixture.authorization)
			request.Body = body

			fixture.assertClientError(t, request, variant)
		}
	}
}

func TestOperations_RejectMalformedChunkedEncoding(t *testing.T) {
	fixture := newInvalidRequestFixture(t)

	for _, operation := range openapitest.FilterOperations(t, openapitest.Operation.HasBody) {
		request := operation.NewRequest(fixture.authorization)
		request.Header["Transfer-Encoding"], request.Body = "chunked", "not-a-size\r\n"

		fixture.assertStatus(t, http.StatusBadRequest, request, "chunk size")
	}
}

func TestUploadOperations_RejectFileOfInvalidText(t *testing.T) {
	fixture := newInvalidRequestFixture(t)
	isUpload := func(operation openapitest.Operation) bool { return operation.IsUpload }

	for _, operation := range openapitest.FilterOperations(t, isUpload) {
		request := operation.NewRequest(fixture.authorization)
		request.Body = strings.ReplaceAll(request.Body, "\r\nsample\r\n", "\r\n\x00\xff\x00\xff\r\n")

		fixture.assertClientError(t, request, "file content")
	}
}

func TestJSONOperations_RejectNULInEveryField(t *testing.T) {
	fixture := newInvalidRequestFixture(t)

	for _, operation := range openapitest.FilterOperations(t, openapitest.Operation.HasJSONBody) {
		for pointer, body := range openapitest.ReplaceEachLeaf(operation.SampleBody, "sample\x00string") {
			request := operation.NewRequest(fixture.authorization)
			request.SetJSONBody(body)

			fixture.assertClientError(t, request, pointer)
		}
	}
}

// Some of these values are valid for some fields, so the only general rule is the absence of a 500.
func TestJSONOperations_HandleExtremeValueInEveryField(t *testing.T) {
	fixture := newInvalidRequestFixture(t)
	values := []any{nil, "", -1, math.MaxInt64, 1e308, strings.Repeat("あ", 10_000), json.RawMessage(`"\ud800"`)}

	for _, operation := range openapitest.FilterOperations(t, openapitest.Operation.HasJSONBody) {
		for _, value := range values {
			for pointer, body := range openapitest.ReplaceEachLeaf(operation.SampleBody, value) {
				request := operation.NewRequest(fixture.authorization)
				request.SetJSONBody(body)

				status := request.Send(t, fixture.url)

				assert.NotEqual(t, http.StatusInternalServerError, status, "%s: %s=%.20v", operation.ID, pointer, value)
			}
		}
	}
}
