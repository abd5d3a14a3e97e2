package wording_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/broadcast"
	"machikoe/server/internal/language"
	"machikoe/server/internal/shelter"
	"machikoe/server/internal/town/towntest"
	"machikoe/server/internal/wording"
)

func buildOrder(level int, hazard shelter.Hazard, districtIDs ...string) wording.Order {
	return wording.Order{Level: level, Hazard: hazard, DistrictIDs: districtIDs}
}

func renderOrder(t *testing.T, announcement wording.Announcement) wording.OrderTexts {
	t.Helper()
	texts, err := loadCatalog(t, towntest.Load(t)).RenderOrder(announcement)
	require.NoError(t, err)
	return texts
}

func TestRenderOrder_FollowsTheSequenceOfATownBroadcast(t *testing.T) {
	issuance := wording.Issuance{Order: buildOrder(4, shelter.Landslide, "narato", "honmachi"), Shelters: buildShelters(2)}

	text := renderOrder(t, issuance).Broadcasts[language.Japanese]

	assert.Equal(t, "【警戒レベル4】避難指示（土砂災害）", text.Title)
	assert.Equal(t, []string{
		"緊急放送。警戒レベル4。危険な場所から、今すぐ全員避難してください。",
		"こちらは、若葉町です。",
		"土砂災害が発生するおそれがあります。",
		"次の地区に、警戒レベル4「避難指示」を発令しました。",
		"対象地区：本町、楢戸",
		"崖や沢の近くなど、土砂災害のおそれがある場所にいる方は、今すぐ全員避難してください。",
		"開設している避難所：第00避難所、第01避難所",
		"外への避難が危険な場合は、崖や沢から離れた、上の階の部屋へ移動してください。",
	}, strings.Split(text.Body, "\n"))
}

func TestRenderOrder_NotificationHoldsLevelDistrictsAndAction(t *testing.T) {
	issuance := wording.Issuance{Order: buildOrder(4, shelter.Flood, "honmachi", "narato")}

	notification := renderOrder(t, issuance).Notifications[language.Vietnamese]

	assert.Equal(t, broadcast.Text{
		Title: "Cấp 4: sơ tán ngay (lũ lụt)",
		Body:  "Honmachi, Narato. Tất cả những ai ở gần sông, vùng trũng hoặc nơi có thể bị ngập phải sơ tán ngay.",
	}, notification)
}

func TestRenderOrder_EveryTitleStatesTheLevel(t *testing.T) {
	for hazard, levels := range wording.LevelsByHazard {
		for _, level := range levels {
			texts := renderOrder(t, wording.Issuance{Order: buildOrder(level, hazard, "honmachi")})

			for _, code := range language.All {
				assert.Contains(t, texts.Notifications[code].Title, fmt.Sprint(level), "%s %s", hazard, code)
			}
		}
	}
}

func TestRenderOrder_EveryActionFitsWith40DistrictsAnd60Shelters(t *testing.T) {
	townConfig, allIDs := buildLargeTown(t, 41)
	catalog := loadCatalog(t, townConfig)
	ids := allIDs[:40]
	var remaining []wording.Order
	for hazard, levels := range wording.LevelsByHazard {
		for index, level := range levels {
			remaining = append(remaining, buildOrder(level, hazard, ids[index*40/len(levels):(index+1)*40/len(levels)]...))
		}
	}

	for hazard, levels := range wording.LevelsByHazard {
		for _, level := range levels {
			orders := []wording.Order{buildOrder(level, hazard, ids...)}
			for name, announcement := range map[string]wording.Announcement{
				"issue":   wording.Issuance{Order: orders[0], Shelters: buildShelters(60), Remaining: remaining},
				"raise":   wording.Issuance{Order: orders[0], Shelters: buildShelters(60), Change: wording.Raised},
				"lower":   wording.Issuance{Order: orders[0], Shelters: buildShelters(60), Change: wording.Lowered},
				"lift":    wording.Lifting{Hazard: hazard, Lifted: orders, Remaining: remaining},
				"retract": wording.Retraction{Hazard: hazard, Retracted: orders, Restored: orders, Remaining: remaining},
			} {
				t.Run(fmt.Sprintf("%s %s %d", name, hazard, level), func(t *testing.T) {
					texts, err := catalog.RenderOrder(announcement)

					require.NoError(t, err)
					assertPublishable(t, texts.Broadcasts)
					assertPublishable(t, texts.Notifications)
					assertNamesEveryDistrict(t, texts.Broadcasts, townConfig.Districts[:40])
				})
			}
		}
	}
}

