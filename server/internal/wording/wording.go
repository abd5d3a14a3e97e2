// Package wording renders evacuation orders and broadcast templates in every
// language from the town's wording files. Nothing is translated at run time.
package wording

import (
	"errors"
	"fmt"
	"path/filepath"
	"unicode/utf8"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/broadcast"
	"machikoe/server/internal/language"
	"machikoe/server/internal/town"
)

// Texts holds one text for each language.
type Texts = map[language.Code]broadcast.Text

// Catalog is the wording of one town.
type Catalog struct {
	town      town.Config
	renderers map[language.Code]renderer
}

// Load reads wording/<language>.json in townDirectory for every language. Its
// error names the file and the key of each problem.
func Load(townDirectory string, townConfig town.Config) (*Catalog, error) {
	catalog := &Catalog{town: townConfig, renderers: map[language.Code]renderer{}}
	var problems []error
	for _, code := range language.All {
		path := filepath.Join(townDirectory, "wording", string(code)+".json")
		messages, err := readMessages(path)
		if err != nil {
			problems = append(problems, err)
			continue
		}

		languageRenderer := renderer{language: code, town: townConfig, messages: messages}
		fileProblems := checkMessages(messages)
		if len(fileProblems) == 0 {
			fileProblems = languageRenderer.checkLengths()
		}
		for _, problem := range fileProblems {
			problems = append(problems, fmt.Errorf("%s: %w", path, problem))
		}
		catalog.renderers[code] = languageRenderer
	}
	if len(problems) > 0 {
		return nil, errors.Join(problems...)
	}
	return catalog, nil
}

// renderAll calls render for each language, with the longest lists that keep
// the body within maxBodyLength code points.
func (c *Catalog) renderAll(maxBodyLength int, render func(renderer) broadcast.Text) (Texts, error) {
	texts := Texts{}
	for code, languageRenderer := range c.renderers {
		text, ok := languageRenderer.renderWithin(maxBodyLength, render)
		if !ok {
			// The addressed districts are the only list that is never shortened.
			return nil, apperror.InvalidField("districtIds", apperror.FieldTooLong)
		}
		texts[code] = text
	}
	return texts, nil
}

func (r renderer) renderWithin(maxBodyLength int, render func(renderer) broadcast.Text) (broadcast.Text, bool) {
	for _, limits := range listLimitSteps {
		r.limits = limits
		if text := render(r); utf8.RuneCountInString(text.Body) <= maxBodyLength {
			return text, true
		}
	}
	return broadcast.Text{}, false
}
