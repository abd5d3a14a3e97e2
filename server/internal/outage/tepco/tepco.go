// Package tepco reads the outage feed of TEPCO Power Grid.
package tepco

import (
	"context"
	"encoding/xml"
	"fmt"
	"strconv"
	"strings"
	"time"

	"machikoe/server/internal/outage"
	"machikoe/server/internal/upstream"
)

// BaseURL is the scheme and host of the feed.
const BaseURL = "https://teideninfo.tepco.co.jp"

const (
	cookieName      = "teideninfo-auth"
	maxBodyBytes    = 1 << 20
	updatedAtLayout = "200601021504"
)

// Municipality identifies the town in the feed.
type Municipality struct {
	// Code is the 5-digit JIS code.
	Code   string
	NameJa string
}

// Provider implements outage.Provider.
type Provider struct {
	Client       *upstream.Client
	Municipality Municipality
	// Cookie is the value of teideninfo-auth, with or without the name. TEPCO
	// redirects a request that lacks it.
	Cookie string
}

// FetchDocument downloads the municipality's file.
func (p Provider) FetchDocument(ctx context.Context) ([]byte, error) {
	request := upstream.Request{Path: "/flash/xml/" + p.Municipality.Code + "000000.xml", MaxBytes: maxBodyBytes}
	if p.Cookie != "" {
		request.Cookie = cookieName + "=" + strings.TrimPrefix(p.Cookie, cookieName+"=")
	}
	document, err := p.Client.Get(ctx, request)
	return document.Body, err
}

// ParseDocument is Parse for the provider's municipality.
func (p Provider) ParseDocument(document []byte) (outage.Report, error) {
	return Parse(document, p.Municipality)
}

type wireDocument struct {
	XMLName    xml.Name `xml:"東京電力停電情報"`
	Title      string   `xml:"タイトル"`
	UpdatedAt  string   `xml:"更新日時"`
	Households string   `xml:"停電軒数"`
	Areas      []struct {
		Code       string `xml:"コード,attr"`
		Name       string `xml:"名前"`
		Households string `xml:"停電軒数"`
	} `xml:"エリア"`
}

// Parse returns the affected areas. The file has no restoration estimates.
func Parse(body []byte, municipality Municipality) (outage.Report, error) {
	var document wireDocument
	if err := xml.Unmarshal(body, &document); err != nil {
		return outage.Report{}, fmt.Errorf("decode TEPCO document: %w", err)
	}
	if !isTitleOf(document.Title, municipality.NameJa) {
		return outage.Report{}, fmt.Errorf("document title is %q, expected %q", document.Title, municipality.NameJa)
	}
	if _, err := time.Parse(updatedAtLayout, strings.TrimSpace(document.UpdatedAt)); err != nil {
		return outage.Report{}, fmt.Errorf("parse 更新日時: %w", err)
	}
	totalHouseholds, err := parseCount(document.Households)
	if err != nil {
		return outage.Report{}, err
	}

	var areas []outage.Area
	for _, area := range document.Areas {
		if area.Code != "" && !strings.HasPrefix(area.Code, municipality.Code) {
			return outage.Report{}, fmt.Errorf("area code %s is outside municipality %s", area.Code, municipality.Code)
		}
		households, err := parseCount(area.Households)
		if err != nil {
			return outage.Report{}, err
		}
		if households > 0 {
			areas = append(areas, outage.Area{Name: strings.TrimSpace(area.Name), Households: households})
		}
	}
	return outage.NewReport(municipality.NameJa, totalHouseholds, areas), nil
}

// isTitleOf allows a county prefix (秩父郡横瀬町) and either spelling of ヶ.
func isTitleOf(title, nameJa string) bool {
	title = strings.ReplaceAll(strings.TrimSpace(title), "ケ", "ヶ")
	nameJa = strings.ReplaceAll(nameJa, "ケ", "ヶ")
	return title == nameJa || strings.HasSuffix(title, "郡"+nameJa)
}

// parseCount reads 停電軒数, which is absent or empty for an unaffected area.
func parseCount(text string) (int, error) {
	text = strings.TrimSpace(text)
	if text == "" {
		return 0, nil
	}
	count, err := strconv.Atoi(text)
	if err != nil || count < 0 {
		return 0, fmt.Errorf("停電軒数 %q is not a non-negative integer", text)
	}
	return count, nil
}
