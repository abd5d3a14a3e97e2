package broadcast

import (
	"context"
	"maps"

	"github.com/google/uuid"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/language"
	"machikoe/server/internal/postgres"
	"machikoe/server/internal/push"
)

// OrderStatus says whether what an evacuation order action announced still
// holds for all, some or none of its districts.
type OrderStatus string

// The values of OrderStatus in openapi.yaml.
const (
	OrderCurrent          OrderStatus = "current"
	OrderPartlySuperseded OrderStatus = "partlySuperseded"
	OrderSuperseded       OrderStatus = "superseded"
	OrderRetracted        OrderStatus = "retracted"
)

// OrderPublication is the announcement of one evacuation order action.
type OrderPublication struct {
	// Texts and NotificationTexts include Japanese.
	Texts             map[language.Code]Text
	NotificationTexts map[language.Code]Text
	// Level is 0 for a lifting.
	Level    int
	Priority push.Priority
	IsPinned bool
}

// PublishOrder publishes an emergency broadcast with push. The caller records
// the audit entry, as part of the order action.
func (s *Service) PublishOrder(ctx context.Context, tx *postgres.Tx, publication OrderPublication) (Broadcast, error) {
	japanese := publication.Texts[language.Japanese]
	translations := maps.Clone(publication.Texts)
	delete(translations, language.Japanese)
	input, err := Input{
		TitleJa: japanese.Title, BodyJa: japanese.Body, Translations: translations,
		Category: CategoryEmergency, Status: StatusPublished, SendPush: true,
	}.normalize()
	if err != nil {
		return Broadcast{}, err
	}

	now := s.Now()
	broadcast := newDraft(now).apply(input, now)
	broadcast.OrderStatus, broadcast.OrderLevel = OrderCurrent, publication.Level
	published, err := s.save(ctx, tx, broadcast)
	if err != nil {
		return Broadcast{}, err
	}
	return published, s.Outbox.Enqueue(ctx, tx, push.Draft{
		BroadcastID:       published.ID,
		Category:          string(published.Category),
		Priority:          publication.Priority,
		Texts:             toPushTexts(publication.NotificationTexts),
		IsPinned:          publication.IsPinned,
		CarriesOrderState: true,
	})
}

// SetOrderStatus records the effect of a later action on an order's broadcast.
func (s *Service) SetOrderStatus(ctx context.Context, tx *postgres.Tx, id uuid.UUID, status OrderStatus) error {
	broadcast, err := lockBroadcast(ctx, tx, id)
	if err != nil || broadcast.OrderStatus == status {
		return err
	}
	broadcast.OrderStatus, broadcast.UpdatedAt = status, s.Now()
	// A retraction can reactivate an order whose broadcast staff had withdrawn.
	if broadcast.hasActiveOrder() {
		broadcast.Status = StatusPublished
	}
	_, err = s.save(ctx, tx, broadcast)
	return err
}

func (b Broadcast) hasActiveOrder() bool {
	return b.OrderLevel != 0 && (b.OrderStatus == OrderCurrent || b.OrderStatus == OrderPartlySuperseded)
}

func newOrderActiveError(id uuid.UUID) error {
	return apperror.Conflict("order_active", "broadcast %s announces an active evacuation order", id)
}
