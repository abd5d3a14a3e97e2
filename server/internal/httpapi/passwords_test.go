package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/width"

	"machikoe/server/internal/app"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/staff"
)

const unknownEmail = "unknown@example.com"

func (f accountFixture) failConfirmations(email string, attemptCount int) {
	f.t.Helper()
	for range attemptCount {
		f.confirmReset(email, wrongCode).RequireProblem(http.StatusUnprocessableEntity, "invalid_code")
	}
}

func TestRequestPasswordReset_AnswersUnknownEmailLikeKnownOne(t *testing.T) {
	f := newAccountFixture(t)
	listResponses := func(email string) (responses []string) {
		for range 4 {
			response := f.postResetRequest(email)
			responses = append(responses, fmt.Sprintf("%d %s", response.Status, response.Body))
		}
		return responses
	}

	assert.Equal(t, listResponses(f.adminUser.Email), listResponses(unknownEmail))
}

func TestRequestPasswordReset_RespondsWithoutReadingAccounts(t *testing.T) {
	f := newAccountFixture(t)
	tx, err := f.Server.DB.Begin(t.Context())
	require.NoError(t, err)
	_, err = tx.Exec(t.Context(), `LOCK TABLE staff_users, staff_codes`)
	require.NoError(t, err)

	response := f.postResetRequest(f.adminUser.Email)

	require.NoError(t, tx.Rollback(t.Context()))
	assert.Equal(t, http.StatusAccepted, response.Status)
	assert.NotEmpty(t, f.waitForCode())
}

func TestRequestPasswordReset_MailsOnlyActiveAccounts(t *testing.T) {
	f := newAccountFixture(t)
	deactivated := f.setActive(f.CreateUser(staff.RoleEditor), false)

	f.postResetRequest(unknownEmail)
	f.postResetRequest(deactivated.Email)

	f.requireNoQueuedMail()
}

func TestRequestPasswordReset_MailsThreeCodesAnHourAcrossNetworks(t *testing.T) {
	f := newAccountFixture(t)
	user := f.CreateUser(staff.RoleEditor)
	for index := range 3 {
		f.withClientAddress(fmt.Sprintf("203.0.113.%d", index)).requestCode(user.Email)
	}

	response := f.postResetRequest(strings.ToUpper(user.Email))

	response.RequireProblem(http.StatusTooManyRequests, "too_many_attempts")
	f.requireNoQueuedMail()
}

func TestRequestPasswordReset_MailsTenCodesADay(t *testing.T) {
	f := newAccountFixture(t)
	for range 10 {
		f.requestCode(f.adminUser.Email)
		f.Clock.Advance(2 * time.Hour)
	}

	response := f.postResetRequest(f.adminUser.Email)

	response.RequireProblem(http.StatusTooManyRequests, "too_many_attempts")
}

func TestRequestPasswordReset_LimitsOneNetwork(t *testing.T) {
	f := newAccountFixture(t)
	for index := range 20 {
		require.Equal(t, http.StatusAccepted, f.postResetRequest(fmt.Sprintf("%d@example.com", index)).Status)
	}

	response := f.postResetRequest(unknownEmail)

	response.RequireProblem(http.StatusTooManyRequests, "too_many_attempts")
}

func TestRequestPasswordReset_KeepsEarlierCodeValid(t *testing.T) {
	f := newAccountFixture(t)
	firstCode := f.requestCode(f.adminUser.Email)

	f.requestCode(f.adminUser.Email)

	assert.Equal(t, http.StatusNoContent, f.confirmReset(f.adminUser.Email, firstCode).Status)
}

func TestRequestPasswordReset_ReportsMissingMailer(t *testing.T) {
	response := apptest.Start(t).Public.Post("/staff/password-resets", api.PasswordResetRequest{Email: unknownEmail})

	response.RequireProblem(http.StatusNotImplemented, "mail_unavailable")
}

func TestConfirmPasswordReset_ReplacesPassword(t *testing.T) {
	f := newAccountFixture(t)

	f.confirmReset(f.adminUser.Email, f.requestCode(f.adminUser.Email))

	assert.Equal(t, http.StatusUnauthorized, f.postCredentials(f.adminUser.Email, apptest.Password).Status)
	assert.Equal(t, http.StatusOK, f.postCredentials(f.adminUser.Email, newPassword).Status)
}

func TestConfirmPasswordReset_EndsSessions(t *testing.T) {
	f := newAccountFixture(t)

	f.confirmReset(f.adminUser.Email, f.requestCode(f.adminUser.Email))

	f.admin.Get("/staff/session").RequireProblem(http.StatusUnauthorized, "unauthenticated")
}

func TestConfirmPasswordReset_AcceptsFullWidthDigitsWithoutSpaces(t *testing.T) {
	f := newAccountFixture(t)
	code := width.Widen.String(strings.ReplaceAll(f.requestCode(f.adminUser.Email), " ", ""))

	response := f.confirmReset(f.adminUser.Email, code)

	assert.Equal(t, http.StatusNoContent, response.Status)
}

func TestConfirmPasswordReset_VoidsEveryCode(t *testing.T) {
	f := newAccountFixture(t)
	firstCode, secondCode := f.requestCode(f.adminUser.Email), f.requestCode(f.adminUser.Email)

	f.confirmReset(f.adminUser.Email, firstCode)

	f.confirmReset(f.adminUser.Email, firstCode).RequireProblem(http.StatusUnprocessableEntity, "invalid_code")
	f.confirmReset(f.adminUser.Email, secondCode).RequireProblem(http.StatusUnprocessableEntity, "invalid_code")
}

