package tepco_test

import (
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"machikoe/server/dev/feedstub"
	"machikoe/server/internal/outage"
	"machikoe/server/internal/outage/tepco"
	"machikoe/server/internal/realsample"
	"machikoe/server/internal/town/towntest"
	"machikoe/server/internal/upstream"
)

var (
	wakaba = tepco.Municipality{Code: "11399", NameJa: "若葉町"}
	inzai  = tepco.Municipality{Code: "12231", NameJa: "印西市"}
)

func buildDocument(title, content string) []byte {
	return []byte(`<東京電力停電情報><更新日時>202610110200</更新日時>` + content + `<タイトル>` + title + `</タイトル></東京電力停電情報>`)
}

func TestParse_ReportsNoOutageWithoutCounts(t *testing.T) {
	for name, content := range map[string]string{
		"no areas":     ``,
		"absent count": `<エリア><名前>本町</名前></エリア>`,
		"empty count":  `<エリア><名前>本町</名前><停電軒数> </停電軒数></エリア>`,
	} {
		t.Run(name, func(t *testing.T) {
			report, err := tepco.Parse(buildDocument("若葉町", content), wakaba)

			require.NoError(t, err)
			assert.Equal(t, outage.Report{}, report)
		})
	}
}

func TestParse_AttributesTotalWithoutAreasToMunicipality(t *testing.T) {
	report, err := tepco.Parse(buildDocument("若葉町", `<停電軒数>40</停電軒数>`), wakaba)

	require.NoError(t, err)
	assert.Equal(t, []outage.Area{{Name: "若葉町", Households: 40}}, report.Areas)
}

func TestParse_KeepsPublishedTotal(t *testing.T) {
	content := `<停電軒数>50</停電軒数><エリア><名前>本町</名前><停電軒数>45</停電軒数></エリア>`

	report, err := tepco.Parse(buildDocument("若葉町", content), wakaba)

	require.NoError(t, err)
	assert.Equal(t, 50, report.TotalHouseholds)
}

func TestParse_AcceptsTitleWithCounty(t *testing.T) {
	_, err := tepco.Parse(buildDocument("秩父郡若葉町", ""), wakaba)

	assert.NoError(t, err)
}

func TestParse_RejectsDocumentThatIsNotTheTowns(t *testing.T) {
	for name, body := range map[string][]byte{
		"other title":        buildDocument("東若葉町", ""),
		"other area code":    buildDocument("若葉町", `<エリア コード="11398001000"><名前>隣</名前></エリア>`),
		"other root element": []byte(`<エラー><タイトル>若葉町</タイトル><更新日時>202610110200</更新日時></エラー>`),
		"no update time":     []byte(`<東京電力停電情報><タイトル>若葉町</タイトル></東京電力停電情報>`),
		"non-numeric count":  buildDocument("若葉町", `<エリア><名前>本町</名前><停電軒数>調査中</停電軒数></エリア>`),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := tepco.Parse(body, wakaba)

			assert.Error(t, err)
		})
	}
}

func TestParse_PreservesEveryArea(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		areas := rapid.SliceOf(rapid.Custom(func(t *rapid.T) outage.Area {
			return outage.Area{
				Name:       rapid.StringMatching(`[あ-ん<&]{1,6}`).Draw(t, "name"),
				Households: rapid.IntRange(1, 50_000).Draw(t, "households"),
			}
		})).Draw(t, "areas")

		report, err := tepco.Parse(feedstub.RenderTEPCO(wakaba.Code, wakaba.NameJa, time.Now(), areas...), wakaba)

		require.NoError(t, err)
		assert.ElementsMatch(t, areas, report.Areas)
	})
}

func TestFetchDocument_FailsWithoutCookie(t *testing.T) {
	server := httptest.NewServer(feedstub.New(towntest.Load(t), time.Now))
	defer server.Close()
	provider := tepco.Provider{Client: upstream.NewClient(server.URL, time.Minute), Municipality: wakaba}

	_, err := provider.FetchDocument(t.Context())

	assert.ErrorContains(t, err, "unexpected status 302")
}

func TestParse_ReadsSampleWithOutages(t *testing.T) {
	report, err := tepco.Parse(realsample.Read(t, "feeds/outages/tepco-12231-outage-constructed.xml"), inzai)

	require.NoError(t, err)
	assert.Equal(t, 905, report.TotalHouseholds)
	require.Len(t, report.Areas, 2)
	assert.Equal(t, []int{900, 5}, []int{report.Areas[0].Households, report.Areas[1].Households})
}

func TestParse_ReadsSamplesWithoutOutages(t *testing.T) {
	for fileName, municipality := range map[string]tepco.Municipality{
		"tepco-12231-no-outage-constructed.xml": inzai,
		"tepco-no-outage-captured.xml":          {NameJa: "全域"},
	} {
		t.Run(fileName, func(t *testing.T) {
			report, err := tepco.Parse(realsample.Read(t, "feeds/outages/"+fileName), municipality)

			require.NoError(t, err)
			assert.Equal(t, outage.Report{}, report)
		})
	}
}

func TestParse_RejectsWholeAreaSampleForMunicipality(t *testing.T) {
	_, err := tepco.Parse(realsample.Read(t, "feeds/outages/tepco-no-outage-captured.xml"), inzai)

	assert.ErrorContains(t, err, "title")
}

func FuzzParse(f *testing.F) {
	f.Add(buildDocument("若葉町", `<停電軒数>5</停電軒数><エリア><名前>本町</名前><停電軒数>5</停電軒数></エリア>`))
	f.Add(buildDocument("若葉町", ""))

	f.Fuzz(func(t *testing.T, body []byte) {
		report, _ := tepco.Parse(body, wakaba)

		assert.Equal(t, report.TotalHouseholds == 0, len(report.Areas) == 0)
	})
}
