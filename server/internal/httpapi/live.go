package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"net/http"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/change"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/language"
	"machikoe/server/internal/live"
	"machikoe/server/internal/push"
)

func (s *Server) ConnectLive(w http.ResponseWriter, r *http.Request, params api.ConnectLiveParams) {
	code, err := parseLanguage(params.Language)
	if err != nil {
		writeError(w, r, err)
		return
	}
	// Any other error is a malformed handshake, which Accept has answered.
	if err := s.Hub.Accept(w, r, code); errors.Is(err, live.ErrUnavailable) {
		writeError(w, r, apperror.New(apperror.KindUnavailable, "connection_limit_reached", "%v", err))
	}
}

// NewLiveEvents returns the encoders of the LiveEvent schema.
func (s *Server) NewLiveEvents() live.Events {
	return live.Events{
		Heartbeat:          encodeEmptyEvent(api.LiveEventTypeHeartbeat),
		Sync:               encodeEmptyEvent(api.LiveEventTypeSync),
		EncodeChange:       s.encodeChangeEvent,
		EncodeNotification: s.encodeNotificationEvents,
	}
}

func encodeEmptyEvent(eventType api.LiveEventType) []byte {
	return fmt.Appendf(nil, `{"type":%q}`, eventType)
}

// encodeChangeEvent attaches the data of the resources that a device needs without a refetch.
func (s *Server) encodeChangeEvent(ctx context.Context, resource change.Resource) ([]byte, error) {
	event := api.LiveEvent{Type: api.LiveEventTypeResourceChanged, Resource: new(api.Resource(resource))}
	switch resource {
	case change.EvacuationOrders:
		event.EvacuationOrders = loadAttachment[api.EvacuationOrderList](ctx, s.loadEvacuationOrders)
	case change.Weather:
		event.Weather = loadAttachment[api.WeatherReport](ctx, s.loadWeather)
	case change.Outages:
		event.Outages = loadAttachment[api.OutageSummary](ctx, s.loadOutages)
	}
	return json.Marshal(event)
}

func (s *Server) encodeNotificationEvents(ctx context.Context, notification push.Notification) (map[language.Code][]byte, error) {
	event := api.LiveEvent{Type: api.LiveEventTypeNotification}
	if notification.CarriesOrderState {
		event.EvacuationOrders = loadAttachment[api.EvacuationOrderList](ctx, s.loadEvacuationOrders)
	}
	messages := make(map[language.Code][]byte, len(language.All))
	for _, code := range language.All {
		event.Notification = new(toAPINotification(notification, code))
		message, err := json.Marshal(event)
		if err != nil {
			return nil, fmt.Errorf("encode notification %s: %w", notification.ID, err)
		}
		messages[code] = message
	}
	return messages, nil
}

// loadAttachment returns the T that load returns, or nil if it fails: the event is still worth
// sending, and the device then fetches the resource itself.
func loadAttachment[T any](ctx context.Context, load func(context.Context) (any, error)) *T {
	value, err := load(ctx)
	attachment, isExpectedType := value.(T)
	if err != nil || !isExpectedType {
		slog.WarnContext(ctx, "sending a live event without its data", "type", fmt.Sprintf("%T", attachment), "error", err)
		return nil
	}
	return &attachment
}
