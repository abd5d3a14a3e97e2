package httpapi_test

import (
	"bytes"
	"net/http"
	"os"
	"path/filepath"
	"strconv"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/app/apptest"
	"machikoe/server/internal/broadcast"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/town/towntest"
)

func readRecording(t *testing.T, name string) []byte {
	t.Helper()
	content, err := os.ReadFile(towntest.GetSeedPath(name))
	require.NoError(t, err)
	return content
}

func (f broadcastFixture) uploadAudio(id uuid.UUID, content []byte) apptest.Response {
	return f.editor.Upload(http.MethodPut, getStaffBroadcastPath(id)+"/audio", "recording.mp3", content)
}

func (f broadcastFixture) attachRecording(t *testing.T, id uuid.UUID, name string) api.StaffBroadcast {
	t.Helper()
	return apptest.Decode[api.StaffBroadcast](f.uploadAudio(id, readRecording(t, name)), http.StatusOK)
}

// countStoredFiles includes the staging directory.
func (f broadcastFixture) countStoredFiles(t *testing.T) int {
	t.Helper()
	committed, err := filepath.Glob(filepath.Join(f.Config.StorageDirectory, "[^.]*"))
	require.NoError(t, err)
	staged, err := filepath.Glob(filepath.Join(f.Config.StorageDirectory, ".staging", "*"))
	require.NoError(t, err)
	return len(committed) + len(staged)
}

func TestUploadBroadcastAudio_TakesFormatAndDurationFromContent(t *testing.T) {
	fixture := newBroadcastFixture(t)

	updated := fixture.attachRecording(t, fixture.publish().ID, "water-outage.m4a")

	assert.InDelta(t, 25.5, updated.AudioDurationSec, 0.2)
	assert.Equal(t, "audio/mp4", fixture.Public.Get(*updated.AudioURL).Header.Get("Content-Type"))
}

func TestUploadBroadcastAudio_IsNeitherEditNorCorrection(t *testing.T) {
	fixture := newBroadcastFixture(t)
	published := fixture.publish()

	updated := fixture.attachRecording(t, published.ID, "earthquake.mp3")

	assert.Equal(t, published.Version, updated.Version)
	assert.Nil(t, updated.CorrectedAt)
}

func TestUploadBroadcastAudio_RejectsOtherContentAndKeepsRecording(t *testing.T) {
	fixture := newBroadcastFixture(t)
	updated := fixture.attachRecording(t, fixture.publish().ID, "earthquake.mp3")

	response := fixture.uploadAudio(updated.ID, []byte("<html>not audio</html>"))

	problem := response.RequireProblem(http.StatusUnprocessableEntity, "validation_failed")
	assert.Equal(t, []api.FieldError{{Field: "file", Code: "unsupported_audio"}}, *problem.Errors)
	assert.Equal(t, http.StatusOK, fixture.Public.Get(*updated.AudioURL).Status)
}

func TestUploadBroadcastAudio_AcceptsExactly10MB(t *testing.T) {
	fixture := newBroadcastFixture(t)
	recording := readRecording(t, "earthquake.mp3")
	content := bytes.Repeat(recording, broadcast.MaxAudioBytes/len(recording)+1)
	id := fixture.publish().ID

	atLimit := fixture.uploadAudio(id, content[:broadcast.MaxAudioBytes])
	aboveLimit := fixture.uploadAudio(id, content[:broadcast.MaxAudioBytes+1])

	assert.Equal(t, http.StatusOK, atLimit.Status)
	aboveLimit.RequireProblem(http.StatusRequestEntityTooLarge, "payload_too_large")
}

func TestUploadBroadcastAudio_DeletesReplacedFile(t *testing.T) {
	fixture := newBroadcastFixture(t)
	first := fixture.attachRecording(t, fixture.publish().ID, "earthquake.mp3")

	fixture.attachRecording(t, first.ID, "bear-sighting.mp3")

	assert.Equal(t, http.StatusNotFound, fixture.Public.Get(*first.AudioURL).Status)
	assert.Equal(t, 1, fixture.countStoredFiles(t))
}

func TestDeleteBroadcastAudio_ResetsDuration(t *testing.T) {
	fixture := newBroadcastFixture(t)
	id := fixture.attachRecording(t, fixture.publish().ID, "earthquake.mp3").ID

	updated := apptest.Decode[api.StaffBroadcast](fixture.editor.Delete(getStaffBroadcastPath(id)+"/audio"), http.StatusOK)

	assert.Nil(t, updated.AudioURL)
	assert.Zero(t, updated.AudioDurationSec)
}

func TestDeleteBroadcast_DeletesAudioFile(t *testing.T) {
	fixture := newBroadcastFixture(t)
	draft := fixture.attachRecording(t, fixture.saveDraft().ID, "earthquake.mp3")

	fixture.editor.Delete(getStaffBroadcastPath(draft.ID))

	assert.Zero(t, fixture.countStoredFiles(t))
}

func TestGetAudioFile_ServesRange(t *testing.T) {
	fixture := newBroadcastFixture(t)
	published := fixture.attachRecording(t, fixture.publish().ID, "earthquake.mp3")

	response := fixture.Public.WithHeader("Range", "bytes=100-199").Get(*published.AudioURL)

	assert.Equal(t, http.StatusPartialContent, response.Status)
	assert.Equal(t, readRecording(t, "earthquake.mp3")[100:200], response.Body)
}

func TestGetAudioFile_AnswersHEADWithTheLength(t *testing.T) {
	fixture := newBroadcastFixture(t)
	published := fixture.attachRecording(t, fixture.publish().ID, "earthquake.mp3")

	response := fixture.Public.Send(http.MethodHead, *published.AudioURL, nil)

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Equal(t, strconv.Itoa(len(readRecording(t, "earthquake.mp3"))), response.Header.Get("Content-Length"))
}

func TestGetAudioFile_HidesDraftAndWithdrawn(t *testing.T) {
	fixture := newBroadcastFixture(t)
	draft := fixture.attachRecording(t, fixture.saveDraft().ID, "earthquake.mp3")
	withdrawn := fixture.withdraw(fixture.attachRecording(t, fixture.publish().ID, "earthquake.mp3").ID)

	fixture.Public.Get(*draft.AudioURL).RequireProblem(http.StatusNotFound, "not_found")
	fixture.Public.Get(*withdrawn.AudioURL).RequireProblem(http.StatusNotFound, "not_found")
}
