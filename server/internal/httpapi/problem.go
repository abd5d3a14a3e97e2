package httpapi

import (
	"context"
	"errors"
	"log/slog"
	"math"
	"net/http"
	"strconv"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/postgres"
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindMalformed:        http.StatusBadRequest,
	apperror.KindUnauthenticated:  http.StatusUnauthorized,
	apperror.KindForbidden:        http.StatusForbidden,
	apperror.KindNotFound:         http.StatusNotFound,
	apperror.KindMethodNotAllowed: http.StatusMethodNotAllowed,
	apperror.KindTimeout:          http.StatusRequestTimeout,
	apperror.KindConflict:         http.StatusConflict,
	apperror.KindGone:             http.StatusGone,
	apperror.KindTooLarge:         http.StatusRequestEntityTooLarge,
	apperror.KindInvalid:          http.StatusUnprocessableEntity,
	apperror.KindRateLimited:      http.StatusTooManyRequests,
	apperror.KindInternal:         http.StatusInternalServerError,
	apperror.KindNotImplemented:   http.StatusNotImplemented,
	apperror.KindUpstreamFailed:   http.StatusBadGateway,
	apperror.KindUnavailable:      http.StatusServiceUnavailable,
}

// writeError responds with err as RFC 9457 problem details.
func writeError(w http.ResponseWriter, r *http.Request, err error) {
	appError := toAppError(r, err)
	status := statusByKind[appError.Kind]
	problem := api.Problem{Title: http.StatusText(status), Status: status, Code: appError.Code, Detail: appError.Message}
	if len(appError.Fields) > 0 {
		problem.Errors = new(mapSlice(appError.Fields, toAPIFieldError))
	}

	if appError.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	if status == http.StatusUnauthorized {
		w.Header().Set("WWW-Authenticate", "Bearer")
	}
	w.Header().Set("Content-Type", "application/problem+json")
	encodeJSON(w, status, problem)
}

// toAppError replaces an error that the client must not see, and logs it. The
// log names the route pattern only: no address, query string or token.
func toAppError(r *http.Request, err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	switch {
	case postgres.IsInvalidText(err):
		return apperror.Malformed("the request contains NUL or invalid UTF-8")
	case errors.Is(r.Context().Err(), context.Canceled):
		return apperror.New(apperror.KindTimeout, "request_timeout", "the client closed the connection")
	case postgres.IsUnavailable(err):
		slog.Warn("database unavailable", "method", r.Method, "route", getRoutePattern(r), "error", err)
		return apperror.New(apperror.KindUnavailable, "database_unavailable", "the database is unavailable")
	default:
		slog.Error("request failed", "method", r.Method, "route", getRoutePattern(r), "error", err)
		return apperror.New(apperror.KindInternal, "internal_error", "the server failed to handle the request")
	}
}

func toAPIFieldError(field apperror.FieldError) api.FieldError {
	return api.FieldError{Field: field.Field, Code: field.Code, Parameter: toOptional(field.Parameter)}
}
