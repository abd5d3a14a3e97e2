package broadcast_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/broadcast"
)

func FuzzParseCursor(f *testing.F) {
	for _, seed := range []string{"", "AAZGqlrT8AABowKLvRN6LqB4v1zqe2eJ", "________________________________", "not a cursor"} {
		f.Add(seed)
	}

	f.Fuzz(func(t *testing.T, encoded string) {
		cursor, err := broadcast.ParseCursor(encoded)
		if err != nil {
			assert.Equal(t, "malformed_request", apperror.GetCode(err))
			return
		}

		reparsed, err := broadcast.ParseCursor(cursor.String())

		require.NoError(t, err)
		assert.Equal(t, cursor, reparsed)
	})
}
