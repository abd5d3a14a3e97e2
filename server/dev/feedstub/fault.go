package feedstub

import "net/http"

// Fault answers a request in place of the stub. body is the correct document.
type Fault func(w http.ResponseWriter, r *http.Request, body []byte)

// Faults holds every way in which a provider is known to fail, by name.
var Faults = map[string]Fault{
	"302":            Redirect,
	"403":            RespondWithStatus(http.StatusForbidden),
	"404":            RespondWithStatus(http.StatusNotFound),
	"500":            RespondWithStatus(http.StatusInternalServerError),
	"timeout":        Hang,
	"HTML page":      RespondWithBody([]byte("<!DOCTYPE html><html><body><p>メンテナンス中です</p></body></html>")),
	"empty body":     RespondWithBody(nil),
	"truncated body": Truncate,
}

// RespondWithStatus sends the correct document under an error status.
func RespondWithStatus(status int) Fault {
	return func(w http.ResponseWriter, _ *http.Request, body []byte) {
		w.WriteHeader(status)
		_, _ = w.Write(body)
	}
}

// RespondWithBody sends replacement with the status 200.
func RespondWithBody(replacement []byte) Fault {
	return func(w http.ResponseWriter, _ *http.Request, _ []byte) {
		_, _ = w.Write(replacement)
	}
}

// Redirect answers 302, as TEPCO does without its cookie.
func Redirect(w http.ResponseWriter, r *http.Request, _ []byte) {
	http.Redirect(w, r, "/error.html", http.StatusFound)
}

// Hang never answers.
func Hang(_ http.ResponseWriter, r *http.Request, _ []byte) {
	<-r.Context().Done()
}

// Truncate sends the first half of the document as a complete response.
func Truncate(w http.ResponseWriter, _ *http.Request, body []byte) {
	_, _ = w.Write(body[:len(body)/2])
}
