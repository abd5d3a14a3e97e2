package spreadsheet_test

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"machikoe/server/internal/spreadsheet"
	"machikoe/server/internal/spreadsheet/spreadsheettest"
)

func FuzzReadTable(f *testing.F) {
	const maxRowCount = 3
	for _, seed := range []string{
		"name,lat\r\n\"a,\"\"b\"\"\",1\r\n", "\xef\xbb\xbftitle\n\nname\tlat\na\t1", "name\n\"unclosed",
		"\xff\xfen\x00a\x00m\x00e\x00\n\x00a\x00", "name\n\x8e\xe1\x97\x74", "PK\x03\x04",
	} {
		f.Add([]byte(seed))
	}
	f.Add(spreadsheettest.EncodeWorkbook(f, spreadsheettest.NewWorkbook(f, spreadsheettest.Sheet{
		Name: "一覧", Rows: [][]any{{"name", "lat"}, {"若葉小学校", 36.05}},
	})))
	options := spreadsheet.Options{
		IsHeader:    func(row spreadsheet.Row) bool { return row.Cell(0) == "name" },
		MaxRowCount: maxRowCount,
	}

	f.Fuzz(func(t *testing.T, content []byte) {
		table, err := spreadsheet.ReadTable(content, options)
		if err != nil {
			return
		}

		require.LessOrEqual(t, len(table.Rows), maxRowCount)
		for _, row := range table.Rows {
			require.Greater(t, row.Number, table.Header.Number)
			for _, cell := range row.Cells {
				require.True(t, utf8.ValidString(cell), "cell %q", cell)
			}
		}
	})
}
