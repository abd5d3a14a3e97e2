package app

import (
	"machikoe/server/internal/config"
	"machikoe/server/internal/feed"
	"machikoe/server/internal/httpapi"
	"machikoe/server/internal/outage"
	"machikoe/server/internal/outage/providers"
	"machikoe/server/internal/weather"
)

// addFeedServices sets server.Weather and server.Outages.
func addFeedServices(server *httpapi.Server, settings config.Config) error {
	provider, err := providers.New(server.Town, providers.Config{BaseURL: settings.OutageBaseURL, Cookie: settings.OutageCookie})
	if err != nil {
		return err
	}
	dependencies := feed.Dependencies{DB: server.DB, Changes: server.Changes, Now: server.Now}
	server.Outages = outage.NewService(dependencies, server.Town.Outage, provider)
	server.Weather = weather.NewService(dependencies, weather.Config{
		Town:        server.Town.Weather,
		BaseURL:     settings.JMABaseURL,
		FeedBaseURL: settings.JMAFeedBaseURL,
	})
	return nil
}
