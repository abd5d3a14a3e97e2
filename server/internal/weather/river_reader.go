package weather

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"slices"
	"time"

	"machikoe/server/internal/upstream"
	"machikoe/server/internal/weather/jmaatom"
	"machikoe/server/internal/weather/jmariver"
)

const (
	shortFeedPath     = "/developer/xml/feed/extra.xml"
	longFeedPath      = "/developer/xml/feed/extra_l.xml"
	longFeedRetention = 7 * 24 * time.Hour
	maxAtomBytes      = 32 << 20
	maxTelegramBytes  = 2 << 20
)

// riverState is what the server remembers of the river-flood telegrams.
type riverState struct {
	ShortFeedValidators upstream.Validators `json:"shortFeedValidators"`
	LongFeedValidators  upstream.Validators `json:"longFeedValidators"`
	// ListedUntil is the time up to which Telegrams has no gap.
	ListedUntil time.Time `json:"listedUntil"`
	// Telegrams is keyed by path, so that each is downloaded once.
	Telegrams map[string]telegramLink `json:"telegrams"`
	Forecasts riverForecasts          `json:"forecasts"`
}

type telegramLink struct {
	UpdatedAt time.Time `json:"updatedAt"`
	IsApplied bool      `json:"isApplied"`
}

func (s riverState) listNotices() []Notice { return s.Forecasts.listNotices() }

func (s *riverState) addEntries(entries []jmaatom.Entry) {
	for _, entry := range entries {
		if _, isListed := s.Telegrams[entry.Path]; !isListed {
			s.Telegrams[entry.Path] = telegramLink{UpdatedAt: entry.UpdatedAt}
		}
	}
}

// riverReader follows JMA's Atom feeds and the river telegrams that they list.
type riverReader struct {
	client    *upstream.Client
	areaCodes []string
	now       func() time.Time
}

// fetch returns the updated state. With an error, the state holds the progress
// made so far, and the next call continues from it.
func (r riverReader) fetch(ctx context.Context, previous riverState) (riverState, error) {
	state := previous
	state.Telegrams, state.Forecasts = map[string]telegramLink{}, riverForecasts{}
	maps.Copy(state.Telegrams, previous.Telegrams)
	maps.Copy(state.Forecasts, previous.Forecasts)

	listErr := r.listTelegrams(ctx, &state)
	applyErr := r.applyTelegrams(ctx, &state)
	maps.DeleteFunc(state.Telegrams, func(_ string, link telegramLink) bool {
		return r.now().Sub(link.UpdatedAt) > longFeedRetention+24*time.Hour
	})
	return state, errors.Join(listErr, applyErr)
}

// listTelegrams reads the short feed, and the long one if that leaves a gap.
func (r riverReader) listTelegrams(ctx context.Context, state *riverState) error {
	feed, validators, err := r.fetchFeed(ctx, shortFeedPath, state.ShortFeedValidators)
	if errors.Is(err, upstream.ErrNotModified) {
		return checkFeedAge(state.ListedUntil, r.now())
	}
	if err != nil {
		return err
	}
	if feed.StartsAt.After(state.ListedUntil) {
		err = r.fillGap(ctx, state, feed.StartsAt)
	}
	state.addEntries(feed.RiverEntries)
	if err != nil {
		return err
	}
	state.ShortFeedValidators, state.ListedUntil = validators, feed.UpdatedAt
	return nil
}

// fillGap lists the telegrams between state.ListedUntil and gapEnd.
func (r riverReader) fillGap(ctx context.Context, state *riverState, gapEnd time.Time) error {
	feed, validators, err := r.fetchFeed(ctx, longFeedPath, state.LongFeedValidators)
	if err != nil && !errors.Is(err, upstream.ErrNotModified) {
		return err
	}
	if err == nil {
		if feed.UpdatedAt.Sub(state.ListedUntil) > longFeedRetention {
			// The lifting of a stored forecast may no longer be listed anywhere.
			clear(state.Forecasts)
			clear(state.Telegrams)
		}
		state.addEntries(feed.RiverEntries)
		state.LongFeedValidators, state.ListedUntil = validators, feed.UpdatedAt
	}
	if gapEnd.After(state.ListedUntil) {
		return fmt.Errorf("no feed lists the telegrams between %s and %s",
			state.ListedUntil.Format(time.RFC3339), gapEnd.Format(time.RFC3339))
	}
	return nil
}

func (r riverReader) fetchFeed(ctx context.Context, path string, validators upstream.Validators) (jmaatom.Feed, upstream.Validators, error) {
	document, err := r.client.Get(ctx, upstream.Request{Path: path, MaxBytes: maxAtomBytes, Validators: validators})
	if err != nil {
		return jmaatom.Feed{}, validators, err
	}
	feed, err := jmaatom.Parse(document.Body)
	if err != nil {
		return jmaatom.Feed{}, validators, fmt.Errorf("%s: %w", path, err)
	}
	return feed, document.Validators, checkFeedAge(feed.UpdatedAt, r.now())
}

// applyTelegrams downloads the pending telegrams newest first, so that a timeout
// during a backlog never publishes a superseded level, and applies them oldest
// first. A telegram that fails stays pending and does not block the others.
func (r riverReader) applyTelegrams(ctx context.Context, state *riverState) error {
	var paths []string
	for path, link := range state.Telegrams {
		if !link.IsApplied {
			paths = append(paths, path)
		}
	}
	slices.SortFunc(paths, func(a, b string) int {
		return state.Telegrams[b].UpdatedAt.Compare(state.Telegrams[a].UpdatedAt)
	})

	var failures []error
	telegrams := map[string]jmariver.Telegram{}
	for _, path := range paths {
		telegram, err := r.fetchTelegram(ctx, path)
		if err != nil {
			failures = append(failures, err)
			continue
		}
		telegrams[path] = telegram
	}
	for _, path := range slices.Backward(paths) {
		telegram, isDownloaded := telegrams[path]
		if !isDownloaded {
			continue
		}
		if err := state.Forecasts.apply(telegram, r.areaCodes); err != nil {
			failures = append(failures, err)
			continue
		}
		state.Telegrams[path] = telegramLink{UpdatedAt: state.Telegrams[path].UpdatedAt, IsApplied: true}
	}
	if len(failures) > 0 {
		return fmt.Errorf("%d of %d river telegrams failed, first: %w", len(failures), len(paths), failures[0])
	}
	return nil
}

func (r riverReader) fetchTelegram(ctx context.Context, path string) (jmariver.Telegram, error) {
	document, err := r.client.Get(ctx, upstream.Request{Path: path, MaxBytes: maxTelegramBytes})
	if err != nil {
		return jmariver.Telegram{}, err
	}
	telegram, err := jmariver.Parse(document.Body)
	if err != nil {
		return jmariver.Telegram{}, fmt.Errorf("%s: %w", path, err)
	}
	return telegram, nil
}
