package broadcast

import (
	"cmp"
	"encoding/base64"
	"encoding/binary"
	"time"

	"github.com/google/uuid"

	"machikoe/server/internal/apperror"
)

const cursorTimeBytes = 8

var maxCursorTime = time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)

// Cursor is the sort key of a page's last broadcast. Unlike an offset, it
// stays valid when broadcasts are published or withdrawn between two pages.
// The zero value selects the first page.
type Cursor struct {
	sortTime time.Time
	id       uuid.UUID
}

func newCursor(last Broadcast) Cursor {
	return Cursor{sortTime: *cmp.Or(last.AiredAt, &last.CreatedAt), id: last.ID}
}

// ParseCursor reverses Cursor.String.
func ParseCursor(encoded string) (Cursor, error) {
	if encoded == "" {
		return Cursor{}, nil
	}
	decoded, err := base64.RawURLEncoding.DecodeString(encoded)
	if err == nil && len(decoded) == cursorTimeBytes+len(uuid.Nil) {
		if microseconds := binary.BigEndian.Uint64(decoded); microseconds < uint64(maxCursorTime.UnixMicro()) {
			return Cursor{sortTime: time.UnixMicro(int64(microseconds)), id: uuid.UUID(decoded[cursorTimeBytes:])}, nil
		}
	}
	return Cursor{}, apperror.Malformed("cursor is not the nextCursor of a page")
}

// String returns the opaque form for clients, which is empty for the zero value.
func (c Cursor) String() string {
	if c.sortTime.IsZero() {
		return ""
	}
	encoded := binary.BigEndian.AppendUint64(nil, uint64(c.sortTime.UnixMicro()))
	return base64.RawURLEncoding.EncodeToString(append(encoded, c.id[:]...))
}
