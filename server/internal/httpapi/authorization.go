package httpapi

import (
	"cmp"
	"context"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5"
	"go.yaml.in/yaml/v3"

	"machikoe/server"
	"machikoe/server/internal/apperror"
	"machikoe/server/internal/staff"
)

const authenticationTimeout = 5 * time.Second

type route struct {
	method  string
	pattern string
}

type sessionContextKey struct{}

// readRequiredRoles returns the role in the staffSession scope of each
// protected operation, which makes openapi.yaml the only access list.
func readRequiredRoles() (map[route]staff.Role, error) {
	type operation struct {
		Security []map[string][]staff.Role
	}
	var document struct {
		Paths map[string]struct{ Get, Post, Put, Patch, Delete operation }
	}
	if err := yaml.Unmarshal(server.OpenAPI, &document); err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}

	roles := map[route]staff.Role{}
	for pattern, item := range document.Paths {
		for method, operation := range map[string]operation{
			http.MethodGet: item.Get, http.MethodPost: item.Post, http.MethodPut: item.Put,
			http.MethodPatch: item.Patch, http.MethodDelete: item.Delete,
		} {
			if len(operation.Security) == 0 {
				continue
			}
			scopes := operation.Security[0]["staffSession"]
			if len(operation.Security) != 1 || len(scopes) != 1 {
				return nil, fmt.Errorf("openapi.yaml: %s %s must have exactly one staffSession scope", method, pattern)
			}
			roles[route{method, pattern}] = scopes[0]
		}
	}
	return roles, nil
}

// authorize requires a session with the route's role, and stores the session
// for getSession.
func (s *Server) authorize(requiredRoles map[route]staff.Role) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			// RouteMethod differs from r.Method when a HEAD request is routed to a GET handler.
			method := cmp.Or(chi.RouteContext(r.Context()).RouteMethod, r.Method)
			role, isProtected := requiredRoles[route{method, getRoutePattern(r)}]
			if !isProtected {
				next.ServeHTTP(w, r)
				return
			}

			session, err := s.authenticate(r)
			if err != nil {
				writeError(w, r, err)
				return
			}
			if !session.User.Role.Includes(role) {
				writeError(w, r, apperror.New(apperror.KindForbidden, "forbidden", "the operation requires role %s", role))
				return
			}
			next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), sessionContextKey{}, session)))
		})
	}
}

func (s *Server) authenticate(r *http.Request) (staff.Session, error) {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		token = ""
	}
	ctx, cancel := context.WithTimeout(r.Context(), authenticationTimeout)
	defer cancel()
	return s.Staff.Authenticate(ctx, token)
}

// getSession returns the caller's session. It panics for an operation that
// has no security requirement in openapi.yaml.
func getSession(r *http.Request) staff.Session {
	return r.Context().Value(sessionContextKey{}).(staff.Session)
}

func getRoutePattern(r *http.Request) string {
	return chi.RouteContext(r.Context()).RoutePattern()
}
