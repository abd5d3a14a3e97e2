package httpapi_test

import (
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/language"
	"machikoe/server/internal/push"
)

func (f broadcastFixture) publishWithPush() api.StaffBroadcast {
	input := newBroadcastInput(api.BroadcastStatusPublished)
	input.Category, input.SendPush = api.BroadcastCategoryEmergency, true
	return f.create(input)
}

func (f broadcastFixture) listNotifications() []api.PushNotification {
	return apptest.Decode[api.NotificationList](f.Public.Get("/notifications"), http.StatusOK).Items
}

func TestCreateBroadcast_AcceptsMaximumLengthAfterTrimming(t *testing.T) {
	input := newBroadcastInput(api.BroadcastStatusPublished)
	input.TitleJa = "　" + strings.Repeat("𠮷", 80) + "\n"
	input.BodyJa = strings.Repeat("𠮷", 2000)

	created := newBroadcastFixture(t).create(input)

	assert.Equal(t, strings.Repeat("𠮷", 80), created.TitleJa)
}

func TestCreateBroadcast_RejectsInvalidFieldAndSavesNothing(t *testing.T) {
	fixture := newBroadcastFixture(t)
	setTranslation := func(code, title string) func(*api.BroadcastInput) {
		return func(input *api.BroadcastInput) {
			(*input.Translations)[code] = api.LocalizedText{Title: title, Body: "text"}
		}
	}
	cases := []struct {
		field, code string
		change      func(*api.BroadcastInput)
	}{
		{"titleJa", "too_long", func(input *api.BroadcastInput) { input.TitleJa = strings.Repeat("あ", 81) }},
		{"titleJa", "required", func(input *api.BroadcastInput) { input.TitleJa = " 　" }},
		{"bodyJa", "too_long", func(input *api.BroadcastInput) { input.BodyJa = strings.Repeat("あ", 2001) }},
		{"bodyJa", "invalid", func(input *api.BroadcastInput) { input.BodyJa = "a\x00" }},
		{"category", "invalid", func(input *api.BroadcastInput) { input.Category = "news" }},
		{"status", "invalid", func(input *api.BroadcastInput) { input.Status = api.BroadcastStatusWithdrawn }},
		{"translations.en.title", "required", setTranslation("en", "")},
		{"translations.en.title", "too_long", setTranslation("en", strings.Repeat("a", 81))},
		{"translations.de", "invalid", setTranslation("de", "Titel")},
		{"translations.ja", "invalid", setTranslation("ja", "題名")},
	}
	for _, testCase := range cases {
		t.Run(testCase.field+" "+testCase.code, func(t *testing.T) {
			input := newBroadcastInput(api.BroadcastStatusPublished)
			testCase.change(&input)

			response := fixture.editor.Post("/staff/broadcasts", input)

			fieldErrors := *response.RequireProblem(http.StatusUnprocessableEntity, "validation_failed").Errors
			require.Len(t, fieldErrors, 1)
			assert.Equal(t, testCase.field, fieldErrors[0].Field)
			assert.Equal(t, testCase.code, fieldErrors[0].Code)
			assert.Empty(t, fixture.listForStaff(""))
		})
	}
}

func TestCreateBroadcast_PushesEmergencyAsAlarmWithTranslations(t *testing.T) {
	fixture := newBroadcastFixture(t)

	published := fixture.publishWithPush()

	sent := fixture.sender.Sent()
	require.Len(t, sent, 1)
	assert.Equal(t, published.ID, sent[0].BroadcastID)
	assert.Equal(t, push.PriorityAlarm, sent[0].Priority)
	assert.Equal(t, "Mất nước", sent[0].GetText(language.Vietnamese).Title)
}

func TestCreateBroadcast_PushesNeitherDraftNorWithoutSendPush(t *testing.T) {
	fixture := newBroadcastFixture(t)
	draft := newBroadcastInput(api.BroadcastStatusDraft)
	draft.SendPush = true

	fixture.create(draft)
	fixture.publish()

	assert.Empty(t, fixture.sender.Sent())
}