func TestConfirmPasswordReset_AcceptsOneOfTwoConcurrentUses(t *testing.T) {
	f := newAccountFixture(t)
	input := api.PasswordResetConfirmation{Email: f.adminUser.Email, Code: f.requestCode(f.adminUser.Email), NewPassword: newPassword}

	statuses := postConcurrently("/staff/password-resets/confirm", []*apptest.Client{f.Public, f.Public}, input, input)

	assert.ElementsMatch(t, []int{http.StatusNoContent, http.StatusUnprocessableEntity}, statuses)
}

func TestConfirmPasswordReset_RejectsCodeAfterOneHour(t *testing.T) {
	f := newAccountFixture(t)
	code := f.requestCode(f.adminUser.Email)

	f.Clock.Advance(time.Hour)

	f.confirmReset(f.adminUser.Email, code).RequireProblem(http.StatusUnprocessableEntity, "invalid_code")
}

func TestConfirmPasswordReset_RejectsAnotherAccountsCode(t *testing.T) {
	f := newAccountFixture(t)
	code := f.requestCode(f.CreateUser(staff.RoleEditor).Email)

	response := f.confirmReset(f.adminUser.Email, code)

	response.RequireProblem(http.StatusUnprocessableEntity, "invalid_code")
}

func TestConfirmPasswordReset_StoredHashDependsOnSecret(t *testing.T) {
	f := newAccountFixture(t)
	code := f.requestCode(f.adminUser.Email)

	f.Instance = f.StartPeer(func(options *app.Options) { options.Config.JWTSecret = strings.Repeat("other", 8) })

	f.confirmReset(f.adminUser.Email, code).RequireProblem(http.StatusUnprocessableEntity, "invalid_code")
}

func TestConfirmPasswordReset_AnswersUnknownEmailLikeWrongCode(t *testing.T) {
	f := newAccountFixture(t)
	f.requestCode(f.adminUser.Email)

	known, unknown := f.confirmReset(f.adminUser.Email, wrongCode), f.confirmReset(unknownEmail, wrongCode)

	known.RequireProblem(http.StatusUnprocessableEntity, "invalid_code")
	assert.Equal(t, known.Body, unknown.Body)
}

func TestConfirmPasswordReset_ShortPasswordKeepsCodeValid(t *testing.T) {
	f := newAccountFixture(t)
	code := f.requestCode(f.adminUser.Email)

	response := f.Public.Post("/staff/password-resets/confirm",
		api.PasswordResetConfirmation{Email: f.adminUser.Email, Code: code, NewPassword: "short"})

	response.RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
	assert.Equal(t, http.StatusNoContent, f.confirmReset(f.adminUser.Email, code).Status)
}

func TestConfirmPasswordReset_RefusesCorrectCodeAfterFiveFailures(t *testing.T) {
	f := newAccountFixture(t)
	code := f.requestCode(f.adminUser.Email)

	f.failConfirmations(f.adminUser.Email, 5)

	f.confirmReset(f.adminUser.Email, code).RequireProblem(http.StatusTooManyRequests, "too_many_attempts")
}

func TestConfirmPasswordReset_IgnoresFailuresOfOneOtherNetwork(t *testing.T) {
	f := newAccountFixture(t)
	code := f.requestCode(f.adminUser.Email)

	f.withClientAddress("203.0.113.1").failConfirmations(f.adminUser.Email, 5)

	assert.Equal(t, http.StatusNoContent, f.confirmReset(f.adminUser.Email, code).Status)
}

func TestConfirmPasswordReset_LimitsFailuresAcrossNetworks(t *testing.T) {
	f := newAccountFixture(t)

	for index := range 10 {
		f.withClientAddress(fmt.Sprintf("203.0.113.%d", index)).failConfirmations(f.adminUser.Email, 5)
	}

	f.confirmReset(f.adminUser.Email, wrongCode).RequireProblem(http.StatusTooManyRequests, "too_many_attempts")
}

func TestDeleteExpired_KeepsOnlyUnexpiredCodes(t *testing.T) {
	f := newAccountFixture(t)
	f.requestCode(f.adminUser.Email)
	f.inviteUser(api.StaffRoleEditor)
	f.Clock.Advance(time.Hour)

	require.NoError(t, f.Server.Staff.DeleteExpired(t.Context()))

	var emails []string
	require.NoError(t, f.Server.DB.QueryRow(t.Context(),
		`SELECT array_agg(email) FROM staff_codes JOIN staff_users ON id = user_id`).Scan(&emails))
	assert.Equal(t, []string{inviteeEmail}, emails)
}

func TestChangePassword_ReplacesPassword(t *testing.T) {
	f := newAccountFixture(t)

	changePassword(f.admin, apptest.Password)

	assert.Equal(t, http.StatusUnauthorized, f.postCredentials(f.adminUser.Email, apptest.Password).Status)
	assert.Equal(t, http.StatusOK, f.postCredentials(f.adminUser.Email, newPassword).Status)
}

func TestChangePassword_EndsOnlyOtherSessions(t *testing.T) {
	f := newAccountFixture(t)
	otherSession := f.SignInAs(f.adminUser)

	changePassword(f.admin, apptest.Password)

	assert.Equal(t, http.StatusUnauthorized, otherSession.Get("/staff/session").Status)
	assert.Equal(t, http.StatusOK, f.admin.Get("/staff/session").Status)
}

func TestChangePassword_RefusesCorrectPasswordAfterFiveFailures(t *testing.T) {
	f := newAccountFixture(t)
	for range 5 {
		changePassword(f.admin, "incorrect").RequireProblem(http.StatusUnprocessableEntity, "incorrect_password")
	}

	response := changePassword(f.admin, apptest.Password)

	response.RequireProblem(http.StatusTooManyRequests, "too_many_attempts")
}
