// Package validation checks input structs against their `validate` tags.
//
// String lengths (min, max) count Unicode code points. Two tags are added to
// the validator's own: `text` refuses NUL and invalid UTF-8, which PostgreSQL
// cannot store, and `language` accepts a language.Code.
package validation

import (
	"errors"
	"fmt"
	"reflect"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/language"
)

const byteOrderMark = '\uFEFF'

var (
	validate          = newValidator()
	fieldPathReplacer = strings.NewReplacer("[", ".", "]", "")
)

// Check returns an apperror.Error that lists every invalid field of input.
// A field is named by its json tag, or else by its name in lower camel case.
func Check(input any) error {
	err := validate.Struct(input)
	if err == nil {
		return nil
	}
	failures, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return fmt.Errorf("validate %T: %w", input, err)
	}

	fields := make([]apperror.FieldError, len(failures))
	for index, failure := range failures {
		fields[index] = toFieldError(failure)
	}
	return apperror.Invalid(fields...)
}

// TrimText removes the surrounding characters that JavaScript's trim removes,
// so that the app and the server measure the same length.
func TrimText(text string) string {
	return strings.TrimFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || character == byteOrderMark
	})
}

// IsStorableText reports whether text is valid UTF-8 without NUL, as PostgreSQL requires.
func IsStorableText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsRune(text, 0)
}

func newValidator() *validator.Validate {
	instance := validator.New(validator.WithRequiredStructEnabled())
	instance.RegisterTagNameFunc(getJSONName)
	if err := errors.Join(
		instance.RegisterValidation("text", isTextField),
		instance.RegisterValidation("language", isLanguageCode),
	); err != nil {
		panic(err)
	}
	return instance
}

func isTextField(field validator.FieldLevel) bool {
	return IsStorableText(field.Field().String())
}

func isLanguageCode(field validator.FieldLevel) bool {
	return language.Code(field.Field().String()).IsValid()
}

func getJSONName(field reflect.StructField) string {
	if name, _, _ := strings.Cut(field.Tag.Get("json"), ","); name != "" {
		return name
	}
	name := strings.ReplaceAll(field.Name, "ID", "Id")
	return strings.ToLower(name[:1]) + name[1:]
}

func toFieldError(failure validator.FieldError) apperror.FieldError {
	_, path, _ := strings.Cut(failure.Namespace(), ".")
	field, limit := fieldPathReplacer.Replace(path), failure.Param()
	kind := failure.Kind()
	hasLength := kind == reflect.String || kind == reflect.Slice || kind == reflect.Map

	switch tag := failure.Tag(); {
	case strings.HasPrefix(tag, "required"), hasLength && tag == "min" && limit == "1":
		return apperror.FieldError{Field: field, Code: apperror.FieldRequired}
	case hasLength && tag == "min":
		return apperror.FieldError{Field: field, Code: apperror.FieldTooShort, Parameter: limit}
	case hasLength && tag == "max":
		return apperror.FieldError{Field: field, Code: apperror.FieldTooLong, Parameter: limit}
	case tag == "min", tag == "max", tag == "gte", tag == "lte":
		return apperror.FieldError{Field: field, Code: apperror.FieldOutOfRange, Parameter: limit}
	default:
		return apperror.FieldError{Field: field, Code: apperror.FieldInvalid}
	}
}
