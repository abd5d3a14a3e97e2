package httpapi_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.yaml.in/yaml/v3"

	"machikoe/server"
	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/shelter/sheltertest"
	"machikoe/server/internal/staff"
)

// unauditedOperations change nothing that staff manage. The caller of
// requestPasswordReset is anonymous.
var unauditedOperations = []string{
	"renderBroadcastTemplate", "previewEvacuationOrder", "previewShelterImport", "requestPasswordReset",
}

// auditCases perform every staff write. act must leave expectedAction as the newest entry.
var auditCases = []struct {
	operationID    string
	expectedAction api.AuditAction
	act            func(f accountFixture)
}{
	{"createSession", "session.create", func(f accountFixture) { f.SignIn(staff.RoleEditor) }},
	{"deleteSession", "session.delete", func(f accountFixture) { f.SignIn(staff.RoleEditor).Delete("/staff/session") }},
	{"changePassword", "password.change", func(f accountFixture) { changePassword(f.admin, apptest.Password) }},
	{"confirmPasswordReset", "password.reset", func(f accountFixture) {
		email := f.CreateUser(staff.RoleEditor).Email
		f.confirmReset(email, f.requestCode(email))
	}},
	{"confirmPasswordReset", "user.accept_invitation", func(f accountFixture) { f.confirmReset(inviteeEmail, f.inviteUser("editor")) }},
	// Only the command line creates an account with a password.
	{"", "user.create", func(f accountFixture) { f.CreateUser(staff.RoleAdmin) }},
	{"inviteStaffUser", "user.invite", func(f accountFixture) { f.inviteUser("editor") }},
	{"updateStaffUser", "user.promote", func(f accountFixture) { updateStaffUser(f.admin, f.CreateUser(staff.RoleEditor), "admin", true) }},
	{"updateStaffUser", "user.demote", func(f accountFixture) { updateStaffUser(f.admin, f.CreateUser(staff.RoleAdmin), "editor", true) }},
	{"updateStaffUser", "user.deactivate", func(f accountFixture) { f.setActive(f.CreateUser(staff.RoleEditor), false) }},
	{"updateStaffUser", "user.reactivate", func(f accountFixture) { f.setActive(f.setActive(f.CreateUser(staff.RoleEditor), false), true) }},

	{"createBroadcast", "broadcast.save_draft", func(f accountFixture) { f.toBroadcastFixture().saveDraft() }},
	{"createBroadcast", "broadcast.publish", func(f accountFixture) { f.toBroadcastFixture().publish() }},
	{"updateBroadcast", "broadcast.edit", func(f accountFixture) {
		stored := f.toBroadcastFixture().publish()
		update := newBroadcastUpdate(stored)
		update.Category = api.BroadcastCategoryEmergency
		f.toBroadcastFixture().update(stored.ID, update)
	}},
	{"withdrawBroadcast", "broadcast.withdraw", func(f accountFixture) { f.toBroadcastFixture().withdraw(f.toBroadcastFixture().publish().ID) }},
	{"deleteBroadcast", "broadcast.delete", func(f accountFixture) { f.admin.Delete(getStaffBroadcastPath(f.toBroadcastFixture().saveDraft().ID)) }},
	{"uploadBroadcastAudio", "broadcast.attach_audio", func(f accountFixture) { f.uploadDraftAudio() }},
	{"deleteBroadcastAudio", "broadcast.remove_audio", func(f accountFixture) { f.admin.Delete(f.uploadDraftAudio()) }},

	{"issueEvacuationOrder", "order.issue", func(f accountFixture) { f.issueLevel4Order() }},
	{"lowerEvacuationOrder", "order.lower", func(f accountFixture) { f.issueLevel4Order().lowerOrder(3, "honmachi") }},
	{"liftEvacuationOrder", "order.lift", func(f accountFixture) { f.issueLevel4Order().liftOrder("ended", "honmachi") }},
	{"liftEvacuationOrder", "order.retract", func(f accountFixture) { f.issueLevel4Order().liftOrder("issuedInError", "honmachi") }},

	{"createShelter", "shelter.create", func(f accountFixture) { f.postShelter() }},
	{"updateShelter", "shelter.update", func(f accountFixture) {
		edited := f.postShelter()
		edited.NameJa = "楢戸公園"
		f.admin.Put("/staff/shelters/"+edited.ID.String(), edited)
	}},
	{"deleteShelter", "shelter.delete", func(f accountFixture) { f.admin.Delete("/staff/shelters/" + f.postShelter().ID.String()) }},
	{"importShelters", "shelter.import", func(f accountFixture) {
		f.admin.Upload(http.MethodPost, "/staff/shelters/import", "list.csv", []byte(shelterCSV))
	}},
	{"setShelterStatus", "shelter.open", func(f accountFixture) { f.openShelter(nil) }},
	{"setShelterStatus", "shelter.set_occupancy", func(f accountFixture) { f.openShelter(new(api.ShelterOccupancyCrowded)) }},
	{"setShelterStatus", "shelter.close", func(f accountFixture) {
		f.admin.Post("/staff/shelters/status", api.ShelterStatusInput{ShelterIds: f.openShelter(nil)})
	}},

	{"uploadHazardMap", "hazard_map.upload", func(f accountFixture) { uploadHazardMap(f.admin, buildPDF(100)) }},
	{"deleteHazardMap", "hazard_map.delete", func(f accountFixture) {
		uploaded := apptest.Decode[api.HazardMap](uploadHazardMap(f.admin, buildPDF(100)), http.StatusCreated)
		f.admin.Delete("/staff/hazard-maps/" + uploaded.ID.String())
	}},
}

