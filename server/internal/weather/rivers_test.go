package weather

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"machikoe/server/internal/weather/jmariver"
)

var townAreaCodes = []string{"1139900"}

func buildTelegram(code string, minute int) jmariver.Telegram {
	issuedAt := getTimeAtMinute(minute)
	return jmariver.Telegram{
		EventID: "1", IsOperational: true, Code: code, ControlTime: issuedAt, ReportTime: issuedAt, CityCodes: townAreaCodes,
	}
}

func applyTelegrams(t require.TestingT, telegrams ...jmariver.Telegram) []Notice {
	forecasts := riverForecasts{}
	for _, telegram := range telegrams {
		require.NoError(t, forecasts.apply(telegram, townAreaCodes))
	}
	return forecasts.listNotices()
}

func TestApply_ReadsCodeInRiverCodeSpace(t *testing.T) {
	notices := applyTelegrams(t, buildTelegram("22", 0))

	assert.Equal(t, "レベル２氾濫注意報", notices[0].Event)
}

func TestApply_IgnoresDrill(t *testing.T) {
	drill := buildTelegram("51", 0)
	drill.IsOperational = false

	assert.Empty(t, applyTelegrams(t, drill))
}

func TestApply_IgnoresRiverOfOtherTown(t *testing.T) {
	telegram := buildTelegram("40", 0)
	telegram.CityCodes = []string{"1139800"}

	assert.Empty(t, applyTelegrams(t, telegram))
}

func TestApply_MatchesDividedMunicipalityByUndividedCode(t *testing.T) {
	forecasts := riverForecasts{}

	err := forecasts.apply(buildTelegram("40", 0), []string{"1139901", "1139902"})

	require.NoError(t, err)
	assert.Len(t, forecasts.listNotices(), 1)
}

func TestApply_FollowsRiverWhenLaterTelegramOmitsCities(t *testing.T) {
	upgrade := buildTelegram("51", 1)
	upgrade.CityCodes = nil

	notices := applyTelegrams(t, buildTelegram("40", 0), upgrade)

	assert.Equal(t, []string{"51"}, listCodes(notices))
}

func TestApply_LiftsOnlyTheNamedRiver(t *testing.T) {
	otherRiver := buildTelegram("30", 0)
	otherRiver.EventID = "2"

	notices := applyTelegrams(t, otherRiver, buildTelegram("40", 0), buildTelegram(jmariver.CodeLifted, 1))

	assert.Equal(t, []string{"30"}, listCodes(notices))
}

func TestApply_KeepsIssueTimeAcrossFollowUpReport(t *testing.T) {
	notices := applyTelegrams(t, buildTelegram("30", 0), buildTelegram("31", 5))

	assert.Equal(t, getTimeAtMinute(0), notices[0].IssuedAt)
}

func TestApply_CancellationDoesNotLiftForecast(t *testing.T) {
	cancellation := buildTelegram("", 1)
	cancellation.IsCancellation = true

	notices := applyTelegrams(t, buildTelegram("40", 0), cancellation)

	assert.Equal(t, []string{"40"}, listCodes(notices))
}

func TestApply_RejectsTelegramForTownWithoutCode(t *testing.T) {
	err := riverForecasts{}.apply(buildTelegram("", 0), townAreaCodes)

	assert.ErrorContains(t, err, "no kind code")
}

func TestApply_NewestTelegramDecidesInAnyArrivalOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		codes := rapid.SliceOfN(rapid.SampledFrom([]string{"10", "20", "22", "30", "40", "51"}), 1, 8).Draw(t, "codes")
		var telegrams []jmariver.Telegram
		for minute, code := range codes {
			telegrams = append(telegrams, buildTelegram(code, minute))
		}
		expected := listCodes(applyTelegrams(t, telegrams[len(telegrams)-1]))

		notices := applyTelegrams(t, rapid.Permutation(telegrams).Draw(t, "arrivalOrder")...)

		assert.Equal(t, expected, listCodes(notices))
	})
}
