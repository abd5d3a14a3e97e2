package feed

import (
	"slices"
	"time"
)

// Health classifies how far a feed's stored data can be trusted.
type Health string

// The values of FeedStatus.state in openapi.yaml.
const (
	HealthCurrent       Health = "current"
	HealthStale         Health = "stale"
	HealthNeverFetched  Health = "neverFetched"
	HealthFailing       Health = "failing"
	HealthNotConfigured Health = "notConfigured"
)

var healthBySeverity = []Health{HealthCurrent, HealthStale, HealthNeverFetched, HealthFailing}

// Status describes a feed's refreshes.
type Status struct {
	Health Health
	// FetchedAt is the start of the last complete refresh, or nil before the first.
	FetchedAt *time.Time
	// FailingSince is the first of the consecutive failures, or nil after a success.
	FailingSince *time.Time
}

// CombineStatuses describes data that is assembled from two feeds, which is
// only as healthy and as recent as the worse of them.
func CombineStatuses(a, b Status) Status {
	combined := a
	if slices.Index(healthBySeverity, b.Health) > slices.Index(healthBySeverity, a.Health) {
		combined.Health = b.Health
	}
	if b.FetchedAt == nil || (a.FetchedAt != nil && b.FetchedAt.Before(*a.FetchedAt)) {
		combined.FetchedAt = b.FetchedAt
	}
	if a.FailingSince == nil || (b.FailingSince != nil && b.FailingSince.Before(*a.FailingSince)) {
		combined.FailingSince = b.FailingSince
	}
	return combined
}