func TestRenderOrder_NamesFiveSheltersAndCountsTheRest(t *testing.T) {
	townConfig, ids := buildLargeTown(t, 40)
	issuance := wording.Issuance{Order: buildOrder(3, shelter.Landslide, ids...), Shelters: buildShelters(60)}

	texts, err := loadCatalog(t, townConfig).RenderOrder(issuance)

	require.NoError(t, err)
	assert.Contains(t, texts.Broadcasts[language.English].Body, "Building 04 and 55 more")
	for _, code := range language.All[1:] {
		assert.Equal(t, 5, strings.Count(texts.Broadcasts[code].Body, "Building"), code)
	}
}

func TestRenderOrder_WholeTownIsSpelledOutOnlyInTheBroadcast(t *testing.T) {
	townConfig, ids := buildLargeTown(t, 2)

	texts, err := loadCatalog(t, townConfig).RenderOrder(wording.Issuance{Order: buildOrder(4, shelter.Flood, ids...)})

	require.NoError(t, err)
	assert.Contains(t, texts.Broadcasts[language.English].Body, "Whole town (Kitaasahinata000, Kitaasahinata001)")
	assert.Regexp(t, `^Whole town\. `, texts.Notifications[language.English].Body)
}

func TestRenderOrder_UsesTheJapaneseNameOfAnUntranslatedShelter(t *testing.T) {
	shelters := buildShelters(1)
	shelters[0].Names = nil

	texts := renderOrder(t, wording.Issuance{Order: buildOrder(4, shelter.Flood, "honmachi"), Shelters: shelters})

	assert.Contains(t, texts.Broadcasts[language.French].Body, "第00避難所")
}

func TestRenderOrder_DoesNotExpandAPlaceholderInsideAName(t *testing.T) {
	shelters := buildShelters(6)
	shelters[0].NameJa = "{count}会館"

	texts := renderOrder(t, wording.Issuance{Order: buildOrder(4, shelter.Flood, "honmachi"), Shelters: shelters})

	assert.Contains(t, texts.Broadcasts[language.Japanese].Body, "{count}会館")
}

func TestRenderOrder_SaysWhenNoShelterIsAvailable(t *testing.T) {
	texts := renderOrder(t, wording.Issuance{Order: buildOrder(4, shelter.Flood, "honmachi")})

	assert.Contains(t, texts.Broadcasts[language.English].Body, "No suitable shelter is available")
}

func TestRenderOrder_Level5NamesSheltersOnlyWithAWarning(t *testing.T) {
	texts := renderOrder(t, wording.Issuance{Order: buildOrder(5, shelter.Flood, "honmachi"), Shelters: buildShelters(1)})

	assert.Contains(t, texts.Broadcasts[language.English].Body, "only if you can get there safely. Open shelters:")
}

func TestRenderOrder_LiftingNamesTheRemainingOrders(t *testing.T) {
	lifting := wording.Lifting{
		Hazard:    shelter.Flood,
		Lifted:    []wording.Order{buildOrder(4, shelter.Flood, "honmachi")},
		Remaining: []wording.Order{buildOrder(4, shelter.Landslide, "honmachi")},
	}

	texts := renderOrder(t, lifting)

	for _, text := range []broadcast.Text{texts.Broadcasts[language.English], texts.Notifications[language.English]} {
		assert.Contains(t, text.Title, "other orders remain")
		assert.Contains(t, text.Body, "remain in force:\nLevel 4, Evacuation order (landslide): Honmachi")
	}
}

func TestRenderOrder_RetractionNotificationLeadsWithTheRestoredOrder(t *testing.T) {
	retraction := wording.Retraction{
		Hazard:    shelter.Flood,
		Retracted: []wording.Order{buildOrder(3, shelter.Flood, "honmachi")},
		Restored:  []wording.Order{buildOrder(4, shelter.Flood, "honmachi")},
	}

	notification := renderOrder(t, retraction).Notifications[language.English]

	assert.Regexp(t, `^The correct order.*\nLevel 4.*Honmachi\nEveryone near a river`, notification.Body)
}