func (f accountFixture) toBroadcastFixture() broadcastFixture {
	return broadcastFixture{Instance: f.Instance, editor: f.admin}
}

// uploadDraftAudio returns the path of the new draft's audio.
func (f accountFixture) uploadDraftAudio() string {
	path := getStaffBroadcastPath(f.toBroadcastFixture().saveDraft().ID) + "/audio"
	f.admin.Upload(http.MethodPut, path, "recording.mp3", readRecording(f.t, "bear-sighting.mp3"))
	return path
}

func (f accountFixture) issueLevel4Order() *orderFixture {
	orders := &orderFixture{Instance: f.Instance, t: f.t, officer: f.admin}
	orders.issueOrder(4, "honmachi")
	return orders
}

func (f accountFixture) postShelter() api.Shelter {
	return apptest.Decode[api.Shelter](f.admin.Post("/staff/shelters", sheltertest.BuildDetails()), http.StatusCreated)
}

func (f accountFixture) openShelter(occupancy *api.ShelterOccupancy) []uuid.UUID {
	ids := []uuid.UUID{f.postShelter().ID}
	f.admin.Post("/staff/shelters/status", api.ShelterStatusInput{ShelterIds: ids, IsOpen: true, Occupancy: occupancy})
	return ids
}

func TestAuditLog_RecordsEveryAction(t *testing.T) {
	for _, auditCase := range auditCases {
		t.Run(string(auditCase.expectedAction), func(t *testing.T) {
			f := newAccountFixture(t)

			auditCase.act(f)

			assert.Equal(t, auditCase.expectedAction, f.getAuditPage("").Items[0].Action)
		})
	}
}

func TestAuditCases_CoverEveryStaffWrite(t *testing.T) {
	type operation struct {
		OperationID string `yaml:"operationId"`
	}
	var document struct {
		Paths map[string]struct{ Post, Put, Patch, Delete *operation }
	}
	require.NoError(t, yaml.Unmarshal(server.OpenAPI, &document))
	require.NotEmpty(t, document.Paths)
	knownOperationIDs := slices.Clone(unauditedOperations)
	for _, auditCase := range auditCases {
		knownOperationIDs = append(knownOperationIDs, auditCase.operationID)
	}

	for path, item := range document.Paths {
		for _, write := range []*operation{item.Post, item.Put, item.Patch, item.Delete} {
			if write != nil && strings.HasPrefix(path, "/staff/") {
				assert.Contains(t, knownOperationIDs, write.OperationID)
			}
		}
	}
}

// The app's translations are typed from this enum.
func TestAuditCases_MatchAuditActionEnum(t *testing.T) {
	var document struct {
		Components struct {
			Schemas map[string]struct{ Enum []api.AuditAction }
		}
	}
	require.NoError(t, yaml.Unmarshal(server.OpenAPI, &document))

	var actions []api.AuditAction
	for _, auditCase := range auditCases {
		actions = append(actions, auditCase.expectedAction)
	}

	assert.ElementsMatch(t, document.Components.Schemas["AuditAction"].Enum, actions)
}
