package main

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/staff"
)

const (
	accountEmail    = "sato@example.com"
	accountPassword = "command-line-password"
)

// startSharedInstance runs a server on the database that the commands open.
func startSharedInstance(t *testing.T) *apptest.Instance {
	t.Helper()
	instance := apptest.Start(t)
	t.Setenv("DATABASE_URL", instance.Config.DatabaseURL)
	return instance
}

func runResetPassword(t *testing.T, email, password string) error {
	return resetPassword(t.Context(), []string{"--email", email}, strings.NewReader(password+"\n"))
}

func postAccountCredentials(instance *apptest.Instance, email string) apptest.Response {
	return instance.Public.Post("/staff/session", api.Credentials{Email: email, Password: accountPassword})
}

func TestCreateAdmin_CreatesAdminWhoCanSignIn(t *testing.T) {
	instance := startSharedInstance(t)

	err := createAdmin(t.Context(), []string{"--email", accountEmail}, strings.NewReader(accountPassword))

	require.NoError(t, err)
	session := apptest.Decode[api.StaffSession](postAccountCredentials(instance, accountEmail), http.StatusOK)
	assert.Equal(t, api.StaffRoleAdmin, session.User.Role)
}

func TestResetPassword_ReplacesPasswordAndEndsSessions(t *testing.T) {
	instance := startSharedInstance(t)
	user := instance.CreateUser(staff.RoleEditor)
	client := instance.SignInAs(user)

	require.NoError(t, runResetPassword(t, user.Email, accountPassword))

	assert.Equal(t, http.StatusOK, postAccountCredentials(instance, user.Email).Status)
	assert.Equal(t, http.StatusUnauthorized, client.Get("/staff/session").Status)
}

func TestResetPassword_CompletesInvitationWithoutMailer(t *testing.T) {
	instance := startSharedInstance(t)
	instance.SignIn(staff.RoleAdmin).Post("/staff/users", api.StaffInvitation{Email: accountEmail, Role: api.StaffRoleEditor})

	require.NoError(t, runResetPassword(t, accountEmail, accountPassword))

	assert.Equal(t, http.StatusOK, postAccountCredentials(instance, accountEmail).Status)
}

func TestResetPassword_IsAuditedWithoutActor(t *testing.T) {
	instance := startSharedInstance(t)
	admin, user := instance.SignIn(staff.RoleAdmin), instance.CreateUser(staff.RoleEditor)

	require.NoError(t, runResetPassword(t, user.Email, accountPassword))

	newest := apptest.Decode[api.AuditEntryPage](admin.Get("/staff/audit-log"), http.StatusOK).Items[0]
	expected := api.AuditEntry{ID: newest.ID, OccurredAt: newest.OccurredAt, Action: "password.reset", Summary: user.Email}
	assert.Equal(t, expected, newest)
}

func TestResetPassword_RejectsUnknownEmail(t *testing.T) {
	startSharedInstance(t)

	err := runResetPassword(t, accountEmail, accountPassword)

	assert.ErrorContains(t, err, `no active account has email "sato@example.com"`)
}

func TestResetPassword_RejectsShortPassword(t *testing.T) {
	user := startSharedInstance(t).CreateUser(staff.RoleEditor)

	err := runResetPassword(t, user.Email, "short")

	assert.ErrorContains(t, err, "at least 12 characters")
}
