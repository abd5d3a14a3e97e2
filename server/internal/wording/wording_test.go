package wording_test

import (
	"encoding/json"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/language"
	"machikoe/server/internal/shelter"
	"machikoe/server/internal/town"
	"machikoe/server/internal/town/towntest"
	"machikoe/server/internal/wording"
)

func loadCatalog(t *testing.T, townConfig town.Config) *wording.Catalog {
	t.Helper()
	catalog, err := wording.Load(towntest.GetDirectory(), townConfig)
	require.NoError(t, err)
	return catalog
}

// buildLargeTown returns a town whose districts have 16-letter names, and their ids.
func buildLargeTown(t *testing.T, districtCount int) (townConfig town.Config, districtIDs []string) {
	townConfig = towntest.Load(t)
	townConfig.Districts = nil
	for index := range districtCount {
		id := fmt.Sprintf("district-%d", index)
		districtIDs = append(districtIDs, id)
		townConfig.Districts = append(townConfig.Districts, town.District{
			ID: id, NameJa: fmt.Sprintf("北朝日向%03d", index), NameLatin: fmt.Sprintf("Kitaasahinata%03d", index),
		})
	}
	return townConfig, districtIDs
}

// buildShelters returns shelters whose translated names have 46 characters.
func buildShelters(count int) []shelter.Shelter {
	shelters := make([]shelter.Shelter, count)
	for index := range shelters {
		shelters[index].NameJa = fmt.Sprintf("第%02d避難所", index)
		shelters[index].Names = map[language.Code]string{}
		for _, code := range language.All[1:] {
			shelters[index].Names[code] = fmt.Sprintf("Wakaba Municipal Lifelong Learning Building %02d", index)
		}
	}
	return shelters
}

func assertPublishable(t *testing.T, texts wording.Texts) {
	t.Helper()
	for _, code := range language.All {
		text := texts[code]
		assert.NotEmpty(t, text.Title, code)
		assert.NotContains(t, strings.Split(text.Body, "\n"), "", code)
		assert.LessOrEqual(t, utf8.RuneCountInString(text.Title), 80, code)
		assert.LessOrEqual(t, utf8.RuneCountInString(text.Body), 2000, code)
		assert.NotRegexp(t, `[{}]`, text.Title+text.Body, code)
	}
}

func assertNamesEveryDistrict(t *testing.T, texts wording.Texts, districts []town.District) {
	t.Helper()
	for _, code := range language.All {
		for _, district := range districts {
			assert.Regexp(t, district.NameJa+"|"+district.NameLatin, texts[code].Body, code)
		}
	}
}

// copyWording returns a town directory with a copy of the wording files.
func copyWording(t *testing.T) string {
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(filepath.Join(directory, "wording"), os.DirFS(filepath.Join(towntest.GetDirectory(), "wording"))))
	return directory
}

func setMessage(t *testing.T, path, key string, value any) {
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	var document map[string]any
	require.NoError(t, json.Unmarshal(content, &document))

	object, names := document, strings.Split(key, ".")
	for _, name := range names[:len(names)-1] {
		object = object[name].(map[string]any)
	}
	object[names[len(names)-1]] = value

	content, err = json.Marshal(document)
	require.NoError(t, err)
	require.NoError(t, os.WriteFile(path, content, 0o600))
}

func TestLoad_NamesTheFileAndKeyOfAProblem(t *testing.T) {
	cases := map[string]struct {
		key      string
		value    any
		expected string
	}{
		"empty message":       {"hazards.flood.actions.4", " ", "is missing or empty"},
		"unknown key":         {"order.isued", "text", "is unknown"},
		"missing placeholder": {"order.openShelters", "Shelters", "lacks the placeholder {shelters}"},
		"unknown placeholder": {"lifting.advice", "See {map}", "has the unknown placeholder {map}"},
		"unclosed brace":      {"lifting.advice", "See {map", "has a brace"},
		"number":              {"speaker", 1, "must be a string"},
		"long order title":    {"levels.4.title", strings.Repeat("a", 80) + "{hazard}", "renders a title"},
		"long template title": {"templates.fire.title", strings.Repeat("a", 81), "renders a title of 81"},
		"long body":           {"templates.testBroadcast.body", strings.Repeat("a", 2000), "renders a body"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			directory := copyWording(t)
			path := filepath.Join(directory, "wording", "vi.json")
			setMessage(t, path, testCase.key, testCase.value)

			_, err := wording.Load(directory, towntest.Load(t))

			assert.ErrorContains(t, err, fmt.Sprintf("%s: key %s %s", path, testCase.key, testCase.expected))
		})
	}
}

func TestLoad_NamesAMissingFile(t *testing.T) {
	directory := copyWording(t)
	require.NoError(t, os.Remove(filepath.Join(directory, "wording", "tl.json")))

	_, err := wording.Load(directory, towntest.Load(t))

	assert.ErrorContains(t, err, "tl.json")
}

func TestLoad_RejectsATownWhoseDistrictNamesDoNotFitABroadcast(t *testing.T) {
	townConfig, _ := buildLargeTown(t, 120)

	_, err := wording.Load(towntest.GetDirectory(), townConfig)

	assert.ErrorContains(t, err, "for the whole town")
}

func TestLoad_UsesReplacedWording(t *testing.T) {
	directory := copyWording(t)
	setMessage(t, filepath.Join(directory, "wording", "en.json"), "templates.fire.title", "Fire report")

	catalog, err := wording.Load(directory, towntest.Load(t))

	require.NoError(t, err)
	assert.Equal(t, "Fire report", catalog.GetTemplateNames(getTemplate(t, "fire"))[language.English])
}
