package jmawarning_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"machikoe/server/dev/feedstub"
	"machikoe/server/internal/weather/jmawarning"
)

const (
	townCode      = "1139900"
	neighbourCode = "1139800"
)

var issuedAt = time.Date(2026, time.October, 10, 17, 0, 0, 0, time.UTC)

func buildRecord(areaCode string, kinds ...feedstub.WarningKind) feedstub.WarningRecord {
	return feedstub.WarningRecord{
		DataTypeCode: "VPWW55",
		IssuedAt:     issuedAt,
		KindsByArea:  map[string][]feedstub.WarningKind{areaCode: kinds},
	}
}

func issue(code string) feedstub.WarningKind {
	return feedstub.WarningKind{Code: code, Status: "発表"}
}

func TestParse_DerivesActivityFromCodeAndStatus(t *testing.T) {
	for name, testCase := range map[string]struct {
		kind     feedstub.WarningKind
		expected []string
	}{
		"issued":         {feedstub.WarningKind{Code: "03", Status: "発表"}, []string{"03"}},
		"continued":      {feedstub.WarningKind{Code: "03", Status: "継続"}, []string{"03"}},
		"downgraded":     {feedstub.WarningKind{Code: "10", Status: "危険警報から注意報"}, []string{"10"}},
		"contains 解除":    {feedstub.WarningKind{Code: "10", Status: "警報解除"}, []string{"10"}},
		"lifted":         {feedstub.WarningKind{Code: "03", Status: "解除"}, nil},
		"without a code": {feedstub.WarningKind{Status: "発表警報・注意報はなし"}, nil},
	} {
		t.Run(name, func(t *testing.T) {
			records, err := jmawarning.Parse(feedstub.RenderWarnings(buildRecord(townCode, testCase.kind)), []string{townCode})

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, records["VPWW55"].ActiveCodes)
		})
	}
}

func TestParse_RejectsDocumentThatSaysNothingAboutTown(t *testing.T) {
	for name, body := range map[string][]byte{
		"empty array":          []byte(`[]`),
		"null":                 []byte(`null`),
		"object":               []byte(`{"reportDatetime":"2026-05-28T10:00:00+09:00"}`),
		"record without times": []byte(`[{"dataTypeCode":"VPWW55"}]`),
		"other town only":      feedstub.RenderWarnings(buildRecord(neighbourCode, issue("03"))),
		"town without kinds":   feedstub.RenderWarnings(buildRecord(townCode)),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := jmawarning.Parse(body, []string{townCode})

			assert.Error(t, err)
		})
	}
}

func TestParse_RejectsDocumentThatOmitsOneOfSeveralAreas(t *testing.T) {
	body := feedstub.RenderWarnings(buildRecord(townCode, issue("03")))

	_, err := jmawarning.Parse(body, []string{townCode, neighbourCode})

	assert.ErrorContains(t, err, neighbourCode)
}

func TestParse_CombinesAreasOfOneTown(t *testing.T) {
	record := buildRecord(townCode, issue("03"))
	record.KindsByArea[neighbourCode] = []feedstub.WarningKind{issue("43"), issue("03")}

	records, err := jmawarning.Parse(feedstub.RenderWarnings(record), []string{townCode, neighbourCode})

	require.NoError(t, err)
	assert.Equal(t, []string{"03", "43"}, records["VPWW55"].ActiveCodes)
}

func TestParse_UsesNewestRecordOfTypeInAnyOrder(t *testing.T) {
	var records []feedstub.WarningRecord
	for index, code := range []string{"10", "03", "43", "33"} {
		record := buildRecord(townCode, issue(code))
		record.IssuedAt = issuedAt.Add(time.Duration(index) * time.Hour)
		records = append(records, record)
	}

	rapid.Check(t, func(t *rapid.T) {
		body := feedstub.RenderWarnings(rapid.Permutation(records).Draw(t, "records")...)

		parsed, err := jmawarning.Parse(body, []string{townCode})

		require.NoError(t, err)
		assert.Equal(t, []string{"33"}, parsed["VPWW55"].ActiveCodes)
	})
}

func TestParse_RejectsEveryTruncation(t *testing.T) {
	body := feedstub.RenderWarnings(buildRecord(townCode, issue("03")))

	for length := range len(body) {
		_, err := jmawarning.Parse(body[:length], []string{townCode})

		require.Error(t, err, "length %d", length)
	}
}

func TestParseMapTime_RejectsDocumentWithoutTime(t *testing.T) {
	_, err := jmawarning.ParseMapTime([]byte(`{}`))

	assert.ErrorContains(t, err, "latestControlDatetime")
}

func FuzzParse(f *testing.F) {
	f.Add(feedstub.RenderWarnings(buildRecord(townCode, issue("03"), issue("14"))))
	f.Add([]byte(`[null]`))

	f.Fuzz(func(t *testing.T, body []byte) {
		records, err := jmawarning.Parse(body, []string{townCode})

		assert.Equal(t, err == nil, len(records) > 0)
		for _, record := range records {
			assert.True(t, slices.IsSorted(record.ActiveCodes))
			assert.NotContains(t, record.ActiveCodes, "")
		}
	})
}
