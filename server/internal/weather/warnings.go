package weather

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"machikoe/server/internal/upstream"
	"machikoe/server/internal/weather/jmawarning"
)

const (
	// warningDirectory replaced /bosai/warning/data/warning/, which has not
	// changed since 2026-05-28 but still answers 200.
	warningDirectory = "/bosai/warning/data/r8/"
	maxWarningBytes  = 4 << 20
	maxMapTimeBytes  = 4 << 10
	// maxFeedAge is the longest plausible time without a telegram nationwide.
	maxFeedAge = 6 * time.Hour
)

var errStaleFeed = errors.New("feed is stale")

// warningState is what the server remembers of the office's warning document.
type warningState struct {
	Validators upstream.Validators `json:"validators"`
	// Records is keyed by telegram type.
	Records map[string]warningRecord `json:"records"`
}

type warningRecord struct {
	ControlTime time.Time `json:"controlTime"`
	Notices     []Notice  `json:"notices"`
}

func (s warningState) listNotices() []Notice {
	var notices []Notice
	for _, record := range s.Records {
		notices = append(notices, record.Notices...)
	}
	return sortBySeverity(notices)
}

// mergeRecords returns the stored records updated from one response. A cache
// between JMA and the server can replay an old response, which changes nothing.
func mergeRecords(stored map[string]warningRecord, received map[string]jmawarning.Record) map[string]warningRecord {
	merged := map[string]warningRecord{}
	var newestControlTime time.Time
	for dataType, record := range received {
		if record.ControlTime.After(newestControlTime) {
			newestControlTime = record.ControlTime
		}
		if record.ControlTime.Before(stored[dataType].ControlTime) {
			merged[dataType] = stored[dataType]
		} else {
			merged[dataType] = buildRecord(record, stored[dataType].Notices)
		}
	}
	// A response is the complete state, but only as of its newest record.
	for dataType, record := range stored {
		if _, isReceived := received[dataType]; !isReceived && !record.ControlTime.Before(newestControlTime) {
			merged[dataType] = record
		}
	}
	return merged
}

// buildRecord keeps the IssuedAt of codes that were already active, because
// ReportTime advances whenever any town of the office changes.
func buildRecord(record jmawarning.Record, previous []Notice) warningRecord {
	result := warningRecord{ControlTime: record.ControlTime}
	for _, code := range record.ActiveCodes {
		issuedAt := record.ReportTime
		if index := slices.IndexFunc(previous, func(notice Notice) bool { return notice.Code == code }); index >= 0 {
			issuedAt = previous[index].IssuedAt
		}
		result.Notices = append(result.Notices, newNotice("weather-"+code, CodeSpaceWeather, code, record.Headline, issuedAt))
	}
	return result
}

// warningReader reads the warnings and advisories of one forecast office.
type warningReader struct {
	client     *upstream.Client
	officeCode string
	areaCodes  []string
	now        func() time.Time
}

// fetch returns the updated state. When only the staleness check is
// unavailable, it returns new warnings together with the error.
func (r warningReader) fetch(ctx context.Context, state warningState) (warningState, error) {
	mapTimeErr := r.checkMapTime(ctx)
	if errors.Is(mapTimeErr, errStaleFeed) {
		return state, mapTimeErr
	}
	document, err := r.client.Get(ctx, upstream.Request{
		Path:       warningDirectory + r.officeCode + ".json",
		MaxBytes:   maxWarningBytes,
		Validators: state.Validators,
	})
	if errors.Is(err, upstream.ErrNotModified) {
		return state, mapTimeErr
	}
	if err != nil {
		return state, err
	}
	records, err := jmawarning.Parse(document.Body, r.areaCodes)
	if err != nil {
		return state, err
	}
	return warningState{Validators: document.Validators, Records: mergeRecords(state.Records, records)}, mapTimeErr
}

func (r warningReader) checkMapTime(ctx context.Context) error {
	document, err := r.client.Get(ctx, upstream.Request{Path: warningDirectory + "map_time.json", MaxBytes: maxMapTimeBytes})
	if err != nil {
		return err
	}
	updatedAt, err := jmawarning.ParseMapTime(document.Body)
	if err != nil {
		return err
	}
	return checkFeedAge(updatedAt, r.now())
}

func checkFeedAge(updatedAt, now time.Time) error {
	if now.Sub(updatedAt) > maxFeedAge {
		return fmt.Errorf("%w: last updated at %s", errStaleFeed, updatedAt.UTC().Format(time.RFC3339))
	}
	return nil
}
