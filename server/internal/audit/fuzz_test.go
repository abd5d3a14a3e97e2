package audit

import (
	"testing"

	"github.com/stretchr/testify/require"

	"machikoe/server/internal/apperror"
)

func FuzzParseCursor(f *testing.F) {
	for _, seed := range []string{"", "42", "-1", "9223372036854775808", "\x00"} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, cursor string) {
		if _, err := parseCursor(cursor); err != nil {
			require.Equal(t, "malformed_request", apperror.GetCode(err))
		}
	})
}
