package shelterimport_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/realsample"
	"machikoe/server/internal/shelter"
	"machikoe/server/internal/shelterimport"
	"machikoe/server/internal/town"
)

func parseRealFile(t *testing.T, name string) shelterimport.File {
	t.Helper()
	content := realsample.Read(t, "real-data/shelter-files/"+name)
	file, err := shelterimport.Parse(content, town.BoundingBox{West: 122, South: 20, East: 154, North: 46})
	require.NoError(t, err)
	return file
}

func TestParse_ReadsPublishedFiles(t *testing.T) {
	type counts struct{ added, flood, landslide, earthquake, withCapacity int }
	for name, expected := range map[string]counts{
		"01-kawagoe-gsi-emergency-sites.csv":     {123, 83, 123, 123, 0},
		"02-kawagoe-gsi-designated-shelters.csv": {81, 0, 0, 0, 0},
		"03-funabashi.csv":                       {145, 102, 117, 119, 123},
		"04-ichikawa.csv":                        {121, 102, 88, 119, 0},
		"05-yaizu.csv":                           {57, 0, 5, 48, 0},
		"06-takamatsu.xlsx":                      {195, 108, 176, 193, 174},
	} {
		t.Run(name, func(t *testing.T) {
			report := shelterimport.Plan(parseRealFile(t, name), nil)

			stored := applyReport(report, nil)
			count := func(isMatch func(shelter.Shelter) bool) int {
				return len(slices.DeleteFunc(slices.Clone(stored), func(s shelter.Shelter) bool { return !isMatch(s) }))
			}
			countSuitable := func(hazard shelter.Hazard) int {
				return count(func(s shelter.Shelter) bool { return s.IsSuitableFor(hazard) })
			}
			assert.Len(t, report.Rows, expected.added)
			assert.Equal(t, expected, counts{
				added:        len(stored),
				flood:        countSuitable(shelter.Flood),
				landslide:    countSuitable(shelter.Landslide),
				earthquake:   countSuitable(shelter.Earthquake),
				withCapacity: count(func(s shelter.Shelter) bool { return s.Capacity != nil }),
			})
		})
	}
}

func TestPlan_PublishedGSIFilesChangeNothingOnceMerged(t *testing.T) {
	files := []shelterimport.File{
		parseRealFile(t, "01-kawagoe-gsi-emergency-sites.csv"),
		parseRealFile(t, "02-kawagoe-gsi-designated-shelters.csv"),
	}
	var stored []shelter.Shelter

	for _, file := range files {
		stored = applyReport(shelterimport.Plan(file, stored), stored)
	}

	assert.Len(t, stored, 124)
	for _, file := range files {
		assert.Zero(t, countChanges(shelterimport.Plan(file, stored)))
	}
}
