package tohoku_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/outage"
	"machikoe/server/internal/outage/tohoku"
	"machikoe/server/internal/realsample"
)

const (
	municipalityCode = "04399"
	twoFaults        = `"total":30,"details":[
		{"recovery_outlook":"10月11日\n6時頃","towns":[{"name":"本町\n","count":20}]},
		{"recovery_outlook":"","towns":[{"name":"本町","count":10}]}]`
)

func buildDocument(fields string) []byte {
	return []byte(`{"pref_code":"04","city_code":"399","city_name":"若葉町",` + fields + `}`)
}

func TestParse_GivesEachAreaTheEstimateOfItsFault(t *testing.T) {
	report, err := tohoku.Parse(buildDocument(twoFaults), municipalityCode)

	require.NoError(t, err)
	assert.Equal(t, []outage.Area{
		{Name: "本町", Households: 20, RestoreETA: "10月11日 6時頃"},
		{Name: "本町", Households: 10},
	}, report.Areas)
}

func TestParse_ReportsNoOutageForExplicitZero(t *testing.T) {
	report, err := tohoku.Parse(buildDocument(`"total":0,"details":[]`), municipalityCode)

	require.NoError(t, err)
	assert.Equal(t, outage.Report{}, report)
}

func TestParse_AttributesTotalWithoutAreasToMunicipality(t *testing.T) {
	report, err := tohoku.Parse(buildDocument(`"total":40`), municipalityCode)

	require.NoError(t, err)
	assert.Equal(t, []outage.Area{{Name: "若葉町", Households: 40}}, report.Areas)
}

func TestParse_RejectsInconclusiveDocument(t *testing.T) {
	for name, body := range map[string][]byte{
		"empty object":         []byte(`{}`),
		"other municipality":   []byte(`{"pref_code":"04","city_code":"398","total":0}`),
		"no total":             buildDocument(`"details":[]`),
		"fault without counts": buildDocument(`"total":0,"details":[{"towns":[{"name":"本町"}]}]`),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := tohoku.Parse(body, municipalityCode)

			assert.Error(t, err)
		})
	}
}

func TestParse_ReadsRealSample(t *testing.T) {
	report, err := tohoku.Parse(realsample.Read(t, "feeds/outages/tohoku-outage-quoted.json"), "07204")

	require.NoError(t, err)
	require.Len(t, report.Areas, 1)
	assert.Equal(t, 1, report.Areas[0].Households)
	assert.Equal(t, "故障箇所探査中", report.Areas[0].RestoreETA)
}

func FuzzParse(f *testing.F) {
	f.Add(buildDocument(twoFaults))
	f.Add(buildDocument(`"total":0`))

	f.Fuzz(func(t *testing.T, body []byte) {
		report, _ := tohoku.Parse(body, municipalityCode)

		assert.Equal(t, report.TotalHouseholds == 0, len(report.Areas) == 0)
	})
}
