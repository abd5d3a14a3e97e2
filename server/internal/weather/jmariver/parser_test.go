package jmariver_test

import (
	"bytes"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/dev/feedstub"
	"machikoe/server/internal/weather/jmariver"
)

var (
	issuedAt     = time.Date(2026, time.October, 10, 17, 0, 0, 0, time.UTC)
	telegramBody = feedstub.RenderRiverTelegram(feedstub.NewRiverTelegram("40", issuedAt, "1139900", "1139800", "1139900"))
)

func TestParse_ReadsTelegram(t *testing.T) {
	telegram, err := jmariver.Parse(telegramBody)

	require.NoError(t, err)
	assert.Equal(t, jmariver.Telegram{
		EventID:       "839900000100",
		IsOperational: true,
		ControlTime:   issuedAt,
		ReportTime:    issuedAt,
		Code:          "40",
		RiverName:     "若葉川",
		Headline:      "若葉川では、今後の水位の変化に警戒してください。",
		CityCodes:     []string{"1139800", "1139900"},
	}, telegram)
}

func TestParse_TakesCodeOnlyFromForecastArea(t *testing.T) {
	body := bytes.Replace(telegramBody, []byte("（予報区域）"), []byte("（河川）"), 1)

	telegram, err := jmariver.Parse(body)

	require.NoError(t, err)
	assert.Empty(t, telegram.Code)
}

func TestParse_RejectsEveryTruncation(t *testing.T) {
	for length := range len(telegramBody) {
		_, err := jmariver.Parse(telegramBody[:length])

		require.Error(t, err, "length %d", length)
	}
}

func FuzzParse(f *testing.F) {
	f.Add(telegramBody)
	f.Add([]byte(`<Report><Body><CityCode/></Body></Report>`))

	f.Fuzz(func(t *testing.T, body []byte) {
		telegram, err := jmariver.Parse(body)

		assert.Equal(t, err == nil, telegram.EventID != "" && !telegram.ControlTime.IsZero())
	})
}
