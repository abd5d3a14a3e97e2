package httpapi_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/apperror"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/mail/mailtest"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/staff"
)

func TestInviteStaffUser_CodeLetsInviteeSignInWithRole(t *testing.T) {
	f := newAccountFixture(t)

	f.confirmReset(inviteeEmail, f.inviteUser(api.StaffRoleAdmin))

	session := apptest.Decode[api.StaffSession](f.postCredentials(inviteeEmail, newPassword), http.StatusOK)
	assert.Equal(t, api.StaffRoleAdmin, session.User.Role)
}

func TestInviteStaffUser_ListsAccountWithoutPassword(t *testing.T) {
	f := newAccountFixture(t)

	result := apptest.Decode[api.StaffInvitationResult](f.postInvitation(" Sato@Example.com", api.StaffRoleEditor), http.StatusCreated)

	expected := api.StaffUser{UID: result.User.UID, Email: inviteeEmail, Role: api.StaffRoleEditor, IsActive: true, Version: 1}
	assert.Contains(t, apptest.Decode[api.StaffUserList](f.admin.Get("/staff/users"), http.StatusOK).Items, expected)
	assert.True(t, result.IsMailConfigured)
}

func TestInviteStaffUser_MailIsInJapaneseAndEnglish(t *testing.T) {
	f := newAccountFixture(t)

	f.postInvitation(inviteeEmail, api.StaffRoleEditor)

	body := f.mailer.WaitForMessage(t).Body
	assert.Contains(t, body, f.Server.Town.Name["ja"]+"の防災アプリ Machikoe の職員アカウントに招待されました。")
	assert.Contains(t, body, "You are invited to a staff account in Machikoe, the disaster app of "+f.Server.Town.Name["en"])
}

func TestInviteStaffUser_SendsThroughSMTPURL(t *testing.T) {
	smtpServer := mailtest.StartSMTPServer(t, mailtest.NoTLS)
	admin := apptest.Start(t, func(options *app.Options) {
		options.Config.SMTPURL = "smtp://" + smtpServer.Address + "?from=bousai@example.com&tls=none"
	}).SignIn(staff.RoleAdmin)

	admin.Post("/staff/users", api.StaffInvitation{Email: inviteeEmail, Role: api.StaffRoleEditor})

	assert.Equal(t, []string{inviteeEmail}, smtpServer.WaitForDelivery(t).Envelope.Recipients)
}

func TestInviteStaffUser_ReportsMissingMailer(t *testing.T) {
	admin := apptest.Start(t).SignIn(staff.RoleAdmin)

	response := admin.Post("/staff/users", api.StaffInvitation{Email: inviteeEmail, Role: api.StaffRoleEditor})

	assert.False(t, apptest.Decode[api.StaffInvitationResult](response, http.StatusCreated).IsMailConfigured)
}

func TestInviteStaffUser_CodeExpiresAfter72Hours(t *testing.T) {
	f := newAccountFixture(t)
	code := f.inviteUser(api.StaffRoleEditor)

	f.Clock.Advance(72 * time.Hour)

	f.confirmReset(inviteeEmail, code).RequireProblem(http.StatusUnprocessableEntity, "invalid_code")
}

func TestInviteStaffUser_ResendsPendingInvitation(t *testing.T) {
	f := newAccountFixture(t)
	f.inviteUser(api.StaffRoleEditor)
	f.Clock.Advance(72 * time.Hour)

	code := f.inviteUser(api.StaffRoleEditor)

	f.Clock.Advance(71 * time.Hour)
	assert.Equal(t, http.StatusNoContent, f.confirmReset(inviteeEmail, code).Status)
}

func TestInviteStaffUser_ReplaySendsNoSecondMail(t *testing.T) {
	f := newAccountFixture(t)
	f.admin = withFixedKey(f.admin)
	f.inviteUser(api.StaffRoleEditor)

	f.postInvitation(inviteeEmail, api.StaffRoleEditor)

	f.requireNoQueuedMail()
}

func TestInviteStaffUser_RejectsAccountWithPassword(t *testing.T) {
	f := newAccountFixture(t)

	response := f.postInvitation(f.CreateUser(staff.RoleEditor).Email, api.StaffRoleAdmin)

	response.RequireProblem(http.StatusConflict, "email_taken")
}

func TestInviteStaffUser_RejectsInvalidEmail(t *testing.T) {
	f := newAccountFixture(t)

	for _, email := range []string{"", "sato", "a@example.com, b@example.com", "a@example.com\r\nBcc: b@example.com"} {
		problem := f.postInvitation(email, api.StaffRoleEditor).RequireProblem(http.StatusUnprocessableEntity, "validation_failed")

		assert.Equal(t, "email", (*problem.Errors)[0].Field, "email %q", email)
	}
}

