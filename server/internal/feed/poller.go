// Package feed keeps the stored copy of an outside feed up to date, with one
// upstream refresh per interval across all requests and server instances.
package feed

import (
	"context"
	"log/slog"
	"reflect"
	"time"

	"golang.org/x/sync/singleflight"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/change"
	"machikoe/server/internal/postgres"
)

// CheckInterval is how often a scheduled job should call RefreshIfDue. It is
// shorter than any feed's interval, so that jitter cannot skip a whole cycle.
const CheckInterval = 15 * time.Second

const (
	// retryInterval is how long a failure is served before a request retries.
	retryInterval = time.Minute
	// requestTimeout stays below the load timeout of the response cache.
	requestTimeout = 2 * time.Second
	fetchTimeout   = 40 * time.Second
	// refreshTimeout covers another instance's fetch, this one's, and the commit.
	refreshTimeout = 2*fetchTimeout + 10*time.Second
)

// Dependencies are the parts of the server that every Poller uses.
type Dependencies struct {
	DB      *postgres.DB
	Changes *change.Bus
	Now     func() time.Time
}

// Definition describes a feed whose state is stored as the JSON of T.
type Definition[T any] struct {
	// Name is the storage key. It includes the town's codes, so that a changed
	// configuration never serves another municipality's data.
	Name     string
	Resource change.Resource
	// Interval is the minimum time between two scheduled refreshes.
	Interval time.Duration
	// MaxAge is the age beyond which stored data is stale.
	MaxAge time.Duration
	// Fetch returns the data to store, also with an error. It must not modify previous.
	Fetch func(ctx context.Context, previous T) (T, error)
	// GetContent returns the part of data that residents see, for change detection.
	GetContent func(data T) any
}

// Poller refreshes one feed. A provider's failure is logged and stored in the
// feed's Status; the methods return only database and context errors.
type Poller[T any] struct {
	dependencies Dependencies
	definition   Definition[T]
	refreshes    singleflight.Group
	// lifetime outlives the request that starts a refresh, and ends with Close.
	lifetime context.Context
	cancel   context.CancelFunc
}

// NewPoller returns a Poller, which the caller must Close.
func NewPoller[T any](dependencies Dependencies, definition Definition[T]) *Poller[T] {
	lifetime, cancel := context.WithCancel(context.Background())
	return &Poller[T]{dependencies: dependencies, definition: definition, lifetime: lifetime, cancel: cancel}
}

// Close cancels the refresh that is running in the background, if any.
func (p *Poller[T]) Close() {
	p.cancel()
}

// GetStored returns the stored state without contacting the provider.
func (p *Poller[T]) GetStored(ctx context.Context) (State[T], error) {
	return p.readState(ctx, p.dependencies.DB)
}

// Get returns the stored state and starts a refresh if one is overdue. It waits
// for that refresh, up to requestTimeout, only when the state is not current.
func (p *Poller[T]) Get(ctx context.Context) (State[T], error) {
	state, err := p.GetStored(ctx)
	if err != nil {
		return State[T]{}, err
	}
	interval := p.definition.Interval
	if state.Health == HealthFailing {
		interval = min(interval, retryInterval)
	}
	if !p.isDue(state, interval) {
		return state, nil
	}

	refreshed := p.startRefresh(interval)
	if state.Health == HealthCurrent {
		return state, nil
	}
	select {
	case <-refreshed:
		return p.GetStored(ctx)
	case <-time.After(requestTimeout):
		return state, nil
	case <-ctx.Done():
		return State[T]{}, ctx.Err()
	}
}

// RefreshIfDue refreshes the feed unless any instance did so within Interval.
func (p *Poller[T]) RefreshIfDue(ctx context.Context) error {
	select {
	case result := <-p.startRefresh(p.definition.Interval):
		return result.Err
	case <-ctx.Done():
		return ctx.Err()
	}
}

// Refresh refreshes the feed regardless of Interval.
func (p *Poller[T]) Refresh(ctx context.Context) error {
	return p.refresh(ctx, 0)
}

func (p *Poller[T]) startRefresh(interval time.Duration) <-chan singleflight.Result {
	return p.refreshes.DoChan(p.definition.Name, func() (any, error) {
		return nil, p.refresh(p.lifetime, interval)
	})
}

func (p *Poller[T]) refresh(ctx context.Context, interval time.Duration) error {
	ctx, cancel := context.WithTimeout(ctx, refreshTimeout)
	defer cancel()

	return p.dependencies.DB.InTx(ctx, func(tx *postgres.Tx) error {
		if err := tx.Lock(ctx, "feed:"+p.definition.Name); err != nil {
			return err
		}
		previous, err := p.readState(ctx, tx)
		if err != nil || !p.isDue(previous, interval) {
			return err
		}

		next := p.fetchState(ctx, previous)
		if err := upsertState(ctx, tx, p.definition.Name, next); err != nil {
			return err
		}
		isContentEqual := reflect.DeepEqual(p.definition.GetContent(previous.Data), p.definition.GetContent(next.Data))
		if isContentEqual && previous.Health == next.Health {
			return nil
		}
		return p.dependencies.Changes.Announce(ctx, tx, p.definition.Resource)
	})
}

func (p *Poller[T]) fetchState(ctx context.Context, previous State[T]) State[T] {
	ctx, cancel := context.WithTimeout(ctx, fetchTimeout)
	defer cancel()

	startedAt := p.dependencies.Now()
	data, err := p.definition.Fetch(ctx, previous.Data)
	next := State[T]{Data: data, AttemptedAt: startedAt}
	if err == nil {
		next.Status = Status{Health: HealthCurrent, FetchedAt: &startedAt}
		return next
	}

	slog.WarnContext(ctx, "feed refresh failed", "feed", p.definition.Name, "error", err)
	next.Status = Status{Health: HealthFailing, FetchedAt: previous.FetchedAt, FailingSince: previous.FailingSince}
	if next.FailingSince == nil {
		next.FailingSince = &startedAt
	}
	return next
}

func (p *Poller[T]) readState(ctx context.Context, db postgres.Querier) (State[T], error) {
	state, err := selectState[T](ctx, db, p.definition.Name)
	switch {
	case err != nil:
		return State[T]{}, err
	case state.FailingSince != nil:
		state.Health = HealthFailing
	case state.FetchedAt == nil:
		state.Health = HealthNeverFetched
	case p.dependencies.Now().Sub(*state.FetchedAt) > p.definition.MaxAge:
		state.Health = HealthStale
	default:
		state.Health = HealthCurrent
	}
	return state, nil
}

// isDue uses the absolute difference, so that a timestamp written by a clock
// that ran ahead cannot suspend the refreshes.
func (p *Poller[T]) isDue(state State[T], interval time.Duration) bool {
	return p.dependencies.Now().Sub(state.AttemptedAt).Abs() >= interval
}

// NewUnavailableError reports that provider's current state is unknown.
func NewUnavailableError(provider string) error {
	return apperror.New(apperror.KindUpstreamFailed, "upstream_unavailable", "%s did not provide current data", provider)
}
