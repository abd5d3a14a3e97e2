package httpapi

import (
	"encoding/json"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"os"
	"unicode/utf8"

	"machikoe/server/internal/apperror"
)

// maxJSONBodyBytes fits a broadcast of maximum length in 10 languages, with
// every character written as an escaped surrogate pair.
const maxJSONBodyBytes = 256 << 10

// readJSON decodes the request body into destination. On failure it writes
// the error response and returns false. requiredProperties names those whose
// zero value is a valid instruction, so that validation cannot see their absence.
func readJSON(w http.ResponseWriter, r *http.Request, destination any, requiredProperties ...string) bool {
	err := decodeJSON(http.MaxBytesReader(w, r.Body, maxJSONBodyBytes), destination, requiredProperties...)
	if err != nil {
		writeError(w, r, err)
	}
	return err == nil
}

func decodeJSON(body io.Reader, destination any, requiredProperties ...string) error {
	content, err := io.ReadAll(body)
	if err != nil {
		return toBodyError(err)
	}
	// encoding/json would silently substitute U+FFFD.
	if !utf8.Valid(content) {
		return apperror.Malformed("the body is not valid UTF-8")
	}

	err = json.Unmarshal(content, destination)
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok && typeError.Field != "" {
		return apperror.InvalidField(typeError.Field, apperror.FieldInvalid)
	}
	if err != nil {
		return apperror.Malformed("cannot decode the JSON body: %v", err)
	}
	return checkPropertiesPresent(content, requiredProperties)
}

func checkPropertiesPresent(content []byte, names []string) error {
	if len(names) == 0 {
		return nil
	}
	var properties map[string]any
	if err := json.Unmarshal(content, &properties); err != nil {
		return apperror.Malformed("the body is not a JSON object: %v", err)
	}
	for _, name := range names {
		if properties[name] == nil {
			return apperror.InvalidField(name, apperror.FieldRequired)
		}
	}
	return nil
}

// toBodyError attributes a failure to read the request body to the client.
func toBodyError(err error) error {
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.TooLarge(tooLarge.Limit)
	}
	if errors.Is(err, os.ErrDeadlineExceeded) {
		return apperror.New(apperror.KindTimeout, "request_timeout", "the body did not arrive in time")
	}
	return apperror.Malformed("cannot read the body: %v", err)
}

// writeResult responds with err if it is not nil, and with a 200 otherwise.
func writeResult(w http.ResponseWriter, r *http.Request, body any, err error) {
	if err != nil {
		writeError(w, r, err)
		return
	}
	writeJSON(w, http.StatusOK, body)
}

// writeStatus responds with err, or else with status and no body.
func writeStatus(w http.ResponseWriter, r *http.Request, status int, err error) {
	if err != nil {
		writeError(w, r, err)
		return
	}
	w.WriteHeader(status)
}

func writeJSON(w http.ResponseWriter, status int, body any) {
	w.Header().Set("Content-Type", "application/json")
	encodeJSON(w, status, body)
}

func encodeJSON(w http.ResponseWriter, status int, body any) {
	w.WriteHeader(status)
	if err := json.NewEncoder(w).Encode(body); err != nil {
		// The error text would contain the client's address.
		slog.Debug("response was not delivered", "status", status)
	}
}
