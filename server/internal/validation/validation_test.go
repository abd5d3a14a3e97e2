package validation_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/language"
	"machikoe/server/internal/validation"
)

type exampleInput struct {
	TitleJa     string                   `validate:"required,text,max=80"`
	Capacity    int                      `validate:"min=0,max=10"`
	DistrictIDs []string                 `validate:"max=1"`
	Names       map[language.Code]string `validate:"dive,keys,language,endkeys,required"`
}

func TestCheck_CountsCodePoints(t *testing.T) {
	err := validation.Check(exampleInput{TitleJa: strings.Repeat("𠮷", 80)})

	assert.NoError(t, err)
}

func TestCheck_ReportsFieldAndCode(t *testing.T) {
	cases := map[string]struct {
		input                  exampleInput
		field, code, parameter string
	}{
		"empty":            {exampleInput{}, "titleJa", "required", ""},
		"81 code points":   {exampleInput{TitleJa: strings.Repeat("あ", 81)}, "titleJa", "too_long", "80"},
		"NUL":              {exampleInput{TitleJa: "a\x00"}, "titleJa", "invalid", ""},
		"invalid UTF-8":    {exampleInput{TitleJa: "a\xff"}, "titleJa", "invalid", ""},
		"number too large": {exampleInput{TitleJa: "a", Capacity: 11}, "capacity", "out_of_range", "10"},
		"list too long":    {exampleInput{TitleJa: "a", DistrictIDs: []string{"a", "b"}}, "districtIds", "too_long", "1"},
		"unknown language": {exampleInput{TitleJa: "a", Names: map[language.Code]string{"de": "a"}}, "names.de", "invalid", ""},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			err := validation.Check(testCase.input)

			assert.Equal(t, []apperror.FieldError{{Field: testCase.field, Code: testCase.code, Parameter: testCase.parameter}}, apperror.GetFields(err))
		})
	}
}

func TestTrimText_RemovesIdeographicSpaceAndByteOrderMark(t *testing.T) {
	assert.Equal(t, "避 難", validation.TrimText("\uFEFF\u3000避 難\n"))
}
