package shelterimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/shelter"
	"machikoe/server/internal/shelterimport"
)

func TestParse_ReadsHazardsBelowAGroupThatMeansSuitability(t *testing.T) {
	for _, group := range []string{"", "対応災害", "対象とする災害の種類", "指定緊急避難場所"} {
		report := planImport(t, "名称,緯度,経度,"+group+",\n,,,洪水,地震\n若葉小学校,36.05,138.82,○,○\n")

		assert.Equal(t, []shelter.Hazard{shelter.Flood, shelter.Earthquake}, report.Rows[0].Details.Hazards, group)
	}
}

func TestParse_IgnoresHazardsBelowAnyOtherGroup(t *testing.T) {
	report := planImport(t, "名称,緯度,経度,危険区域の該当,\n,,,洪水,土砂災害\n若葉小学校,36.05,138.82,○,○\n")

	assert.Empty(t, report.Rows[0].Details.Hazards)
	assert.Equal(t, []string{"危険区域の該当 洪水", "危険区域の該当 土砂災害"}, report.IgnoredColumns)
}

func TestParse_RequiresYesInEveryColumnBelowAHazard(t *testing.T) {
	report := planImport(t, "名称,緯度,経度,洪水,,地震\n,,,計画規模,想定最大規模,\n若葉小学校,36.05,138.82,○,×,○\n")

	require.Len(t, report.Rows, 1)
	assert.Equal(t, []shelter.Hazard{shelter.Earthquake}, report.Rows[0].Details.Hazards)
}

func TestParse_ReadsASecondTableByItsOwnHeader(t *testing.T) {
	report := planImport(t, "名称,緯度,経度,洪水,地震\n若葉小学校,36.05,138.82,,1\n\n名称,緯度,経度,地震,洪水\n楢戸公園,36.06,138.83,1,\n")

	require.Len(t, report.Rows, 2)
	assert.Equal(t, []shelter.Hazard{shelter.Earthquake}, report.Rows[1].Details.Hazards)
}

func TestParse_ReadsHeadersMarkedAsRequired(t *testing.T) {
	report := planImport(t, "名称（必須）,緯度【必須】,経度※必須\n若葉小学校,36.05,138.82\n")

	assert.Equal(t, 1, report.CountRows(shelterimport.ActionAdd))
}
