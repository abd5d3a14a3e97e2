package weather

import (
	"fmt"
	"log/slog"
	"slices"
	"time"

	"machikoe/server/internal/weather/jmariver"
)

// riverForecast is the newest known state of one river forecast area.
type riverForecast struct {
	ControlTime time.Time `json:"controlTime"`
	// Notice is nil when the forecast is lifted or concerns other towns.
	Notice *Notice `json:"notice,omitempty"`
}

// riverForecasts is keyed by EventID. Entries without a notice remain, so that
// a telegram that arrives late cannot reactivate a lifted forecast.
type riverForecasts map[string]riverForecast

func (f riverForecasts) listNotices() []Notice {
	var notices []Notice
	for _, forecast := range f {
		if forecast.Notice != nil {
			notices = append(notices, *forecast.Notice)
		}
	}
	return sortBySeverity(notices)
}

// apply records a telegram. Once a forecast has listed the town, it applies to
// the town until JMA lifts it, even if a later telegram omits the city codes.
func (f riverForecasts) apply(telegram jmariver.Telegram, areaCodes []string) error {
	stored := f[telegram.EventID]
	if !telegram.IsOperational || telegram.ControlTime.Before(stored.ControlTime) {
		return nil
	}
	concernsTown := stored.Notice != nil || listsTown(telegram.CityCodes, areaCodes)
	switch {
	case !concernsTown || telegram.Code == jmariver.CodeLifted:
		f[telegram.EventID] = riverForecast{ControlTime: telegram.ControlTime}
	case telegram.IsCancellation:
		slog.Warn("river telegram cancellation leaves the forecast unchanged", "event_id", telegram.EventID)
	case telegram.Code == "":
		return fmt.Errorf("river telegram %s concerns the town but has no kind code", telegram.EventID)
	default:
		f[telegram.EventID] = riverForecast{ControlTime: telegram.ControlTime, Notice: buildRiverNotice(telegram, stored.Notice)}
	}
	return nil
}

// listsTown compares the 5-digit municipality code, because a municipality with
// several warning areas appears in river telegrams under its undivided code.
func listsTown(cityCodes, areaCodes []string) bool {
	const municipalityCodeLength = 5
	return slices.ContainsFunc(areaCodes, func(areaCode string) bool {
		undividedCode := areaCode[:min(len(areaCode), municipalityCodeLength)] + "00"
		return slices.Contains(cityCodes, areaCode) || slices.Contains(cityCodes, undividedCode)
	})
}

// buildRiverNotice keeps IssuedAt while the level stays the same: JMA uses a
// second code of each level for follow-up reports.
func buildRiverNotice(telegram jmariver.Telegram, previous *Notice) *Notice {
	notice := newNotice("river-"+telegram.EventID, CodeSpaceRiver, telegram.Code, telegram.Headline, telegram.ReportTime)
	notice.RiverName = telegram.RiverName
	if previous != nil && previous.Level == notice.Level {
		notice.IssuedAt = previous.IssuedAt
	}
	return &notice
}
