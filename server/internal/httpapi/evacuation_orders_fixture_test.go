package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/push/pushtest"
	"machikoe/server/internal/shelter"
	"machikoe/server/internal/shelter/sheltertest"
	"machikoe/server/internal/staff"
)

const (
	issueOrderPath   = "/staff/evacuation-orders"
	lowerOrderPath   = "/staff/evacuation-orders/lower"
	liftOrderPath    = "/staff/evacuation-orders/lift"
	previewOrderPath = "/staff/evacuation-orders/preview"
)

// orderFixture is a server with a signed-in officer and a recording push sender.
type orderFixture struct {
	*apptest.Instance
	t       *testing.T
	officer *apptest.Client
	sender  *pushtest.Recorder
}

func newOrderFixture(t *testing.T) *orderFixture {
	t.Parallel()
	sender := &pushtest.Recorder{}
	instance := apptest.Start(t, func(options *app.Options) { options.PushSender = sender })
	return &orderFixture{Instance: instance, t: t, officer: instance.SignIn(staff.RoleEditor), sender: sender}
}

func buildIssueInput(level api.OrderLevel, districtIDs ...string) api.OrderIssueInput {
	return api.OrderIssueInput{Level: level, Hazard: "landslide", DistrictIds: districtIDs, ShelterIds: []uuid.UUID{}}
}

func buildLiftInput(reason api.OrderLiftReason, districtIDs ...string) api.OrderLiftInput {
	return api.OrderLiftInput{Hazard: "landslide", DistrictIds: districtIDs, Reason: reason}
}

func (f *orderFixture) issueInput(input api.OrderIssueInput) uuid.UUID {
	f.t.Helper()
	return apptest.Decode[api.OrderActionResult](f.officer.Post(issueOrderPath, input), http.StatusCreated).BroadcastID
}

func (f *orderFixture) issueOrder(level api.OrderLevel, districtIDs ...string) uuid.UUID {
	f.t.Helper()
	return f.issueInput(buildIssueInput(level, districtIDs...))
}

func (f *orderFixture) lowerOrder(level api.OrderLevel, districtIDs ...string) uuid.UUID {
	f.t.Helper()
	input := api.OrderLowerInput{Level: level, Hazard: "landslide", DistrictIds: districtIDs}
	return apptest.Decode[api.OrderActionResult](f.officer.Post(lowerOrderPath, input), http.StatusOK).BroadcastID
}

func (f *orderFixture) liftOrder(reason api.OrderLiftReason, districtIDs ...string) uuid.UUID {
	f.t.Helper()
	return apptest.Decode[api.OrderActionResult](f.officer.Post(liftOrderPath, buildLiftInput(reason, districtIDs...)), http.StatusOK).BroadcastID
}

func (f *orderFixture) listOrders() api.EvacuationOrderList {
	f.t.Helper()
	return apptest.Decode[api.EvacuationOrderList](f.Public.Get("/evacuation-orders"), http.StatusOK)
}

func (f *orderFixture) getLevelsByDistrict() map[string]api.OrderLevel {
	f.t.Helper()
	levels := map[string]api.OrderLevel{}
	for _, order := range f.listOrders().Items {
		for _, districtID := range order.DistrictIds {
			levels[districtID] = order.Level
		}
	}
	return levels
}

func (f *orderFixture) getBroadcast(id uuid.UUID) api.Broadcast {
	f.t.Helper()
	return apptest.Decode[api.Broadcast](f.Public.Get("/broadcasts/"+id.String()), http.StatusOK)
}

func (f *orderFixture) getEnglishBody(id uuid.UUID) string {
	f.t.Helper()
	return f.getBroadcast(id).Translations["en"].Body
}

func (f *orderFixture) listNotifiedBroadcastIDs() []uuid.UUID {
	f.t.Helper()
	var ids []uuid.UUID
	for _, notification := range apptest.Decode[api.NotificationList](f.Public.Get("/notifications"), http.StatusOK).Items {
		ids = append(ids, notification.Payload.ID)
	}
	return ids
}

// createShelter stores a closed shelter that suits every hazard, unless edit changes that.
func (f *orderFixture) createShelter(name string, edit ...func(*shelter.Details)) uuid.UUID {
	f.t.Helper()
	details := sheltertest.BuildDetails()
	details.NameJa, details.Names = name, nil
	for _, apply := range edit {
		apply(&details)
	}
	return sheltertest.Create(f.t, f.Server.DB, details).ID
}

func (f *orderFixture) isShelterOpen(id uuid.UUID) bool {
	f.t.Helper()
	stored, err := shelter.Get(f.t.Context(), f.Server.DB, id)
	require.NoError(f.t, err)
	return stored.IsOpen
}

func (f *orderFixture) execSQL(sql string, args ...any) {
	f.t.Helper()
	_, err := f.Server.DB.Exec(f.t.Context(), sql, args...)
	require.NoError(f.t, err)
}

func (f *orderFixture) withdrawBroadcast(id uuid.UUID) apptest.Response {
	f.t.Helper()
	return f.officer.Post("/staff/broadcasts/"+id.String()+"/withdraw", nil)
}

func (f *orderFixture) editBroadcast(id uuid.UUID) apptest.Response {
	f.t.Helper()
	stored := apptest.Decode[api.StaffBroadcast](f.officer.Get(getStaffBroadcastPath(id)), http.StatusOK)
	update := newBroadcastUpdate(stored)
	update.BodyJa = "この情報は終了しました。"
	return f.officer.Put(getStaffBroadcastPath(id), update)
}
