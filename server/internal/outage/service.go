package outage

import (
	"context"
	"time"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/change"
	"machikoe/server/internal/feed"
	"machikoe/server/internal/town"
)

// refreshGracePeriod is how long a summary is still served while it is being replaced.
const refreshGracePeriod = time.Minute

// Service caches the provider's report for the town's refresh interval.
type Service struct {
	config town.OutageConfig
	// poller is nil for a town without a provider.
	poller *feed.Poller[storedReport]
}

// NewService returns a Service, which the caller must Close. provider is nil
// for a town whose company has no supported feed.
func NewService(dependencies feed.Dependencies, config town.OutageConfig, provider Provider) *Service {
	if provider == nil {
		return &Service{config: config}
	}
	interval := time.Duration(config.RefreshIntervalMinutes) * time.Minute
	return &Service{config: config, poller: feed.NewPoller(dependencies, feed.Definition[storedReport]{
		Name:       "outages:" + config.Provider + ":" + config.MunicipalityCode,
		Resource:   change.Outages,
		Interval:   interval,
		MaxAge:     interval + refreshGracePeriod,
		Fetch:      reportReader{provider: provider, now: dependencies.Now}.fetch,
		GetContent: func(stored storedReport) any { return stored.Report },
	})}
}

// Close cancels a background refresh.
func (s *Service) Close() {
	if s.poller != nil {
		s.poller.Close()
	}
}

// GetSummary returns the current outages. It never falls back to an older
// summary: the app keeps its own copy and labels it.
func (s *Service) GetSummary(ctx context.Context) (Summary, error) {
	if s.poller == nil {
		return Summary{}, apperror.NotFound("town.json configures no outage provider")
	}
	state, err := s.poller.Get(ctx)
	if err != nil {
		return Summary{}, err
	}
	if state.Health != feed.HealthCurrent {
		return Summary{}, feed.NewUnavailableError("the electricity company")
	}
	return Summary{Report: state.Data.Report, FetchedAt: *state.FetchedAt, SourceURL: s.config.SourceURL}, nil
}

// GetStatus describes the stored data without contacting the company.
func (s *Service) GetStatus(ctx context.Context) (feed.Status, error) {
	if s.poller == nil {
		return feed.Status{Health: feed.HealthNotConfigured}, nil
	}
	state, err := s.poller.GetStored(ctx)
	return state.Status, err
}

// RefreshIfDue is the scheduled job. It does nothing unless the town has
// enabled polling, which needs the company's consent.
func (s *Service) RefreshIfDue(ctx context.Context) error {
	if s.poller == nil || !s.config.IsPollingEnabled {
		return nil
	}
	return s.poller.RefreshIfDue(ctx)
}

// Refresh reads the feed regardless of when it was last read.
func (s *Service) Refresh(ctx context.Context) error {
	if s.poller == nil {
		return nil
	}
	return s.poller.Refresh(ctx)
}
