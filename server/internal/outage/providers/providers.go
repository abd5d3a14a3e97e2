// Package providers selects the outage provider that town.json names.
package providers

import (
	"cmp"
	"fmt"
	"time"

	"machikoe/server/internal/language"
	"machikoe/server/internal/outage"
	"machikoe/server/internal/outage/tepco"
	"machikoe/server/internal/outage/tohoku"
	"machikoe/server/internal/town"
	"machikoe/server/internal/upstream"
)

// Config holds the deployment's settings for the provider.
type Config struct {
	// BaseURL replaces the provider's scheme and host unless empty.
	BaseURL string
	Cookie  string
	// RequestTimeout defaults to upstream.DefaultTimeout.
	RequestTimeout time.Duration
}

// New returns the town's provider, or nil when town.json names none.
func New(townConfig town.Config, config Config) (outage.Provider, error) {
	newClient := func(defaultBaseURL string) *upstream.Client {
		return upstream.NewClient(cmp.Or(config.BaseURL, defaultBaseURL), cmp.Or(config.RequestTimeout, upstream.DefaultTimeout))
	}
	municipalityCode := townConfig.Outage.MunicipalityCode
	switch townConfig.Outage.Provider {
	case "":
		return nil, nil
	case "tepco":
		municipality := tepco.Municipality{Code: municipalityCode, NameJa: townConfig.Name[language.Japanese]}
		return tepco.Provider{Client: newClient(tepco.BaseURL), Municipality: municipality, Cookie: config.Cookie}, nil
	case "tohoku":
		return tohoku.Provider{Client: newClient(tohoku.BaseURL), MunicipalityCode: municipalityCode}, nil
	default:
		return nil, fmt.Errorf(`outage.provider in town.json must be "tepco", "tohoku" or absent, got %q`, townConfig.Outage.Provider)
	}
}
