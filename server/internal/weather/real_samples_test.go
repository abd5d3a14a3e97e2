package weather

import (
	"encoding/json"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"machikoe/server/internal/realsample"
	"machikoe/server/internal/weather/jmariver"
	"machikoe/server/internal/weather/jmawarning"
)

type sampleNotice struct {
	Code           string
	Name           string
	Level          Level
	AlertLevel     int
	ReportDatetime time.Time
}

type sampleExpectation struct {
	Reject string
	Areas  map[string]struct{ Active []sampleNotice }
}

func parseSample(t *testing.T, fileName, areaCode string) ([]Notice, error) {
	body := realsample.Read(t, "feeds/jma/"+fileName)
	if strings.HasSuffix(fileName, ".json") {
		records, err := jmawarning.Parse(body, []string{areaCode})
		return warningState{Records: mergeRecords(nil, records)}.listNotices(), err
	}
	telegram, err := jmariver.Parse(body)
	require.NoError(t, err)
	forecasts := riverForecasts{}
	err = forecasts.apply(telegram, []string{areaCode})
	return forecasts.listNotices(), err
}

func TestRealSamples_GiveExpectedNotices(t *testing.T) {
	var expectations map[string]sampleExpectation
	require.NoError(t, json.Unmarshal(realsample.Read(t, "feeds/jma/expected.json"), &expectations))
	require.NotEmpty(t, expectations)

	for fileName, expectation := range expectations {
		if expectation.Reject != "" {
			t.Run(fileName, func(t *testing.T) {
				_, err := parseSample(t, fileName, "1310900")

				assert.Error(t, err, expectation.Reject)
			})
		}
		for areaCode, area := range expectation.Areas {
			t.Run(fileName+"/"+areaCode, func(t *testing.T) {
				for index := range area.Active {
					area.Active[index].ReportDatetime = area.Active[index].ReportDatetime.UTC()
				}

				notices, err := parseSample(t, fileName, areaCode)

				require.NoError(t, err)
				var actual []sampleNotice
				for _, notice := range notices {
					actual = append(actual, sampleNotice{notice.Code, notice.Event, notice.Level, notice.AlertLevel, notice.IssuedAt})
				}
				assert.ElementsMatch(t, area.Active, actual)
			})
		}
	}
}

func TestRealSamples_RiverIsIssuedDowngradedAndLifted(t *testing.T) {
	forecasts := riverForecasts{}
	var history [][]string

	for _, step := range []string{"1_level4", "2_downgrade", "3_lift"} {
		telegram, err := jmariver.Parse(realsample.Read(t, "feeds/jma/VXKO55_050000_"+step+".xml"))
		require.NoError(t, err)
		require.NoError(t, forecasts.apply(telegram, []string{"0521000"}))
		history = append(history, listCodes(forecasts.listNotices()))
	}

	assert.Equal(t, [][]string{{"40"}, {"22"}, nil}, history)
}

func TestRealSamples_CodeTableIsComplete(t *testing.T) {
	rows := strings.Split(strings.TrimRight(string(realsample.Read(t, "feeds/jma/codes.tsv")), "\n"), "\n")[1:]
	require.NotEmpty(t, rows)

	for _, row := range rows {
		columns := strings.Split(row, "\t")
		alertLevel, _ := strconv.Atoi(columns[5])

		actual, _ := getKind(CodeSpace(columns[0]), columns[1])

		assert.Equal(t, kind{columns[3], Level(columns[4]), alertLevel}, actual)
	}
}
