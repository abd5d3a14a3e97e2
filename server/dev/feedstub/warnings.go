package feedstub

import (
	"encoding/json"
	"maps"
	"slices"
	"time"

	"machikoe/server/internal/town"
)

// WarningKind is one entry of an area's kinds.
type WarningKind struct {
	Code   string `json:"code,omitempty"`
	Status string `json:"status"`
}

// WarningRecord is one telegram in the warning document.
type WarningRecord struct {
	DataTypeCode string
	IssuedAt     time.Time
	Headline     string
	KindsByArea  map[string][]WarningKind
}

// miscellaneousDataType carries every code that dataTypeByCode omits.
const miscellaneousDataType = "VPWW61"

var (
	dataTypes      = []string{"VPWW55", "VPWW56", "VPWW58", miscellaneousDataType}
	dataTypeByCode = map[string]string{
		"10": "VPWW55", "03": "VPWW55", "43": "VPWW55", "33": "VPWW55",
		"29": "VPWW56", "09": "VPWW56", "49": "VPWW56", "39": "VPWW56",
		"15": "VPWW58", "05": "VPWW58", "35": "VPWW58",
	}
)

// buildWarningRecords gives each code the status that JMA would after previous.
func buildWarningRecords(previous []WarningRecord, areaCodes, codes []string, issuedAt time.Time) []WarningRecord {
	wasActive := map[string]bool{}
	for _, record := range previous {
		for _, kind := range record.KindsByArea[areaCodes[0]] {
			wasActive[kind.Code] = kind.Code != "" && kind.Status != "解除"
		}
	}
	kindsByType := map[string][]WarningKind{}
	for _, code := range codes {
		kind := WarningKind{Code: code, Status: "発表"}
		if wasActive[code] {
			kind.Status = "継続"
		}
		kindsByType[getDataType(code)] = append(kindsByType[getDataType(code)], kind)
	}
	for _, code := range slices.Sorted(maps.Keys(wasActive)) {
		if wasActive[code] && !slices.Contains(codes, code) {
			kindsByType[getDataType(code)] = append(kindsByType[getDataType(code)], WarningKind{Code: code, Status: "解除"})
		}
	}

	var records []WarningRecord
	for _, dataType := range dataTypes {
		kinds := kindsByType[dataType]
		if len(kinds) == 0 {
			kinds = []WarningKind{{Status: "発表警報・注意報はなし"}}
		}
		record := WarningRecord{dataType, issuedAt, "今後の気象情報に留意してください。", map[string][]WarningKind{}}
		for _, areaCode := range areaCodes {
			record.KindsByArea[areaCode] = kinds
		}
		records = append(records, record)
	}
	return records
}

func getDataType(code string) string {
	if dataType, isListed := dataTypeByCode[code]; isListed {
		return dataType
	}
	return miscellaneousDataType
}

// RenderWarnings returns the document r8/{officeCode}.json.
func RenderWarnings(records ...WarningRecord) []byte {
	document := []map[string]any{}
	for _, record := range records {
		areas := []map[string]any{}
		for _, areaCode := range slices.Sorted(maps.Keys(record.KindsByArea)) {
			areas = append(areas, map[string]any{"areaCode": areaCode, "kinds": record.KindsByArea[areaCode]})
		}
		document = append(document, map[string]any{
			"dataTypeCode":    record.DataTypeCode,
			"controlDatetime": record.IssuedAt.UTC(),
			"reportDatetime":  record.IssuedAt.In(town.TimeZone),
			"headlineText":    record.Headline,
			"warning":         map[string]any{"class20Items": areas},
		})
	}
	return mustMarshalJSON(document)
}

func mustMarshalJSON(document any) []byte {
	body, err := json.Marshal(document)
	if err != nil {
		panic(err)
	}
	return body
}
