// Package jmawarning parses the JSON documents under /bosai/warning/data/r8/ on
// the website of the Japan Meteorological Agency (JMA).
package jmawarning

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"
)

// statusLifted is compared exactly: a downgrade's status is active.
const statusLifted = "解除"

// Record is the newest telegram of one type, reduced to a town.
type Record struct {
	ControlTime time.Time
	// ReportTime and Headline describe the whole forecast office.
	ReportTime time.Time
	Headline   string
	// ActiveCodes is sorted and has no duplicates.
	ActiveCodes []string
}

type wireRecord struct {
	DataTypeCode    string    `json:"dataTypeCode"`
	ControlDatetime time.Time `json:"controlDatetime"`
	ReportDatetime  time.Time `json:"reportDatetime"`
	HeadlineText    string    `json:"headlineText"`
	Warning         struct {
		Class20Items []wireArea `json:"class20Items"`
	} `json:"warning"`
}

type wireArea struct {
	AreaCode string `json:"areaCode"`
	Kinds    []struct {
		Code   string `json:"code"`
		Status string `json:"status"`
	} `json:"kinds"`
}

// Parse returns the newest record of each telegram type, keyed by dataTypeCode.
// A document that does not list every one of areaCodes is an error, because it
// says nothing about the town.
func Parse(body []byte, areaCodes []string) (map[string]Record, error) {
	if len(areaCodes) == 0 {
		return nil, errors.New("areaCodes is empty")
	}
	var wireRecords []wireRecord
	if err := json.Unmarshal(body, &wireRecords); err != nil {
		return nil, fmt.Errorf("decode warning records: %w", err)
	}
	newestByType := map[string]wireRecord{}
	for index, record := range wireRecords {
		if record.DataTypeCode == "" || record.ControlDatetime.IsZero() || record.ReportDatetime.IsZero() {
			return nil, fmt.Errorf("warning record %d lacks dataTypeCode, controlDatetime or reportDatetime", index)
		}
		if record.ControlDatetime.After(newestByType[record.DataTypeCode].ControlDatetime) {
			newestByType[record.DataTypeCode] = record
		}
	}

	records := map[string]Record{}
	isListed := map[string]bool{}
	for dataTypeCode, record := range newestByType {
		var activeCodes []string
		for _, area := range record.Warning.Class20Items {
			if slices.Contains(areaCodes, area.AreaCode) && len(area.Kinds) > 0 {
				isListed[area.AreaCode] = true
				activeCodes = append(activeCodes, area.listActiveCodes()...)
			}
		}
		slices.Sort(activeCodes)
		records[dataTypeCode] = Record{
			ControlTime: record.ControlDatetime.UTC(),
			ReportTime:  record.ReportDatetime.UTC(),
			Headline:    record.HeadlineText,
			ActiveCodes: slices.Compact(activeCodes),
		}
	}
	for _, areaCode := range areaCodes {
		if !isListed[areaCode] {
			return nil, fmt.Errorf("no warning record lists area %s", areaCode)
		}
	}
	return records, nil
}

func (a wireArea) listActiveCodes() []string {
	var codes []string
	for _, kind := range a.Kinds {
		if kind.Code != "" && kind.Status != statusLifted {
			codes = append(codes, kind.Code)
		}
	}
	return codes
}

// ParseMapTime returns the time of the newest telegram nationwide from map_time.json.
func ParseMapTime(body []byte) (time.Time, error) {
	var document struct {
		LatestControlDatetime time.Time `json:"latestControlDatetime"`
	}
	if err := json.Unmarshal(body, &document); err != nil {
		return time.Time{}, fmt.Errorf("decode map time: %w", err)
	}
	if document.LatestControlDatetime.IsZero() {
		return time.Time{}, errors.New("map time lacks latestControlDatetime")
	}
	return document.LatestControlDatetime, nil
}
