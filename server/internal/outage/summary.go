// Package outage serves the power outages that the town's electricity company publishes.
package outage

import (
	"cmp"
	"slices"
	"time"
)

// Area is a part of the town without power.
type Area struct {
	Name       string `json:"name"`
	Households int    `json:"households"`
	// RestoreETA is the company's own text, or empty when it publishes none.
	RestoreETA string `json:"restoreEta,omitempty"`
}

// Report is the content of a company's document for one municipality.
type Report struct {
	TotalHouseholds int `json:"totalHouseholds"`
	// Areas is sorted by Households, descending. It is empty only without outages.
	Areas []Area `json:"areas"`
}

// Summary is a Report and its origin.
type Summary struct {
	Report
	FetchedAt time.Time
	SourceURL string
}

// NewReport keeps the company's own total, and sums the areas when it publishes
// none. A total without areas becomes one area named after the municipality.
func NewReport(municipalityName string, publishedTotal int, areas []Area) Report {
	if len(areas) == 0 && publishedTotal > 0 {
		areas = []Area{{Name: municipalityName, Households: publishedTotal}}
	}
	householdSum := 0
	for _, area := range areas {
		householdSum += area.Households
	}
	slices.SortStableFunc(areas, func(a, b Area) int { return cmp.Compare(b.Households, a.Households) })
	return Report{TotalHouseholds: cmp.Or(publishedTotal, householdSum), Areas: areas}
}
