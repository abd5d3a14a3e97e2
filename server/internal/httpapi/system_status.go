package httpapi

import (
	"errors"
	"net/http"

	"machikoe/server/internal/httpapi/api"
)

func (s *Server) GetSystemStatus(w http.ResponseWriter, r *http.Request) {
	ctx := r.Context()
	connectedDeviceCount, presenceErr := s.Presence.CountConnectedDevices(ctx)
	draftCount, draftsErr := s.Broadcasts.CountDrafts(ctx)
	weatherStatus, weatherErr := s.Weather.GetStatus(ctx)
	outageStatus, outagesErr := s.Outages.GetStatus(ctx)

	writeResult(w, r, api.SystemStatus{
		ConnectedDeviceCount: connectedDeviceCount,
		DraftCount:           draftCount,
		Weather:              toAPIFeedStatus(weatherStatus),
		Outages:              toAPIFeedStatus(outageStatus),
	}, errors.Join(presenceErr, draftsErr, weatherErr, outagesErr))
}
