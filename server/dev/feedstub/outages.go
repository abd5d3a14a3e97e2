package feedstub

import (
	"bytes"
	"fmt"
	"html"
	"time"

	"machikoe/server/internal/outage"
	"machikoe/server/internal/town"
)

// RenderTEPCO returns TEPCO's document for a municipality. It has no estimates.
func RenderTEPCO(municipalityCode, municipalityName string, updatedAt time.Time, areas ...outage.Area) []byte {
	var body bytes.Buffer
	fmt.Fprintf(&body, `<?xml version="1.0" encoding="UTF-8" ?><東京電力停電情報><タイトル>%s</タイトル>`, municipalityName)
	if len(areas) > 0 {
		fmt.Fprintf(&body, `<停電軒数>%d</停電軒数>`, sumHouseholds(areas))
	}
	for index, area := range areas {
		fmt.Fprintf(&body, `<エリア コード="%s%03d000"><名前>%s</名前><停電軒数>%d</停電軒数></エリア>`,
			municipalityCode, index+1, html.EscapeString(area.Name), area.Households)
	}
	fmt.Fprintf(&body, `<更新日時>%s</更新日時></東京電力停電情報>`, updatedAt.In(town.TimeZone).Format("200601021504"))
	return body.Bytes()
}

// RenderTohoku returns Tohoku's document for a municipality, with one fault per area.
func RenderTohoku(municipalityCode, municipalityName string, updatedAt time.Time, areas ...outage.Area) []byte {
	details := []map[string]any{}
	for _, area := range areas {
		details = append(details, map[string]any{
			"recovery_outlook": area.RestoreETA,
			"towns":            []map[string]any{{"name": area.Name, "count": area.Households}},
		})
	}
	return mustMarshalJSON(map[string]any{
		"time":      updatedAt.In(town.TimeZone).Format("2006年1月2日 15:04 現在"),
		"pref_code": municipalityCode[:2],
		"city_code": municipalityCode[2:],
		"city_name": municipalityName,
		"total":     sumHouseholds(areas),
		"details":   details,
	})
}

func sumHouseholds(areas []outage.Area) int {
	total := 0
	for _, area := range areas {
		total += area.Households
	}
	return total
}
