package shelterimport

import (
	"errors"
	"strconv"
	"strings"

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
	table = mergeSubheader(table)
	if len(table.Rows) == 0 {
		return File{}, convertReadError(spreadsheet.ErrEmpty)
	}
	if len(table.Rows) > MaxRowCount {
		return File{}, convertReadError(spreadsheet.ErrTooManyRows)
	}

	layout := parseLayout(table.Header)
	file := File{ignoredColumns: layout.ignoredColumns, ignoredSheets: table.IgnoredSheets}
	cellCount := getExpectedCellCount(table)
	for _, row := range table.Rows {
		record := parseRecord(layout, row, box)
		// After an unquoted comma, as in 2,054, every cell is read as the next column.
		if table.IsDelimited && (len(row.Cells) > cellCount || row.UsedWidth() > len(table.Header.Cells)) {
			record.isSkipped, record.problems = true, []Problem{{Code: ProblemExtraCells}}
		}
		file.records = append(file.records, record)
	}
	return file, nil
}

// getExpectedCellCount returns the width of the header, plus any trailing delimiters that every row has.
func getExpectedCellCount(table spreadsheet.Table) int {
	minCellCount := len(table.Rows[0].Cells)
	for _, row := range table.Rows {
		minCellCount = min(minCellCount, len(row.Cells))
	}
	return max(len(table.Header.Cells), minCellCount)
}

func convertReadError(err error) error {
	code, parameter := "unsupported_format", ""
	if headerErr, ok := errors.AsType[*spreadsheet.HeaderNotFoundError](err); ok {
		code, parameter = "missing_columns", strings.Join(findFewestMissingColumns(headerErr.Candidates), ", ")
	}
	if quoteErr, ok := errors.AsType[*spreadsheet.QuoteError](err); ok {
		code, parameter = "invalid_quote", strconv.Itoa(quoteErr.RowNumber)
	}
	switch {
	case errors.Is(err, spreadsheet.ErrEmpty):
		code = "no_rows"
	case errors.Is(err, spreadsheet.ErrUnsupportedEncoding):
		code = "unsupported_encoding"
	case errors.Is(err, spreadsheet.ErrExpandedTooLarge):
		code = "expanded_too_large"
	case errors.Is(err, spreadsheet.ErrTooManyColumns):
		code, parameter = "too_many_columns", strconv.Itoa(spreadsheet.MaxColumnCount)
	case errors.Is(err, spreadsheet.ErrTooManyRows):
		code, parameter = "too_many_rows", strconv.Itoa(MaxRowCount)
	}

	invalid := apperror.Invalid(apperror.FieldError{Field: "file", Code: code, Parameter: parameter})
	invalid.Message += ": " + err.Error()
	return invalid
}

// findFewestMissingColumns returns what the row that is closest to a header lacks.
func findFewestMissingColumns(candidates []spreadsheet.Row) []string {
	fewest := layout{}.listMissingColumns()
	for _, row := range candidates {
		if missing := parseLayout(row).listMissingColumns(); len(missing) < len(fewest) {
			fewest = missing
		}
	}
	return fewest
}
