package town_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/town"
	"machikoe/server/internal/town/towntest"
)

func TestLoad_NamesVariableWhenFileIsMissing(t *testing.T) {
	_, err := town.Load(t.TempDir())

	assert.ErrorContains(t, err, "TOWN_DIRECTORY")
}

func TestLoad_RejectsDuplicateDistrictID(t *testing.T) {
	config := towntest.Load(t)
	config.Districts[1].ID = config.Districts[0].ID
	content, err := json.Marshal(config)
	require.NoError(t, err)
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "town.json"), content, 0o600))

	_, err = town.Load(directory)

	assert.Equal(t, []apperror.FieldError{{Field: "districts", Code: "invalid"}}, apperror.GetFields(err))
}

func TestBoundingBoxContains_IncludesEdgeOnly(t *testing.T) {
	box := town.BoundingBox{West: 138, South: 36, East: 139, North: 37}

	assert.True(t, box.Contains(37, 138))
	assert.False(t, box.Contains(37.0001, 138))
}
