package shelterimport_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/apperror"
	"machikoe/server/internal/language"
	"machikoe/server/internal/shelter"
	"machikoe/server/internal/shelterimport"
	"machikoe/server/internal/spreadsheet/spreadsheettest"
	"machikoe/server/internal/town"
)

var box = town.BoundingBox{West: 138.784, South: 36.0159, East: 138.8646, North: 36.0811}

const (
	gsiEmergencySites = `NO,共通ID,施設・場所名,住所,洪水,崖崩れ、土石流及び地滑り,高潮,地震,指定避難所との住所同一,緯度,経度,備考
1,E1,若葉小学校,若葉町本町79,1,,,1,1,36.05,138.82,"校庭
体育館"
2,E2,楢戸公園,若葉町楢戸5,,,,1,,36.06,138.83,
`
	gsiResidentialShelters = `NO,共通ID,施設・場所名,住所,指定緊急避難場所との住所同一,受入対象者,緯度,経度
1,E3,若葉小学校,若葉町本町79,1,,36.0502,138.82
2,E4,若葉福祉センター,若葉町本町113,,要配慮者,36.04,138.81
`
	nationalList = `ID,名称,名称_カナ,名称_英字,所在地_連結表記,緯度,経度,災害種別_洪水,災害種別_崖崩れ、土石流及び地滑り,災害種別_地震,指定避難所との重複,想定収容人数
,若葉小学校,ﾜｶﾊﾞｼｮｳｶﾞｯｺｳ,Wakaba School,若葉町本町79,36.05,138.82,1,,1,1,"2,054人"
`
)

func planImport(t testing.TB, content string, stored ...shelter.Shelter) shelterimport.Report {
	t.Helper()
	file, err := shelterimport.Parse([]byte(content), box)
	require.NoError(t, err)
	return shelterimport.Plan(file, stored)
}

// planCell plans a one-row file that has the required columns and one more.
func planCell(t *testing.T, header, value string, stored ...shelter.Shelter) shelterimport.Row {
	t.Helper()
	return planImport(t, "名称,緯度,経度,\""+header+"\"\n若葉小学校,36.05,138.82,\""+value+"\"\n", stored...).Rows[0]
}

func TestParse_ReadsTheNationalColumns(t *testing.T) {
	report := planImport(t, nationalList)

	assert.Equal(t, &shelter.Details{
		NameJa:       "若葉小学校",
		NameKana:     "わかばしょうがっこう",
		Names:        map[language.Code]string{language.English: "Wakaba School"},
		AddressJa:    "若葉町本町79",
		Type:         shelter.TypeShelter,
		Designations: []shelter.Designation{shelter.EmergencySite, shelter.ResidentialShelter},
		Lat:          36.05,
		Lon:          138.82,
		Capacity:     new(2054),
		Hazards:      []shelter.Hazard{shelter.Flood, shelter.Earthquake},
	}, report.Rows[0].Details)
}

func TestParse_ListsIgnoredColumns(t *testing.T) {
	report := planImport(t, gsiEmergencySites)

	assert.Equal(t, []string{"NO", "共通ID", "高潮", "備考"}, report.IgnoredColumns)
}

func TestParse_RecognisesHeadersWithOtherPunctuation(t *testing.T) {
	for _, header := range []string{
		"崖崩れ、土石流及び地滑り", "災害種別＿崖崩れ，土石流及び地滑り", "災害種別_がけ崩れ・土石流および地すべり",
		"災害種別\n（崖崩れ､土石流及び地滑り）", "開設される災害の種類（土砂災害）", "sedimentDisaster",
	} {
		assert.Equal(t, []shelter.Hazard{shelter.Landslide}, planCell(t, header, "1").Details.Hazards, header)
	}
}

func TestParse_IgnoresColumnsThatOnlyMentionAHazard(t *testing.T) {
	for _, header := range []string{"洪水最大浸水深", "土砂災害警戒区域", "開設される災害の種類（南海トラフ地震臨時情報）"} {
		assert.Empty(t, planCell(t, header, "1").Details.Hazards, header)
	}
}

func TestParse_ReadsPlainYesAsSuitable(t *testing.T) {
	for _, value := range []string{"1", "１", "○", "〇", "◯", " ○　", "TRUE", "可"} {
		assert.Equal(t, []shelter.Hazard{shelter.Flood}, planCell(t, "洪水", value).Details.Hazards, value)
	}
}

