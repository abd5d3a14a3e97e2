package weather

import (
	"cmp"
	"context"
	"strings"
	"time"

	"golang.org/x/sync/errgroup"

	"machikoe/server/internal/change"
	"machikoe/server/internal/feed"
	"machikoe/server/internal/town"
	"machikoe/server/internal/upstream"
)

const (
	defaultBaseURL     = "https://www.jma.go.jp"
	defaultFeedBaseURL = "https://www.data.jma.go.jp"
	// refreshInterval matches the max-age of JMA's responses.
	refreshInterval = time.Minute
	maxAge          = 3 * time.Minute
)

// Config selects the town and the agency's hosts.
type Config struct {
	Town town.WeatherConfig
	// BaseURL and FeedBaseURL replace JMA's scheme and host unless empty.
	BaseURL     string
	FeedBaseURL string
	// RequestTimeout defaults to upstream.DefaultTimeout.
	RequestTimeout time.Duration
}

// Service combines JMA's warnings and river-flood forecasts. The two refresh
// independently, so that a failure of one never delays the other's notices.
type Service struct {
	warnings *feed.Poller[warningState]
	rivers   *feed.Poller[riverState]
}

// NewService returns a Service, which the caller must Close.
func NewService(dependencies feed.Dependencies, config Config) *Service {
	timeout := cmp.Or(config.RequestTimeout, upstream.DefaultTimeout)
	areaKey := strings.Join(config.Town.AreaCodes, ",")
	warnings := warningReader{
		client:     upstream.NewClient(cmp.Or(config.BaseURL, defaultBaseURL), timeout),
		officeCode: config.Town.OfficeCode,
		areaCodes:  config.Town.AreaCodes,
		now:        dependencies.Now,
	}
	rivers := riverReader{
		client:    upstream.NewClient(cmp.Or(config.FeedBaseURL, defaultFeedBaseURL), timeout),
		areaCodes: config.Town.AreaCodes,
		now:       dependencies.Now,
	}
	return &Service{
		warnings: feed.NewPoller(dependencies, feed.Definition[warningState]{
			Name:       "jma-warnings:" + areaKey,
			Resource:   change.Weather,
			Interval:   refreshInterval,
			MaxAge:     maxAge,
			Fetch:      warnings.fetch,
			GetContent: func(state warningState) any { return state.listNotices() },
		}),
		rivers: feed.NewPoller(dependencies, feed.Definition[riverState]{
			Name:       "jma-rivers:" + areaKey,
			Resource:   change.Weather,
			Interval:   refreshInterval,
			MaxAge:     maxAge,
			Fetch:      rivers.fetch,
			GetContent: func(state riverState) any { return state.listNotices() },
		}),
	}
}

// Close cancels background refreshes.
func (s *Service) Close() {
	s.warnings.Close()
	s.rivers.Close()
}

// GetReport returns the active notices, refreshing them if that is overdue. It
// returns an empty report only if both feeds have been read completely.
func (s *Service) GetReport(ctx context.Context) (Report, error) {
	var warnings feed.State[warningState]
	var rivers feed.State[riverState]
	var group errgroup.Group
	group.Go(func() (err error) {
		warnings, err = s.warnings.Get(ctx)
		return err
	})
	group.Go(func() (err error) {
		rivers, err = s.rivers.Get(ctx)
		return err
	})
	if err := group.Wait(); err != nil {
		return Report{}, err
	}

	status := feed.CombineStatuses(warnings.Status, rivers.Status)
	report := Report{
		Notices: sortBySeverity(append(warnings.Data.listNotices(), rivers.Data.listNotices()...)),
		Source:  SourceBackup,
	}
	if status.Health == feed.HealthCurrent {
		report.Source = SourceAgency
	}
	switch {
	case status.FetchedAt != nil:
		report.FetchedAt = *status.FetchedAt
	case len(report.Notices) > 0:
		// One feed has never answered, which must not hide the other's notices.
		report.FetchedAt = *cmp.Or(warnings.FetchedAt, rivers.FetchedAt, &warnings.AttemptedAt)
	default:
		return Report{}, feed.NewUnavailableError("the weather agency")
	}
	return report, nil
}

// GetStatus describes the stored data without contacting the agency.
func (s *Service) GetStatus(ctx context.Context) (feed.Status, error) {
	warnings, err := s.warnings.GetStored(ctx)
	if err != nil {
		return feed.Status{}, err
	}
	rivers, err := s.rivers.GetStored(ctx)
	if err != nil {
		return feed.Status{}, err
	}
	return feed.CombineStatuses(warnings.Status, rivers.Status), nil
}

// RefreshIfDue is the scheduled job: it reads each feed at most once a minute.
func (s *Service) RefreshIfDue(ctx context.Context) error {
	var group errgroup.Group
	group.Go(func() error { return s.warnings.RefreshIfDue(ctx) })
	group.Go(func() error { return s.rivers.RefreshIfDue(ctx) })
	return group.Wait()
}

// Refresh reads both feeds regardless of when they were last read.
func (s *Service) Refresh(ctx context.Context) error {
	var group errgroup.Group
	group.Go(func() error { return s.warnings.Refresh(ctx) })
	group.Go(func() error { return s.rivers.Refresh(ctx) })
	return group.Wait()
}
