package broadcast

import (
	"time"

	"github.com/google/uuid"

	"machikoe/server/internal/language"
	"machikoe/server/internal/validation"
)

// Input is what staff enter for a broadcast.
type Input struct {
	TitleJa      string       `validate:"required,text,max=80"`
	BodyJa       string       `validate:"required,text,max=2000"`
	Translations Translations `validate:"dive,keys,language,ne=ja,endkeys,required"`
	Category     Category     `validate:"required,oneof=emergency evacuation general"`
	Status       Status       `validate:"required,oneof=draft published"`
	SendPush     bool
}

// Edit is the input of Update. Nil Translations stand for the stored ones.
type Edit struct {
	Input
	// Version is the one that the editor read.
	Version int
	// ConfirmedLanguages have a translation that is unchanged and still correct.
	ConfirmedLanguages []language.Code
}

// normalize returns the trimmed input, or its field errors.
func (input Input) normalize() (Input, error) {
	input.TitleJa = validation.TrimText(input.TitleJa)
	input.BodyJa = validation.TrimText(input.BodyJa)
	input.Translations = trimTranslations(input.Translations)
	return input, validation.Check(input)
}

// newDraft returns an empty, unsaved broadcast. Version 7 ids increase, which
// orders the broadcasts that share a timestamp.
func newDraft(now time.Time) Broadcast {
	return Broadcast{ID: uuid.Must(uuid.NewV7()), Status: StatusDraft, CreatedAt: now}
}

// apply returns the next version of b, with the content and status of input.
func (b Broadcast) apply(input Input, now time.Time) Broadcast {
	next := b
	next.TitleJa, next.BodyJa, next.Translations = input.TitleJa, input.BodyJa, input.Translations
	next.Category, next.Status = input.Category, input.Status
	next.Version++
	next.UpdatedAt = now

	if b.Status == StatusPublished {
		if isCorrection(b, next) {
			next.CorrectedAt = &now
		}
		return next
	}
	next.SendPush = input.SendPush
	if input.Status == StatusPublished {
		next.AiredAt = &now
	}
	return next
}
