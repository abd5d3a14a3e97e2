package httpapi_test

import (
	"net/http"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/audit"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/staff"
)

func (f accountFixture) getAuditPage(query string) api.AuditEntryPage {
	f.t.Helper()
	return apptest.Decode[api.AuditEntryPage](f.admin.Get("/staff/audit-log"+query), http.StatusOK)
}

func TestListAuditEntries_NamesActorAndSubject(t *testing.T) {
	f := newAccountFixture(t)
	f.inviteUser(api.StaffRoleEditor)

	newest := f.getAuditPage("").Items[0]

	assert.Equal(t, f.adminUser.Email, newest.ActorEmail)
	assert.Equal(t, inviteeEmail, newest.Summary)
}

func TestListAuditEntries_OmitsRejectedAction(t *testing.T) {
	f := newAccountFixture(t)
	expected := f.getAuditPage("")

	updateStaffUser(f.admin, f.adminUser, api.StaffRoleEditor, true).RequireProblem(http.StatusConflict, "last_admin")

	assert.Equal(t, expected, f.getAuditPage(""))
}

func TestListAuditEntries_PagesNewestFirstDespiteNewEntry(t *testing.T) {
	f := newAccountFixture(t)
	var expected []string
	require.NoError(t, f.Server.DB.InTx(t.Context(), func(tx *postgres.Tx) error {
		_, err := tx.Exec(t.Context(), `DELETE FROM audit_log`)
		require.NoError(t, err)
		for index := range 2 * audit.PageSize {
			summary := strconv.Itoa(index)
			expected = slices.Insert(expected, 0, summary)
			require.NoError(t, audit.Record(t.Context(), tx, audit.Entry{Action: "shelter.open", Summary: summary}))
		}
		return nil
	}))

	firstPage := f.getAuditPage("")
	f.CreateUser(staff.RoleEditor)
	secondPage := f.getAuditPage("?cursor=" + *firstPage.NextCursor)

	var summaries []string
	for _, entry := range slices.Concat(firstPage.Items, secondPage.Items) {
		summaries = append(summaries, entry.Summary)
	}
	assert.Equal(t, expected, summaries)
	assert.Nil(t, secondPage.NextCursor)
}

func TestListAuditEntries_RejectsMalformedCursor(t *testing.T) {
	f := newAccountFixture(t)

	f.admin.Get("/staff/audit-log?cursor=abc").RequireProblem(http.StatusBadRequest, "malformed_request")
}

func TestListAuditEntries_RefusesEditor(t *testing.T) {
	editor := apptest.Start(t).SignIn(staff.RoleEditor)

	editor.Get("/staff/audit-log").RequireProblem(http.StatusForbidden, "forbidden")
}
