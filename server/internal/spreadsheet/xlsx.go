package spreadsheet

import (
	"archive/zip"
	"bytes"
	"fmt"
	"regexp"
	"slices"

	"github.com/xuri/excelize/v2"
)

// exampleSheetPattern matches the sheets of a template that show how to fill it in. They have
// the same header as the data.
var exampleSheetPattern = regexp.MustCompile(`(?i)(記入|記載|入力|作成)例|^例$|サンプル|見本|example|sample`)

func readWorkbook(content []byte, options Options) (Table, error) {
	if err := checkExpandedSize(content); err != nil {
		return Table{}, err
	}
	// Raw values, because a number format would round coordinates.
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{
		RawCellValue:      true,
		UnzipSizeLimit:    maxExpandedBytes,
		UnzipXMLSizeLimit: maxExpandedBytes,
	})
	if err != nil {
		return Table{}, fmt.Errorf("%w: %w", ErrUnsupportedFormat, err)
	}
	defer func() { _ = workbook.Close() }()

	visibleSheets := slices.DeleteFunc(workbook.GetSheetList(), func(name string) bool {
		isVisible, err := workbook.GetSheetVisible(name)
		return err != nil || !isVisible
	})
	if len(visibleSheets) == 0 {
		return Table{}, ErrUnsupportedFormat
	}
	dataSheets := visibleSheets
	if len(visibleSheets) > 1 {
		dataSheets = slices.DeleteFunc(slices.Clone(visibleSheets), exampleSheetPattern.MatchString)
	}
	sources := make([]source, len(dataSheets))
	for index, name := range dataSheets {
		sources[index] = readSheetRows(workbook, name)
	}

	table, sheetIndex, err := findTable(sources, options)
	if err != nil {
		return Table{}, err
	}
	for _, name := range visibleSheets {
		if name != dataSheets[sheetIndex] {
			table.IgnoredSheets = append(table.IgnoredSheets, name)
		}
	}
	return table, nil
}

// checkExpandedSize sums the declared sizes without unzipping; archive/zip fails an entry that
// exceeds its declared size. excelize applies the same limit, but its error has no type.
func checkExpandedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return fmt.Errorf("%w: %w", ErrUnsupportedFormat, err)
	}
	remainingBytes := uint64(maxExpandedBytes)
	for _, entry := range archive.File {
		if entry.UncompressedSize64 > remainingBytes {
			return ErrExpandedTooLarge
		}
		remainingBytes -= entry.UncompressedSize64
	}
	return nil
}

func readSheetRows(workbook *excelize.File, sheetName string) source {
	return func(yield func(Row, error) bool) {
		rows, err := workbook.Rows(sheetName)
		if err != nil {
			yield(Row{}, fmt.Errorf("%w: %w", ErrUnsupportedFormat, err))
			return
		}
		defer func() { _ = rows.Close() }()

		for number := 1; rows.Next(); number++ {
			cells, err := rows.Columns(excelize.Options{RawCellValue: true})
			if err != nil {
				yield(Row{}, fmt.Errorf("%w: %w", ErrUnsupportedFormat, err))
				return
			}
			// excelize allocates every cell left of the last one, even when that one is blank.
			if len(cells) > MaxColumnCount {
				yield(Row{}, ErrTooManyColumns)
				return
			}
			if !yield(Row{Number: number, Cells: cells}, nil) {
				return
			}
		}
		if err := rows.Error(); err != nil {
			yield(Row{}, fmt.Errorf("%w: %w", ErrUnsupportedFormat, err))
		}
	}
}
