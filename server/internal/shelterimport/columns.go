package shelterimport

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"machikoe/server/internal/spreadsheet"
)

// field is the meaning of a column.
type field int

const (
	fieldName field = iota
	fieldKana
	fieldEnglishName
	fieldAddress
	fieldLat
	fieldLon
	fieldCapacity
	fieldFlood
	fieldLandslide
	fieldEarthquake
	// fieldAlsoResidential is in the national list of emergency sites.
	fieldAlsoResidential
	// fieldEmergencySiteList and fieldResidentialList each occur in one of GSI's two files. Their
	// cells only say that another facility has the same address, so only their presence is used.
	fieldEmergencySiteList
	fieldResidentialList
	// fieldAdmission names the people whom a welfare shelter admits.
	fieldAdmission
	// fieldWelfare is a flag, and fieldCategory a text, by which a town marks its welfare shelters.
	fieldWelfare
	fieldCategory
)

func (f field) isHazard() bool {
	_, isHazard := hazardsByField[f]
	return isHazard
}

// hazardPrefix matches the headings under which a mark means that a shelter suits the hazard.
const hazardPrefix = `(?:(?:対応|対象|適応|適用|開設)?(?:する|とする|となる|される)?(?:災害|異常な現象)(?:の?(?:種別|種類|区分))?|(?:指定)?緊急避難場所)?`

// headerPatterns match a whole header after normalizeHeader.
var headerPatterns = map[field]*regexp.Regexp{
	fieldName:              compileHeader(`名称|施設名称?|施設場所名|(?:指定)?(?:緊急)?避難場?所の?名称?|name`),
	fieldKana:              compileHeader(`(?:名称|施設名称?)?(?:カナ|かな|フリガナ|ふりがな|よみがな)`),
	fieldEnglishName:       compileHeader(`(?:名称|施設名称?)(?:英字|英語)`),
	fieldAddress:           compileHeader(`住所(?:表記)?|所在地(?:連結表記)?|address`),
	fieldLat:               compileHeader(`(?:緯度|北緯)(?:世界測地系|10進法?|度)?|latitude|lat`),
	fieldLon:               compileHeader(`(?:経度|東経)(?:世界測地系|10進法?|度)?|longitude|lon|lng`),
	fieldCapacity:          compileHeader(`(?:想定|最大)?収容(?:可能)?(?:人数|人員)[人名]?|capacity`),
	fieldFlood:             compileHeader(hazardPrefix + `洪水|flood(?:l[12])?`),
	fieldLandslide:         compileHeader(hazardPrefix + `(?:(?:崖|がけ)崩れ(?:土石流)?(?:及び|および)?(?:地(?:滑|すべ)り)?|土石流|地(?:滑|すべ)り|土砂(?:災害)?)|landslide|sedimentdisaster`),
	fieldEarthquake:        compileHeader(hazardPrefix + `地震(?:津波)?|earthquake`),
	fieldAlsoResidential:   compileHeader(`指定避難所との重複`),
	fieldEmergencySiteList: compileHeader(`指定避難所との住所同一`),
	fieldResidentialList:   compileHeader(`指定緊急避難場所との(?:住所同一|重複)`),
	fieldAdmission:         compileHeader(`受入れ?対象者`),
	fieldWelfare:           compileHeader(`(?:指定)?福祉避難所`),
	fieldCategory:          compileHeader(`(?:避難場?所|施設)?の?(?:種別|種類|区分)`),
}

// requiredColumns lists the columns without which a file is refused, by their national names.
var requiredColumns = []struct {
	field field
	name  string
}{{fieldName, "名称"}, {fieldLat, "緯度"}, {fieldLon, "経度"}}

func compileHeader(pattern string) *regexp.Regexp {
	return regexp.MustCompile(`^(?:` + pattern + `)(?:必須|任意)?$`)
}

type column struct {
	index  int
	header string
}

// layout maps a header row to fields. Only a hazard can have several columns.
type layout struct {
	columns        map[field][]column
	ignoredColumns []string
}

func parseLayout(header spreadsheet.Row) layout {
	result := layout{columns: map[field][]column{}}
	for index := range header.UsedWidth() {
		text := cleanText(header.Cell(index))
		field, isKnown := findField(text)
		switch {
		case isKnown && (field.isHazard() || !result.hasField(field)):
			result.columns[field] = append(result.columns[field], column{index: index, header: text})
		case text != "":
			result.ignoredColumns = append(result.ignoredColumns, abbreviateText(text))
		}
	}
	return result
}

func (l layout) hasField(field field) bool {
	return len(l.columns[field]) > 0
}

func (l layout) listMissingColumns() []string {
	var names []string
	for _, required := range requiredColumns {
		if !l.hasField(required.field) {
			names = append(names, required.name)
		}
	}
	return names
}

func isHeader(row spreadsheet.Row) bool {
	return len(parseLayout(row).listMissingColumns()) == 0
}

func findField(header string) (field, bool) {
	normalized := normalizeHeader(header)
	for field, pattern := range headerPatterns {
		if pattern.MatchString(normalized) {
			return field, true
		}
	}
	return 0, false
}

// normalizeHeader keeps only letters and digits, because towns punctuate the same header differently.
func normalizeHeader(header string) string {
	return strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, norm.NFKC.String(header))
}
