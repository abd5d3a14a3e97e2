package shelterimport

import (
	"slices"
	"strings"
	"unicode/utf8"

	"machikoe/server/internal/shelter"
	"machikoe/server/internal/spreadsheet"
	"machikoe/server/internal/town"
)

var hazardsByField = map[field]shelter.Hazard{
	fieldFlood:      shelter.Flood,
	fieldLandslide:  shelter.Landslide,
	fieldEarthquake: shelter.Earthquake,
}

// record is what one row states. Empty text means that the row states nothing about that field.
type record struct {
	rowNumber   int
	nameJa      string
	nameKana    string
	englishName string
	addressJa   string
	lat, lon    float64
	// capacity is meaningful only if hasCapacity; nil is then an unknown capacity.
	hasCapacity bool
	capacity    *int
	// suitability has an entry for each hazard that has a column.
	suitability  []hazardSuitability
	designations []shelter.Designation
	// isFromResidentialList marks a row of GSI's second file.
	isFromResidentialList bool

	problems  []Problem
	isSkipped bool
}

type hazardSuitability struct {
	hazard     shelter.Hazard
	isSuitable bool
}

// rowParser fills one record from one row.
type rowParser struct {
	layout layout
	row    spreadsheet.Row
	record record
}

func parseRecord(layout layout, row spreadsheet.Row, box town.BoundingBox) record {
	parser := &rowParser{layout: layout, row: row, record: record{rowNumber: row.Number}}
	parser.parseTexts()
	parser.record.lat = parser.parseCoordinate(fieldLat, box.South, box.North)
	parser.record.lon = parser.parseCoordinate(fieldLon, box.West, box.East)
	parser.parseCapacity()
	parser.parseHazards()
	parser.parseDesignations()
	return parser.record
}

func (p *rowParser) parseTexts() {
	p.record.nameJa = p.limitLength(fieldName, p.getText(fieldName))
	if p.record.nameJa == "" {
		p.skipRow(ProblemMissingValue, fieldName)
	}
	p.record.nameKana = p.limitLength(fieldKana, convertToHiragana(p.getText(fieldKana)))
	p.record.englishName = p.limitLength(fieldEnglishName, p.getText(fieldEnglishName))
	p.record.addressJa = p.limitLength(fieldAddress, p.getText(fieldAddress))
}

func (p *rowParser) limitLength(field field, text string) string {
	if utf8.RuneCountInString(text) <= shelter.MaxTextLength {
		return text
	}
	p.skipRow(ProblemTooLong, field)
	return abbreviateText(text)
}

func (p *rowParser) parseCoordinate(field field, minDegrees, maxDegrees float64) float64 {
	text := p.getText(field)
	degrees, isReadable := parseCoordinate(text)
	switch {
	case text == "":
		p.skipRow(ProblemMissingValue, field)
	case !isReadable:
		p.skipRow(ProblemInvalidCoordinate, field)
	case degrees < minDegrees || degrees > maxDegrees:
		p.skipRow(ProblemOutsideTown, field)
	}
	return degrees
}

func (p *rowParser) parseCapacity() {
	text := p.getText(fieldCapacity)
	if text == "" {
		return
	}
	capacity, code := parseCapacity(text)
	p.record.hasCapacity, p.record.capacity = true, capacity
	if code != "" {
		p.addProblem(code, p.layout.columns[fieldCapacity][0])
	}
}

func (p *rowParser) parseHazards() {
	for _, field := range []field{fieldFlood, fieldLandslide, fieldEarthquake} {
		if p.layout.hasField(field) {
			p.record.suitability = append(p.record.suitability, hazardSuitability{hazardsByField[field], p.parseFlags(field)})
		}
	}
}

func (p *rowParser) parseDesignations() {
	add := func(designation shelter.Designation) {
		p.record.designations = append(p.record.designations, designation)
	}
	if p.layout.hasField(fieldEmergencySiteList) || p.layout.hasField(fieldAlsoResidential) {
		add(shelter.EmergencySite)
	}
	p.record.isFromResidentialList = p.layout.hasField(fieldResidentialList)
	if p.parseFlags(fieldAlsoResidential) || p.record.isFromResidentialList {
		add(shelter.ResidentialShelter)
	}
	if isRestrictedAdmission(p.getText(fieldAdmission)) {
		add(shelter.WelfareShelter)
		p.addProblem(ProblemRestrictedAdmission, p.layout.columns[fieldAdmission][0])
	}
	if p.parseFlags(fieldWelfare) || strings.Contains(p.getText(fieldCategory), "福祉避難") {
		add(shelter.WelfareShelter)
	}
}

// parseFlags reports whether field has columns and every one of them says yes.
func (p *rowParser) parseFlags(field field) bool {
	var answers []bool
	for _, column := range p.layout.columns[field] {
		isYes, isReadable := parseFlag(field, cleanText(p.row.Cell(column.index)))
		if !isReadable {
			p.addProblem(ProblemDoubtfulFlag, column)
		}
		answers = append(answers, isYes)
	}
	return len(answers) > 0 && !slices.Contains(answers, false)
}

// getText returns "" for an absent column and for a cell without a value.
func (p *rowParser) getText(field field) string {
	if !p.layout.hasField(field) {
		return ""
	}
	text := cleanText(p.row.Cell(p.layout.columns[field][0].index))
	if isEmptyValue(text) {
		return ""
	}
	return text
}

func (p *rowParser) addProblem(code ProblemCode, column column) {
	value := abbreviateText(cleanText(p.row.Cell(column.index)))
	p.record.problems = append(p.record.problems, Problem{Code: code, Column: abbreviateText(column.header), Value: value})
}

func (p *rowParser) skipRow(code ProblemCode, field field) {
	p.addProblem(code, p.layout.columns[field][0])
	p.record.isSkipped = true
}
