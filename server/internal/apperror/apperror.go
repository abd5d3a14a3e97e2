// Package apperror defines the errors that a client may see. httpapi maps
// them to problem details; any other error is logged and reported as internal.
package apperror

import (
	"errors"
	"fmt"
	"strings"
	"time"
)

// Kind is the class of an Error. It determines the HTTP status.
type Kind int

// The kinds of Error.
const (
	KindMalformed Kind = iota + 1
	KindInvalid
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindMethodNotAllowed
	KindConflict
	KindGone
	KindTimeout
	KindTooLarge
	KindRateLimited
	KindInternal
	KindNotImplemented
	KindUpstreamFailed
	KindUnavailable
)

// Error is a failure that is safe to show to the client.
type Error struct {
	Kind Kind
	// Code is stable and in snake case. The app selects its translated message by it.
	Code string
	// Message is for developers and logs.
	Message string
	Fields  []FieldError
	// RetryAfter is the delay that a rate-limited client must observe.
	RetryAfter time.Duration
}

// FieldError is one invalid input field.
type FieldError struct {
	// Field is the dotted JSON path, such as "translations.en.title".
	Field string
	Code  string
	// Parameter is the rule's limit, such as "80", if it has one.
	Parameter string
}

// The values of FieldError.Code that any input can produce.
const (
	FieldRequired   = "required"
	FieldTooLong    = "too_long"
	FieldTooShort   = "too_short"
	FieldOutOfRange = "out_of_range"
	FieldInvalid    = "invalid"
)

func (e *Error) Error() string {
	return e.Message
}

// New returns an Error with a formatted message.
func New(kind Kind, code, format string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, args...)}
}

// Malformed reports a request that cannot be parsed.
func Malformed(format string, args ...any) *Error {
	return New(KindMalformed, "malformed_request", format, args...)
}

// Invalid reports input that was parsed and breaks a validation rule.
func Invalid(fields ...FieldError) *Error {
	descriptions := make([]string, len(fields))
	for index, field := range fields {
		descriptions[index] = fmt.Sprintf("%s (%s)", field.Field, field.Code)
	}
	err := New(KindInvalid, "validation_failed", "invalid fields: %s", strings.Join(descriptions, ", "))
	err.Fields = fields
	return err
}

// InvalidField is Invalid for a single field.
func InvalidField(field, code string) *Error {
	return Invalid(FieldError{Field: field, Code: code})
}

// NotFound reports a missing record.
func NotFound(format string, args ...any) *Error {
	return New(KindNotFound, "not_found", format, args...)
}

// Conflict reports an action that the record's current state does not allow.
func Conflict(code, format string, args ...any) *Error {
	return New(KindConflict, code, format, args...)
}

// TooLarge reports a body or file above maxBytes.
func TooLarge(maxBytes int64) *Error {
	return New(KindTooLarge, "payload_too_large", "the content exceeds the limit of %d bytes", maxBytes)
}

// CheckVersion returns a conflict unless the version that the client read is
// the stored one.
func CheckVersion(requestVersion, storedVersion int) error {
	if requestVersion == storedVersion {
		return nil
	}
	return Conflict("version_conflict", "version %d does not match the stored version %d", requestVersion, storedVersion)
}

// GetCode returns the Code of the Error in err's chain, or "" if there is none.
func GetCode(err error) string {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.Code
	}
	return ""
}

// GetFields returns the Fields of the Error in err's chain, if there is one.
func GetFields(err error) []FieldError {
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.Fields
	}
	return nil
}
