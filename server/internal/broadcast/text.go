package broadcast

import (
	"slices"

	"machikoe/server/internal/language"
	"machikoe/server/internal/push"
	"machikoe/server/internal/validation"
)

// The limits in the validate tags of Text and Input, in code points.
const (
	MaxTitleLength = 80
	MaxBodyLength  = 2000
)

// Text is a broadcast's wording in one language.
type Text struct {
	Title string `json:"title" validate:"required,text,max=80"`
	Body  string `json:"body" validate:"required,text,max=2000"`
}

// Translations holds the wording in the languages other than Japanese.
type Translations = map[language.Code]Text

func trimTranslations(translations Translations) Translations {
	trimmed := Translations{}
	for code, text := range translations {
		trimmed[code] = Text{Title: validation.TrimText(text.Title), Body: validation.TrimText(text.Body)}
	}
	return trimmed
}

// removeOutdatedTranslations returns the translations of edited without those
// whose title or body stayed the same while the Japanese one changed. The editor
// may confirm that such a translation is still correct.
func removeOutdatedTranslations(stored Broadcast, edited Input, confirmed []language.Code) Translations {
	current := Translations{}
	for code, text := range edited.Translations {
		previous := stored.Translations[code]
		isOutdated := (edited.BodyJa != stored.BodyJa && text.Body == previous.Body) ||
			(edited.TitleJa != stored.TitleJa && text.Title == previous.Title)
		if !isOutdated || slices.Contains(confirmed, code) {
			current[code] = text
		}
	}
	return current
}

// isCorrection reports whether text that residents could read has changed.
// Adding a translation corrects nothing.
func isCorrection(before, after Broadcast) bool {
	for code, text := range before.Translations {
		if after.Translations[code] != text {
			return true
		}
	}
	return before.TitleJa != after.TitleJa || before.BodyJa != after.BodyJa
}

func (b Broadcast) getPushTexts() map[language.Code]push.Text {
	texts := toPushTexts(b.Translations)
	texts[language.Japanese] = push.Text{Title: b.TitleJa, Body: b.BodyJa}
	return texts
}

func toPushTexts(texts map[language.Code]Text) map[language.Code]push.Text {
	converted := map[language.Code]push.Text{}
	for code, text := range texts {
		converted[code] = push.Text(text)
	}
	return converted
}
