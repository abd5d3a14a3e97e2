package httpapi

import (
	"cmp"
	"context"
	"net/http"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/language"
	"machikoe/server/internal/push"
	"machikoe/server/internal/responsecache"
)

func (s *Server) ListNotifications(w http.ResponseWriter, r *http.Request, params api.ListNotificationsParams) {
	code, err := parseLanguage(params.Language)
	if err != nil {
		writeError(w, r, err)
		return
	}
	s.servePublic(w, r, responsecache.Key{Name: "notifications:" + string(code)}, func(ctx context.Context) (any, error) {
		notifications, err := push.ListNotifications(ctx, s.DB, s.Now())
		if err != nil {
			return nil, err
		}
		return api.NotificationList{
			Items: mapSlice(notifications, func(item push.Notification) api.PushNotification { return toAPINotification(item, code) }),
			// Loaded second, so that the state is at least as new as every item.
			EvacuationOrders: loadAttachment[api.EvacuationOrderList](ctx, s.loadEvacuationOrders),
		}, nil
	})
}

// parseLanguage defaults to Japanese.
func parseLanguage(parameter *api.Language) (language.Code, error) {
	code := cmp.Or(language.Code(fromOptional(parameter)), language.Japanese)
	if !code.IsValid() {
		return "", apperror.Malformed("language must be one of %v", language.All)
	}
	return code, nil
}

func toAPINotification(notification push.Notification, code language.Code) api.PushNotification {
	text := notification.GetText(code)
	return api.PushNotification{
		NotificationID: notification.ID,
		Payload: api.PushPayload{
			Type:     api.PushPayloadTypeBroadcast,
			ID:       notification.BroadcastID,
			Category: api.BroadcastCategory(notification.Category),
		},
		Title:     text.Title,
		Body:      text.Body,
		Priority:  api.NotificationPriority(notification.Priority),
		CreatedAt: notification.CreatedAt.UTC(),
	}
}
