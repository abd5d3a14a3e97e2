// Package weather tracks the warnings, advisories and river-flood forecasts that
// the Japan Meteorological Agency (JMA) has in effect for the town.
package weather

import (
	"cmp"
	"log/slog"
	"slices"
	"time"
)

// Level is the severity class of a notice.
type Level string

// The levels, from least to most severe.
const (
	LevelAdvisory  Level = "advisory"
	LevelWarning   Level = "warning"
	LevelDanger    Level = "danger"
	LevelEmergency Level = "emergency"
)

var levelRanks = map[Level]int{LevelAdvisory: 1, LevelWarning: 2, LevelDanger: 3, LevelEmergency: 4}

// CodeSpace names the table that a notice's code belongs to.
type CodeSpace string

// The code spaces.
const (
	CodeSpaceWeather CodeSpace = "weather"
	CodeSpaceRiver   CodeSpace = "river"
)

// Source tells whether a report reflects the agency's current state.
type Source string

// The sources. SourceBackup marks stored notices that could not be confirmed.
const (
	SourceAgency Source = "agency"
	SourceBackup Source = "backup"
)

// Notice is an active warning or advisory. JMA publishes no expiry.
type Notice struct {
	ID        string    `json:"id"`
	CodeSpace CodeSpace `json:"codeSpace"`
	Code      string    `json:"code"`
	Level     Level     `json:"level"`
	// AlertLevel is 2 to 5, or 0 for the kinds that have no level number.
	AlertLevel int `json:"alertLevel"`
	// Event is JMA's Japanese name of the kind.
	Event     string `json:"event"`
	RiverName string `json:"riverName,omitempty"`
	// Text is JMA's headline, which may concern other towns too.
	Text     string    `json:"text"`
	IssuedAt time.Time `json:"issuedAt"`
}

// Report is the town's notices, most severe first, as of FetchedAt.
type Report struct {
	Notices   []Notice
	Source    Source
	FetchedAt time.Time
}

func newNotice(id string, codeSpace CodeSpace, code, text string, issuedAt time.Time) Notice {
	noticeKind, isKnown := getKind(codeSpace, code)
	if !isKnown {
		slog.Warn("unknown JMA code is shown as a warning", "code_space", codeSpace, "code", code)
	}
	return Notice{
		ID:         id,
		CodeSpace:  codeSpace,
		Code:       code,
		Level:      noticeKind.level,
		AlertLevel: noticeKind.alertLevel,
		Event:      noticeKind.name,
		Text:       text,
		IssuedAt:   issuedAt,
	}
}

// sortBySeverity orders by level, then numbered kinds first, then newest first.
func sortBySeverity(notices []Notice) []Notice {
	slices.SortFunc(notices, func(a, b Notice) int {
		return cmp.Or(
			cmp.Compare(levelRanks[b.Level], levelRanks[a.Level]),
			cmp.Compare(b.AlertLevel, a.AlertLevel),
			b.IssuedAt.Compare(a.IssuedAt),
			cmp.Compare(a.ID, b.ID),
		)
	})
	return notices
}
