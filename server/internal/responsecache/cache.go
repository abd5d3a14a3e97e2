// Package responsecache keeps public responses in memory, encoded and compressed, so that any
// number of simultaneous readers costs one load per response.
package responsecache

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync"
	"sync/atomic"
	"time"

	"github.com/hashicorp/golang-lru/v2/expirable"
	"golang.org/x/sync/singleflight"

	"machikoe/server/internal/apperror"
)

const (
	// timeToLive is short because some responses depend on the current time.
	timeToLive = 5 * time.Second
	// retryDelay is how long a stale response is served before the next load attempt.
	retryDelay  = time.Second
	loadTimeout = 3 * time.Second
	// maxParameterizedEntryCount bounds the entries whose key a client can choose.
	maxParameterizedEntryCount = 256
)

// Key identifies a response. It is built from parsed values, never from the raw query string.
type Key struct {
	// Name comes from a small fixed set, such as "shelters" or "broadcasts:emergency".
	Name string
	// Parameter is a value that a client can choose freely, such as an id or a cursor. Entries
	// with a Parameter can evict only each other; entries without one are never evicted.
	Parameter string
}

// LoadFunc returns the value to encode as JSON. An *apperror.Error is a definite answer, such as
// "not found", and removes the entry. Any other error is a failed reload.
type LoadFunc func(ctx context.Context) (any, error)

type entry struct {
	response   Response
	loadedAt   time.Time
	expiresAt  time.Time
	generation uint64
	isStale    bool
}

// Cache is safe for concurrent use.
type Cache struct {
	now   func() time.Time
	loads singleflight.Group
	// generation counts invalidations. An entry from an earlier generation is only a stale fallback.
	generation atomic.Uint64

	// mutex makes the generation check and the store of a finished load one step.
	mutex                sync.RWMutex
	fixedEntries         map[Key]entry
	parameterizedEntries *expirable.LRU[Key, entry]
}

// New returns an empty cache.
func New(now func() time.Time) *Cache {
	return &Cache{
		now:                  now,
		fixedEntries:         map[Key]entry{},
		parameterizedEntries: expirable.NewLRU[Key, entry](maxParameterizedEntryCount, nil, 0),
	}
}

// Invalidate expires every entry. Writes are rare and entries short-lived, so tracking which
// responses depend on which resource would save almost nothing.
func (c *Cache) Invalidate() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.generation.Add(1)
}

// Get returns the response for key, calling load at most once for all concurrent callers. When
// load fails and an earlier response exists, Get returns that response marked as stale.
// While loads keep failing it retries in the background, so a database that does not answer delays
// only the first readers.
func (c *Cache) Get(ctx context.Context, key Key, load LoadFunc) (Response, error) {
	generation := c.generation.Load()
	cached, isCached := c.findEntry(key)
	if isCached && c.isUsable(cached, generation) {
		return cached.getResponse(), nil
	}

	// The generation in the flight key keeps a caller from joining a load that predates a write.
	flightKey := fmt.Sprintf("%d %q %q", generation, key.Name, key.Parameter)
	results := c.loads.DoChan(flightKey, func() (any, error) {
		// One caller's disconnection must not fail the others.
		loadCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), loadTimeout)
		defer cancel()
		return c.reload(loadCtx, key, generation, recoverPanics(load))
	})
	if c.hasFailedRecently(cached, generation) {
		return cached.getResponse(), nil
	}
	result := <-results
	if result.Err != nil {
		return Response{}, result.Err
	}
	loaded, _ := result.Val.(entry)
	return loaded.getResponse(), nil
}

// recoverPanics turns a panic into an error. A load runs outside the request's goroutine, where a
// panic would end the process.
func recoverPanics(load LoadFunc) LoadFunc {
	return func(ctx context.Context) (value any, err error) {
		defer func() {
			if recovered := recover(); recovered != nil {
				err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
			}
		}()
		return load(ctx)
	}
}

func (c *Cache) reload(ctx context.Context, key Key, generation uint64, load LoadFunc) (entry, error) {
	previous, hasPrevious := c.findEntry(key)
	if hasPrevious && c.isUsable(previous, generation) {
		return previous, nil // Another load finished after this caller's lookup.
	}

	startedAt := c.now()
	value, err := load(ctx)
	if _, isDefinite := errors.AsType[*apperror.Error](err); isDefinite {
		c.removeEntry(key)
		return entry{}, err
	}
	if err != nil {
		if !hasPrevious {
			return entry{}, err
		}
		slog.WarnContext(ctx, "serving a stale response", "name", key.Name, "error", err)
		previous.isStale, previous.generation, previous.expiresAt = true, generation, c.now().Add(retryDelay)
		c.storeEntry(key, previous)
		return previous, nil
	}

	response, err := encodeResponse(value, previous.response)
	if err != nil {
		return entry{}, err
	}
	loaded := entry{response: response, loadedAt: startedAt, expiresAt: startedAt.Add(timeToLive), generation: generation}
	c.storeEntry(key, loaded)
	return loaded, nil
}

func (c *Cache) isUsable(cached entry, generation uint64) bool {
	return cached.generation == generation && c.now().Before(cached.expiresAt)
}

// hasFailedRecently excludes an old failure, after which the database has probably recovered.
func (c *Cache) hasFailedRecently(cached entry, generation uint64) bool {
	return cached.isStale && cached.generation == generation && c.now().Before(cached.expiresAt.Add(timeToLive))
}

func (c *Cache) findEntry(key Key) (entry, bool) {
	if key.Parameter != "" {
		return c.parameterizedEntries.Get(key)
	}
	c.mutex.RLock()
	defer c.mutex.RUnlock()
	cached, ok := c.fixedEntries[key]
	return cached, ok
}

// storeEntry discards an entry whose load began before an invalidation.
func (c *Cache) storeEntry(key Key, loaded entry) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	switch {
	case loaded.generation != c.generation.Load():
	case key.Parameter != "":
		c.parameterizedEntries.Add(key, loaded)
	default:
		c.fixedEntries[key] = loaded
	}
}

func (c *Cache) removeEntry(key Key) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.parameterizedEntries.Remove(key)
	delete(c.fixedEntries, key)
}

func (e entry) getResponse() Response {
	response := e.response
	if e.isStale {
		response.staleSince = e.loadedAt
	}
	return response
}