func TestParse_ReadsPlainNoWithoutAProblem(t *testing.T) {
	for _, value := range []string{"", "　", "0", "×", "−", "－", "不可"} {
		row := planCell(t, "洪水", value)

		assert.Empty(t, row.Details.Hazards, value)
		assert.Empty(t, row.Problems, value)
	}
}

func TestParse_NeverReadsADoubtfulFlagAsSuitable(t *testing.T) {
	for _, value := range []string{"△", "○※", "(○)", "2", "2階以上", "1?", "あり", "有"} {
		row := planCell(t, "洪水", value)

		assert.Empty(t, row.Details.Hazards, value)
		assert.Equal(t, []shelterimport.Problem{{Code: shelterimport.ProblemDoubtfulFlag, Column: "洪水", Value: value}}, row.Problems)
	}
}

func TestParse_RequiresYesInEveryColumnOfAHazard(t *testing.T) {
	report := planImport(t, "name,latitude,longitude,flood_L1,flood_L2\n東,36.05,138.82,○,○\n西,36.05,138.82,○,×\n")

	assert.Equal(t, []shelter.Hazard{shelter.Flood}, report.Rows[0].Details.Hazards)
	assert.Empty(t, report.Rows[1].Details.Hazards)
}

func TestParse_ReadsCapacity(t *testing.T) {
	for value, expected := range map[string]int{"0": 0, "480": 480, "480.0": 480, "300.00000000000006": 300, "１，２００名": 1200, "約300 人": 300, "1 200": 1200, "10,000人": 10000} {
		assert.Equal(t, &expected, planCell(t, "収容人数（人）", value).Details.Capacity, value)
	}
}

func TestParse_MakesABadCapacityUnknownWithANote(t *testing.T) {
	for value, expected := range map[string]shelterimport.ProblemCode{
		"10,001人":               shelterimport.ProblemOversizedCapacity,
		"999999999999999999999": shelterimport.ProblemOversizedCapacity,
		"体育館に100人まで":            shelterimport.ProblemUnreadableCapacity,
		"1.200":                 shelterimport.ProblemUnreadableCapacity,
		"12 34":                 shelterimport.ProblemUnreadableCapacity,
		"-5":                    shelterimport.ProblemUnreadableCapacity,
	} {
		row := planCell(t, "想定収容人数", value)

		assert.Nil(t, row.Details.Capacity, value)
		assert.Equal(t, []shelterimport.Problem{{Code: expected, Column: "想定収容人数", Value: value}}, row.Problems)
	}
}

func TestParse_ReadsCoordinateSpellings(t *testing.T) {
	for _, value := range []string{"36.05", "３６．０５", " 36.050000 ", "36,05", "36.05°", "3.605E+01"} {
		report := planImport(t, "名称\t緯度\t経度\n若葉小学校\t"+value+"\t138.82\n")

		assert.Equal(t, 36.05, report.Rows[0].Details.Lat, value)
	}
}

func TestParse_SkipsAnUnusableRowAndKeepsTheOthers(t *testing.T) {
	for line, expected := range map[string]shelterimport.Problem{
		",36.05,138.82,,":           {Code: shelterimport.ProblemMissingValue, Column: "名称"},
		"公民館,,138.82,,":             {Code: shelterimport.ProblemMissingValue, Column: "緯度"},
		"公民館,36度3分,138.82,,":        {Code: shelterimport.ProblemInvalidCoordinate, Column: "緯度", Value: "36度3分"},
		"公民館,NaN,138.82,,":          {Code: shelterimport.ProblemInvalidCoordinate, Column: "緯度", Value: "NaN"},
		"公民館,36.05,139.5,,":         {Code: shelterimport.ProblemOutsideTown, Column: "経度", Value: "139.5"},
		"公民館,36.05,138.82,1,200,":   {Code: shelterimport.ProblemExtraCells},
		"若葉 小学校,36.0501,138.82,30,": {Code: shelterimport.ProblemDuplicate, Value: "2"},
		strings.Repeat("あ", 201) + ",36.05,138.82,,": {
			Code: shelterimport.ProblemTooLong, Column: "名称", Value: strings.Repeat("あ", 80) + "…",
		},
	} {
		report := planImport(t, "名称,緯度,経度,収容人数,備考\n若葉小学校,36.05,138.82,,\n"+line)

		assert.Equal(t, shelterimport.ActionAdd, report.Rows[0].Action, line)
		assert.Equal(t, shelterimport.ActionSkip, report.Rows[1].Action, line)
		assert.Equal(t, []shelterimport.Problem{expected}, report.Rows[1].Problems, line)
	}
}

