package spreadsheet

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"strings"
	"unicode/utf8"

	"github.com/gabriel-vasile/mimetype"
	"github.com/gogs/chardet"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/japanese"
	"golang.org/x/text/encoding/unicode"
)

// supportedEncodings holds what spreadsheet programs write in Japan, by chardet's name.
var supportedEncodings = map[string]encoding.Encoding{
	"UTF-8":     unicode.UTF8BOM,
	"Shift_JIS": japanese.ShiftJIS,
	"UTF-16LE":  unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
	"UTF-16BE":  unicode.UTF16(unicode.BigEndian, unicode.UseBOM),
}

var lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

func readDelimited(content []byte, options Options) (Table, error) {
	if len(content) == 0 {
		return Table{}, ErrEmpty
	}
	if !strings.HasPrefix(mimetype.Detect(content).String(), "text/") {
		return Table{}, ErrUnsupportedFormat
	}
	text, err := decodeText(content)
	if err != nil {
		return Table{}, err
	}
	text = lineEndingReplacer.Replace(text)

	table, _, err := findTable([]source{splitRows(text, ','), splitRows(text, '\t'), splitRows(text, ';')}, options)
	table.IsDelimited, table.LacksFinalLineBreak = true, !strings.HasSuffix(text, "\n")
	return table, err
}

// decodeText decodes content in the supported encoding that chardet ranks highest. Its overall
// best guess is not used, because that is a Western encoding for most short Shift_JIS files.
// Text with an undecodable byte is refused, which is how a wrong guess almost always ends.
func decodeText(content []byte) (string, error) {
	guesses, err := chardet.NewTextDetector().DetectAll(content)
	if err != nil {
		return "", ErrUnsupportedEncoding
	}
	for _, guess := range guesses {
		if textEncoding, isSupported := supportedEncodings[guess.Charset]; isSupported {
			text, err := textEncoding.NewDecoder().Bytes(content)
			if err != nil || bytes.ContainsRune(text, utf8.RuneError) {
				break
			}
			return string(text), nil
		}
	}
	return "", ErrUnsupportedEncoding
}

// splitRows yields the records of text. Quoting is strict: with csv.Reader.LazyQuotes, an
// unclosed quotation mark would absorb the following rows without an error.
func splitRows(text string, delimiter rune) source {
	return func(yield func(Row, error) bool) {
		reader := csv.NewReader(strings.NewReader(text))
		reader.Comma = delimiter
		reader.FieldsPerRecord = -1
		reader.TrimLeadingSpace = delimiter != '\t'

		// A line break inside a cell starts a new line of the file, but not a new row.
		cellLineBreakCount := 0
		for {
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) {
				return
			}
			if parseErr, isParseErr := errors.AsType[*csv.ParseError](err); isParseErr {
				yield(Row{}, &QuoteError{RowNumber: parseErr.StartLine - cellLineBreakCount})
				return
			}
			line, _ := reader.FieldPos(0)
			if !yield(Row{Number: line - cellLineBreakCount, Cells: cells}, nil) {
				return
			}
			for _, cell := range cells {
				cellLineBreakCount += strings.Count(cell, "\n")
			}
		}
	}
}
