// Package feedstub serves the weather agency's and the electricity companies'
// feeds in their wire formats, for the dev server and for tests.
package feedstub

import (
	"bytes"
	"crypto/sha256"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"

	"machikoe/server/internal/outage"
	"machikoe/server/internal/town"
)

// OutageCookie is the value of OUTAGE_COOKIE that the TEPCO stub accepts.
const OutageCookie = "stub-consent"

// Path prefixes for SetFault and CountRequests.
const (
	AllPaths      = "/"
	WarningPaths  = "/bosai/warning/data/r8/"
	MapTimePath   = WarningPaths + "map_time.json"
	RiverPaths    = "/developer/xml/"
	ShortFeedPath = RiverPaths + "feed/extra.xml"
	LongFeedPath  = RiverPaths + "feed/extra_l.xml"
	TelegramPaths = RiverPaths + "data/"
	TEPCOPaths    = "/flash/xml/"
	TohokuPaths   = "/teideninfo/blackout/"
)

// Stub is an http.Handler for all providers. It starts with no notices and no outages.
type Stub struct {
	town town.Config
	now  func() time.Time

	mutex        sync.Mutex
	lastChangeAt time.Time
	warnings     []WarningRecord
	telegrams    []RiverTelegram
	outages      []outage.Area
	frozenAt     time.Time
	faultPrefix  string
	fault        Fault
	requestPaths []string
}

// New returns a Stub for the codes in townConfig.
func New(townConfig town.Config, now func() time.Time) *Stub {
	stub := &Stub{town: townConfig, now: now}
	stub.SetWarnings()
	return stub
}

// SetWarnings replaces the town's active weather codes.
func (s *Stub) SetWarnings(codes ...string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.warnings = buildWarningRecords(s.warnings, s.town.Weather.AreaCodes, codes, s.advanceChangeTime())
}

// SetWarningRecords replaces the warning document record by record.
func (s *Stub) SetWarningRecords(records ...WarningRecord) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.warnings = records
}

// IssueRiverForecast publishes a telegram with code for the town's river.
func (s *Stub) IssueRiverForecast(code string) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.telegrams = append(s.telegrams, NewRiverTelegram(code, s.advanceChangeTime(), s.town.Weather.AreaCodes...))
}

// SetOutages replaces the town's outages.
func (s *Stub) SetOutages(areas ...outage.Area) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.outages = areas
}

// Freeze makes the feeds keep answering 200 with updatedAt as their last update.
func (s *Stub) Freeze(updatedAt time.Time) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.frozenAt = updatedAt
}

// SetFault applies fault to the paths that start with pathPrefix. A nil fault removes it.
func (s *Stub) SetFault(pathPrefix string, fault Fault) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.faultPrefix, s.fault = pathPrefix, fault
}

// CountRequests returns how many recent requests had a path that starts with pathPrefix.
func (s *Stub) CountRequests(pathPrefix string) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	count := 0
	for _, path := range s.requestPaths {
		if strings.HasPrefix(path, pathPrefix) {
			count++
		}
	}
	return count
}

func (s *Stub) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	body, fault := s.recordRequest(r.URL.Path)
	cookie, _ := r.Cookie("teideninfo-auth")
	switch {
	case fault != nil:
		fault(w, r, body)
	case body == nil:
		http.NotFound(w, r)
	case strings.HasPrefix(r.URL.Path, TEPCOPaths) && (cookie == nil || cookie.Value != OutageCookie):
		Redirect(w, r, body)
	default:
		w.Header().Set("ETag", fmt.Sprintf(`"%x"`, sha256.Sum256(body)))
		http.ServeContent(w, r, r.URL.Path, time.Time{}, bytes.NewReader(body))
	}
}

func (s *Stub) recordRequest(path string) ([]byte, Fault) {
	const maxRecordedRequests = 1000
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requestPaths = append(s.requestPaths[max(0, len(s.requestPaths)-maxRecordedRequests):], path)
	if strings.HasPrefix(path, s.faultPrefix) {
		return s.renderDocument(path), s.fault
	}
	return s.renderDocument(path), nil
}

// renderDocument returns nil for a path that no provider serves.
func (s *Stub) renderDocument(path string) []byte {
	updatedAt := s.now()
	if !s.frozenAt.IsZero() {
		updatedAt = s.frozenAt
	}
	municipalityCode := s.town.Outage.MunicipalityCode
	switch path {
	case WarningPaths + s.town.Weather.OfficeCode + ".json":
		return RenderWarnings(s.warnings...)
	case MapTimePath:
		return mustMarshalJSON(map[string]time.Time{"latestControlDatetime": updatedAt.UTC()})
	case ShortFeedPath:
		return RenderAtomFeed(updatedAt, 10*time.Minute, s.telegrams...)
	case LongFeedPath:
		return RenderAtomFeed(updatedAt, 7*24*time.Hour, s.telegrams...)
	case TEPCOPaths + municipalityCode + "000000.xml":
		return RenderTEPCO(municipalityCode, s.town.Name["ja"], updatedAt, s.outages...)
	case TohokuPaths + municipalityCode + ".json":
		return RenderTohoku(municipalityCode, s.town.Name["ja"], updatedAt, s.outages...)
	}
	if index := slices.IndexFunc(s.telegrams, func(t RiverTelegram) bool { return t.getPath() == path }); index >= 0 {
		return RenderRiverTelegram(s.telegrams[index])
	}
	return nil
}

// advanceChangeTime returns strictly increasing times, also on a fixed clock.
func (s *Stub) advanceChangeTime() time.Time {
	if now := s.now().Truncate(time.Millisecond); now.After(s.lastChangeAt) {
		s.lastChangeAt = now
	} else {
		s.lastChangeAt = s.lastChangeAt.Add(time.Millisecond)
	}
	return s.lastChangeAt
}
