package httpapi

import (
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/httpapi/api"
)

// NewHandler returns the handler of the whole API.
func (s *Server) NewHandler() (http.Handler, error) {
	requiredRoles, err := readRequiredRoles()
	if err != nil {
		return nil, err
	}

	router := chi.NewRouter()
	router.Use(s.Metrics.ObserveRequests, recoverPanics, setDefaultHeaders, checkRequest, limitDuration, middleware.GetHead)
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		writeError(w, r, apperror.NotFound("no such route"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		writeError(w, r, apperror.New(apperror.KindMethodNotAllowed, "method_not_allowed",
			"the route does not support method %s", r.Method))
	})

	api.HandlerWithOptions(s, api.ChiServerOptions{
		// Middleware added by With runs after routing and before parameter binding.
		BaseRouter: router.With(s.authorize(requiredRoles)),
		ErrorHandlerFunc: func(w http.ResponseWriter, r *http.Request, err error) {
			writeError(w, r, apperror.Malformed("%v", err))
		},
	})
	return router, nil
}
