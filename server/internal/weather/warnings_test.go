package weather

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"machikoe/server/internal/feed/feedtest"
	"machikoe/server/internal/weather/jmawarning"
)

func getTimeAtMinute(minute int) time.Time {
	return feedtest.StartTime.Add(time.Duration(minute) * time.Minute)
}

func buildResponse(dataType string, minute int, codes ...string) map[string]jmawarning.Record {
	issuedAt := getTimeAtMinute(minute)
	return map[string]jmawarning.Record{dataType: {ControlTime: issuedAt, ReportTime: issuedAt, ActiveCodes: codes}}
}

func mergeResponses(responses ...map[string]jmawarning.Record) []Notice {
	var state warningState
	for _, response := range responses {
		state.Records = mergeRecords(state.Records, response)
	}
	return state.listNotices()
}

func listCodes(notices []Notice) []string {
	var codes []string
	for _, notice := range notices {
		codes = append(codes, notice.Code)
	}
	return codes
}

func TestMergeRecords_UpgradeReplacesCodeWithoutLifting(t *testing.T) {
	notices := mergeResponses(buildResponse("VPWW55", 0, "03"), buildResponse("VPWW55", 1, "43"))

	assert.Equal(t, []string{"43"}, listCodes(notices))
}

func TestMergeRecords_IgnoresOlderRecord(t *testing.T) {
	notices := mergeResponses(buildResponse("VPWW55", 1, "03"), buildResponse("VPWW55", 0))

	assert.Equal(t, []string{"03"}, listCodes(notices))
}

func TestMergeRecords_KeepsTypeThatOlderResponseOmits(t *testing.T) {
	notices := mergeResponses(buildResponse("VPWW55", 1, "03"), buildResponse("VPWW61", 0))

	assert.Equal(t, []string{"03"}, listCodes(notices))
}

func TestMergeRecords_DropsTypeThatNewerResponseOmits(t *testing.T) {
	notices := mergeResponses(buildResponse("VPWW55", 0, "03"), buildResponse("VPWW61", 1, "14"))

	assert.Equal(t, []string{"14"}, listCodes(notices))
}

func TestMergeRecords_KeepsFirstIssueTimeWhileCodeIsActive(t *testing.T) {
	notices := mergeResponses(buildResponse("VPWW55", 0, "03"), buildResponse("VPWW55", 5, "03"))

	assert.Equal(t, getTimeAtMinute(0), notices[0].IssuedAt)
}

func TestMergeRecords_ResetsIssueTimeAfterLifting(t *testing.T) {
	notices := mergeResponses(buildResponse("VPWW55", 0, "03"), buildResponse("VPWW55", 1), buildResponse("VPWW55", 2, "03"))

	assert.Equal(t, getTimeAtMinute(2), notices[0].IssuedAt)
}

func TestMergeRecords_RanksUnknownCodeAsWarning(t *testing.T) {
	notices := mergeResponses(buildResponse("VPWW61", 0, "99"))

	assert.Equal(t, LevelWarning, notices[0].Level)
}
