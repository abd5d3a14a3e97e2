package responsecache

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzAcceptsGzip(f *testing.F) {
	for _, seed := range []string{"", "gzip", "br, gzip;q=0.5", "gzip;q=0", "gzip;q=NaN", ";,;"} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, acceptEncoding string) {
		if acceptsGzip(acceptEncoding) {
			require.Contains(t, strings.ToLower(acceptEncoding), "gzip")
		}
	})
}
