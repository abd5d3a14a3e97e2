package spreadsheet_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/japanese"
	"golang.org/x/text/encoding/unicode"
	"pgregory.net/rapid"

	"machikoe/server/internal/spreadsheet"
)

var options = spreadsheet.Options{
	IsHeader:    func(row spreadsheet.Row) bool { return row.Cell(0) == "名称" || row.Cell(0) == "name" },
	MaxRowCount: 3,
}

var encodings = map[string]encoding.Encoding{
	"UTF-8":          unicode.UTF8,
	"UTF-8 with BOM": unicode.UTF8BOM,
	"CP932":          japanese.ShiftJIS,
	"UTF-16LE":       unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
	"UTF-16BE":       unicode.UTF16(unicode.BigEndian, unicode.UseBOM),
}

func encodeText(t require.TestingT, textEncoding encoding.Encoding, text string) []byte {
	content, err := textEncoding.NewEncoder().Bytes([]byte(text))
	require.NoError(t, err)
	return content
}

func TestReadTable_DecodesShortFilesInEverySupportedEncoding(t *testing.T) {
	characters := []rune("若葉小中学校公民館髙﨑①Ⅱ㈱表能ソ十あゆみセンターﾜｶﾊﾞｼｮｳ（）第２AB1")
	for name, textEncoding := range encodings {
		t.Run(name, rapid.MakeCheck(func(t *rapid.T) {
			shelterName := rapid.StringOfN(rapid.RuneFrom(characters), 1, 30, -1).Draw(t, "shelterName")
			content := encodeText(t, textEncoding, "名称,緯度\n"+shelterName+",36.05\n")

			table, err := spreadsheet.ReadTable(content, options)

			require.NoError(t, err)
			assert.Equal(t, shelterName, table.Rows[0].Cell(0))
		}))
	}
}

func TestReadTable_DecodesShiftJISAfterLongASCIIText(t *testing.T) {
	content := encodeText(t, japanese.ShiftJIS, "name,note\nHall,"+strings.Repeat("the town hall ", 1000)+"\n寺,\n")

	table, err := spreadsheet.ReadTable(content, options)

	require.NoError(t, err)
	assert.Equal(t, "寺", table.Rows[1].Cell(0))
}

func TestReadTable_RefusesUndecodableText(t *testing.T) {
	for name, content := range map[string][]byte{
		"truncated UTF-8": []byte("name,note\n若葉小学校と若葉中学校の体育館,\xe8\x8b"),
		"Windows-1252":    []byte("name,note\nCaf\xe9,1\n"),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := spreadsheet.ReadTable(content, options)

			assert.ErrorIs(t, err, spreadsheet.ErrUnsupportedEncoding)
		})
	}
}

func TestReadTable_ReadsCommonDialects(t *testing.T) {
	for name, text := range map[string]string{
		"CRLF":              "名称,備考,緯度\r\n若葉,,36\r\n",
		"CR":                "名称,備考,緯度\r若葉,,36\r",
		"tabs":              "名称\t備考\t緯度\n若葉\t\t36\n",
		"quoted semicolons": "\"名称\";\"備考\";\"緯度\"\n\"若葉\";\"\";\"36\"\n",
		"space after comma": "名称, 備考, 緯度\n若葉, \"\", 36",
		"title rows":        "避難所一覧\n令和8年4月現在,,\n\n名称,備考,緯度\n若葉,,36\n",
		"blank rows":        "名称,備考,緯度\n\n,　,\n若葉,,36\n,,\n",
		"repeated header":   "名称,備考,緯度\n名称,備考,緯度\n若葉,,36\n",
	} {
		t.Run(name, func(t *testing.T) {
			table, err := spreadsheet.ReadTable([]byte(text), options)

			require.NoError(t, err)
			require.Len(t, table.Rows, 1)
			assert.Equal(t, []string{"若葉", "", "36"}, table.Rows[0].Cells)
		})
	}
}

func TestReadTable_NumbersRowsAsASpreadsheetProgramDoes(t *testing.T) {
	table, err := spreadsheet.ReadTable([]byte("名称,備考\n若葉,\"1階\n2階\"\n\n楢戸,\n"), options)

	require.NoError(t, err)
	assert.Equal(t, []int{2, 4}, []int{table.Rows[0].Number, table.Rows[1].Number})
}

func TestReadTable_NamesTheRowOfAnUnclosedQuote(t *testing.T) {
	_, err := spreadsheet.ReadTable([]byte("名称,備考\n若葉,\n楢戸,\"1階\n本町,\n"), options)

	assert.Equal(t, &spreadsheet.QuoteError{RowNumber: 3}, err)
}

func TestReadTable_AcceptsExactlyMaxRowCount(t *testing.T) {
	table, err := spreadsheet.ReadTable([]byte("name\na\nb\nc\n\n"), options)

	require.NoError(t, err)
	assert.Len(t, table.Rows, 3)
}

func TestReadTable_RefusesUnusableFiles(t *testing.T) {
	for name, testCase := range map[string]struct {
		content  string
		expected error
	}{
		"no bytes":         {"", spreadsheet.ErrEmpty},
		"blank lines":      {"\n \n", spreadsheet.ErrEmpty},
		"PDF":              {"%PDF-1.7\n", spreadsheet.ErrUnsupportedFormat},
		"legacy XLS":       {"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1\x00\x00", spreadsheet.ErrUnsupportedFormat},
		"truncated ZIP":    {"PK\x03\x04\x14\x00", spreadsheet.ErrUnsupportedFormat},
		"too many rows":    {"name\na\nb\nc\nd\n", spreadsheet.ErrTooManyRows},
		"too many columns": {"name" + strings.Repeat(",x", spreadsheet.MaxColumnCount), spreadsheet.ErrTooManyColumns},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := spreadsheet.ReadTable([]byte(testCase.content), options)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}
