package httpapi

import (
	"net/http"

	"machikoe/server/internal/analytics"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/language"
)

func (s *Server) RecordAnalyticsEvents(w http.ResponseWriter, r *http.Request) {
	var body api.AnalyticsEventBatch
	if !readJSON(w, r, &body) {
		return
	}
	events := mapSlice(body.Items, func(event api.AnalyticsEvent) analytics.Event {
		return analytics.Event{DeviceID: event.DeviceID, Screen: event.Screen, Language: language.Code(event.Language)}
	})
	writeStatus(w, r, http.StatusNoContent, s.Analytics.Record(r.Context(), analytics.Batch{Items: events}))
}
