package httpapi

import (
	"context"
	"net/http"

	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/outage"
	"machikoe/server/internal/responsecache"
)

func (s *Server) GetOutages(w http.ResponseWriter, r *http.Request) {
	s.servePublic(w, r, responsecache.Key{Name: "outages"}, s.loadOutages)
}

func (s *Server) loadOutages(ctx context.Context) (any, error) {
	summary, err := s.Outages.GetSummary(ctx)
	if err != nil {
		return nil, err
	}
	return api.OutageSummary{
		FetchedAt:       summary.FetchedAt.UTC(),
		TotalHouseholds: summary.TotalHouseholds,
		Areas:           mapSlice(summary.Areas, toAPIOutageArea),
		SourceURL:       summary.SourceURL,
	}, nil
}

func toAPIOutageArea(area outage.Area) api.OutageArea {
	return api.OutageArea{Name: area.Name, Households: area.Households, RestoreEta: toOptional(area.RestoreETA)}
}
