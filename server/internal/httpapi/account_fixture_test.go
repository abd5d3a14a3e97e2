package httpapi_test

import (
	"net/http"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/mail/mailtest"
	"machikoe/server/internal/staff"
)

const (
	inviteeEmail = "sato@example.com"
	newPassword  = "another-password-0002"
	wrongCode    = "not-a-code"
)

var codePattern = regexp.MustCompile(`\d{4} \d{4} \d{4}`)

// accountFixture is a server that records its mail, with a signed-in admin.
type accountFixture struct {
	*apptest.Instance
	t         *testing.T
	adminUser staff.User
	admin     *apptest.Client
	mailer    *mailtest.Recorder
}

func newAccountFixture(t *testing.T) accountFixture {
	t.Helper()
	t.Parallel()
	mailer := mailtest.NewRecorder()
	instance := apptest.Start(t, trustLoopbackProxy, func(options *app.Options) { options.Mailer = mailer })
	adminUser := instance.CreateUser(staff.RoleAdmin)
	return accountFixture{Instance: instance, t: t, adminUser: adminUser, admin: instance.SignInAs(adminUser), mailer: mailer}
}

func updateStaffUser(client *apptest.Client, user staff.User, role api.StaffRole, isActive bool) apptest.Response {
	return client.Put("/staff/users/"+user.ID.String(), api.StaffUserUpdate{Role: role, IsActive: isActive, Version: user.Version})
}

// setActive returns user with its new version.
func (f accountFixture) setActive(user staff.User, isActive bool) staff.User {
	f.t.Helper()
	response := updateStaffUser(f.admin, user, api.StaffRole(user.Role), isActive)
	user.Version = apptest.Decode[api.StaffUser](response, http.StatusOK).Version
	return user
}

func (f accountFixture) postInvitation(email string, role api.StaffRole) apptest.Response {
	return f.admin.Post("/staff/users", api.StaffInvitation{Email: email, Role: role})
}

// inviteUser invites inviteeEmail and returns the mailed code.
func (f accountFixture) inviteUser(role api.StaffRole) string {
	f.t.Helper()
	require.Equal(f.t, http.StatusCreated, f.postInvitation(inviteeEmail, role).Status)
	return f.waitForCode()
}

func (f accountFixture) postResetRequest(email string) apptest.Response {
	return f.Public.Post("/staff/password-resets", api.PasswordResetRequest{Email: email})
}

// requestCode requests a reset and returns the mailed code.
func (f accountFixture) requestCode(email string) string {
	f.t.Helper()
	require.Equal(f.t, http.StatusAccepted, f.postResetRequest(email).Status)
	return f.waitForCode()
}

func (f accountFixture) waitForCode() string {
	f.t.Helper()
	code := codePattern.FindString(f.mailer.WaitForMessage(f.t).Body)
	require.NotEmpty(f.t, code)
	return code
}

// requireNoQueuedMail relies on the queue's order: it adds a mail to the admin
// and requires that one to arrive first.
func (f accountFixture) requireNoQueuedMail() {
	f.t.Helper()
	f.postResetRequest(f.adminUser.Email)
	require.Equal(f.t, f.adminUser.Email, f.mailer.WaitForMessage(f.t).To)
}

// confirmReset sets newPassword.
func (f accountFixture) confirmReset(email, code string) apptest.Response {
	return f.Public.Post("/staff/password-resets/confirm",
		api.PasswordResetConfirmation{Email: email, Code: code, NewPassword: newPassword})
}

func (f accountFixture) postCredentials(email, password string) apptest.Response {
	return f.Public.Post("/staff/session", api.Credentials{Email: email, Password: password})
}

// withClientAddress returns a copy whose public requests come from address.
func (f accountFixture) withClientAddress(address string) accountFixture {
	instance := *f.Instance
	instance.Public = instance.Public.WithHeader("X-Forwarded-For", address)
	f.Instance = &instance
	return f
}

func changePassword(client *apptest.Client, currentPassword string) apptest.Response {
	return client.Put("/staff/password", api.PasswordChange{CurrentPassword: currentPassword, NewPassword: newPassword})
}
