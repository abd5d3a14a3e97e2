package wording_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/language"
	"machikoe/server/internal/town/towntest"
	"machikoe/server/internal/wording"
)

var startsAt = time.Date(2027, time.September, 29, 17, 0, 0, 0, time.UTC)

func getTemplate(t *testing.T, id string) wording.Template {
	t.Helper()
	template, err := wording.GetTemplate(id)
	require.NoError(t, err)
	return template
}

func TestRenderTemplate_EveryTemplateFitsWith40DistrictsAnd60Shelters(t *testing.T) {
	townConfig, ids := buildLargeTown(t, 40)
	catalog := loadCatalog(t, townConfig)
	arguments := wording.Arguments{DistrictIDs: ids, Shelters: buildShelters(60), StartsAt: startsAt, EndsAt: startsAt.Add(time.Hour)}

	for _, template := range wording.ListTemplates() {
		t.Run(template.ID, func(t *testing.T) {
			texts, err := catalog.RenderTemplate(template, arguments)

			require.NoError(t, err)
			assertPublishable(t, texts)
			if slices.Contains(template.Parameters, wording.DistrictIDs) {
				assertNamesEveryDistrict(t, texts, townConfig.Districts)
			}
		})
	}
}

func TestRenderTemplate_NamesFiveSheltersAndCountsTheRest(t *testing.T) {
	catalog := loadCatalog(t, towntest.Load(t))

	texts, err := catalog.RenderTemplate(getTemplate(t, "sheltersOpened"), wording.Arguments{Shelters: buildShelters(60)})

	require.NoError(t, err)
	assert.Contains(t, texts[language.Japanese].Body, "第00避難所、第01避難所、第02避難所、第03避難所、第04避難所 ほか55か所")
}

func TestRenderTemplate_Shows1700UTCAs200OnTheNextDay(t *testing.T) {
	catalog := loadCatalog(t, towntest.Load(t))

	texts, err := catalog.RenderTemplate(getTemplate(t, "typhoonApproaching"), wording.Arguments{StartsAt: startsAt})

	require.NoError(t, err)
	assert.Contains(t, texts[language.Japanese].Body, "9月30日（木）2時00分")
	assert.Contains(t, texts[language.English].Body, "Thursday, September 30, 2:00 (Japan time)")
}

func TestRenderTemplate_NamesTheInvalidArgument(t *testing.T) {
	catalog := loadCatalog(t, towntest.Load(t))
	districtIDs := []string{"honmachi"}
	cases := map[string]struct {
		templateID string
		arguments  wording.Arguments
		expected   apperror.FieldError
	}{
		"no district":      {"fire", wording.Arguments{}, apperror.FieldError{Field: "districtIds", Code: "required"}},
		"unknown district": {"fire", wording.Arguments{DistrictIDs: []string{"x"}}, apperror.FieldError{Field: "districtIds", Code: "invalid"}},
		"no shelter":       {"sheltersOpened", wording.Arguments{}, apperror.FieldError{Field: "shelterIds", Code: "required"}},
		"no time":          {"typhoonApproaching", wording.Arguments{}, apperror.FieldError{Field: "startsAt", Code: "required"}},
		"end before start": {
			"plannedWaterOutage",
			wording.Arguments{DistrictIDs: districtIDs, StartsAt: startsAt, EndsAt: startsAt.Add(-time.Minute)},
			apperror.FieldError{Field: "endsAt", Code: "out_of_range"},
		},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := catalog.RenderTemplate(getTemplate(t, testCase.templateID), testCase.arguments)

			assert.Equal(t, []apperror.FieldError{testCase.expected}, apperror.GetFields(err))
		})
	}
}

func TestGetTemplate_RejectsAnUnknownID(t *testing.T) {
	_, err := wording.GetTemplate("volcano")

	assert.Equal(t, "not_found", apperror.GetCode(err))
}