func TestUpdateStaffUser_RoleAppliesToOpenSession(t *testing.T) {
	f := newAccountFixture(t)
	user := f.CreateUser(staff.RoleAdmin)
	client := f.SignInAs(user)

	updateStaffUser(f.admin, user, api.StaffRoleEditor, true)

	client.Get("/staff/users").RequireProblem(http.StatusForbidden, "forbidden")
}

func TestUpdateStaffUser_DeactivationEndsSession(t *testing.T) {
	f := newAccountFixture(t)
	user := f.CreateUser(staff.RoleEditor)
	client := f.SignInAs(user)

	f.setActive(user, false)

	client.Get("/staff/session").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestUpdateStaffUser_ReactivationRestoresPasswordOnly(t *testing.T) {
	f := newAccountFixture(t)
	user := f.CreateUser(staff.RoleEditor)
	client, code := f.SignInAs(user), f.requestCode(user.Email)

	f.setActive(f.setActive(user, false), true)

	client.Get("/staff/session").RequireProblem(http.StatusUnauthorized, "unauthenticated")
	f.confirmReset(user.Email, code).RequireProblem(http.StatusUnprocessableEntity, "invalid_code")
	assert.Equal(t, http.StatusOK, f.postCredentials(user.Email, apptest.Password).Status)
}

func TestUpdateStaffUser_KeepsLastAdmin(t *testing.T) {
	f := newAccountFixture(t)

	demotion := updateStaffUser(f.admin, f.adminUser, api.StaffRoleEditor, true)
	deactivation := updateStaffUser(f.admin, f.adminUser, api.StaffRoleAdmin, false)

	demotion.RequireProblem(http.StatusConflict, "last_admin")
	deactivation.RequireProblem(http.StatusConflict, "last_admin")
}

func TestUpdateStaffUser_InvitedAdminDoesNotReplaceLastAdmin(t *testing.T) {
	f := newAccountFixture(t)
	f.inviteUser(api.StaffRoleAdmin)

	response := updateStaffUser(f.admin, f.adminUser, api.StaffRoleEditor, true)

	response.RequireProblem(http.StatusConflict, "last_admin")
}

func TestUpdateStaffUser_ConcurrentDemotionsLeaveOneAdmin(t *testing.T) {
	f := newAccountFixture(t)
	otherUser := f.CreateUser(staff.RoleAdmin)
	other := f.StartPeer().SignInAs(otherUser)
	// The delay keeps both transactions open after their check for a remaining admin.
	_, err := f.Server.DB.Exec(t.Context(), `
		CREATE FUNCTION delay_insert() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN PERFORM pg_sleep(0.2); RETURN NEW; END';
		CREATE TRIGGER delay_insert BEFORE INSERT ON audit_log FOR EACH ROW EXECUTE FUNCTION delay_insert()`)
	require.NoError(t, err)

	statuses := make([]int, 2)
	var group sync.WaitGroup
	group.Go(func() { statuses[0] = updateStaffUser(f.admin, f.adminUser, api.StaffRoleEditor, true).Status })
	group.Go(func() { statuses[1] = updateStaffUser(other, otherUser, api.StaffRoleEditor, true).Status })
	group.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestUpdateUser_RefusesActorDeactivatedAfterAuthentication(t *testing.T) {
	f := newAccountFixture(t)
	user := f.setActive(f.CreateUser(staff.RoleAdmin), false)

	err := f.Server.DB.InTx(t.Context(), func(tx *postgres.Tx) error {
		update := staff.Update{Role: staff.RoleAdmin, IsActive: true, Version: user.Version}
		_, err := f.Server.Staff.UpdateUser(t.Context(), tx, user.ToActor(), user.ID, update)
		return err
	})

	assert.Equal(t, "forbidden", apperror.GetCode(err))
}

func TestUpdateStaffUser_RejectsStaleVersion(t *testing.T) {
	f := newAccountFixture(t)
	user := f.CreateUser(staff.RoleEditor)
	f.setActive(user, false)

	response := updateStaffUser(f.admin, user, api.StaffRoleAdmin, true)

	response.RequireProblem(http.StatusConflict, "version_conflict")
}

func TestUpdateStaffUser_RejectsUnknownID(t *testing.T) {
	f := newAccountFixture(t)

	response := updateStaffUser(f.admin, staff.User{ID: uuid.New()}, api.StaffRoleEditor, true)

	response.RequireProblem(http.StatusNotFound, "not_found")
}

func TestUpdateStaffUser_RequiresIsActive(t *testing.T) {
	instance := apptest.Start(t)
	user := instance.CreateUser(staff.RoleEditor)
	body := map[string]any{"role": "admin", "version": user.Version}

	response := instance.SignIn(staff.RoleAdmin).Put("/staff/users/"+user.ID.String(), body)

	problem := response.RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
	assert.Equal(t, []api.FieldError{{Field: "isActive", Code: "required"}}, *problem.Errors)
}
