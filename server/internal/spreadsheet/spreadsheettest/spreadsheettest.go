// Package spreadsheettest builds workbooks for tests.
package spreadsheettest

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

// Sheet is one sheet of a workbook.
type Sheet struct {
	Name string
	Rows [][]any
}

// NewWorkbook returns a workbook with the sheets in the given order.
func NewWorkbook(t testing.TB, sheets ...Sheet) *excelize.File {
	t.Helper()
	workbook := excelize.NewFile()
	require.NoError(t, workbook.SetSheetName("Sheet1", sheets[0].Name))
	for _, sheet := range sheets {
		_, err := workbook.NewSheet(sheet.Name)
		require.NoError(t, err)
		for index, row := range sheet.Rows {
			require.NoError(t, workbook.SetSheetRow(sheet.Name, fmt.Sprintf("A%d", index+1), &row))
		}
	}
	return workbook
}

// EncodeWorkbook returns the bytes of the XLSX file.
func EncodeWorkbook(t testing.TB, workbook *excelize.File) []byte {
	t.Helper()
	buffer, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return buffer.Bytes()
}
