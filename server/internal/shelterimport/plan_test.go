package shelterimport_test

import (
	"fmt"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/language"
	"machikoe/server/internal/shelter"
	"machikoe/server/internal/shelter/sheltertest"
	"machikoe/server/internal/shelterimport"
	"machikoe/server/internal/spreadsheet/spreadsheettest"
	"machikoe/server/internal/validation"
)

func buildShelter(nameJa string, lat float64) shelter.Shelter {
	details := sheltertest.BuildDetails()
	details.NameJa, details.Lat = nameJa, lat
	return shelter.Shelter{Entry: shelter.Entry{ID: uuid.New(), Details: details}}
}

// applyReport is Apply without a database.
func applyReport(report shelterimport.Report, stored []shelter.Shelter) []shelter.Shelter {
	stored = slices.Clone(stored)
	for _, row := range report.Rows {
		switch row.Action {
		case shelterimport.ActionAdd:
			stored = append(stored, shelter.Shelter{Entry: shelter.Entry{ID: uuid.New(), Details: *row.Details}})
		case shelterimport.ActionUpdate:
			stored[slices.IndexFunc(stored, func(s shelter.Shelter) bool { return s.ID == row.ShelterID })].Details = *row.Details
		}
	}
	return stored
}

func countChanges(report shelterimport.Report) int {
	return report.CountRows(shelterimport.ActionAdd) + report.CountRows(shelterimport.ActionUpdate)
}

func TestPlan_MatchesByNormalisedNameWithin100Metres(t *testing.T) {
	stored := buildShelter("第２ｺﾐｭﾆﾃｨ　センター", 36.05)
	for line, expected := range map[string]shelterimport.Action{
		"第2コミュニティセンター,36.05,138.82":    shelterimport.ActionUnchanged,
		"第2コミュニティセンター,36.05089,138.82": shelterimport.ActionUpdate, // 99 m north
		"第2コミュニティセンター,36.05091,138.82": shelterimport.ActionAdd,    // 101 m north
		"第2コミュニティセンター,36.05,138.8211":  shelterimport.ActionUpdate, // 99 m east
		"第3コミュニティセンター,36.05,138.82":    shelterimport.ActionAdd,
	} {
		assert.Equal(t, expected, planImport(t, "名称,緯度,経度\n"+line, stored).Rows[0].Action, line)
	}
}

func TestPlan_MatchesTheNearestOfTwoNamesakes(t *testing.T) {
	far, near := buildShelter("公民館", 36.0506), buildShelter("公民館", 36.0501)

	report := planImport(t, "名称,緯度,経度\n公民館,36.05,138.82", far, near)

	assert.Equal(t, near.ID, report.Rows[0].ShelterID)
}

func TestPlan_AbsentColumnsChangeNothing(t *testing.T) {
	stored := buildShelter("若葉小学校", 36.05)

	row := planCell(t, "備考", "", stored)

	assert.Equal(t, stored.Details, *row.Details)
}

func TestPlan_BlankTextAndCapacityChangeNothing(t *testing.T) {
	for _, header := range []string{"住所", "名称_カナ", "名称_英字", "想定収容人数"} {
		assert.Equal(t, shelterimport.ActionUnchanged, planCell(t, header, "", buildShelter("若葉小学校", 36.05)).Action, header)
	}
}

func TestPlan_RemovesOnlyTheHazardWhoseColumnIsNotYes(t *testing.T) {
	for _, value := range []string{"", "△"} {
		row := planCell(t, "洪水", value, buildShelter("若葉小学校", 36.05))

		assert.Equal(t, []shelter.Hazard{shelter.Landslide, shelter.Earthquake}, row.Details.Hazards)
		assert.Equal(t, []string{"hazards"}, row.ChangedFields)
	}
}

func TestPlan_KeepsAnExistingTranslation(t *testing.T) {
	row := planCell(t, "名称_英字", "WAKABA SHOGAKKO", buildShelter("若葉小学校", 36.05))

	assert.Equal(t, "Wakaba Elementary School", row.Details.Names[language.English])
}

func TestPlan_MergesTheTwoGSIFilesInEitherOrder(t *testing.T) {
	for _, files := range [][]string{{gsiEmergencySites, gsiResidentialShelters}, {gsiResidentialShelters, gsiEmergencySites}} {
		var stored []shelter.Shelter
		for _, content := range files {
			stored = applyReport(planImport(t, content, stored...), stored)
		}

		var summaries []string
		for _, s := range stored {
			summaries = append(summaries, fmt.Sprint(s.NameJa, slices.Sorted(slices.Values(s.Designations)), s.Hazards, s.Lat))
		}
		assert.ElementsMatch(t, []string{
			"若葉小学校[emergencySite residentialShelter] [flood earthquake] 36.05",
			"楢戸公園[emergencySite] [earthquake] 36.06",
			"若葉福祉センター[residentialShelter welfareShelter] [] 36.04",
		}, summaries)
	}
}

func TestPlan_SecondImportChangesNothing(t *testing.T) {
	names := rapid.SampledFrom([]string{"公民館", "第1公園", "第１公園"})
	latitudes := rapid.Map(rapid.IntRange(0, 10), func(step int) float64 { return 36.05 + float64(step)*0.0003 })
	cells := rapid.SampledFrom([]string{"", "1", "△", "20000"})
	rapid.Check(t, func(t *rapid.T) {
		stored := rapid.SliceOf(rapid.Custom(func(t *rapid.T) shelter.Shelter {
			return buildShelter(names.Draw(t, "name"), latitudes.Draw(t, "lat"))
		})).Draw(t, "stored")
		content := "名称,緯度,経度,洪水,収容人数\n"
		for range rapid.IntRange(1, 10).Draw(t, "rowCount") {
			content += fmt.Sprintf("%s,%f,138.82,%s,%s\n", names.Draw(t, "name"), latitudes.Draw(t, "lat"), cells.Draw(t, "flood"), cells.Draw(t, "capacity"))
		}
		file, err := shelterimport.Parse([]byte(content), box)
		require.NoError(t, err)

		stored = applyReport(shelterimport.Plan(file, stored), stored)

		assert.Zero(t, countChanges(shelterimport.Plan(file, stored)))
	})
}

// FuzzParse checks that any content is either refused with a cause or gives valid shelters.
func FuzzParse(f *testing.F) {
	f.Add([]byte(gsiEmergencySites))
	f.Add([]byte(gsiResidentialShelters))
	f.Add([]byte(nationalList))
	f.Add(spreadsheettest.EncodeWorkbook(f, spreadsheettest.NewWorkbook(f, spreadsheettest.Sheet{
		Name: "一覧", Rows: [][]any{{"name", "lat", "lon", "flood"}, {"若葉小学校", 36.05, 138.82, "○"}},
	})))

	f.Fuzz(func(t *testing.T, content []byte) {
		file, err := shelterimport.Parse(content, box)
		if err != nil {
			require.NotEmpty(t, apperror.GetCode(err))
			return
		}
		for _, row := range shelterimport.Plan(file, nil).Rows {
			if row.Action == shelterimport.ActionSkip {
				require.NotEmpty(t, row.Problems)
				continue
			}
			require.NoError(t, validation.Check(*row.Details))
			require.True(t, box.Contains(row.Details.Lat, row.Details.Lon))
		}
	})
}
