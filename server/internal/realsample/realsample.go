// Package realsample gives tests the third-party files that the repository may
// not contain, from the directory that REAL_SAMPLES_DIRECTORY names.
package realsample

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// Read returns the file at relativePath. It skips the test when the variable is unset.
func Read(t testing.TB, relativePath string) []byte {
	t.Helper()
	directory := os.Getenv("REAL_SAMPLES_DIRECTORY")
	if directory == "" {
		t.Skip("REAL_SAMPLES_DIRECTORY is not set")
	}
	content, err := os.ReadFile(filepath.Join(directory, relativePath))
	require.NoError(t, err)
	return content
}
