package spreadsheet_test

import (
	"archive/zip"
	"bytes"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"machikoe/server/internal/spreadsheet"
	"machikoe/server/internal/spreadsheet/spreadsheettest"
)

var (
	dataSheet    = spreadsheettest.Sheet{Name: "避難所", Rows: [][]any{{"一覧"}, {}, {"名称", "緯度"}, {"若葉", 36.049057}}}
	exampleSheet = spreadsheettest.Sheet{Name: "記入例", Rows: [][]any{{"名称", "緯度"}, {"○○小学校", 35}}}
	coverSheet   = spreadsheettest.Sheet{Name: "表紙", Rows: [][]any{{"若葉町"}}}
	expectedRows = []spreadsheet.Row{{Number: 4, Cells: []string{"若葉", "36.049057"}}}
)

func readWorkbook(t *testing.T, workbook *excelize.File) (spreadsheet.Table, error) {
	t.Helper()
	return spreadsheet.ReadTable(spreadsheettest.EncodeWorkbook(t, workbook), options)
}

func TestReadTable_ReadsTheDataSheetAndNamesTheOthers(t *testing.T) {
	for name, testCase := range map[string]struct {
		sheets          []spreadsheettest.Sheet
		expectedIgnored string
	}{
		"example after the data":  {[]spreadsheettest.Sheet{dataSheet, exampleSheet}, "記入例"},
		"example before the data": {[]spreadsheettest.Sheet{exampleSheet, dataSheet}, "記入例"},
		"cover before the data":   {[]spreadsheettest.Sheet{coverSheet, dataSheet}, "表紙"},
	} {
		t.Run(name, func(t *testing.T) {
			table, err := readWorkbook(t, spreadsheettest.NewWorkbook(t, testCase.sheets...))

			require.NoError(t, err)
			assert.Equal(t, expectedRows, table.Rows)
			assert.Equal(t, []string{testCase.expectedIgnored}, table.IgnoredSheets)
		})
	}
}

func TestReadTable_SkipsHiddenSheets(t *testing.T) {
	workbook := spreadsheettest.NewWorkbook(t, spreadsheettest.Sheet{Name: "旧版", Rows: exampleSheet.Rows}, dataSheet)
	workbook.SetActiveSheet(1)
	require.NoError(t, workbook.SetSheetVisible("旧版", false))

	table, err := readWorkbook(t, workbook)

	require.NoError(t, err)
	assert.Equal(t, expectedRows, table.Rows)
}

func TestReadTable_IgnoresNumberFormats(t *testing.T) {
	workbook := spreadsheettest.NewWorkbook(t, dataSheet)
	twoDecimals, err := workbook.NewStyle(&excelize.Style{NumFmt: 2})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle(dataSheet.Name, "B4", "B4", twoDecimals))

	table, err := readWorkbook(t, workbook)

	require.NoError(t, err)
	assert.Equal(t, expectedRows, table.Rows)
}

func TestReadTable_RefusesACellInTheLastColumn(t *testing.T) {
	workbook := spreadsheettest.NewWorkbook(t, dataSheet)
	require.NoError(t, workbook.SetCellStr(dataSheet.Name, "XFD4", " "))

	_, err := readWorkbook(t, workbook)

	assert.ErrorIs(t, err, spreadsheet.ErrTooManyColumns)
}

func buildArchive(t *testing.T, entryName string, entryBytes int) []byte {
	t.Helper()
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	entry, err := archive.Create(entryName)
	require.NoError(t, err)
	_, err = entry.Write(make([]byte, entryBytes))
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return content.Bytes()
}

func TestReadTable_RefusesAWorkbookThatExpandsBeyondTheLimit(t *testing.T) {
	content := buildArchive(t, "xl/worksheets/sheet1.xml", 41<<20)

	_, err := spreadsheet.ReadTable(content, options)

	assert.ErrorIs(t, err, spreadsheet.ErrExpandedTooLarge)
}

func TestReadTable_RefusesAnArchiveThatIsNoWorkbook(t *testing.T) {
	content := buildArchive(t, "shelters.csv", 10)

	_, err := spreadsheet.ReadTable(content, options)

	assert.ErrorIs(t, err, spreadsheet.ErrUnsupportedFormat)
}
