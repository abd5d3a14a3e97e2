package httpapi_test

import (
	"bytes"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/hazardmap"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/staff"
)

func buildPDF(sizeBytes int) []byte {
	content := bytes.Repeat([]byte(" "), sizeBytes)
	copy(content, "%PDF-1.7\n")
	copy(content[sizeBytes-len("%%EOF"):], "%%EOF")
	return content
}

func uploadHazardMap(client *apptest.Client, content []byte) apptest.Response {
	return client.Upload(http.MethodPost, "/staff/hazard-maps?kind=landslide", "map.png", content)
}

func TestUploadHazardMap_IsDownloadableWithTheTypeOfItsContent(t *testing.T) {
	instance := apptest.Start(t)

	uploadHazardMap(instance.SignIn(staff.RoleEditor), buildPDF(100))

	listed := apptest.Decode[api.HazardMapList](instance.Public.Get("/hazard-maps"), http.StatusOK).Items[0]
	download := instance.Public.Get(listed.FileURL)
	assert.Equal(t, buildPDF(100), download.Body)
	assert.Equal(t, "application/pdf", download.Header.Get("Content-Type"))
}

func TestUploadHazardMap_AcceptsUpToTheSizeLimit(t *testing.T) {
	editor := apptest.Start(t).SignIn(staff.RoleEditor)

	assert.Equal(t, http.StatusCreated, uploadHazardMap(editor, buildPDF(hazardmap.MaxFileBytes)).Status)
	assert.Equal(t, http.StatusRequestEntityTooLarge, uploadHazardMap(editor, buildPDF(hazardmap.MaxFileBytes+1)).Status)
}

func TestUploadHazardMap_ReplayAddsNoSecondVersion(t *testing.T) {
	editor := apptest.Start(t).SignIn(staff.RoleEditor).WithHeader("Idempotency-Key", "retry")

	uploadHazardMap(editor, buildPDF(100))
	uploadHazardMap(editor, buildPDF(100))

	assert.Len(t, apptest.Decode[api.HazardMapList](editor.Get("/staff/hazard-maps"), http.StatusOK).Items, 1)
}

func TestDeleteHazardMap_EndsTheDownload(t *testing.T) {
	instance := apptest.Start(t)
	editor := instance.SignIn(staff.RoleEditor)
	uploaded := apptest.Decode[api.HazardMap](uploadHazardMap(editor, buildPDF(100)), http.StatusCreated)

	editor.Delete("/staff/hazard-maps/" + uploaded.ID.String())

	instance.Public.Get(uploaded.FileURL).RequireProblem(http.StatusNotFound, "not_found")
}

func TestGetHazardMapFile_ServesNoOtherStoredFile(t *testing.T) {
	instance := apptest.Start(t)
	require.NoError(t, os.WriteFile(filepath.Join(instance.Config.StorageDirectory, "draft.mp3"), []byte("audio"), 0o600))

	response := instance.Public.Get("/files/hazard-maps/draft.mp3")

	response.RequireProblem(http.StatusNotFound, "not_found")
}
