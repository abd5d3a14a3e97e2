// Package towntest locates the repository's sample town for tests.
package towntest

import (
	"path/filepath"
	"runtime"
	"testing"

	"github.com/stretchr/testify/require"

	"machikoe/server/internal/town"
)

// GetDirectory returns the absolute path of town/.
func GetDirectory() string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "..", "..", "..", "..", "town")
}

// GetSeedPath returns the absolute path of a file in dev/seed/.
func GetSeedPath(name string) string {
	return filepath.Join(GetDirectory(), "..", "dev", "seed", name)
}

// Load returns the sample town's configuration.
func Load(t testing.TB) town.Config {
	t.Helper()
	config, err := town.Load(GetDirectory())
	require.NoError(t, err)
	return config
}
