package wording_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"machikoe/server/internal/town/towntest"
	"machikoe/server/internal/wording"
)

func FuzzLoad(f *testing.F) {
	townConfig, townDirectory := towntest.Load(f), f.TempDir()
	require.NoError(f, os.CopyFS(filepath.Join(townDirectory, "wording"), os.DirFS(filepath.Join(towntest.GetDirectory(), "wording"))))
	path := filepath.Join(townDirectory, "wording", "en.json")
	sample, err := os.ReadFile(path)
	require.NoError(f, err)
	for _, seed := range [][]byte{sample, []byte(`null`), []byte(`{"speaker":["{town",1],"list":{"separator":{}}}`)} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, content []byte) {
		require.NoError(t, os.WriteFile(path, content, 0o600))

		if _, err := wording.Load(townDirectory, townConfig); err != nil {
			require.ErrorContains(t, err, "en.json")
		}
	})
}