func TestUpdateBroadcast_PushesWhenDraftIsPublished(t *testing.T) {
	fixture := newBroadcastFixture(t)
	draft := fixture.saveDraft()
	update := newBroadcastUpdate(draft)
	update.Status, update.SendPush = api.BroadcastStatusPublished, true

	fixture.update(draft.ID, update)

	assert.Len(t, fixture.sender.Sent(), 1)
}

func TestUpdateBroadcast_CorrectsNotificationWithoutPushing(t *testing.T) {
	fixture := newBroadcastFixture(t)
	published := fixture.publishWithPush()
	update := newBroadcastUpdate(published)
	update.BodyJa = "午前10時から断水します。"

	fixture.update(published.ID, update)

	assert.Len(t, fixture.sender.Sent(), 1)
	assert.Equal(t, update.BodyJa, fixture.listNotifications()[0].Body)
}

func TestUpdateBroadcast_MarksOnlyChangedTextAsCorrected(t *testing.T) {
	fixture := newBroadcastFixture(t)
	cases := map[string]struct {
		change      func(*api.BroadcastUpdate)
		isCorrected bool
	}{
		"Japanese text": {func(update *api.BroadcastUpdate) { update.BodyJa = "中止します。" }, true},
		"changed translation": {func(update *api.BroadcastUpdate) {
			(*update.Translations)["en"] = api.LocalizedText{Title: "a", Body: "b"}
		}, true},
		"added translation": {func(update *api.BroadcastUpdate) {
			(*update.Translations)["fr"] = api.LocalizedText{Title: "a", Body: "b"}
		}, false},
		"category": {func(update *api.BroadcastUpdate) { update.Category = api.BroadcastCategoryEmergency }, false},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			published := fixture.publish()
			update := newBroadcastUpdate(published)
			testCase.change(&update)

			edited := fixture.update(published.ID, update)

			assert.Equal(t, testCase.isCorrected, edited.CorrectedAt != nil)
			assert.Equal(t, published.AiredAt, edited.AiredAt)
		})
	}
}

func TestUpdateBroadcast_RemovesOutdatedTranslations(t *testing.T) {
	fixture := newBroadcastFixture(t)
	cases := map[string]struct {
		change            func(*api.BroadcastUpdate)
		expectedLanguages []string
	}{
		"sent back unchanged": {func(*api.BroadcastUpdate) {}, nil},
		"omitted":             {func(update *api.BroadcastUpdate) { update.Translations = nil }, nil},
		"only its title updated": {func(update *api.BroadcastUpdate) {
			(*update.Translations)["en"] = api.LocalizedText{Title: "No water", Body: (*update.Translations)["en"].Body}
		}, nil},
		"one updated": {func(update *api.BroadcastUpdate) {
			(*update.Translations)["en"] = api.LocalizedText{Title: "Water outage", Body: "The water is off from 10:00."}
		}, []string{"en"}},
		"one confirmed": {func(update *api.BroadcastUpdate) { update.ConfirmedLanguages = &[]api.Language{"vi"} }, []string{"vi"}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			published := fixture.publish()
			update := newBroadcastUpdate(published)
			update.BodyJa = "午前10時から断水します。"
			testCase.change(&update)

			edited := fixture.update(published.ID, update)

			assert.Equal(t, testCase.expectedLanguages, slices.Sorted(maps.Keys(edited.Translations)))
		})
	}
}

func TestUpdateBroadcast_RemovesTranslationWhoseTitleAloneIsOutdated(t *testing.T) {
	fixture := newBroadcastFixture(t)
	published := fixture.publish()
	update := newBroadcastUpdate(published)
	update.TitleJa, update.BodyJa = "断水の中止", "断水は中止します。"
	update.Translations = &api.LocalizedTextMap{"en": {Title: published.Translations["en"].Title, Body: "It is cancelled."}}

	edited := fixture.update(published.ID, update)

	assert.Empty(t, edited.Translations)
}

func TestUpdateBroadcast_KeepsOmittedTranslationsOfUnchangedText(t *testing.T) {
	fixture := newBroadcastFixture(t)
	published := fixture.publish()
	update := newBroadcastUpdate(published)
	update.Translations = nil

	edited := fixture.update(published.ID, update)

	assert.Equal(t, published.Translations, edited.Translations)
}

