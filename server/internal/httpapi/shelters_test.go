package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/shelter/sheltertest"
	"machikoe/server/internal/shelterimport"
	"machikoe/server/internal/staff"
)

const shelterCSV = "名称,緯度,経度,電話番号\n楢戸公園,36.06,138.83,\n隣町体育館,36.5,138.83,\n"

func listPublicShelters(instance *apptest.Instance) []api.Shelter {
	return apptest.Decode[api.ShelterList](instance.Public.Get("/shelters"), http.StatusOK).Items
}

func TestCreateShelter_IsListedAtOnce(t *testing.T) {
	instance := apptest.Start(t)
	require.Empty(t, listPublicShelters(instance))

	response := instance.SignIn(staff.RoleEditor).Post("/staff/shelters", sheltertest.BuildDetails())

	assert.Equal(t, []api.Shelter{apptest.Decode[api.Shelter](response, http.StatusCreated)}, listPublicShelters(instance))
}

func TestCreateShelter_ReplayAddsNoSecondShelter(t *testing.T) {
	instance := apptest.Start(t)
	editor := instance.SignIn(staff.RoleEditor).WithHeader("Idempotency-Key", "retry")

	editor.Post("/staff/shelters", sheltertest.BuildDetails())
	editor.Post("/staff/shelters", sheltertest.BuildDetails())

	assert.Len(t, listPublicShelters(instance), 1)
}

func TestUpdateShelter_SavesEveryField(t *testing.T) {
	instance := apptest.Start(t)
	sheltertest.Create(t, instance.Server.DB, sheltertest.BuildDetails())
	stored := listPublicShelters(instance)[0]
	edited := api.Shelter{
		ID: stored.ID, Version: stored.Version, NameJa: "楢戸倉庫", NameKana: "ならとそうこ", AddressJa: "若葉町楢戸1",
		Names: api.LocalizedNameMap{"vi": "Kho Narato"}, DistrictID: new("narato"), Type: api.ShelterTypeBase,
		Designations: []api.ShelterDesignation{"welfareShelter"}, Lat: 36.06, Lon: 138.83, Capacity: new(0),
		Hazards: []api.Hazard{"flood"}, Facilities: []api.ShelterFacility{"pets"},
	}

	response := instance.SignIn(staff.RoleEditor).Put("/staff/shelters/"+stored.ID.String(), edited)

	edited.Version, edited.UpdatedAt = stored.Version+1, apptest.Decode[api.Shelter](response, http.StatusOK).UpdatedAt
	assert.Equal(t, []api.Shelter{edited}, listPublicShelters(instance))
}

func TestSetShelterStatus_IsListedAtOnce(t *testing.T) {
	instance := apptest.Start(t)
	sheltertest.Create(t, instance.Server.DB, sheltertest.BuildDetails())
	input := api.ShelterStatusInput{
		ShelterIds: []uuid.UUID{listPublicShelters(instance)[0].ID}, IsOpen: true, Occupancy: new(api.ShelterOccupancyCrowded),
	}

	instance.SignIn(staff.RoleEditor).Post("/staff/shelters/status", input)

	listed := listPublicShelters(instance)[0]
	assert.True(t, listed.IsOpen)
	assert.Equal(t, input.Occupancy, listed.Occupancy)
}

func TestPreviewShelterImport_ReportsEveryRowAndSavesNothing(t *testing.T) {
	instance := apptest.Start(t)

	response := instance.SignIn(staff.RoleEditor).Upload(http.MethodPost, "/staff/shelters/import-preview", "list.csv", []byte(shelterCSV))

	report := apptest.Decode[api.ShelterImportReport](response, http.StatusOK)
	require.Len(t, report.Rows, 2)
	assert.Equal(t, api.ShelterImportActionAdd, report.Rows[0].Action)
	assert.Equal(t, []api.ShelterImportProblem{{Code: "outside_town", Column: "緯度", Value: "36.5"}}, report.Rows[1].Problems)
	assert.Equal(t, []string{"電話番号"}, report.IgnoredColumns)
	assert.Empty(t, listPublicShelters(instance))
}

func TestPreviewShelterImport_RefusesAnOversizedFile(t *testing.T) {
	editor := apptest.Start(t).SignIn(staff.RoleEditor)

	response := editor.Upload(http.MethodPost, "/staff/shelters/import-preview", "list.csv", make([]byte, shelterimport.MaxFileBytes+1))

	response.RequireProblem(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestImportShelters_LeavesOutSkippedRows(t *testing.T) {
	instance := apptest.Start(t)

	instance.SignIn(staff.RoleEditor).Upload(http.MethodPost, "/staff/shelters/import", "list.csv", []byte(shelterCSV))

	shelters := listPublicShelters(instance)
	require.Len(t, shelters, 1)
	assert.Equal(t, "楢戸公園", shelters[0].NameJa)
}

func TestSetShelterStatus_RequiresIsOpen(t *testing.T) {
	instance := apptest.Start(t)
	stored := sheltertest.Create(t, instance.Server.DB, sheltertest.BuildDetails())
	body := map[string]any{"shelterIds": []uuid.UUID{stored.ID}, "occupancy": "crowded"}

	response := instance.SignIn(staff.RoleEditor).Post("/staff/shelters/status", body)

	problem := response.RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
	assert.Equal(t, []api.FieldError{{Field: "isOpen", Code: "required"}}, *problem.Errors)
}
