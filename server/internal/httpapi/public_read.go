package httpapi

import (
	"net/http"

	"machikoe/server/internal/responsecache"
)

// servePublic responds from the response cache, which calls load on a miss.
func (s *Server) servePublic(w http.ResponseWriter, r *http.Request, key responsecache.Key, load responsecache.LoadFunc) {
	response, err := s.Cache.Get(r.Context(), key, load)
	if err != nil {
		writeError(w, r, err)
		return
	}
	response.ServeHTTP(w, r)
}
