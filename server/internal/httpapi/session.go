package httpapi

import (
	"context"
	"net/http"

	"machikoe/server/internal/audit"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/staff"
)

func (s *Server) CreateSession(w http.ResponseWriter, r *http.Request) {
	var body api.Credentials
	if !readJSON(w, r, &body) {
		return
	}
	result, err := s.Staff.SignIn(r.Context(), staff.SignInInput{
		Email:         body.Email,
		Password:      body.Password,
		DeviceToken:   fromOptional(body.DeviceToken),
		ClientAddress: s.getClientAddress(r),
	})
	writeResult(w, r, api.StaffSession{
		Token:       result.Token,
		DeviceToken: result.DeviceToken,
		ExpiresAt:   result.Session.ExpiresAt,
		User:        toAPIStaffUser(result.Session.User),
	}, err)
}

func (s *Server) GetSessionUser(w http.ResponseWriter, r *http.Request) {
	writeJSON(w, http.StatusOK, toAPIStaffUser(getSession(r).User))
}

func (s *Server) DeleteSession(w http.ResponseWriter, r *http.Request) {
	s.serveWrite(w, r, http.StatusNoContent, nil, func(ctx context.Context, tx *postgres.Tx, _ audit.Actor) (any, error) {
		return nil, s.Staff.SignOut(ctx, tx, getSession(r))
	})
}

func toAPIStaffUser(user staff.User) api.StaffUser {
	return api.StaffUser{
		UID:         user.ID,
		Email:       user.Email,
		Role:        api.StaffRole(user.Role),
		IsActive:    user.IsActive,
		HasPassword: user.HasPassword,
		Version:     user.Version,
	}
}
