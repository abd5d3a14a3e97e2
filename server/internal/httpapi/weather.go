package httpapi

import (
	"context"
	"net/http"

	"machikoe/server/internal/feed"
	"machikoe/server/internal/httpapi/api"
	"machikoe/server/internal/responsecache"
	"machikoe/server/internal/weather"
)

func (s *Server) GetWeather(w http.ResponseWriter, r *http.Request) {
	s.servePublic(w, r, responsecache.Key{Name: "weather"}, s.loadWeather)
}

func (s *Server) loadWeather(ctx context.Context) (any, error) {
	report, err := s.Weather.GetReport(ctx)
	if err != nil {
		return nil, err
	}
	source := api.WeatherSource(report.Source)
	return api.WeatherReport{
		Items:     mapSlice(report.Notices, func(notice weather.Notice) api.WeatherNotice { return toAPIWeatherNotice(notice, source) }),
		Source:    source,
		FetchedAt: report.FetchedAt.UTC(),
	}, nil
}

func toAPIWeatherNotice(notice weather.Notice, source api.WeatherSource) api.WeatherNotice {
	return api.WeatherNotice{
		ID:         notice.ID,
		Code:       notice.Code,
		CodeSpace:  api.WeatherNoticeCodeSpace(notice.CodeSpace),
		Level:      api.WeatherLevel(notice.Level),
		AlertLevel: toOptional(notice.AlertLevel),
		Event:      notice.Event,
		RiverName:  toOptional(notice.RiverName),
		IssuedAt:   notice.IssuedAt,
		Text:       notice.Text,
		Source:     source,
	}
}

func toAPIFeedStatus(status feed.Status) api.FeedStatus {
	return api.FeedStatus{
		State:         api.FeedStatusState(status.Health),
		LastSuccessAt: status.FetchedAt,
		FailingSince:  status.FailingSince,
	}
}
