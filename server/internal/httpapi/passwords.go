package httpapi

import (
	"net/http"

	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/staff"
)

func (s *Server) ChangePassword(w http.ResponseWriter, r *http.Request) {
	var body api.PasswordChange
	if !readJSON(w, r, &body) {
		return
	}
	input := staff.PasswordChange{CurrentPassword: body.CurrentPassword, NewPassword: body.NewPassword}
	writeStatus(w, r, http.StatusNoContent, s.Staff.ChangePassword(r.Context(), getSession(r), input))
}

func (s *Server) RequestPasswordReset(w http.ResponseWriter, r *http.Request) {
	var body api.PasswordResetRequest
	if !readJSON(w, r, &body) {
		return
	}
	input := staff.ResetRequest{Email: body.Email, ClientAddress: s.getClientAddress(r)}
	writeStatus(w, r, http.StatusAccepted, s.Staff.RequestPasswordReset(r.Context(), input))
}

func (s *Server) ConfirmPasswordReset(w http.ResponseWriter, r *http.Request) {
	var body api.PasswordResetConfirmation
	if !readJSON(w, r, &body) {
		return
	}
	input := staff.ResetConfirmation{
		Email: body.Email, Code: body.Code, NewPassword: body.NewPassword, ClientAddress: s.getClientAddress(r),
	}
	writeStatus(w, r, http.StatusNoContent, s.Staff.ConfirmPasswordReset(r.Context(), input))
}
