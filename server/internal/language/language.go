// Package language lists the languages of the app.
package language

import "slices"

// Code identifies one language.
type Code string

// The supported languages.
const (
	Japanese           Code = "ja"
	English            Code = "en"
	SimplifiedChinese  Code = "zh-Hans"
	TraditionalChinese Code = "zh-Hant"
	Korean             Code = "ko"
	Portuguese         Code = "pt"
	Vietnamese         Code = "vi"
	Spanish            Code = "es"
	French             Code = "fr"
	Tagalog            Code = "tl"
)

// All lists every language, Japanese first.
var All = []Code{
	Japanese, English, SimplifiedChinese, TraditionalChinese, Korean,
	Portuguese, Vietnamese, Spanish, French, Tagalog,
}

// IsValid reports whether c is in All.
func (c Code) IsValid() bool {
	return slices.Contains(All, c)
}
