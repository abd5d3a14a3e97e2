// Package broadcast stores the town's messages and enforces their life cycle:
// draft, published, withdrawn.
package broadcast

import (
	"time"

	"github.com/google/uuid"

	"machikoe/server/internal/change"
	"machikoe/server/internal/filestore"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/push"
)

// Category classifies a broadcast by urgency.
type Category string

// The values of BroadcastCategory in openapi.yaml.
const (
	CategoryEmergency  Category = "emergency"
	CategoryEvacuation Category = "evacuation"
	CategoryGeneral    Category = "general"
)

// Status is a stage of the life cycle. Residents see only StatusPublished.
type Status string

// The values of BroadcastStatus in openapi.yaml.
const (
	StatusDraft     Status = "draft"
	StatusPublished Status = "published"
	StatusWithdrawn Status = "withdrawn"
)

// Broadcast is one message from the town.
type Broadcast struct {
	ID           uuid.UUID
	TitleJa      string
	BodyJa       string
	Translations Translations
	Category     Category
	Status       Status
	SendPush     bool
	// AudioFileName is empty without audio.
	AudioFileName    string
	AudioDurationSec float64
	// OrderStatus is empty unless an evacuation order action published the broadcast.
	OrderStatus OrderStatus
	// OrderLevel is 0 unless the broadcast announces a level.
	OrderLevel int
	// Version counts the edits that can conflict. Audio changes leave it as it is.
	Version   int
	CreatedAt time.Time
	UpdatedAt time.Time
	// AiredAt is nil for a draft and never changes after publication.
	AiredAt     *time.Time
	CorrectedAt *time.Time
}

// Service implements the package's operations.
type Service struct {
	DB      *postgres.DB
	Changes *change.Bus
	Outbox  *push.Outbox
	Files   *filestore.Store
	Now     func() time.Time
}
