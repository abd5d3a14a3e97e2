package town_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"machikoe/server/internal/town"
	"machikoe/server/internal/town/towntest"
)

func FuzzLoad(f *testing.F) {
	sample, err := os.ReadFile(filepath.Join(towntest.GetDirectory(), "town.json"))
	require.NoError(f, err)
	for _, seed := range [][]byte{sample, []byte(`null`), []byte(`{"districts":[null],"name":{"":""}}`)} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, content []byte) {
		directory := t.TempDir()
		require.NoError(t, os.WriteFile(filepath.Join(directory, "town.json"), content, 0o600))

		config, err := town.Load(directory)

		if err != nil {
			require.ErrorContains(t, err, "town.json")
			return
		}
		require.NotEmpty(t, config.Districts)
		require.Less(t, config.BoundingBox.West, config.BoundingBox.East)
	})
}
