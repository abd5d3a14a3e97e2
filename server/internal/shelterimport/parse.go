package shelterimport

import (
	"slices"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/spreadsheet"
	"machikoe/server/internal/town"
)

// Limits of one file.
const (
	MaxFileBytes = 5 << 20
	MaxRowCount  = 5000
)

// File is a parsed shelter list.
type File struct {
	records        []record
	ignoredColumns []string
	ignoredSheets  []string
}

// Parse reads a CSV or XLSX file. A file that cannot be used at all is a validation error of the
// field "file", whose code names the cause. A bad row only gets a Problem.
func Parse(content []byte, box town.BoundingBox) (File, error) {
	if len(content) > MaxFileBytes {
		return File{}, apperror.TooLarge(MaxFileBytes)
	}
	// One more row than the limit, because the first may be the second row of the header.
	table, err := spreadsheet.ReadTable(content, spreadsheet.Options{IsHeader: isHeader, MaxRowCount: MaxRowCount + 1})
	if err != nil {
		return File{}, convertReadError(err)
	}
	if len(table.Rows) > 0 && isSubheader(table.Header, table.Rows[0]) {
		table.Header, table.Rows = mergeSubheader(table.Header, table.Rows[0]), table.Rows[1:]
	}
	if len(table.Rows) == 0 {
		return File{}, convertReadError(spreadsheet.ErrEmpty)
	}
	if len(table.Rows) > MaxRowCount {
		return File{}, convertReadError(spreadsheet.ErrTooManyRows)
	}

	file := File{ignoredSheets: table.IgnoredSheets}
	for _, section := range splitSections(table) {
		file.addSection(section, box)
	}
	return file, nil
}

// splitSections starts a new table at each further header, whose columns may be in another order.
func splitSections(table spreadsheet.Table) []spreadsheet.Table {
	sections := []spreadsheet.Table{{Header: table.Header, IsDelimited: table.IsDelimited}}
	latIndex := parseLayout(table.Header).columns[fieldLat][0].index
	for _, row := range table.Rows {
		// Checking the latitude first spares the data rows the much slower isHeader.
		if _, isData := parseCoordinate(row.Cell(latIndex)); !isData && isHeader(row) {
			sections = append(sections, spreadsheet.Table{Header: row, IsDelimited: table.IsDelimited})
			latIndex = parseLayout(row).columns[fieldLat][0].index
			continue
		}
		section := &sections[len(sections)-1]
		section.Rows = append(section.Rows, row)
	}
	sections[len(sections)-1].LacksFinalLineBreak = table.LacksFinalLineBreak
	return slices.DeleteFunc(sections, func(section spreadsheet.Table) bool { return len(section.Rows) == 0 })
}

func (f *File) addSection(table spreadsheet.Table, box town.BoundingBox) {
	layout := parseLayout(table.Header)
	for _, header := range layout.ignoredColumns {
		f.ignoredColumns = setMembership(f.ignoredColumns, header, true)
	}
	cellCount := getExpectedCellCount(table)
	for index, row := range table.Rows {
		record := parseRecord(layout, row, box)
		switch {
		// After an unquoted comma, as in 2,054, every cell is read as the next column.
		case table.IsDelimited && (len(row.Cells) > cellCount || row.UsedWidth() > len(table.Header.Cells)):
			record.isSkipped, record.problems = true, []Problem{{Code: ProblemExtraCells}}
		case index == len(table.Rows)-1 && isLastRowCutOff(table):
			firstAbsentColumn := abbreviateText(cleanText(table.Header.Cell(len(row.Cells))))
			record.isSkipped, record.problems = true, []Problem{{Code: ProblemMissingValue, Column: firstAbsentColumn}}
		}
		f.records = append(f.records, record)
	}
}

// isLastRowCutOff recognises an interrupted download, whose last cell may hold half a coordinate:
// the file ends without a line break, in the only one of several rows that is too short.
func isLastRowCutOff(table spreadsheet.Table) bool {
	firstShortIndex := slices.IndexFunc(table.Rows, func(row spreadsheet.Row) bool { return len(row.Cells) < table.Header.UsedWidth() })
	return table.LacksFinalLineBreak && firstShortIndex > 0 && firstShortIndex == len(table.Rows)-1
}

// getExpectedCellCount returns the width of the header, plus any trailing delimiters that every row has.
func getExpectedCellCount(table spreadsheet.Table) int {
	minCellCount := len(table.Rows[0].Cells)
	for _, row := range table.Rows {
		minCellCount = min(minCellCount, len(row.Cells))
	}
	return max(len(table.Header.Cells), minCellCount)
}
