// Package spreadsheet reads one table from a CSV or XLSX file as people save it: with titles
// above the header, blank rows, and further sheets.
package spreadsheet

import (
	"bytes"
	"errors"
	"fmt"
	"iter"
	"slices"
	"strings"
)

const (
	// MaxColumnCount is the number of columns that a row may use.
	MaxColumnCount = 256
	// maxPreambleRowCount is the number of non-blank rows that are searched for the header.
	maxPreambleRowCount = 30
	// maxExpandedBytes bounds both the unzipped size of a workbook and the text of its table.
	maxExpandedBytes = 40 << 20
)

// Reasons for which ReadTable refuses a file.
var (
	ErrEmpty               = errors.New("file has no rows")
	ErrUnsupportedFormat   = errors.New("file is not CSV or XLSX, or is damaged or password-protected")
	ErrUnsupportedEncoding = errors.New("text is not valid UTF-8, UTF-16 or Shift_JIS")
	ErrExpandedTooLarge    = fmt.Errorf("content expands to more than %d bytes", maxExpandedBytes)
	ErrTooManyColumns      = fmt.Errorf("a row uses more than %d columns", MaxColumnCount)
	ErrTooManyRows         = errors.New("table has more than MaxRowCount data rows")
)

// QuoteError reports an unclosed or misplaced quotation mark in a CSV file.
type QuoteError struct {
	RowNumber int
}

func (e *QuoteError) Error() string {
	return fmt.Sprintf("row %d has an unclosed or misplaced quotation mark", e.RowNumber)
}

// HeaderNotFoundError reports that Options.IsHeader accepted none of the leading rows.
type HeaderNotFoundError struct {
	Candidates []Row
}

func (e *HeaderNotFoundError) Error() string {
	return fmt.Sprintf("none of %d candidate rows is a header", len(e.Candidates))
}

// Row is one non-blank row.
type Row struct {
	// Number is the 1-based row number that a spreadsheet program shows.
	Number int
	Cells  []string
}

// Cell returns the trimmed text at index, or "" beyond the end of the row.
func (r Row) Cell(index int) string {
	if index >= len(r.Cells) {
		return ""
	}
	return strings.TrimSpace(r.Cells[index])
}

// UsedWidth returns the number of cells up to the last non-blank one.
func (r Row) UsedWidth() int {
	width := len(r.Cells)
	for width > 0 && r.Cell(width-1) == "" {
		width--
	}
	return width
}

// Table is a header and the non-blank rows below it.
type Table struct {
	Header Row
	Rows   []Row
	// IsDelimited is true for CSV, where an unquoted delimiter shifts the rest of its row.
	IsDelimited bool
	// LacksFinalLineBreak is true for a CSV file that may have been cut off in its last row.
	LacksFinalLineBreak bool
	// IgnoredSheets names the visible sheets of a workbook that were not read.
	IgnoredSheets []string
}

// Options selects and bounds the table.
type Options struct {
	IsHeader    func(Row) bool
	MaxRowCount int
}

// source is one place to look for the table: a sheet, or a CSV file split by one delimiter.
type source = iter.Seq2[Row, error]

var zipSignature = []byte("PK\x03\x04")

// ReadTable returns the first table whose header options.IsHeader accepts. The format is taken
// from the content, not from a file name.
func ReadTable(content []byte, options Options) (Table, error) {
	if bytes.HasPrefix(content, zipSignature) {
		return readWorkbook(content, options)
	}
	return readDelimited(content, options)
}

// findTable returns the table of the first source that has a header, and that source's index.
func findTable(sources []source, options Options) (Table, int, error) {
	var candidates []Row
	var firstErr error
	for index, rows := range sources {
		table, preamble, err := scanSource(rows, options)
		if table.Header.Cells != nil {
			return table, index, err
		}
		candidates = append(candidates, preamble...)
		if index == 0 {
			firstErr = err
		}
	}
	if firstErr != nil {
		return Table{}, 0, firstErr
	}
	if len(candidates) == 0 {
		return Table{}, 0, ErrEmpty
	}
	return Table{}, 0, &HeaderNotFoundError{Candidates: candidates}
}

// scanSource splits rows into the preamble above the header and the table. A header that is
// repeated further down is dropped.
func scanSource(rows source, options Options) (table Table, preamble []Row, err error) {
	textBytes := 0
	for row, err := range rows {
		if err != nil {
			return table, preamble, err
		}
		for _, cell := range row.Cells {
			textBytes += len(cell)
		}
		width := row.UsedWidth()
		hasHeader := table.Header.Cells != nil
		switch {
		case textBytes > maxExpandedBytes:
			return table, preamble, ErrExpandedTooLarge
		case width > MaxColumnCount:
			return table, preamble, ErrTooManyColumns
		case width == 0 || slices.Equal(row.Cells, table.Header.Cells):
			continue
		case hasHeader && len(table.Rows) == options.MaxRowCount:
			return table, preamble, ErrTooManyRows
		case hasHeader:
			table.Rows = append(table.Rows, row)
		case options.IsHeader(row):
			table.Header = row
		case len(preamble) == maxPreambleRowCount:
			return table, preamble, nil
		default:
			preamble = append(preamble, row)
		}
	}
	return table, preamble, nil
}
