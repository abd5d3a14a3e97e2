package httpapi

import (
	"net/http"
	"net/url"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/validation"
)

// checkedHeaders are those that the API interprets. Any other header may hold any bytes, so that
// one added by a proxy cannot keep a device from its alerts.
var checkedHeaders = []string{"Authorization", "Content-Type", "Idempotency-Key", "If-None-Match"}

// checkRequest refuses what no operation accepts, before any of them reads the body or the database.
func checkRequest(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if err := validateRequest(r); err != nil {
			writeError(w, r, err)
			return
		}
		next.ServeHTTP(w, r)
	})
}

func validateRequest(r *http.Request) error {
	// receiveUpload applies the limit of each upload.
	if r.ContentLength > maxJSONBodyBytes && !isUpload(r) {
		return apperror.TooLarge(maxJSONBodyBytes)
	}
	if !validation.IsStorableText(r.URL.Path) {
		return apperror.Malformed("the path contains NUL or invalid UTF-8")
	}
	// URL.Query would silently drop a malformed parameter, and with it a filter.
	if query, err := url.QueryUnescape(r.URL.RawQuery); err != nil || !validation.IsStorableText(query) {
		return apperror.Malformed("the query contains an invalid escape, NUL or invalid UTF-8")
	}
	for _, name := range checkedHeaders {
		if !validation.IsStorableText(r.Header.Get(name)) {
			return apperror.Malformed("header %s contains invalid UTF-8", name)
		}
	}
	return nil
}
