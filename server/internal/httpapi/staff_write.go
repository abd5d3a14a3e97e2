package httpapi

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"net/http"

	"machikoe/server/internal/audit"
	"machikoe/server/internal/idempotency"
	"machikoe/server/internal/postgres"
)

// writeFunc performs a staff write and returns the response body.
type writeFunc func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (any, error)

// serveWrite runs write in a transaction and responds with status after the
// commit. With an Idempotency-Key, a repeated request gets the first response.
// content distinguishes requests to the same URL: the decoded body, an
// upload's digest, or nil.
func (s *Server) serveWrite(w http.ResponseWriter, r *http.Request, status int, content any, write writeFunc) {
	ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
	defer cancel()

	var response json.RawMessage
	err := s.DB.InTx(ctx, func(tx *postgres.Tx) (err error) {
		response, err = s.runOnce(ctx, tx, r, content, write)
		return err
	})

	switch {
	case err != nil:
		writeError(w, r, err)
	case status == http.StatusNoContent:
		w.WriteHeader(status)
	default:
		writeJSON(w, status, response)
	}
}

func (s *Server) runOnce(ctx context.Context, tx *postgres.Tx, r *http.Request, content any, write writeFunc) ([]byte, error) {
	actor := getSession(r).User.ToActor()
	writeAndEncode := func() ([]byte, error) {
		body, err := write(ctx, tx, actor)
		if err != nil {
			return nil, err
		}
		return json.Marshal(body)
	}

	keys := r.Header.Values("Idempotency-Key")
	if len(keys) == 0 {
		return writeAndEncode()
	}
	description, err := json.Marshal([]any{r.Method, r.URL.RequestURI(), content})
	if err != nil {
		return nil, fmt.Errorf("fingerprint request: %w", err)
	}
	fingerprint := sha256.Sum256(description)
	request := idempotency.Request{UserID: actor.ID, Key: keys[0], Fingerprint: fingerprint[:], ReceivedAt: s.Now()}
	return idempotency.RunOnce(ctx, tx, request, writeAndEncode)
}