func TestParse_AcceptsATrailingCommaOnEveryRow(t *testing.T) {
	report := planImport(t, "名称,緯度,経度\n若葉小学校,36.05,138.82,\n楢戸公園,36.06,138.83,\n")

	assert.Equal(t, 2, report.CountRows(shelterimport.ActionAdd))
}

func TestParse_SkipsTheLastRowOfATruncatedFile(t *testing.T) {
	report := planImport(t, "名称,緯度,経度,備考\n若葉小学校,36.05,138.82,\n楢戸公園,36.06,138.8")

	assert.Equal(t, shelterimport.ActionSkip, report.Rows[1].Action)
	assert.Equal(t, []shelterimport.Problem{{Code: shelterimport.ProblemMissingValue, Column: "備考"}}, report.Rows[1].Problems)
}

func TestParse_AcceptsRowsWithoutTheirTrailingBlankCells(t *testing.T) {
	report := planImport(t, "名称,緯度,経度,備考\n若葉小学校,36.05,138.82,体育館\n楢戸公園,36.06,138.83\n")

	assert.Equal(t, 2, report.CountRows(shelterimport.ActionAdd))
}

func TestParse_MarksAWelfareShelter(t *testing.T) {
	for header, value := range map[string]string{"受入対象者": "要配慮者", "福祉避難所": "○", "種別": "指定福祉避難所", "避難所区分": "福祉避難所"} {
		assert.Equal(t, []shelter.Designation{shelter.WelfareShelter}, planCell(t, header, value).Details.Designations, header)
	}
}

func TestParse_DoesNotMarkOtherSheltersAsWelfareShelters(t *testing.T) {
	for header, value := range map[string]string{"受入対象者": "制限なし", "福祉避難所": "×", "種別": "福祉施設"} {
		assert.Empty(t, planCell(t, header, value).Details.Designations, header)
	}
}

func TestParse_ReadsAHeaderOfTwoRows(t *testing.T) {
	workbook := spreadsheettest.NewWorkbook(t, spreadsheettest.Sheet{Name: "一覧", Rows: [][]any{
		{"若葉町指定緊急避難場所"},
		{"名称", "災害種別", nil, "緯度", "経度"},
		{nil, "洪水", "地震"},
		{"若葉小学校", nil, 1, 36.05, 138.82},
	}})

	report := planImport(t, string(spreadsheettest.EncodeWorkbook(t, workbook)))

	require.Len(t, report.Rows, 1)
	assert.Equal(t, []shelter.Hazard{shelter.Earthquake}, report.Rows[0].Details.Hazards)
}

func TestParse_NamesWhyAFileIsRefused(t *testing.T) {
	const header = "名称,緯度,経度\n"
	for _, testCase := range []struct{ content, code, parameter string }{
		{"避難所一覧\n名称,住所\n若葉小学校,本町\n", "missing_columns", "緯度, 経度"},
		{"名称,緯度(日本測地系),経度\n若葉小学校,36.05,138.82\n", "missing_columns", "緯度"},
		{header, "no_rows", ""},
		{header + "\"若葉小学校,36.05,138.82\n", "invalid_quote", "2"},
		{header + strings.Repeat("若葉,36.05,138.82\n", shelterimport.MaxRowCount+1), "too_many_rows", "5000"},
		{header + strings.Repeat("若葉小学校", 20) + "\xff,36.05,138.82\n", "unsupported_encoding", ""},
		{"%PDF-1.7\n", "unsupported_format", ""},
	} {
		t.Run(testCase.code, func(t *testing.T) {
			_, err := shelterimport.Parse([]byte(testCase.content), box)

			assert.Equal(t, []apperror.FieldError{{Field: "file", Code: testCase.code, Parameter: testCase.parameter}}, apperror.GetFields(err))
		})
	}
}
