package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"machikoe/server/internal/app"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/push/pushtest"
	"machikoe/server/internal/staff"
)

// broadcastFixture is a server that records its pushes, with a signed-in editor.
type broadcastFixture struct {
	*apptest.Instance
	editor *apptest.Client
	sender *pushtest.Recorder
}

func newBroadcastFixture(t *testing.T) broadcastFixture {
	t.Helper()
	sender := &pushtest.Recorder{}
	instance := apptest.Start(t, func(options *app.Options) { options.PushSender = sender })
	return broadcastFixture{Instance: instance, editor: instance.SignIn(staff.RoleEditor), sender: sender}
}

func newBroadcastInput(status api.BroadcastStatus) api.BroadcastInput {
	return api.BroadcastInput{
		TitleJa:  "断水のお知らせ",
		BodyJa:   "午前9時から断水します。",
		Category: api.BroadcastCategoryGeneral,
		Status:   status,
		Translations: &api.LocalizedTextMap{
			"en": {Title: "Water outage", Body: "The water is off from 9:00."},
			"vi": {Title: "Mất nước", Body: "Mất nước từ 9 giờ."},
		},
	}
}

// newBroadcastUpdate returns an update that changes nothing.
func newBroadcastUpdate(stored api.StaffBroadcast) api.BroadcastUpdate {
	return api.BroadcastUpdate{
		TitleJa: stored.TitleJa, BodyJa: stored.BodyJa, Translations: &stored.Translations,
		Category: stored.Category, Status: stored.Status, SendPush: stored.SendPush, Version: stored.Version,
	}
}

func getStaffBroadcastPath(id uuid.UUID) string {
	return "/staff/broadcasts/" + id.String()
}

func (f broadcastFixture) create(input api.BroadcastInput) api.StaffBroadcast {
	return apptest.Decode[api.StaffBroadcast](f.editor.Post("/staff/broadcasts", input), http.StatusCreated)
}

func (f broadcastFixture) saveDraft() api.StaffBroadcast {
	return f.create(newBroadcastInput(api.BroadcastStatusDraft))
}

func (f broadcastFixture) publish() api.StaffBroadcast {
	return f.create(newBroadcastInput(api.BroadcastStatusPublished))
}

func (f broadcastFixture) update(id uuid.UUID, update api.BroadcastUpdate) api.StaffBroadcast {
	return apptest.Decode[api.StaffBroadcast](f.editor.Put(getStaffBroadcastPath(id), update), http.StatusOK)
}

func (f broadcastFixture) withdraw(id uuid.UUID) api.StaffBroadcast {
	return apptest.Decode[api.StaffBroadcast](f.editor.Post(getStaffBroadcastPath(id)+"/withdraw", nil), http.StatusOK)
}

func (f broadcastFixture) listForStaff(query string) []api.StaffBroadcast {
	return apptest.Decode[api.StaffBroadcastPage](f.editor.Get("/staff/broadcasts"+query), http.StatusOK).Items
}

func (f broadcastFixture) listForResidents(query string) (ids []uuid.UUID, nextCursor *string) {
	page := apptest.Decode[api.BroadcastPage](f.Public.Get("/broadcasts"+query), http.StatusOK)
	for _, item := range page.Items {
		ids = append(ids, item.ID)
	}
	return ids, page.NextCursor
}
