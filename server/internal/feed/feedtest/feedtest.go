// Package feedtest provides a database, a manual clock and stub providers for
// the tests of the packages that poll a feed.
package feedtest

import (
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"time"

	"machikoe/server/dev/feedstub"
	"machikoe/server/internal/change"
	"machikoe/server/internal/feed"
	"machikoe/server/internal/postgres/postgrestest"
	"machikoe/server/internal/town"
	"machikoe/server/internal/town/towntest"
)

// StartTime is the clock's initial value.
var StartTime = time.Date(2026, time.October, 10, 17, 0, 0, 0, time.UTC)

// Environment is the surroundings of one test.
type Environment struct {
	Dependencies feed.Dependencies
	Town         town.Config
	Stub         *feedstub.Stub
	StubURL      string

	elapsedTime       atomic.Int64
	announcementCount atomic.Int64
}

// New returns an Environment that is released after the test.
func New(t *testing.T) *Environment {
	t.Helper()
	environment := &Environment{Town: towntest.Load(t)}
	environment.Dependencies = feed.Dependencies{DB: postgrestest.NewDB(t), Changes: &change.Bus{}, Now: environment.Now}
	environment.Dependencies.Changes.OnLocalChange(func(...change.Resource) { environment.announcementCount.Add(1) })
	environment.Stub = feedstub.New(environment.Town, environment.Now)
	server := httptest.NewServer(environment.Stub)
	t.Cleanup(server.Close)
	environment.StubURL = server.URL
	return environment
}

// Now returns the time of the manual clock.
func (e *Environment) Now() time.Time {
	return StartTime.Add(time.Duration(e.elapsedTime.Load()))
}

// AdvanceClock moves the manual clock forward.
func (e *Environment) AdvanceClock(duration time.Duration) {
	e.elapsedTime.Add(int64(duration))
}

// CountAnnouncements returns the number of changes announced so far.
func (e *Environment) CountAnnouncements() int {
	return int(e.announcementCount.Load())
}

// GetRequestTimeout returns a short timeout for the fault that needs one to
// expire, and a generous one otherwise, so that a slow machine fails no test.
func GetRequestTimeout(faultName string) time.Duration {
	if faultName == "timeout" {
		return 50 * time.Millisecond
	}
	return time.Minute
}
