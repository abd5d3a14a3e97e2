package shelterimport

import (
	"errors"
	"strconv"
	"strings"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/spreadsheet"
)

// convertReadError returns the validation error of the field "file" that names the cause of err.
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
