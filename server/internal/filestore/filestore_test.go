package filestore_test

import (
	"io"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/filestore"
)

func openStore(t *testing.T) (store *filestore.Store, directory string) {
	t.Helper()
	directory = t.TempDir()
	store, err := filestore.Open(directory)
	require.NoError(t, err)
	t.Cleanup(func() { store.Close() })
	return store, directory
}

func stageText(t *testing.T, store *filestore.Store, text string) *filestore.Upload {
	t.Helper()
	upload, err := store.Stage(strings.NewReader(text), int64(len(text)))
	require.NoError(t, err)
	t.Cleanup(upload.Close)
	return upload
}

func countStagedFiles(t *testing.T, directory string) int {
	t.Helper()
	entries, err := os.ReadDir(filepath.Join(directory, ".staging"))
	require.NoError(t, err)
	return len(entries)
}

func TestCommit_MakesContentReadable(t *testing.T) {
	store, _ := openStore(t)
	upload := stageText(t, store, "content")

	require.NoError(t, upload.Commit("example.txt"))

	file, err := store.OpenFile("example.txt")
	require.NoError(t, err)
	defer file.Close()
	content, err := io.ReadAll(file)
	require.NoError(t, err)
	assert.Equal(t, "content", string(content))
}

func TestStage_StopsReadingAboveLimit(t *testing.T) {
	store, directory := openStore(t)
	source := strings.NewReader(strings.Repeat("x", 1000))

	_, err := store.Stage(source, 10)

	assert.Equal(t, "payload_too_large", apperror.GetCode(err))
	assert.Equal(t, 989, source.Len())
	assert.Zero(t, countStagedFiles(t, directory))
}

func TestOpenFile_RefusesNameOutsideDirectory(t *testing.T) {
	store, directory := openStore(t)
	require.NoError(t, os.WriteFile(filepath.Join(directory, "..", "outside.txt"), nil, 0o600))

	_, err := store.OpenFile("../outside.txt")

	assert.Error(t, err)
}

func TestDeleteAbandonedUploads_DeletesOnlyAfterOneDay(t *testing.T) {
	for age, expectedCount := range map[time.Duration]int{23 * time.Hour: 1, 25 * time.Hour: 0} {
		store, directory := openStore(t)
		stageText(t, store, "content")

		require.NoError(t, store.DeleteAbandonedUploads(time.Now().Add(age)))

		assert.Equal(t, expectedCount, countStagedFiles(t, directory), "age %s", age)
	}
}
