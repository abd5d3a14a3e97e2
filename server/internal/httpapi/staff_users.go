package httpapi

import (
	"context"
	"net/http"

	"machikoe/server/internal/audit"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/staff"
)

func (s *Server) ListStaffUsers(w http.ResponseWriter, r *http.Request) {
	users, err := s.Staff.ListUsers(r.Context())
	writeResult(w, r, api.StaffUserList{Items: mapSlice(users, toAPIStaffUser)}, err)
}

func (s *Server) InviteStaffUser(w http.ResponseWriter, r *http.Request, _ api.InviteStaffUserParams) {
	var body api.StaffInvitation
	if !readJSON(w, r, &body) {
		return
	}
	s.serveWrite(w, r, http.StatusCreated, body, func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (any, error) {
		user, err := s.Staff.Invite(ctx, tx, actor, staff.Invitation{Email: body.Email, Role: staff.Role(body.Role)})
		return api.StaffInvitationResult{User: toAPIStaffUser(user), IsMailConfigured: s.Staff.CodeSender != nil}, err
	})
}

func (s *Server) UpdateStaffUser(w http.ResponseWriter, r *http.Request, id api.ID) {
	var body api.StaffUserUpdate
	if !readJSON(w, r, &body, "isActive") {
		return
	}
	s.serveWrite(w, r, http.StatusOK, body, func(ctx context.Context, tx *postgres.Tx, actor audit.Actor) (any, error) {
		update := staff.Update{Role: staff.Role(body.Role), IsActive: body.IsActive, Version: body.Version}
		user, err := s.Staff.UpdateUser(ctx, tx, actor, id, update)
		return toAPIStaffUser(user), err
	})
}
