package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"machikoe/server/internal/app/apptest"
)

func TestReadJSON_RejectsUnusableBody(t *testing.T) {
	public := apptest.Start(t).Public
	cases := map[string]struct {
		body   string
		status int
		code   string
	}{
		"empty":         {"", http.StatusBadRequest, "malformed_request"},
		"truncated":     {`{"email": "a`, http.StatusBadRequest, "malformed_request"},
		"trailing data": {`{} {}`, http.StatusBadRequest, "malformed_request"},
		"invalid UTF-8": {"{\"email\": \"\xff\"}", http.StatusBadRequest, "malformed_request"},
		"wrong type":    {`{"email": 1}`, http.StatusUnprocessableEntity, "validation_failed"},
		"escaped NUL":   {`{"email": "a\u0000", "password": "b"}`, http.StatusUnprocessableEntity, "validation_failed"},
		"above 256 KiB": {strings.Repeat(" ", 256<<10) + "{}", http.StatusRequestEntityTooLarge, "payload_too_large"},
	}
	for name, testCase := range cases {
		t.Run(name, func(*testing.T) {
			response := public.Send(http.MethodPost, "/staff/session", strings.NewReader(testCase.body))

			response.RequireProblem(testCase.status, testCase.code)
		})
	}
}