func TestUpdateBroadcast_RejectsStaleVersion(t *testing.T) {
	fixture := newBroadcastFixture(t)
	draft := fixture.saveDraft()
	fixture.update(draft.ID, newBroadcastUpdate(draft))

	response := fixture.editor.Put(getStaffBroadcastPath(draft.ID), newBroadcastUpdate(draft))

	response.RequireProblem(http.StatusConflict, "version_conflict")
}

func TestUpdateBroadcast_RejectsReturnToDraft(t *testing.T) {
	fixture := newBroadcastFixture(t)
	published := fixture.publish()
	update := newBroadcastUpdate(published)
	update.Status = api.BroadcastStatusDraft

	response := fixture.editor.Put(getStaffBroadcastPath(published.ID), update)

	response.RequireProblem(http.StatusConflict, "broadcast_not_draft")
}

func TestUpdateBroadcast_RejectsWithdrawn(t *testing.T) {
	fixture := newBroadcastFixture(t)
	withdrawn := fixture.withdraw(fixture.publish().ID)
	update := newBroadcastUpdate(withdrawn)
	update.Status = api.BroadcastStatusPublished

	response := fixture.editor.Put(getStaffBroadcastPath(withdrawn.ID), update)

	response.RequireProblem(http.StatusConflict, "broadcast_withdrawn")
}

func TestWithdrawBroadcast_RejectsDraft(t *testing.T) {
	fixture := newBroadcastFixture(t)

	response := fixture.editor.Post(getStaffBroadcastPath(fixture.saveDraft().ID)+"/withdraw", nil)

	response.RequireProblem(http.StatusConflict, "broadcast_not_published")
}

func TestWithdrawBroadcast_RevokesNotification(t *testing.T) {
	fixture := newBroadcastFixture(t)
	published := fixture.publishWithPush()
	require.Len(t, fixture.listNotifications(), 1)

	fixture.withdraw(published.ID)

	assert.Empty(t, fixture.listNotifications())
}

func TestWithdrawBroadcast_ChangesNothingWhenRepeated(t *testing.T) {
	fixture := newBroadcastFixture(t)
	withdrawn := fixture.withdraw(fixture.publish().ID)

	assert.Equal(t, withdrawn, fixture.withdraw(withdrawn.ID))
}

func TestDeleteBroadcast_DeletesDraft(t *testing.T) {
	fixture := newBroadcastFixture(t)

	response := fixture.editor.Delete(getStaffBroadcastPath(fixture.saveDraft().ID))

	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.Empty(t, fixture.listForStaff(""))
}

func TestDeleteBroadcast_RejectsPublished(t *testing.T) {
	fixture := newBroadcastFixture(t)

	response := fixture.editor.Delete(getStaffBroadcastPath(fixture.publish().ID))

	response.RequireProblem(http.StatusConflict, "broadcast_not_draft")
}

func TestListStaffBroadcasts_FiltersByStatus(t *testing.T) {
	fixture := newBroadcastFixture(t)
	draft := fixture.saveDraft()
	fixture.publish()

	assert.Equal(t, []api.StaffBroadcast{draft}, fixture.listForStaff("?status=draft"))
}

func TestStaffBroadcasts_AuditsEachAction(t *testing.T) {
	fixture := newBroadcastFixture(t)
	published := fixture.publish()
	fixture.update(published.ID, newBroadcastUpdate(published))
	fixture.withdraw(published.ID)

	rows, _ := fixture.Server.DB.Query(t.Context(),
		`SELECT action FROM audit_log WHERE subject_id = $1 ORDER BY sequence_number`, published.ID.String())
	actions, err := pgx.CollectRows(rows, pgx.RowTo[string])

	require.NoError(t, err)
	assert.Equal(t, []string{"broadcast.publish", "broadcast.edit", "broadcast.withdraw"}, actions)
}

func TestGetSystemStatus_CountsDrafts(t *testing.T) {
	fixture := newBroadcastFixture(t)
	fixture.saveDraft()
	fixture.publish()

	status := apptest.Decode[api.SystemStatus](fixture.editor.Get("/staff/system-status"), http.StatusOK)

	assert.Equal(t, 1, status.DraftCount)
}
