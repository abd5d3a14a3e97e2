// Package tohoku reads the outage feed of Tohoku Electric Power Network.
package tohoku

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strings"

	"machikoe/server/internal/outage"
	"machikoe/server/internal/upstream"
)

// BaseURL is the scheme and host of the feed.
const BaseURL = "https://nw.tohoku-epco.co.jp"

const maxBodyBytes = 1 << 20

// Provider implements outage.Provider.
type Provider struct {
	Client *upstream.Client
	// MunicipalityCode is the 5-digit JIS code.
	MunicipalityCode string
}

// FetchDocument downloads the municipality's file. A 404 is an error:
// it is unverified how the company represents a municipality without outages.
func (p Provider) FetchDocument(ctx context.Context) ([]byte, error) {
	document, err := p.Client.Get(ctx, upstream.Request{
		Path:     "/teideninfo/blackout/" + p.MunicipalityCode + ".json",
		MaxBytes: maxBodyBytes,
	})
	return document.Body, err
}

// ParseDocument is Parse for the provider's municipality.
func (p Provider) ParseDocument(document []byte) (outage.Report, error) {
	return Parse(document, p.MunicipalityCode)
}

type wireDocument struct {
	PrefectureCode string `json:"pref_code"`
	CityCode       string `json:"city_code"`
	CityName       string `json:"city_name"`
	Total          *int   `json:"total"`
	Details        []struct {
		RecoveryOutlook string `json:"recovery_outlook"`
		Towns           []struct {
			Name  string `json:"name"`
			Count int    `json:"count"`
		} `json:"towns"`
	} `json:"details"`
}

// Parse returns the affected areas. An area that two faults affect appears
// twice, each time with that fault's estimate.
func Parse(body []byte, municipalityCode string) (outage.Report, error) {
	var document wireDocument
	if err := json.Unmarshal(body, &document); err != nil {
		return outage.Report{}, fmt.Errorf("decode Tohoku document: %w", err)
	}
	if code := document.PrefectureCode + document.CityCode; code != municipalityCode {
		return outage.Report{}, fmt.Errorf("document is for municipality %q, expected %q", code, municipalityCode)
	}
	if document.Total == nil || *document.Total < 0 {
		return outage.Report{}, errors.New("document lacks a non-negative total")
	}

	var areas []outage.Area
	for _, detail := range document.Details {
		for _, town := range detail.Towns {
			if town.Count <= 0 {
				continue
			}
			areas = append(areas, outage.Area{
				Name:       collapseWhitespace(town.Name),
				Households: town.Count,
				RestoreETA: collapseWhitespace(detail.RecoveryOutlook),
			})
		}
	}
	report := outage.NewReport(collapseWhitespace(document.CityName), *document.Total, areas)
	if len(report.Areas) == 0 && len(document.Details) > 0 {
		return outage.Report{}, fmt.Errorf("document lists %d faults without a household count", len(document.Details))
	}
	return report, nil
}

func collapseWhitespace(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
