package outage

import (
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"time"
)

// maxUnchangedDuration is the longest plausible life of one document. Each carries the time
// at which the company generated it, so an identical one beyond that means a stale feed.
const maxUnchangedDuration = 6 * time.Hour

// Provider reads one electricity company's feed for one municipality.
type Provider interface {
	FetchDocument(ctx context.Context) ([]byte, error)
	// ParseDocument returns no areas only when the company's document lists none.
	ParseDocument(document []byte) (Report, error)
}

// storedReport is the last Report and the identity of its document.
type storedReport struct {
	Report
	DocumentDigest []byte    `json:"documentDigest"`
	FirstSeenAt    time.Time `json:"firstSeenAt"`
}

type reportReader struct {
	provider Provider
	now      func() time.Time
}

// fetch returns the new report, or previous with an error.
func (r reportReader) fetch(ctx context.Context, previous storedReport) (storedReport, error) {
	document, err := r.provider.FetchDocument(ctx)
	if err != nil {
		return previous, err
	}
	digest := sha256.Sum256(document)
	if bytes.Equal(digest[:], previous.DocumentDigest) {
		if r.now().Sub(previous.FirstSeenAt) > maxUnchangedDuration {
			return previous, fmt.Errorf("feed is stale: the document has not changed since %s", previous.FirstSeenAt.UTC().Format(time.RFC3339))
		}
		return previous, nil
	}

	report, err := r.provider.ParseDocument(document)
	if err != nil {
		return previous, err
	}
	return storedReport{Report: report, DocumentDigest: digest[:], FirstSeenAt: r.now()}, nil
}
