// Package jmariver parses JMA's flood forecasts for designated rivers, the XML
// telegrams VXKO50 to VXKO89.
package jmariver

import (
	"bytes"
	"encoding/xml"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"time"
)

// CodeLifted is the only code that ends a forecast. Code 22 has 解除 in its
// name, but is an active advisory.
const CodeLifted = "10"

const (
	statusOperational    = "通常"
	infoTypeCancellation = "取消"
	forecastAreaInfoType = "指定河川洪水予報（予報区域）"
)

// Telegram is one report on one river forecast area.
type Telegram struct {
	// EventID identifies the forecast area across telegrams.
	EventID string
	// IsOperational is false for drills and tests.
	IsOperational  bool
	IsCancellation bool
	ControlTime    time.Time
	ReportTime     time.Time
	// Code is empty when the telegram has no forecast-area item.
	Code      string
	RiverName string
	Headline  string
	// CityCodes are the municipalities that may flood, sorted.
	CityCodes []string
}

type wireReport struct {
	XMLName xml.Name `xml:"Report"`
	Control struct {
		DateTime time.Time
		Status   string
	}
	Head struct {
		ReportDateTime time.Time
		EventID        string
		InfoType       string
		Headline       string `xml:"Headline>Text"`
		Information    []struct {
			Type     string `xml:"type,attr"`
			Code     string `xml:"Item>Kind>Code"`
			AreaName string `xml:"Item>Areas>Area>Name"`
		} `xml:"Headline>Information"`
	}
	Body struct {
		InnerXML []byte `xml:",innerxml"`
	}
}

// Parse reads one telegram.
func Parse(body []byte) (Telegram, error) {
	var report wireReport
	if err := xml.Unmarshal(body, &report); err != nil {
		return Telegram{}, fmt.Errorf("decode river telegram: %w", err)
	}
	control, head := report.Control, report.Head
	if control.Status == "" || control.DateTime.IsZero() || head.EventID == "" || head.ReportDateTime.IsZero() {
		return Telegram{}, errors.New("river telegram lacks Status, DateTime, EventID or ReportDateTime")
	}
	cityCodes, err := listCityCodes(report.Body.InnerXML)
	if err != nil {
		return Telegram{}, fmt.Errorf("decode body of river telegram %s: %w", head.EventID, err)
	}

	telegram := Telegram{
		EventID:        head.EventID,
		IsOperational:  control.Status == statusOperational,
		IsCancellation: head.InfoType == infoTypeCancellation,
		ControlTime:    control.DateTime.UTC(),
		ReportTime:     head.ReportDateTime.UTC(),
		Headline:       strings.TrimSpace(head.Headline),
		CityCodes:      cityCodes,
	}
	for _, information := range head.Information {
		if information.Type == forecastAreaInfoType {
			telegram.Code = strings.TrimSpace(information.Code)
			telegram.RiverName = information.AreaName
		}
	}
	return telegram, nil
}

// listCityCodes collects the CityCode elements at any depth.
func listCityCodes(bodyXML []byte) ([]string, error) {
	var cityCodes []string
	decoder := xml.NewDecoder(bytes.NewReader(bodyXML))
	for {
		token, err := decoder.Token()
		if errors.Is(err, io.EOF) {
			slices.Sort(cityCodes)
			return slices.Compact(cityCodes), nil
		}
		if err != nil {
			return nil, err
		}
		if element, isStart := token.(xml.StartElement); isStart && element.Name.Local == "CityCode" {
			var cityCode string
			if err := decoder.DecodeElement(&cityCode, &element); err != nil {
				return nil, err
			}
			cityCodes = append(cityCodes, strings.TrimSpace(cityCode))
		}
	}
}
